import { MAX_POINT_COUNT } from '@/src/constants/limits';
import type { ValidFix } from '@/src/types/recording';

import type { TimeRange } from './gpsSession';
import type { Track } from './track';
import {
  advanceTrackFilter,
  finishTrackFilter,
  startTrackFilter,
  type TrackFilterState,
} from './trackFilter';

/** The draft's own points, and the time up to which they replace the journal's fixes. */
export type TrackBase = { track: Track; cutoffMs: number | null };

/**
 * Computes the track as a pure function of the base, the time ranges and the set of fixes. It keeps the
 * filter's state after each fix, so an in-order fix is constant work and a late fix recomputes from there.
 */
export type TrackBuilder = {
  setBase: (base: TrackBase) => void;
  setTimeRanges: (ranges: TimeRange[]) => void;
  /** Returns false when an equal or better fix has the same timestamp. */
  addFix: (fix: ValidFix) => boolean;
  /** In timestamp order. */
  listFixes: () => readonly ValidFix[];
  computeTrack: () => Track;
  resetBuilder: () => void;
};

/** The filter after a fix, and the index of the time range that it last took a fix from. */
type Checkpoint = { rangeIndex: number; filter: TrackFilterState };

const NO_RANGE_INDEX = -1;

/** Orders fixes with one timestamp, most accurate first. The other keys make arrival order irrelevant. */
function compareFixes(first: ValidFix, second: ValidFix): number {
  return (
    first.accuracyM - second.accuracyM ||
    first.lat - second.lat ||
    first.lon - second.lon ||
    (second.speedMps ?? -1) - (first.speedMps ?? -1)
  );
}

/** The earliest time that the two lists of ranges treat differently. */
function findEarliestDifferenceMs(previous: TimeRange[], next: TimeRange[]): number {
  let earliestMs = Infinity;
  for (let index = 0; index < Math.max(previous.length, next.length); index++) {
    for (const bound of ['startMs', 'endMs'] as const) {
      const previousMs = previous.at(index)?.[bound] ?? Infinity;
      const nextMs = next.at(index)?.[bound] ?? Infinity;
      if (previousMs !== nextMs) earliestMs = Math.min(earliestMs, previousMs, nextMs);
    }
  }
  return earliestMs;
}

function limitPointCount(track: Track): Track {
  let limitedTrack = track;
  while (limitedTrack && limitedTrack.pointCount > MAX_POINT_COUNT) limitedTrack = limitedTrack.previous;
  return limitedTrack;
}

export function createTrackBuilder(): TrackBuilder {
  const fixes: ValidFix[] = [];
  const checkpoints: Checkpoint[] = [];
  let ranges: TimeRange[] = [];
  let cutoffMs = -Infinity;
  let initialCheckpoint: Checkpoint = { rangeIndex: NO_RANGE_INDEX, filter: startTrackFilter(null) };
  let finished: { filter: TrackFilterState; track: Track } | null = null;

  /** The index of the first fix at or after `timestampMs`. It searches backward, where new fixes belong. */
  function findFixIndex(timestampMs: number): number {
    let index = fixes.length;
    while (index > 0 && fixes[index - 1].timestampMs >= timestampMs) index--;
    return index;
  }

  function invalidateFrom(index: number): void {
    if (index < checkpoints.length) checkpoints.length = index;
  }

  function findRangeIndex(timestampMs: number): number {
    if (timestampMs <= cutoffMs) return NO_RANGE_INDEX;
    return ranges.findLastIndex(({ startMs, endMs }) => timestampMs >= startMs && timestampMs <= endMs);
  }

  function advanceCheckpoint(checkpoint: Checkpoint, fix: ValidFix): Checkpoint {
    const rangeIndex = findRangeIndex(fix.timestampMs);
    if (rangeIndex === NO_RANGE_INDEX) return checkpoint;
    const filter =
      rangeIndex === checkpoint.rangeIndex
        ? checkpoint.filter
        : startTrackFilter(finishTrackFilter(checkpoint.filter));
    return { rangeIndex, filter: advanceTrackFilter(filter, fix) };
  }

  function setBase(base: TrackBase): void {
    cutoffMs = base.cutoffMs ?? -Infinity;
    initialCheckpoint = { rangeIndex: NO_RANGE_INDEX, filter: startTrackFilter(base.track) };
    invalidateFrom(0);
  }

  return {
    setBase,
    resetBuilder() {
      fixes.length = 0;
      ranges = [];
      setBase({ track: null, cutoffMs: null });
    },
    setTimeRanges(nextRanges) {
      invalidateFrom(findFixIndex(findEarliestDifferenceMs(ranges, nextRanges)));
      ranges = nextRanges;
    },
    addFix(fix) {
      const index = findFixIndex(fix.timestampMs);
      const hasSameTimestamp = fixes.at(index)?.timestampMs === fix.timestampMs;
      if (hasSameTimestamp && compareFixes(fixes[index], fix) <= 0) return false;
      fixes.splice(index, hasSameTimestamp ? 1 : 0, fix);
      invalidateFrom(index);
      return true;
    },
    listFixes: () => fixes,
    computeTrack() {
      let checkpoint = checkpoints.at(-1) ?? initialCheckpoint;
      while (checkpoints.length < fixes.length) {
        checkpoint = advanceCheckpoint(checkpoint, fixes[checkpoints.length]);
        checkpoints.push(checkpoint);
      }
      const { rangeIndex, filter } = checkpoint;
      if (ranges[rangeIndex]?.endMs === Infinity) return limitPointCount(filter.track);
      if (finished?.filter !== filter)
        finished = { filter, track: limitPointCount(finishTrackFilter(filter)) };
      return finished.track;
    },
  };
}
