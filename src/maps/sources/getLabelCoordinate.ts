import polylabel from 'polylabel';

import {
  computePlanarDistance,
  interpolatePosition,
  isInsideRing,
  projectOntoSegment,
} from '@/src/domain/geometry/planar';
import { memoizeByReference } from '@/src/domain/memoizeByReference';
import type { Coordinate, Shape, Vector } from '@/src/types/geometry';

import { projectIntoFrame } from '../drawing/projectIntoFrame';

/** A label needs no more precision than a coarse outline in a small frame gives. */
const FRAME_SIZE_PX = 100;
const PRECISION_PX = 4;

/** The frame's center when it is well clear of the boundary, as in most fields; otherwise the clearest position. */
function findAreaMiddle(rings: Vector[][]): Vector {
  const center: Vector = [FRAME_SIZE_PX / 2, FRAME_SIZE_PX / 2];
  const halfExtents = [0, 1].map((axis) =>
    Math.max(...rings[0].map((vertex) => vertex[axis] - center[axis])),
  );
  const minClearance = Math.min(...halfExtents) / 2;
  const isCenterClear = rings.every(
    (ring, ringIndex) =>
      isInsideRing(center, ring) === (ringIndex === 0) &&
      ring.every(
        (start, index) =>
          projectOntoSegment(center, start, ring[(index + 1) % ring.length]).distance >= minClearance,
      ),
  );
  return isCenterClear ? center : polylabel(rings, PRECISION_PX);
}

function findPathMiddle(path: Vector[]): Vector {
  const lengths = path.slice(1).map((end, index) => computePlanarDistance(path[index], end));
  let remainingLength = lengths.reduce((total, length) => total + length) / 2;
  let index = 0;
  while (remainingLength > lengths[index]) remainingLength -= lengths[index++];
  return interpolatePosition(path[index], path[index + 1], remainingLength / lengths[index] || 0);
}

/** A position well inside an area, halfway along a distance, or on a marker. */
export const getLabelCoordinate = memoizeByReference((shape: Shape): Coordinate => {
  if (shape.type === 'marker') return shape.points[0];
  const { rings, unproject } = projectIntoFrame(shape, FRAME_SIZE_PX, 2 * PRECISION_PX);
  const [x, y] = shape.type === 'area' ? findAreaMiddle(rings) : findPathMiddle(rings[0]);
  return unproject([x, y]);
});
