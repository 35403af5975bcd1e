import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import type { ValidFix } from '@/src/types/recording';

import { convertFixToPoint } from './classifyFix';
import { GAP_DURATION_MS, GAP_LENGTH_M } from './findGaps';
import { appendPoint, type Track } from './track';

const MIN_SPACING_M = 3;

export type TrackFilterState = Readonly<{ track: Track; lastFix: ValidFix | null }>;

export function startTrackFilter(baseTrack: Track): TrackFilterState {
  return { track: baseTrack, lastFix: null };
}

export function advanceTrackFilter({ track, lastFix }: TrackFilterState, fix: ValidFix): TrackFilterState {
  const distanceM = track ? computeDistanceM(track.point, fix) : 0;
  if (track && distanceM < MIN_SPACING_M) return { track, lastFix: fix };
  const isAfterGap =
    distanceM > GAP_LENGTH_M && (!lastFix || fix.timestampMs - lastFix.timestampMs > GAP_DURATION_MS);
  const point = convertFixToPoint(fix);
  return { track: appendPoint(track, isAfterGap ? { ...point, isAfterGap } : point), lastFix: fix };
}

export function finishTrackFilter(state: TrackFilterState): Track {
  return state.track;
}
