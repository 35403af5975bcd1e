export type BillingFailureReason = 'canceled' | 'refused' | 'unreachable';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailureReason) {
    super(`Billing request failed: reason=${reason}`);
  }
}

/** Android's geocoder requires the location permission. */
export class GeocoderPermissionError extends Error {
  constructor() {
    super('The geocoder requires the foreground location permission.');
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
