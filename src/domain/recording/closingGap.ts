import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import { isGpsPoint, markGap } from '@/src/domain/geometry/points';
import type { Point } from '@/src/types/geometry';

import { GAP_LENGTH_M } from './findGaps';

/** A vehicle's points are far apart, so its closing edge is a gap only when it is longer still. */
const MIN_EDGE_LENGTH_RATIO = 2;

/** Marks the closing edge of a finished walk as a gap when the walk ended far from its start. */
export function markClosingGap(ring: Point[]): Point[] {
  if (ring.length < 3) return ring;
  const [beforeLast, last] = ring.slice(-2);
  const lastEdgeM = last.isAfterGap ? 0 : computeDistanceM(beforeLast, last);
  const isGap =
    isGpsPoint(last) &&
    ring.slice(0, 2).some(isGpsPoint) &&
    computeDistanceM(last, ring[0]) > Math.max(GAP_LENGTH_M, MIN_EDGE_LENGTH_RATIO * lastEdgeM);
  return isGap ? [markGap(ring[0], true), ...ring.slice(1)] : ring;
}

export function clearClosingGap(ring: Point[]): Point[] {
  return ring.at(0)?.isAfterGap ? [markGap(ring[0], false), ...ring.slice(1)] : ring;
}
