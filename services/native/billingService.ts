import { BillingError } from '@/services/serviceErrors';
import type { Billing } from '@/src/types/services';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new BillingError('unreachable'));
}

/** No store is connected, so a release never grants Premium. Implementing these methods connects one. */
export const billingService: Billing = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
