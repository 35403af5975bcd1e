import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import type { ValidFix } from '@/src/types/recording';

import {
  advanceDriftFilter,
  finishDriftFilter,
  isAdvancing,
  isOutage,
  markJump,
  startDriftFilter,
  type DriftFilterState,
} from './driftFilter';
import type { Track } from './track';

/** A step is a jump when it exceeds this multiple of the recent speed by more than the jump tolerance. */
const MAX_SPEED_RATIO = 1.5;

/** The lower bound of the recent speed, so that starting to walk is not a jump. */
const WALKING_SPEED_MPS = 1.5;

/** The jump tolerance is this or the accuracy of either fix, whichever is largest. */
const MIN_JUMP_TOLERANCE_M = 5;

const SPEED_SMOOTHING_MS = 2_000;

/** A sudden speed above this counts as movement only after `CONFIRMATION_DURATION_MS`. */
const MAX_VEHICLE_SPEED_MPS = 35;

/** A segment is confirmed once its fixes span this long. */
const CONFIRMATION_DURATION_MS = 5_000;

/** For this long after a jump, a jump back retracts even a confirmed segment. */
const MAX_SPIKE_DURATION_MS = 30_000;

/** Consecutive fixes with no jump or outage between them. */
type Segment = Readonly<{
  firstFix: ValidFix;
  lastFix: ValidFix;
  /** Derived from positions. The reported speed is never read, because phones omit or misreport it. */
  speedMps: number;
  /** The drift filter before `firstFix`. */
  initialDriftState: DriftFilterState;
  /** The drift filter after `lastFix`. */
  driftState: DriftFilterState;
}>;

export type TrackFilterState = Readonly<{
  /** The track to display. It keeps its reference while no point changes. */
  track: Track;
  segment: Segment | null;
  /** The segment before the latest jump, which continues if `segment` is a spike. */
  fallback: Segment | null;
}>;

function computeSpeedMps(start: ValidFix, end: ValidFix): number {
  return (1_000 * computeDistanceM(start, end)) / (end.timestampMs - start.timestampMs);
}

function isReachable({ lastFix, speedMps }: Segment, fix: ValidFix): boolean {
  const durationS = (fix.timestampMs - lastFix.timestampMs) / 1_000;
  const maxSpeedMps = MAX_SPEED_RATIO * Math.max(speedMps, WALKING_SPEED_MPS);
  const toleranceM = Math.max(MIN_JUMP_TOLERANCE_M, lastFix.accuracyM, fix.accuracyM);
  return computeDistanceM(lastFix, fix) <= maxSpeedMps * durationS + toleranceM;
}

/** Some receivers repeat a position between updates, which would look like a stop followed by a jump. */
function isRepeatedPosition(previous: ValidFix, fix: ValidFix): boolean {
  return (
    fix.lat === previous.lat &&
    fix.lon === previous.lon &&
    fix.timestampMs - previous.timestampMs < CONFIRMATION_DURATION_MS
  );
}

function isConfirmed({ firstFix, lastFix }: Segment): boolean {
  return lastFix.timestampMs - firstFix.timestampMs >= CONFIRMATION_DURATION_MS;
}

function startSegment(initialDriftState: DriftFilterState, fix: ValidFix, speedMps: number): Segment {
  const driftState = advanceDriftFilter(initialDriftState, fix);
  return { firstFix: fix, lastFix: fix, speedMps, initialDriftState, driftState };
}

function extendSegment(segment: Segment, fix: ValidFix): Segment {
  const durationMs = fix.timestampMs - segment.lastFix.timestampMs;
  const weight = durationMs / (durationMs + SPEED_SMOOTHING_MS);
  return {
    ...segment,
    lastFix: fix,
    speedMps: segment.speedMps + weight * (computeSpeedMps(segment.lastFix, fix) - segment.speedMps),
    driftState: advanceDriftFilter(segment.driftState, fix),
  };
}

function selectTrustedSegment(segment: Segment, fallback: Segment | null): Segment {
  return fallback && !isConfirmed(segment) ? fallback : segment;
}

/** True when `fix` continues `fallback`, which makes `segment` a spike. */
function isSpikeEnd(segment: Segment, fallback: Segment, fix: ValidFix): boolean {
  if (!isReachable(fallback, fix)) return false;
  const isJump = !isReachable(segment, fix);
  const isNearerToFallback = computeDistanceM(fallback.lastFix, fix) < computeDistanceM(segment.lastFix, fix);
  return isConfirmed(segment) ? isJump && isNearerToFallback : isJump || isNearerToFallback;
}

/** Joins the segments when `fix` advances at the speed of the jump between them, as a vehicle's does. */
function joinSegments(segment: Segment, fallback: Segment, fix: ValidFix): Segment | null {
  const { firstFix, lastFix } = segment;
  if (firstFix !== lastFix || !isAdvancing(fallback.lastFix, lastFix, fix)) return null;
  const speedMps = computeSpeedMps(lastFix, fix);
  const durationMs = fix.timestampMs - fallback.lastFix.timestampMs;
  if (speedMps > MAX_VEHICLE_SPEED_MPS && durationMs <= CONFIRMATION_DURATION_MS) return null;
  const accelerated = { ...fallback, speedMps };
  return isReachable(accelerated, lastFix) ? extendSegment(extendSegment(accelerated, lastFix), fix) : null;
}

function createState(segment: Segment, fallback: Segment | null): TrackFilterState {
  const isFallbackExpired =
    fallback &&
    isConfirmed(segment) &&
    (!isConfirmed(fallback) ||
      segment.lastFix.timestampMs - fallback.lastFix.timestampMs > MAX_SPIKE_DURATION_MS);
  const { track } = selectTrustedSegment(segment, fallback).driftState;
  return { track, segment, fallback: isFallbackExpired ? null : fallback };
}

/** Starts a recording interval. No point of `baseTrack` is ever retracted. */
export function startTrackFilter(baseTrack: Track): TrackFilterState {
  return { track: baseTrack, segment: null, fallback: null };
}

/**
 * Removes spikes and passes the other fixes to the drift filter, in constant time. It can retract recent
 * points. `fix.timestampMs` must be greater than that of the previous fix.
 */
export function advanceTrackFilter(state: TrackFilterState, fix: ValidFix): TrackFilterState {
  const { segment, fallback } = state;
  if (!segment) return createState(startSegment(startDriftFilter(state.track), fix, 0), null);
  if (isRepeatedPosition(segment.lastFix, fix)) return state;
  if (isOutage(segment.lastFix, fix)) {
    const { driftState, speedMps } = selectTrustedSegment(segment, fallback);
    return createState(startSegment(driftState, fix, speedMps), null);
  }
  if (fallback) {
    if (isSpikeEnd(segment, fallback, fix)) return createState(extendSegment(fallback, fix), null);
    const joinedSegment = joinSegments(segment, fallback, fix);
    if (joinedSegment) return createState(joinedSegment, isConfirmed(fallback) ? fallback : null);
  }
  if (isReachable(segment, fix)) return createState(extendSegment(segment, fix), fallback);

  // The segment after a jump replaces an unconfirmed one, such as a wrong first position.
  return isConfirmed(segment)
    ? createState(startSegment(markJump(segment.driftState), fix, segment.speedMps), segment)
    : createState(
        startSegment(markJump(segment.initialDriftState), fix, segment.speedMps),
        fallback ?? segment,
      );
}

/** Ends a recording interval: drops an unconfirmed jump and flushes the points of a pending turn. */
export function finishTrackFilter({ track, segment, fallback }: TrackFilterState): Track {
  return segment ? finishDriftFilter(selectTrustedSegment(segment, fallback).driftState) : track;
}
