import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { isGpsPoint } from '@/src/domain/geometry/points';
import type { Point } from '@/src/types/geometry';
import type { RingRepair } from '@/src/types/recording';

const MAX_ENDING_POINT_COUNT = 10;

/** Returns null when the ring needs no repair or cannot be repaired. */
export function repairRing(points: Point[]): RingRepair | null {
  const isValid = (ring: Point[]): boolean => !findShapeDefect({ type: 'area', points: ring, holes: [] });
  if (isValid(points) || !points.every(isGpsPoint)) return null;
  for (let count = 1; count <= Math.min(MAX_ENDING_POINT_COUNT, points.length / 10); count++) {
    const ring = points.slice(0, -count);
    if (isValid(ring)) {
      return { points: ring, removedLoops: [], removedAreaM2: 0, removedEnding: points.slice(-count - 1) };
    }
  }
  return null;
}
