import { createLocalProjection } from '@/src/domain/geometry/createLocalProjection';
import { isSameCoordinate } from '@/src/domain/geometry/normalizeShape';
import type { EditResult } from '@/src/types/editing';
import type { AreaShape, Coordinate, Point } from '@/src/types/geometry';

import { isInProjectionRange } from './createEditPlane';

/**
 * Moves an area, path or marker so that each vertex is as many meters east and north of `to` as it was of
 * `from`. The motion is rigid, so it preserves ground size and validity, and the result is not checked again.
 *
 * @param from A position on or near `shape`.
 */
export function moveShape({ points, holes }: AreaShape, from: Coordinate, to: Coordinate): EditResult {
  const isValidTarget = Math.abs(to.lat) <= 90 && Number.isFinite(to.lon);
  if (!isValidTarget || points.length === 0 || !points.every((point) => isInProjectionRange(from, point))) {
    return { ok: false, reason: 'invalidResult' };
  }
  if (isSameCoordinate(from, to)) return { ok: true, shapes: [{ points, holes }] };

  const { project } = createLocalProjection(from);
  const { unproject } = createLocalProjection(to);
  const movePoints = (path: Point[]): Point[] =>
    path.map((point) => {
      const { lat, lon } = unproject(project(point));
      return { ...point, lat, lon };
    });
  return { ok: true, shapes: [{ points: movePoints(points), holes: holes.map(movePoints) }] };
}
