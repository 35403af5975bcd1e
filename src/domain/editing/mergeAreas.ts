import type { EditResult } from '@/src/types/editing';
import type { AreaShape } from '@/src/types/geometry';

import { createEditPlane, isInProjectionRange } from './createEditPlane';
import { runAreaEdit } from './runAreaEdit';
import { createOverlay } from './topology/createOverlay';

/**
 * Joins two or more overlapping or touching areas into one. Where boundaries are within the touch tolerance,
 * the later shape snaps to the earlier one. Contact at a corner does not join two areas.
 */
export function mergeAreas(shapes: AreaShape[]): EditResult {
  return runAreaEdit(() => {
    if (shapes.length < 2) return 'areasDoNotTouch';
    const origin = shapes[0].points[0];
    if (!shapes.every(({ points }) => isInProjectionRange(origin, points[0]))) return 'areasDoNotTouch';

    const { projectArea, unprojectArea } = createEditPlane(origin);
    const polygons = shapes
      .map((shape) => [projectArea(shape)])
      .reduce((merged, next) => createOverlay(merged, next).computeUnion());
    return polygons.length === 1 ? polygons.map(unprojectArea) : 'areasDoNotTouch';
  });
}
