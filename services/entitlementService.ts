import { isPremiumState, resolveEntitlementState } from '@/src/domain/entitlement/accessRule';
import type { Product, ProductId, StoreEntitlement } from '@/src/types/entitlement';

import type { CommandContext } from './commandContext';
import { CommandError } from './commandErrors';
import { rejectAfterTimeout } from './rejectAfterTimeout';
import { BillingError } from './serviceErrors';

const PRODUCTS_TIMEOUT_MS = 20_000;

const BILLING_FAILURE_REASONS = {
  canceled: 'purchaseCanceled',
  refused: 'purchaseRefused',
  unreachable: 'storeUnreachable',
} as const;

/** When the app store fails, every command keeps the stored entitlement. */
export type EntitlementService = {
  requireAccess: CommandContext['requireAccess'];
  loadProducts: () => Promise<Product[]>;
  /** Rejects unless the user has Premium afterward. */
  purchaseProduct: (productId: ProductId) => Promise<void>;
  /** Rejects unless the user has Premium afterward. */
  restorePurchases: () => Promise<void>;
  /** Never rejects. */
  refreshEntitlement: () => Promise<void>;
};

function throwBillingFailure(error: unknown): never {
  throw new CommandError(
    BILLING_FAILURE_REASONS[error instanceof BillingError ? error.reason : 'unreachable'],
  );
}

export function createEntitlementService({
  services,
  store,
  getTimestamp,
  requireAccess,
}: CommandContext): EntitlementService {
  const { billing, clock } = services;

  /** Returns whether the stored entitlement grants Premium. */
  function storeEntitlement({ state, productId, expiresAt }: StoreEntitlement): boolean {
    const entitlement = { state, productId, expiresAt, lastCheckedAt: getTimestamp() };
    store.commitChanges({ entitlement });
    return isPremiumState(resolveEntitlementState(entitlement, clock.getTimeMs()));
  }

  return {
    requireAccess,
    loadProducts: () =>
      rejectAfterTimeout(billing.getProducts(), PRODUCTS_TIMEOUT_MS, clock).catch(throwBillingFailure),
    async purchaseProduct(productId) {
      const isPremium = storeEntitlement(await billing.purchase(productId).catch(throwBillingFailure));
      if (!isPremium) throw new CommandError('purchasePending');
    },
    async restorePurchases() {
      const isPremium = storeEntitlement(await billing.restore().catch(throwBillingFailure));
      if (!isPremium) throw new CommandError('nothingToRestore');
    },
    async refreshEntitlement() {
      const { entitlement } = store.getState();
      try {
        const response = await billing.getEntitlement();
        // A purchase that completed during the request is newer than this response.
        if (store.getState().entitlement === entitlement) storeEntitlement(response);
      } catch {
        // Being offline is normal in a field. Settings shows when the last check succeeded.
      }
    },
  };
}
