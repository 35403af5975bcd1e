/** Deliveries confirm an offset when this many in a row, over this long, have delays this close together. */
const CONFIRMING_DELIVERY_COUNT = 5;
const CONFIRMING_DURATION_MS = 4_000;
const DELAY_TOLERANCE_MS = 1_000;

type DeliverySequence = {
  firstArrivalMs: number;
  deliveryCount: number;
  minDelayMs: number;
  maxDelayMs: number;
};

export type ClockOffsetEstimate = {
  /** The phone's clock minus the fixes' clock. */
  offsetMs: number;
  /** True while the latest deliveries agree on `offsetMs`. */
  isConfirmed: boolean;
  sequence: DeliverySequence | null;
};

/**
 * The offset is the smallest arrival delay observed, so neither a stale fix nor a late batch shifts it. A
 * steady sequence of deliveries replaces it, so it also follows a phone clock that is reset during a walk.
 *
 * @param newestFixMs The newest timestamp in the delivery.
 */
export function updateClockOffset(
  estimate: ClockOffsetEstimate | null,
  arrivalMs: number,
  newestFixMs: number,
): ClockOffsetEstimate {
  const delayMs = arrivalMs - newestFixMs;
  const previous = estimate?.sequence;
  const minDelayMs = Math.min(previous?.minDelayMs ?? delayMs, delayMs);
  const maxDelayMs = Math.max(previous?.maxDelayMs ?? delayMs, delayMs);
  const sequence =
    previous && maxDelayMs - minDelayMs <= DELAY_TOLERANCE_MS
      ? {
          firstArrivalMs: previous.firstArrivalMs,
          deliveryCount: previous.deliveryCount + 1,
          minDelayMs,
          maxDelayMs,
        }
      : { firstArrivalMs: arrivalMs, deliveryCount: 1, minDelayMs: delayMs, maxDelayMs: delayMs };
  const isConfirmed =
    sequence.deliveryCount >= CONFIRMING_DELIVERY_COUNT &&
    arrivalMs - sequence.firstArrivalMs >= CONFIRMING_DURATION_MS;
  const offsetMs = isConfirmed ? sequence.minDelayMs : Math.min(estimate?.offsetMs ?? delayMs, delayMs);
  return { offsetMs, isConfirmed, sequence };
}
