import type { GpsSession, IntervalBound, PauseReason } from '@/src/types/recording';

import type { ClockOffsetEstimate } from './clockOffset';

/** A steady delivery lag looks like a clock offset, so the deliveries after a bound must confirm it too. */
const MIN_BOUND_AGE_MS = 5_000;

/** A recording interval in the fixes' clock, with inclusive bounds. `endMs` is infinite while recording. */
export type TimeRange = { startMs: number; endMs: number };

export function convertToFixTimeMs(
  session: GpsSession,
  { clock, timeMs, minFixTimeMs = -Infinity }: IntervalBound,
): number {
  return clock === 'fix' ? timeMs : Math.max(minFixTimeMs, timeMs - (session.clockOffsetMs ?? 0));
}

export function listTimeRanges(session: GpsSession): TimeRange[] {
  return session.intervals.map(({ start, end }) => ({
    startMs: convertToFixTimeMs(session, start),
    endMs: end ? convertToFixTimeMs(session, end) : Infinity,
  }));
}

/** No later fix can join the track. Infinite while recording, and while the end can still shift. */
export function getFinalEndMs({ intervals }: GpsSession): number {
  const { end } = intervals[intervals.length - 1];
  return end?.clock === 'fix' ? end.timeMs : Infinity;
}

/** The time up to which an edit replaces the journal's fixes. The session must not be recording. */
export function getEditCutoffMs(session: GpsSession): number | null {
  const { end } = session.intervals[session.intervals.length - 1];
  if (!end) throw new Error('getEditCutoffMs requires a session whose last interval has ended.');
  // With no offset yet, the end could lie in the fixes' future and hide the rest of the walk.
  return end.clock === 'phone' && session.clockOffsetMs === null
    ? (end.minFixTimeMs ?? null)
    : convertToFixTimeMs(session, end);
}

/** Start, Resume and "Keep walking". Earlier intervals stay, because their fixes are part of the track. */
export function openInterval(
  session: Omit<GpsSession, 'status' | 'pauseReason'>,
  phoneTimeMs: number,
): GpsSession {
  const interval = { start: { clock: 'phone', timeMs: phoneTimeMs }, end: null } as const;
  return { ...session, status: 'recording', pauseReason: null, intervals: [...session.intervals, interval] };
}

/** Pauses for `pauseReason`, or finishes when it is null. An interval that is already closed keeps its end. */
export function closeInterval(
  session: GpsSession,
  end: IntervalBound,
  pauseReason: PauseReason | null,
): GpsSession {
  return {
    ...session,
    status: pauseReason ? 'paused' : 'finished',
    pauseReason,
    intervals: session.intervals.map((interval) => (interval.end ? interval : { ...interval, end })),
  };
}

/**
 * Applies the offset to the bounds that are still in the phone's clock, permanently if it is confirmed.
 * Returns `session` itself when no bound changes.
 */
export function applyClockOffset(
  session: GpsSession,
  estimate: ClockOffsetEstimate | null,
  phoneTimeMs: number,
): GpsSession {
  if (!estimate) return session;
  const { isConfirmed } = estimate;
  // The session's offset can come from an earlier process, whose deliveries `estimate` has not seen.
  const offsetMs = isConfirmed
    ? estimate.offsetMs
    : Math.min(estimate.offsetMs, session.clockOffsetMs ?? Infinity);
  const hasPhoneBound = session.intervals.some(
    ({ start, end }) => start.clock === 'phone' || end?.clock === 'phone',
  );
  if (!hasPhoneBound || (!isConfirmed && session.clockOffsetMs === offsetMs)) return session;
  const shiftedSession = { ...session, clockOffsetMs: offsetMs };
  if (!isConfirmed) return shiftedSession;
  const convertBound = (bound: IntervalBound): IntervalBound =>
    bound.clock === 'phone' && Math.abs(phoneTimeMs - bound.timeMs) >= MIN_BOUND_AGE_MS
      ? { clock: 'fix', timeMs: convertToFixTimeMs(shiftedSession, bound) }
      : bound;
  return {
    ...shiftedSession,
    intervals: session.intervals.map(({ start, end }) => ({
      start: convertBound(start),
      end: end && convertBound(end),
    })),
  };
}

/** The time spent recording, without pauses. */
export function computeElapsedMs(session: GpsSession, phoneTimeMs: number): number {
  const closedSession = closeInterval(session, { clock: 'phone', timeMs: phoneTimeMs }, null);
  return listTimeRanges(closedSession).reduce(
    (totalMs, { startMs, endMs }) => totalMs + Math.max(0, endMs - startMs),
    0,
  );
}
