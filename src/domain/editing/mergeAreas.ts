import type { EditResult } from '@/src/types/editing';
import type { AreaShape } from '@/src/types/geometry';

import { createEditPlane, isInProjectionRange } from './createEditPlane';
import { runAreaEdit } from './runAreaEdit';
import { createOverlay } from './topology/createOverlay';
import { collectVertices, type Polygon } from './topology/edges';

/**
 * Adds next the polygon that shares the most vertices with the union so far. In another order, snapping could
 * distort two polygons to close a narrow gap that a third one fills exactly.
 */
function computeUnion([first, ...remaining]: Polygon[]): Polygon[] {
  let union = [first];
  while (remaining.length > 0) {
    const vertices = collectVertices(union.flat(2));
    const sharedCounts = remaining.map(
      (polygon) => polygon.flat().filter(({ start }) => vertices.has(start)).length,
    );
    const nextIndex = sharedCounts.indexOf(Math.max(...sharedCounts));
    union = createOverlay(union, remaining.splice(nextIndex, 1)).computeUnion();
  }
  return union;
}

/**
 * Joins two or more overlapping or touching areas into one. Where boundaries are within the touch tolerance,
 * the first shape keeps its course. Contact at a corner does not join two areas.
 */
export function mergeAreas(shapes: AreaShape[]): EditResult {
  return runAreaEdit(() => {
    if (shapes.length < 2) return 'areasDoNotTouch';
    const origin = shapes[0].points[0];
    if (!shapes.every(({ points }) => isInProjectionRange(origin, points[0]))) return 'areasDoNotTouch';

    const { projectArea, unprojectArea } = createEditPlane(origin);
    const polygons = computeUnion(shapes.map(projectArea));
    return polygons.length === 1 ? polygons.map(unprojectArea) : 'areasDoNotTouch';
  });
}
