import { getBounds, isNearBounds } from '@/src/domain/geometry/getBounds';
import { countPoints } from '@/src/domain/geometry/points';
import type { Shape } from '@/src/types/geometry';
import type { Camera } from '@/src/types/settings';

import { computePixelsPerDegree, createScreenProjection } from '../drawing/screenProjection';
import { computeExtentDegrees, thinShape } from '../drawing/thinShape';

/** Sending a source to the map costs time per vertex. Up to this many, every shape is sent whole, once. */
const MAX_FULL_DETAIL_POINT_COUNT = 20_000;

/** Shapes within this distance of the camera keep all visible detail. It covers a tablet with room to pan. */
const DETAIL_RADIUS_PX = 1_500;
const MAX_PAN_PX = 400;
const MAX_ZOOM_CHANGE = 0.5;
const DETAIL_TOLERANCE_PX = 0.5;
const DISTANT_TOLERANCE_FRACTION = 0.2;

export function needsLevelOfDetail(shapes: Shape[]): boolean {
  return (
    shapes.reduce((pointCount, shape) => pointCount + countPoints(shape), 0) > MAX_FULL_DETAIL_POINT_COUNT
  );
}

/** True while shapes reduced for `detailCamera` still look exact from `camera`. */
export function isDetailCurrent(detailCamera: Camera, camera: Camera): boolean {
  const { project } = createScreenProjection({ camera: detailCamera, size: { width: 0, height: 0 } });
  return (
    Math.abs(camera.zoom - detailCamera.zoom) < MAX_ZOOM_CHANGE &&
    Math.hypot(...project(camera.center)) < MAX_PAN_PX
  );
}

/** Drops the vertices that cannot be seen from `camera`. A distant shape keeps a rough outline. */
export function reduceDetail(shape: Shape, { center, zoom }: Camera): Shape {
  const pixelsPerDegree = computePixelsPerDegree(zoom);
  const minToleranceDegrees = DETAIL_TOLERANCE_PX / pixelsPerDegree;
  const isNear = isNearBounds(getBounds(shape.points), center, DETAIL_RADIUS_PX / pixelsPerDegree);
  return thinShape(
    shape,
    Math.max(minToleranceDegrees, isNear ? 0 : DISTANT_TOLERANCE_FRACTION * computeExtentDegrees(shape)),
  );
}
