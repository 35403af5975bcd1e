import type { ValidFix } from '@/src/types/recording';

const MIN_CLOCK_STEP_MS = 2_000;
const FIX_INTERVAL_MS = 1_000;

/** A lone fix this far ahead of both the phone's clock and the other fixes has a wrong timestamp. */
const MAX_LEAD_MS = 60_000;

/** Takes a nonempty delivery in timestamp order, and returns it with timestamps that can order a track. */
export type TimestampGuard = (delivery: ValidFix[], arrivalMs: number) => ValidFix[];

/**
 * Where fixes follow the phone's clock and that clock is set back, later timestamps are shifted to continue
 * the earlier ones. A lone fix from the future is dropped, unless the next fix agrees with it.
 */
export function createTimestampGuard(): TimestampGuard {
  let shiftMs = 0;
  let previous: { arrivalMs: number; newestMs: number } | null = null;
  let droppedMs = Infinity;

  return (delivery, arrivalMs) => {
    const rawNewestMs = delivery[delivery.length - 1].timestampMs;
    if (
      previous &&
      arrivalMs < previous.arrivalMs - MIN_CLOCK_STEP_MS &&
      rawNewestMs + shiftMs < previous.newestMs
    ) {
      shiftMs = previous.newestMs + FIX_INTERVAL_MS - rawNewestMs;
    }
    const fixes =
      shiftMs === 0 ? delivery : delivery.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + shiftMs }));
    const newestMs = rawNewestMs + shiftMs;

    const expectedMs = Math.max(
      previous ? previous.newestMs + Math.max(0, arrivalMs - previous.arrivalMs) : Infinity,
      fixes.at(-2)?.timestampMs ?? -Infinity,
      arrivalMs + shiftMs,
    );
    if (newestMs > expectedMs + MAX_LEAD_MS && newestMs <= droppedMs) {
      droppedMs = newestMs;
      return fixes.slice(0, -1);
    }
    droppedMs = Infinity;
    if (!previous || newestMs > previous.newestMs) previous = { arrivalMs, newestMs };
    return fixes;
  };
}
