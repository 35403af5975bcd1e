import type { EditResult } from '@/src/types/editing';
import type { AreaShape } from '@/src/types/geometry';

import { createEditPlane, isInProjectionRange } from './createEditPlane';
import { runAreaEdit } from './runAreaEdit';
import { createOverlay } from './topology/createOverlay';

/**
 * Removes from `shape` its overlap with `clipShape`, which can leave holes or several parts. A sliver counts
 * neither as an overlap nor as a remaining part.
 */
export function trimArea(shape: AreaShape, clipShape: AreaShape): EditResult {
  return runAreaEdit(() => {
    if (!isInProjectionRange(shape.points[0], clipShape.points[0])) return 'areasDoNotOverlap';

    const { projectArea, unprojectArea } = createEditPlane(shape.points[0]);
    const overlay = createOverlay([projectArea(shape)], [projectArea(clipShape)]);
    if (overlay.computeIntersection().length === 0) return 'areasDoNotOverlap';
    const parts = overlay.computeDifference();
    return parts.length > 0 ? parts.map(unprojectArea) : 'trimLeavesNothing';
  });
}
