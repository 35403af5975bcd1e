import polylabel from 'polylabel';

import {
  computePlanarDistance,
  interpolatePosition,
  isInsideRing,
  projectOntoSegment,
} from '@/src/domain/geometry/planar';
import { memoizeByReference } from '@/src/domain/memoizeByReference';
import type { Coordinate, Shape, Vector } from '@/src/types/geometry';

import { listRings } from '../drawing/edges';
import { fitCamera } from '../drawing/fitCamera';
import { createScreenProjection } from '../drawing/screenProjection';

/** A label needs no more precision than a coarse outline in a small frame gives. */
const FRAME_SIZE = { width: 100, height: 100 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PRECISION_PX = 4;
const MAX_SAMPLE_COUNT = 32;

function sampleRing(ring: Coordinate[]): Coordinate[] {
  if (ring.length <= MAX_SAMPLE_COUNT) return ring;
  const step = (ring.length - 1) / (MAX_SAMPLE_COUNT - 1);
  return Array.from({ length: MAX_SAMPLE_COUNT }, (_, index) => ring[Math.round(index * step)]);
}

/** The frame's center when it is well clear of the boundary, as in most fields; otherwise the clearest position. */
function findAreaMiddle(rings: Vector[][]): Vector {
  const center: Vector = [FRAME_SIZE.width / 2, FRAME_SIZE.height / 2];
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
  const camera = fitCamera(shape.points, FRAME_SIZE, NO_INSETS);
  const { project, unproject } = createScreenProjection({ camera, size: FRAME_SIZE });
  const rings = listRings(shape).map((ring) => sampleRing(ring).map(project));
  const [x, y] = shape.type === 'area' ? findAreaMiddle(rings) : findPathMiddle(rings[0]);
  return unproject([x, y]);
});
