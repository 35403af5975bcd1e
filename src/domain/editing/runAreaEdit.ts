import { computeGeodesicAreaM2 } from '@/src/domain/geometry/computeGeodesicAreaM2';
import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import type { EditFailureReason, EditResult } from '@/src/types/editing';
import type { AreaShape } from '@/src/types/geometry';

function sortByDescendingArea(shapes: AreaShape[]): AreaShape[] {
  if (shapes.length === 1) return shapes;
  return shapes
    .map((shape) => ({ shape, areaM2: computeGeodesicAreaM2(shape) }))
    .sort((first, second) => second.areaM2 - first.areaM2)
    .map(({ shape }) => shape);
}

/**
 * Enforces the contract of Merge, Trim and Split: the parts can be saved and come largest first. An exception,
 * from a malformed shape or from Turf's sweep line, becomes `invalidResult`.
 */
export function runAreaEdit(computeParts: () => AreaShape[] | EditFailureReason): EditResult {
  try {
    const outcome = computeParts();
    if (typeof outcome === 'string') return { ok: false, reason: outcome };
    return outcome.some((shape) => findShapeDefect({ ...shape, type: 'area' }))
      ? { ok: false, reason: 'invalidResult' }
      : { ok: true, shapes: sortByDescendingArea(outcome) };
  } catch {
    return { ok: false, reason: 'invalidResult' };
  }
}
