export const ENTITLEMENT_STATES = ['free', 'trial', 'active', 'expired'] as const;
export const PRODUCT_IDS = ['weekly', 'annual'] as const;

export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];

/** What the app store reports. */
export type StoreEntitlement = {
  state: EntitlementState;
  productId: ProductId | null;
  expiresAt: string | null;
};

export type Entitlement = StoreEntitlement & { lastCheckedAt: string };

/** `displayPrice` is formatted by the app store. `trialDays` is 0 for a plan without a trial. */
export type Product = { id: ProductId; displayPrice: string; trialDays: number };

/** An action that the free plan restricts. `save` is restricted only at the free limit. */
export type GatedAction = 'save' | 'batch' | 'editTools' | 'groups';
