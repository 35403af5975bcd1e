import { computePathLengthM } from '@/src/domain/geometry/computePathLengthM';
import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { isGpsPoint } from '@/src/domain/geometry/points';
import { computeDisplayedValues } from '@/src/domain/measurements/measureShape';
import { memoizeByReference } from '@/src/domain/memoizeByReference';
import type { Point, Shape } from '@/src/types/geometry';
import type { Draft, ShapeValues } from '@/src/types/measurement';
import type { GpsSessionStatus, PauseReason, RingRepair } from '@/src/types/recording';

import { GAP_LENGTH_M } from './findGaps';
import { repairRing } from './repairRing';
import { computeTrackValues, listTrackPoints, type Track, type TrackNode } from './track';

/** The stored draft joined with its GPS session. */
export type DraftView = Pick<Draft, 'id' | 'type' | 'isRepairEnabled' | 'updatedAt'> & {
  /** The draft's own points followed by the recorded ones. */
  track: Track;
  status: GpsSessionStatus;
  pauseReason: PauseReason | null;
  /** Set while recorded fixes exist only in memory. */
  storageErrorMessage: string | null;
};

/** `shape` is what the user sees and saves. `repair` is applied to it unless the user has undone it. */
export type ResolvedDraft = { shape: Shape; repair: RingRepair | null };

const getTrackPoints = memoizeByReference<TrackNode, Point[]>(listTrackPoints);
const getRingRepair = memoizeByReference(repairRing);

export const resolveDraft = memoizeByReference(
  ({ type, track, status, isRepairEnabled }: DraftView): ResolvedDraft => {
    const recordedPoints = track ? getTrackPoints(track) : [];
    const repair = type === 'area' && status === 'finished' ? getRingRepair(recordedPoints) : null;
    return {
      shape: { type, points: repair && isRepairEnabled ? repair.points : recordedPoints, holes: [] },
      repair,
    };
  },
);

/** True when discarding the draft would lose something. */
export function hasUnsavedWork(draft: DraftView | null): boolean {
  return draft !== null && (draft.track !== null || draft.status === 'recording');
}

/**
 * The values to show before Save. During a walk they are the running totals, until the track has returned
 * to its start: a second lap would double those, so from then on they are what Finish would give.
 */
export function computeLiveValues(draft: DraftView): ShapeValues {
  const { type, track, status } = draft;
  if (status === 'recording' && !(type === 'area' && track?.hasReturnedToStart))
    return computeTrackValues(track, type);
  const { shape } = resolveDraft(status === 'idle' ? draft : { ...draft, status: 'finished' });
  return computeDisplayedValues(shape, findShapeDefect(shape));
}

/** The length of a finished walk's closing edge when it is long enough to hide a corner; otherwise null. */
export function findOpenEndLengthM(draft: DraftView): number | null {
  const { points } = resolveDraft(draft).shape;
  if (draft.type !== 'area' || draft.status !== 'finished' || points.length < 3) return null;
  const ends = [points[0], points[points.length - 1]];
  const lengthM = computePathLengthM(ends);
  return ends.every(isGpsPoint) && !ends[0].isAfterGap && lengthM > GAP_LENGTH_M ? lengthM : null;
}
