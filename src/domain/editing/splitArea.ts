import type { EditResult } from '@/src/types/editing';
import type { AreaShape, Point } from '@/src/types/geometry';

import { createEditPlane, isInProjectionRange } from './createEditPlane';
import { runAreaEdit } from './runAreaEdit';
import { cutPolygon } from './topology/cutPolygon';
import { computePlanarAreaM2 } from './topology/planarArea';

const MAX_RELATIVE_AREA_ERROR = 1e-4;

/**
 * Cuts `shape` wherever `line` runs through it from boundary to boundary. An end of `line` that stops inside
 * the area cuts nothing. The parts sum to the area of `shape`.
 */
export function splitArea(shape: AreaShape, line: Point[]): EditResult {
  return runAreaEdit(() => {
    if (!line.every((point) => isInProjectionRange(shape.points[0], point))) return 'lineDoesNotCross';

    const { projectArea, projectLine, unprojectArea } = createEditPlane(shape.points[0]);
    const polygon = projectArea(shape);
    const parts = cutPolygon(polygon, projectLine(line));
    if (parts.length < 2) return 'lineDoesNotCross';

    const totalAreaM2 = parts.reduce((sum, part) => sum + computePlanarAreaM2(part), 0);
    const isAreaConserved =
      Math.abs(totalAreaM2 / computePlanarAreaM2(polygon) - 1) <= MAX_RELATIVE_AREA_ERROR;
    return isAreaConserved ? parts.map(unprojectArea) : 'invalidResult';
  });
}
