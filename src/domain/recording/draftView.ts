import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { computeDisplayedValues } from '@/src/domain/measurements/measureShape';
import { memoizeByReference } from '@/src/domain/memoizeByReference';
import type { Point, Shape } from '@/src/types/geometry';
import type { Draft, ShapeValues } from '@/src/types/measurement';
import type { GpsSessionStatus, PauseReason, RingRepair } from '@/src/types/recording';

import { markClosingGap } from './closingGap';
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

/** A repaired shape keeps the ring that it came from, so that restoring it after an edit loses no point. */
export type DraftShape = Shape & { unrepairedPoints?: Point[] };

/** `shape` is what the user sees and saves. `repair` is applied to it unless the user has undone it. */
export type ResolvedDraft = { shape: DraftShape; recordedPoints: Point[]; repair: RingRepair | null };

const getTrackPoints = memoizeByReference<TrackNode, Point[]>(listTrackPoints);
const getRingRepair = memoizeByReference(repairRing);

export const resolveDraft = memoizeByReference(
  ({ type, track, status, isRepairEnabled }: DraftView): ResolvedDraft => {
    const recordedPoints = track ? getTrackPoints(track) : [];
    if (type !== 'area' || status !== 'finished')
      return { shape: { type, points: recordedPoints, holes: [] }, recordedPoints, repair: null };
    const repair = getRingRepair(recordedPoints);
    const shape =
      repair && isRepairEnabled
        ? { type, points: markClosingGap(repair.points), holes: [], unrepairedPoints: recordedPoints }
        : { type, points: markClosingGap(recordedPoints), holes: [] };
    return { shape, recordedPoints, repair };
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
  if (status === 'recording' && !(type === 'area' && track?.lapEnd)) return computeTrackValues(track, type);
  const { shape } = resolveDraft(status === 'idle' ? draft : { ...draft, status: 'finished' });
  return computeDisplayedValues(shape, findShapeDefect(shape));
}
