import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import { wrapLongitude } from '@/src/domain/geometry/wgs84';
import type { Coordinate } from '@/src/types/geometry';
import type { ValidFix } from '@/src/types/recording';

import { convertFixToPoint } from './classifyFix';
import { GAP_DURATION_MS, GAP_LENGTH_M } from './findGaps';
import { appendPoint, type Track, type TrackNode } from './track';

const MIN_SPACING_M = 3;

/** The drift radius is this or the fix's accuracy, whichever is larger. */
const MIN_DRIFT_RADIUS_M = 10;

/** A reversal is a standstill once movement at this speed would have left the drift radius. */
const MIN_MOVING_SPEED_MPS = 0.2;

const MAX_RETRACTED_POINT_COUNT = 8;

/** The fixes since the track stopped advancing: either drift or the start of a sharp turn. */
type Reversal = Readonly<{
  /** The track followed by the points that it gains if the reversal is a turn. */
  pendingTrack: TrackNode;
  startMs: number;
  fixCount: number;
  meanPosition: Coordinate;
  isStandstill: boolean;
}>;

export type DriftFilterState = Readonly<{
  track: Track;
  baseTrack: Track;
  lastFix: ValidFix | null;
  /** The timestamp of the latest fix that was followed by an outage or a jump. */
  outageStartMs: number;
  reversal: Reversal | null;
}>;

export function isOutage(start: ValidFix, end: ValidFix): boolean {
  return end.timestampMs - start.timestampMs > GAP_DURATION_MS;
}

/** True when `start` to `end` is the triangle's longest side. That allows turns of up to 90° to 120°. */
export function isAdvancing(start: Coordinate, middle: Coordinate, end: Coordinate): boolean {
  return (
    computeDistanceM(start, end) >= Math.max(computeDistanceM(start, middle), computeDistanceM(middle, end))
  );
}

/** Tests `fix` against the last edge and the last `lengthM` of `track`, using only nodes after `stopNode`. */
function isAdvancingTrack(track: TrackNode, fix: ValidFix, lengthM: number, stopNode: Track): boolean {
  if (track === stopNode) return true;
  for (let node = track.previous; node && node !== stopNode; node = node.previous) {
    if (node !== track.previous && track.lengthM - node.lengthM > lengthM) break;
    if (!isAdvancing(node.point, track.point, fix)) return false;
  }
  return true;
}

/** Returns `track` itself when `fix` is within `MIN_SPACING_M` of its last point. */
function appendFix(
  track: TrackNode,
  fix: ValidFix,
  { baseTrack, outageStartMs }: DriftFilterState,
): TrackNode {
  const distanceM = computeDistanceM(track.point, fix);
  if (distanceM < MIN_SPACING_M) return track;
  const point = convertFixToPoint(fix);
  const isAfterGap =
    distanceM > GAP_LENGTH_M &&
    (track === baseTrack || Date.parse(track.point.capturedAt ?? '') <= outageStartMs);
  return appendPoint(track, isAfterGap ? { ...point, isAfterGap } : point);
}

/** Cuts `track` where it stopped approaching `center`, within `radiusM` of it. */
function retractDrift(track: TrackNode, center: Coordinate, radiusM: number, baseTrack: Track): TrackNode {
  let retractedTrack = track;
  let node = track;
  while (
    node !== baseTrack &&
    node.previous &&
    track.pointCount - node.pointCount < MAX_RETRACTED_POINT_COUNT
  ) {
    const distanceM = computeDistanceM(node.point, center);
    if (distanceM > radiusM) break;
    node = node.previous;
    if (computeDistanceM(node.point, center) < Math.max(distanceM, MIN_SPACING_M)) retractedTrack = node;
  }
  return retractedTrack;
}

function updateMeanPosition({ meanPosition: { lat, lon }, fixCount }: Reversal, fix: ValidFix): Coordinate {
  return {
    lat: lat + (fix.lat - lat) / (fixCount + 1),
    lon: lon + wrapLongitude(fix.lon - lon) / (fixCount + 1),
  };
}

function applyFix(state: DriftFilterState, fix: ValidFix): DriftFilterState {
  const { track, baseTrack } = state;
  if (!track) return { ...state, track: appendPoint(null, convertFixToPoint(fix)) };
  if (!state.reversal && computeDistanceM(track.point, fix) < MIN_SPACING_M) return state;

  const radiusM = Math.max(MIN_DRIFT_RADIUS_M, fix.accuracyM);
  const reversal = state.reversal ?? {
    pendingTrack: track,
    startMs: fix.timestampMs,
    fixCount: 0,
    meanPosition: fix,
    isStandstill: false,
  };
  let { pendingTrack } = reversal;
  while (pendingTrack !== track && !isAdvancingTrack(pendingTrack, fix, radiusM, track.previous)) {
    pendingTrack = pendingTrack.previous ?? track;
  }
  pendingTrack = appendFix(pendingTrack, fix, state);

  const isMoving = reversal.isStandstill
    ? computeDistanceM(reversal.meanPosition, fix) > radiusM
    : computeDistanceM(track.point, fix) > radiusM ||
      (pendingTrack !== track && isAdvancingTrack(track, fix, radiusM, baseTrack));
  if (isMoving) return { ...state, track: pendingTrack, reversal: null };

  const meanPosition = updateMeanPosition(reversal, fix);
  const nextReversal = { ...reversal, pendingTrack, meanPosition, fixCount: reversal.fixCount + 1 };
  const durationS = (fix.timestampMs - reversal.startMs) / 1_000;
  if (reversal.isStandstill || durationS * MIN_MOVING_SPEED_MPS <= radiusM) {
    return { ...state, reversal: nextReversal };
  }
  const retractedTrack = retractDrift(track, meanPosition, radiusM, baseTrack);
  return {
    ...state,
    track: retractedTrack,
    reversal: { ...nextReversal, pendingTrack: retractedTrack, isStandstill: true },
  };
}

export function startDriftFilter(baseTrack: Track): DriftFilterState {
  return { track: baseTrack, baseTrack, lastFix: null, outageStartMs: -Infinity, reversal: null };
}

/**
 * Turns spike-free fixes into spaced points and marks gaps. A fix that advances the track becomes a point at
 * once. A fix that reverses is pending until the fixes advance again or leave the drift radius.
 */
export function advanceDriftFilter(state: DriftFilterState, fix: ValidFix): DriftFilterState {
  const { lastFix } = state;
  const outageStartMs = lastFix && isOutage(lastFix, fix) ? lastFix.timestampMs : state.outageStartMs;
  return applyFix({ ...state, lastFix: fix, outageStartMs }, fix);
}

/** Makes the next edge a gap if it is long enough: the position jumped there, so nobody walked it. */
export function markJump(state: DriftFilterState): DriftFilterState {
  return state.lastFix ? { ...state, outageStartMs: state.lastFix.timestampMs } : state;
}

/** Moves the last point forward to `fix`, because the spacing rule leaves a track up to 3 m short of its end. */
function extendLastEdge(track: TrackNode, fix: ValidFix, baseTrack: Track): TrackNode {
  const { point, previous } = track;
  if (track === baseTrack || !previous || previous === baseTrack || point.isAfterGap) return track;
  return isAdvancing(previous.point, point, fix) ? appendPoint(previous, convertFixToPoint(fix)) : track;
}

/** Includes the pending points when the last fix is more than half of `MIN_DRIFT_RADIUS_M` away. */
export function finishDriftFilter({ track, baseTrack, reversal, lastFix }: DriftFilterState): Track {
  if (!track || !lastFix) return track;
  if (!reversal) return extendLastEdge(track, lastFix, baseTrack);
  const { pendingTrack, isStandstill, meanPosition } = reversal;
  const distanceM = computeDistanceM(isStandstill ? meanPosition : track.point, lastFix);
  return distanceM > MIN_DRIFT_RADIUS_M / 2 ? pendingTrack : track;
}
