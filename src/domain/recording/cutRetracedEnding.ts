import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import { createLocalProjection } from '@/src/domain/geometry/createLocalProjection';
import { computePlanarDistance, interpolatePosition, projectOntoSegment } from '@/src/domain/geometry/planar';
import { isGpsPoint } from '@/src/domain/geometry/points';
import type { Point, Vector } from '@/src/types/geometry';
import type { RingRepair } from '@/src/types/recording';

import { GAP_LENGTH_M } from './findGaps';

/** Two laps coincide within this multiple of their mean accuracy, and within `MIN_TOLERANCE_M` at least. */
const TOLERANCE_ACCURACY_RATIO = 3;
const MIN_TOLERANCE_M = 15;

/** Caps the tolerance for a small ring, as a fraction of the largest distance from its start. */
const MAX_TOLERANCE_EXTENT_FRACTION = 1 / 3;

/** An ending must advance along the lap by this length, and by this fraction of its own length. */
const MIN_RETRACED_LENGTH_M = 5;
const MIN_RETRACED_FRACTION = 0.5;

/** It must also advance by this multiple of its largest offset, so that a corner beside the start is kept. */
const MIN_RETRACED_OFFSET_RATIO = 5;

/** The nearest approach to the start during one return. It lies on the edge that ends at `endIndex`. */
type StartPass = { endIndex: number; position: Vector; distanceM: number };

/** A position on a lap. The index and lengths count from the start and keep growing on later laps. */
type LapMatch = { edgeIndex: number; edgeStartM: number; alongM: number; distanceM: number };

function computeToleranceM(points: Point[], ring: Vector[]): number {
  const meanAccuracyM = points.reduce((sumM, { accuracyM }) => sumM + (accuracyM ?? 0), 0) / points.length;
  const extentM = ring.reduce((maxM, vertex) => Math.max(maxM, computePlanarDistance(ring[0], vertex)), 0);
  return Math.min(
    Math.max(MIN_TOLERANCE_M, TOLERANCE_ACCURACY_RATIO * meanAccuracyM),
    MAX_TOLERANCE_EXTENT_FRACTION * extentM,
  );
}

function findStartPasses(ring: Vector[], toleranceM: number): StartPass[] {
  const passes: StartPass[] = [];
  let hasLeftStart = false;
  for (let endIndex = 3; endIndex < ring.length; endIndex++) {
    const start = ring[endIndex - 1];
    hasLeftStart ||= computePlanarDistance(ring[0], start) > toleranceM;
    const { fraction, distance: distanceM } = projectOntoSegment(ring[0], start, ring[endIndex]);
    if (distanceM > toleranceM) continue;
    const pass = { endIndex, position: interpolatePosition(start, ring[endIndex], fraction), distanceM };
    if (hasLeftStart) passes.push(pass);
    else if (passes.length > 0 && distanceM < passes[passes.length - 1].distanceM) {
      passes[passes.length - 1] = pass;
    }
    hasLeftStart = false;
  }
  return passes;
}

/** The position on `lap` nearest to `vertex`, from the edge of `previous` to `lookaheadM` beyond it. */
function matchVertex(lap: Vector[], vertex: Vector, previous: LapMatch, lookaheadM: number): LapMatch {
  let nearest = { ...previous, distanceM: Infinity };
  for (let { edgeIndex, edgeStartM } = previous; edgeStartM <= previous.alongM + lookaheadM; edgeIndex++) {
    const start = lap[edgeIndex % lap.length];
    const end = lap[(edgeIndex + 1) % lap.length];
    const lengthM = computePlanarDistance(start, end);
    const { fraction, distance: distanceM } = projectOntoSegment(vertex, start, end);
    if (distanceM < nearest.distanceM) {
      nearest = { edgeIndex, edgeStartM, alongM: edgeStartM + fraction * lengthM, distanceM };
    }
    edgeStartM += lengthM;
  }
  return nearest;
}

/** True when `ending` follows `lap` in the same direction. The far side of a narrow strip runs against it. */
function isRetracing(lap: Vector[], ending: Vector[], toleranceM: number): boolean {
  let match: LapMatch = { edgeIndex: 0, edgeStartM: 0, alongM: 0, distanceM: 0 };
  let endingLengthM = 0;
  let maxOffsetM = computePlanarDistance(lap[0], ending[0]);
  for (let index = 1; index < ending.length; index++) {
    const stepM = computePlanarDistance(ending[index - 1], ending[index]);
    endingLengthM += stepM;
    // A step that cuts a corner advances along the lap by more than its own length.
    match = matchVertex(lap, ending[index], match, 2 * stepM + toleranceM);
    maxOffsetM = Math.max(maxOffsetM, match.distanceM);
    if (maxOffsetM > toleranceM) return false;
  }
  return (
    Math.min(match.alongM, endingLengthM) >=
    Math.max(
      MIN_RETRACED_LENGTH_M,
      MIN_RETRACED_FRACTION * endingLengthM,
      MIN_RETRACED_OFFSET_RATIO * maxOffsetM,
    )
  );
}

/**
 * Cuts off a recorded ending that passes the start and retraces the ring: an overshoot or further laps.
 * `removedEnding` starts at the last point kept, and is empty when nothing is cut.
 */
export function cutRetracedEnding(points: Point[]): Pick<RingRepair, 'points' | 'removedEnding'> {
  const ring = points.map(createLocalProjection(points[0]).project);
  const toleranceM = computeToleranceM(points, ring);
  const pass = findStartPasses(ring, toleranceM).find(
    ({ endIndex, position }) =>
      isRetracing(ring.slice(0, endIndex), [position, ...ring.slice(endIndex)], toleranceM) &&
      points.slice(endIndex - 1).every(isGpsPoint),
  );
  if (!pass) return { points, removedEnding: [] };

  const lap = points.slice(0, pass.endIndex);
  const removedEnding = points.slice(pass.endIndex - 1);
  // The closing edge replaces the edge that passed the start, so it inherits that edge's gap.
  if (removedEnding[1].isAfterGap && computeDistanceM(removedEnding[0], lap[0]) > GAP_LENGTH_M) {
    lap[0] = { ...lap[0], isAfterGap: true };
  }
  return { points: lap, removedEnding };
}
