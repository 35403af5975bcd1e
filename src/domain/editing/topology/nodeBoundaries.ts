import type { Edge } from './edges';
import { findIntersections } from './findIntersections';
import { findSnaps } from './findSnaps';
import { subdivideEdges } from './subdivideEdges';

/**
 * Snaps `movablePaths` to `fixedPaths` and inserts a vertex at each crossing, so that the two meet only at
 * shared vertices. A path is a ring or a line.
 *
 * @param transversalToleranceM See `findSnaps`.
 * @returns A function from each input path to its noded edges.
 */
export function nodeBoundaries(
  fixedPaths: Edge[][],
  movablePaths: Edge[][],
  transversalToleranceM: number,
): (path: Edge[]) => Edge[] {
  const { insertions, replacements } = findSnaps(
    fixedPaths.flat(),
    movablePaths.flat(),
    transversalToleranceM,
  );
  const snappedPaths = new Map(
    [...fixedPaths, ...movablePaths].map((path) => [path, subdivideEdges(path, insertions, replacements)]),
  );
  const getSnappedPath = (path: Edge[]): Edge[] => snappedPaths.get(path) ?? path;
  const intersections = findIntersections(
    fixedPaths.flatMap(getSnappedPath),
    movablePaths.flatMap(getSnappedPath),
  );
  return (path) => subdivideEdges(getSnappedPath(path), intersections);
}
