import { appendToMultimap } from './appendToMultimap';
import { COINCIDENCE_TOLERANCE_M, computeDistanceToSegmentM, hasEndpoint, type Edge } from './edges';
import { findIntersections } from './findIntersections';
import { findNearbyPairs } from './findNearbyPairs';
import { subdivideEdges, type Insertions } from './subdivideEdges';

/** Inserts a shared vertex wherever `line` touches, retraces or crosses itself. */
export function nodeLine(line: Edge[]): Edge[] {
  const contacts: Insertions = new Map();
  for (const [edge, { start, end }] of findNearbyPairs(line, line, COINCIDENCE_TOLERANCE_M)) {
    for (const vertex of [start, end]) {
      if (!hasEndpoint(edge, vertex) && computeDistanceToSegmentM(vertex, edge) <= COINCIDENCE_TOLERANCE_M) {
        appendToMultimap(contacts, edge, vertex);
      }
    }
  }
  const edges = subdivideEdges(line, contacts);
  return subdivideEdges(edges, findIntersections(edges, edges));
}
