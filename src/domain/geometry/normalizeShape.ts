import type { Coordinate, Point, Shape } from '@/src/types/geometry';

import { wrapLongitude } from './wgs84';

/** About 0.1 mm. */
const DUPLICATE_TOLERANCE_DEGREES = 1e-9;

export function isSameCoordinate(first: Coordinate, second: Coordinate): boolean {
  return (
    Math.abs(first.lat - second.lat) < DUPLICATE_TOLERANCE_DEGREES &&
    Math.abs(wrapLongitude(first.lon - second.lon)) < DUPLICATE_TOLERANCE_DEGREES
  );
}

function normalizePath(points: Point[]): Point[] {
  return points.filter((point, index) => index === 0 || !isSameCoordinate(point, points[index - 1]));
}

/** Removes consecutive duplicates, and a last vertex that repeats the first. */
export function normalizeRing(points: Point[]): Point[] {
  const ring = normalizePath(points);
  if (ring.length > 1 && isSameCoordinate(ring[0], ring[ring.length - 1])) ring.pop();
  return ring;
}

/** Removes the vertices that form zero-length edges. */
export function normalizeShape({ type, points, holes }: Shape): Shape {
  return type === 'area'
    ? { type, points: normalizeRing(points), holes: holes.map(normalizeRing) }
    : { type, points: normalizePath(points), holes: [] };
}
