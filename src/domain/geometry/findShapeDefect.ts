import {
  MAX_AREA_EXTENT_M,
  MAX_POINT_COUNT,
  MIN_POINT_COUNTS,
  TOUCH_TOLERANCE_M,
} from '@/src/constants/limits';
import type { AreaShape, Shape, ShapeDefect, ShapeDefectReason, Vector } from '@/src/types/geometry';

import { computeDistanceM } from './computeDistanceM';
import { createLocalProjection } from './createLocalProjection';
import { findCrossings } from './findCrossings';
import { normalizeShape } from './normalizeShape';
import { computePlanarDistance, isInsideRing, projectOntoSegment } from './planar';
import { countPoints } from './points';

const MAX_REPORTED_CROSSING_COUNT = 50;

function createDefect(reason: ShapeDefectReason): ShapeDefect {
  return { reason, crossings: [] };
}

function findFarthestVertex(ring: Vector[], origin: Vector): Vector {
  return ring.reduce((farthest, vertex) =>
    computePlanarDistance(origin, vertex) > computePlanarDistance(origin, farthest) ? vertex : farthest,
  );
}

function isCollinear(ring: Vector[]): boolean {
  const start = findFarthestVertex(ring, ring[0]);
  const end = findFarthestVertex(ring, start);
  return ring.every((vertex) => projectOntoSegment(vertex, start, end).distance < TOUCH_TOLERANCE_M);
}

/** For rings that do not cross, any vertex of `inner` that is clear of `outer` decides containment. */
function isRingInsideRing(inner: Vector[], outer: Vector[]): boolean {
  const clearVertex = inner.find((vertex) =>
    outer.every(
      (start, index) =>
        projectOntoSegment(vertex, start, outer[(index + 1) % outer.length]).distance > TOUCH_TOLERANCE_M,
    ),
  );
  return clearVertex !== undefined && isInsideRing(clearVertex, outer);
}

function findAreaDefect({ points, holes }: AreaShape): ShapeDefect | null {
  if (points.some((point) => computeDistanceM(points[0], point) > MAX_AREA_EXTENT_M)) {
    return createDefect('tooLarge');
  }
  const { project, unproject } = createLocalProjection(points[0]);
  const outerRing = points.map(project);
  if (isCollinear(outerRing)) return createDefect('noArea');

  const holeRings = holes.map((hole) => hole.map(project));
  const crossings = findCrossings([outerRing, ...holeRings], MAX_REPORTED_CROSSING_COUNT);
  if (crossings.length > 0) {
    return { reason: 'selfIntersection', crossings: crossings.map(({ position }) => unproject(position)) };
  }
  const hasMisplacedHole = holeRings.some(
    (hole) =>
      !isRingInsideRing(hole, outerRing) ||
      holeRings.some((otherHole) => otherHole !== hole && isRingInsideRing(hole, otherHole)),
  );
  return hasMisplacedHole ? createDefect('holeOutsideBoundary') : null;
}

/** Returns why `shape` cannot be saved, or null when it can. Duplicate vertices are ignored. */
export function findShapeDefect(shape: Shape): ShapeDefect | null {
  const normalized = normalizeShape(shape);
  if ([normalized.points, ...normalized.holes].some((ring) => ring.length < MIN_POINT_COUNTS[shape.type])) {
    return createDefect('tooFewPoints');
  }
  if (countPoints(normalized) > (shape.type === 'marker' ? 1 : MAX_POINT_COUNT)) {
    return createDefect('tooManyPoints');
  }
  return shape.type === 'area' ? findAreaDefect(normalized) : null;
}
