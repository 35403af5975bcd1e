import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import { createLocalProjection } from '@/src/domain/geometry/createLocalProjection';
import { interpolatePosition } from '@/src/domain/geometry/planar';
import type { Coordinate, Point, Shape } from '@/src/types/geometry';

import type { ScreenProjection } from './screenProjection';

/** A longer geodesic bends visibly away from the straight line that the map draws. */
const MAX_GEODESIC_INTERPOLATION_M = 20_000;

/** Ring 0 is `points`, and the holes follow. */
export function listRings({ points, holes }: Shape): Point[][] {
  return [points, ...holes];
}

/** Edge `index` ends at vertex `(index + 1) % ring.length`. */
export function countEdges({ type }: Shape, ring: readonly unknown[]): number {
  return type === 'area' && ring.length >= 3 ? ring.length : Math.max(0, ring.length - 1);
}

/** A position on an edge. It lies on the geodesic, so that the edit tools find it touching that edge. */
export function interpolateEdge(
  start: Coordinate,
  end: Coordinate,
  fraction: number,
  screen: ScreenProjection,
): Coordinate {
  const { project, unproject } =
    computeDistanceM(start, end) < MAX_GEODESIC_INTERPOLATION_M ? createLocalProjection(start) : screen;
  return unproject(interpolatePosition(project(start), project(end), fraction));
}
