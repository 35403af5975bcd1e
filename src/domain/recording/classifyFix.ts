import { MAX_FIX_ACCURACY_M } from '@/src/constants/limits';
import type { Point } from '@/src/types/geometry';
import type { Fix, ValidFix } from '@/src/types/recording';

/** Devices report an unknown accuracy as 0 or null, and an invalid position as a negative accuracy. */
function isValidFix(fix: Fix): fix is ValidFix {
  return (
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    Number.isInteger(fix.timestampMs) &&
    fix.accuracyM !== null &&
    fix.accuracyM > 0
  );
}

/** The valid fixes of a delivery in timestamp order. */
export function normalizeDelivery(fixes: Fix[]): ValidFix[] {
  return fixes.filter(isValidFix).sort((first, second) => first.timestampMs - second.timestampMs);
}

export function isAccurateFix(fix: ValidFix): boolean {
  return fix.accuracyM <= MAX_FIX_ACCURACY_M;
}

export function convertFixToPoint({ lat, lon, accuracyM, timestampMs }: ValidFix): Point {
  return { lat, lon, accuracyM, capturedAt: new Date(timestampMs).toISOString() };
}
