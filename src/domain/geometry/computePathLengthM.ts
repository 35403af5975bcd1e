import type { Coordinate } from '@/src/types/geometry';

import { computeDistanceM } from './computeDistanceM';

/** The geodesic length of an open path, in meters. */
export function computePathLengthM(points: readonly Coordinate[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += computeDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** The geodesic length of an open ring including its closing edge, in meters. */
export function computePerimeterM(ring: readonly Coordinate[]): number {
  if (ring.length < 3) return computePathLengthM(ring);
  return computePathLengthM(ring) + computeDistanceM(ring[ring.length - 1], ring[0]);
}
