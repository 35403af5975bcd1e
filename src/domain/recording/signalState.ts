import type { SignalStatus, ValidFix } from '@/src/types/recording';

import { isAccurateFix } from './classifyFix';
import { updateClockOffset, type ClockOffsetEstimate } from './clockOffset';

/** The weak status lasts this long after an inaccurate fix; it would otherwise flicker. */
const WEAK_STATUS_DURATION_MS = 5_000;
const SILENCE_TIMEOUT_MS = 15_000;
const BEST_FIX_WINDOW_MS = 5_000;
const MAX_SEEN_COUNT = 120;

/** What the latest fixes say about the signal. Times are in the phone's clock. */
export type SignalState = {
  latestFix: ValidFix | null;
  /** The accurate fixes of the last 5 s before `latestFix`. */
  recentFixes: ValidFix[];
  /** The task repeats the watcher's fixes later, and that delay is not a clock offset. */
  seenTimestampsMs: number[];
  /** The last delivery, or the start of listening. */
  lastActivityMs: number;
  weakUntilMs: number;
  clockOffset: ClockOffsetEstimate | null;
  /** Zero until deliveries confirm an offset, so that a single cached fix never counts as current. */
  confirmedOffsetMs: number;
};

export function createSignalState(nowMs: number): SignalState {
  return {
    latestFix: null,
    recentFixes: [],
    seenTimestampsMs: [],
    lastActivityMs: nowMs,
    weakUntilMs: -Infinity,
    clockOffset: null,
    confirmedOffsetMs: 0,
  };
}

/** @param fixes One nonempty delivery in timestamp order. */
export function updateSignalState(state: SignalState, fixes: ValidFix[], arrivalMs: number): SignalState {
  const newestFix = fixes[fixes.length - 1];
  const isDuplicate = state.seenTimestampsMs.includes(newestFix.timestampMs);
  // A phone answers first with its last known position, whose age is not a clock offset.
  const mayBeCached =
    !state.latestFix && fixes.length === 1 && arrivalMs - newestFix.timestampMs > BEST_FIX_WINDOW_MS;
  const clockOffset =
    isDuplicate || mayBeCached
      ? state.clockOffset
      : updateClockOffset(state.clockOffset, arrivalMs, newestFix.timestampMs);
  const isLateDelivery =
    (isDuplicate || !clockOffset?.isConfirmed) &&
    newestFix.timestampMs < (state.latestFix?.timestampMs ?? -Infinity);
  const latestFix = isLateDelivery && state.latestFix ? state.latestFix : newestFix;
  const weakFixAgeMs =
    latestFix.timestampMs - (fixes.findLast((fix) => !isAccurateFix(fix))?.timestampMs ?? -Infinity);
  return {
    latestFix,
    recentFixes: state.recentFixes
      .concat(fixes)
      .filter(
        (fix) =>
          isAccurateFix(fix) && Math.abs(latestFix.timestampMs - fix.timestampMs) <= BEST_FIX_WINDOW_MS,
      ),
    seenTimestampsMs: isDuplicate
      ? state.seenTimestampsMs
      : state.seenTimestampsMs.slice(-MAX_SEEN_COUNT).concat(newestFix.timestampMs),
    lastActivityMs: arrivalMs,
    weakUntilMs: Math.max(state.weakUntilMs, arrivalMs - weakFixAgeMs + WEAK_STATUS_DURATION_MS),
    clockOffset,
    confirmedOffsetMs: clockOffset?.isConfirmed ? clockOffset.offsetMs : state.confirmedOffsetMs,
  };
}

export function getSignalStatus(state: SignalState, nowMs: number): SignalStatus {
  if (nowMs - state.lastActivityMs >= SILENCE_TIMEOUT_MS) return 'lost';
  if (!state.latestFix || !state.clockOffset) return 'waiting';
  return nowMs < state.weakUntilMs || !isAccurateFix(state.latestFix) ? 'weak' : 'good';
}

/** The most accurate fix of the last 5 s within the accuracy limit; on a tie, the newest. */
export function findBestRecentFix(state: SignalState, nowMs: number): ValidFix | undefined {
  return state.recentFixes
    .filter((fix) => nowMs - state.confirmedOffsetMs - fix.timestampMs <= BEST_FIX_WINDOW_MS)
    .sort((first, second) => first.accuracyM - second.accuracyM || second.timestampMs - first.timestampMs)
    .at(0);
}
