import type { AreaShape, Coordinate, Point } from '@/src/types/geometry';

export function createManualPoint({ lat, lon }: Coordinate): Point {
  return { lat, lon, accuracyM: null, capturedAt: null };
}

export function isGpsPoint(point: Point): boolean {
  return point.accuracyM !== null;
}

/** Counts the vertices of every ring. */
export function countPoints({ points, holes }: AreaShape): number {
  return holes.reduce((pointCount, hole) => pointCount + hole.length, points.length);
}

/** Returns `point` with its gap mark set or removed. */
export function markGap({ isAfterGap, ...point }: Point, shouldMark: boolean | undefined): Point {
  return shouldMark ? { ...point, isAfterGap: true } : point;
}
