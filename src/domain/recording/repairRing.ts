import { MIN_POINT_COUNTS } from '@/src/constants/limits';
import { computeSignedRingAreaM2 } from '@/src/domain/geometry/computeGeodesicAreaM2';
import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { normalizeRing } from '@/src/domain/geometry/normalizeShape';
import { isGpsPoint } from '@/src/domain/geometry/points';
import type { Point } from '@/src/types/geometry';
import type { RingRepair } from '@/src/types/recording';

import { cutRetracedEnding } from './cutRetracedEnding';
import { splitRingIntoLoops } from './splitRingIntoLoops';

/** The removed loops total at most this fraction of the area that remains. */
const MAX_REMOVED_AREA_FRACTION = 0.05;

/** One split resolves every proper crossing; only edges that overlap along a line need more. */
const MAX_SPLIT_COUNT = 3;

/** Keeps the largest loop. Returns null when the others are too large or hold a manual vertex. */
function removeSmallLoops(repair: RingRepair): RingRepair | null {
  const loops = splitRingIntoLoops(repair.points);
  if (!loops) return null;
  const [largest, ...others] = loops
    .map((points) => ({ points, areaM2: Math.abs(computeSignedRingAreaM2(points)) }))
    .sort((first, second) => second.areaM2 - first.areaM2);
  const removedAreaM2 = others.reduce((totalM2, { areaM2 }) => totalM2 + areaM2, repair.removedAreaM2);
  if (removedAreaM2 > MAX_REMOVED_AREA_FRACTION * largest.areaM2) return null;

  const smallLoops = others.map(({ points }) => points);
  if (!smallLoops.every((loop) => loop.every(isGpsPoint))) return null;
  const removedLoops = repair.removedLoops.concat(
    smallLoops.filter((loop) => loop.length >= MIN_POINT_COUNTS.area),
  );
  return { ...repair, points: largest.points, removedLoops, removedAreaM2 };
}

/**
 * Repairs a recorded open ring: cuts off an ending that retraces it, then removes small loops. Returns null
 * when the ring needs no repair or cannot be repaired. A repaired ring has no shape defect.
 */
export function repairRing(points: Point[]): RingRepair | null {
  const ring = normalizeRing(points);
  if (ring.length < MIN_POINT_COUNTS.area) return null;

  let repair: RingRepair | null = { ...cutRetracedEnding(ring), removedLoops: [], removedAreaM2: 0 };
  for (let splitCount = 0; repair; splitCount++) {
    const defect = findShapeDefect({ type: 'area', points: repair.points, holes: [] });
    if (!defect) return repair.points === ring ? null : repair;
    if (defect.reason !== 'selfIntersection' || splitCount === MAX_SPLIT_COUNT) return null;
    repair = removeSmallLoops(repair);
  }
  return null;
}
