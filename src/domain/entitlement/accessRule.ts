import { FREE_MEASUREMENT_LIMIT } from '@/src/constants/limits';
import type { EntitlementState, GatedAction, StoreEntitlement } from '@/src/types/entitlement';

export function isPremiumState(state: EntitlementState): boolean {
  return state === 'trial' || state === 'active';
}

/** A subscription expires at `expiresAt` even when the app store cannot be reached. */
export function resolveEntitlementState(
  { state, expiresAt }: StoreEntitlement,
  nowMs: number,
): EntitlementState {
  return isPremiumState(state) && expiresAt !== null && Date.parse(expiresAt) <= nowMs ? 'expired' : state;
}

/** The one access rule, for commands and buttons alike. */
export function isActionAllowed(
  action: GatedAction,
  state: EntitlementState,
  measurementCount: number,
): boolean {
  return isPremiumState(state) || (action === 'save' && measurementCount < FREE_MEASUREMENT_LIMIT);
}
