import { BillingError, type BillingFailureReason } from '@/services/serviceErrors';
import type { EntitlementState, Product, StoreEntitlement } from '@/src/types/entitlement';
import type { Billing, Clock } from '@/src/types/services';

const DAY_MS = 86_400_000;
const SLOW_RESPONSE_MS = 4_000;

const PRODUCTS: Product[] = [
  { id: 'weekly', displayPrice: '$3.99', trialDays: 3 },
  { id: 'annual', displayPrice: '$39.99', trialDays: 0 },
];

/** The app store's side of an account. `canceled` and `refused` apply to purchases and restores. */
export type FakeStoreAccount = {
  entitlement: StoreEntitlement;
  storeBehavior: 'normal' | 'slow' | BillingFailureReason;
};

export function createStoreEntitlement(state: EntitlementState, nowMs: number): StoreEntitlement {
  if (state === 'free') return { state, productId: null, expiresAt: null };
  const remainingDays = { trial: 3, active: 365, expired: -1 }[state];
  return {
    state,
    productId: state === 'trial' ? 'weekly' : 'annual',
    expiresAt: new Date(nowMs + remainingDays * DAY_MS).toISOString(),
  };
}

/** Reads and mutates `account`, so its owner can switch the state or the failure at any time. */
export function createFakeBilling(
  clock: Clock,
  account: FakeStoreAccount = { entitlement: createStoreEntitlement('free', 0), storeBehavior: 'normal' },
): Billing {
  async function simulateRequest(isTransaction: boolean): Promise<void> {
    const { storeBehavior } = account;
    if (storeBehavior === 'slow')
      await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_RESPONSE_MS));
    else if (storeBehavior === 'unreachable' || (isTransaction && storeBehavior !== 'normal'))
      throw new BillingError(storeBehavior);
  }

  return {
    getProducts: () => simulateRequest(false).then(() => PRODUCTS),
    getEntitlement: () => simulateRequest(false).then(() => account.entitlement),
    restore: () => simulateRequest(true).then(() => account.entitlement),
    async purchase(productId) {
      await simulateRequest(true);
      account.entitlement = createStoreEntitlement(
        productId === 'weekly' ? 'trial' : 'active',
        clock.getTimeMs(),
      );
      return account.entitlement;
    },
  };
}
