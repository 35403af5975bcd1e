import { computeCrossProduct, intersectSegments } from '@/src/domain/geometry/planar';

import { appendToMultimap } from './appendToMultimap';
import {
  COINCIDENCE_TOLERANCE_M,
  computeVertexDistanceM,
  hasEndpoint,
  type Edge,
  type Segment,
  type Vertex,
} from './edges';
import { findNearbyPairs } from './findNearbyPairs';
import type { Insertions } from './subdivideEdges';

function computeSide({ position }: Vertex, { start, end }: Segment): number {
  return computeCrossProduct(start.position, end.position, position);
}

/** True when the ends of `segment` are strictly on opposite sides of the infinite `line`. */
export function isStraddlingLine(segment: Segment, line: Segment): boolean {
  return computeSide(segment.start, line) * computeSide(segment.end, line) < 0;
}

function createIntersection(first: Segment, second: Segment): Vertex | undefined {
  const position = intersectSegments(
    first.start.position,
    first.end.position,
    second.start.position,
    second.end.position,
  );
  return position && { position, point: null };
}

export function areSegmentsCrossing(first: Segment, second: Segment): boolean {
  return createIntersection(first, second) !== undefined;
}

/** Finds where an edge of one list crosses an edge of the other. Both edges receive the same vertex. */
export function findIntersections(firstEdges: Edge[], secondEdges: Edge[]): Insertions {
  const insertions: Insertions = new Map();
  for (const pair of findNearbyPairs(firstEdges, secondEdges, 0)) {
    const intersection = createIntersection(pair[0], pair[1]);
    if (!intersection) continue;
    const vertex =
      pair
        .flatMap((edge) => [edge.start, edge.end, ...(insertions.get(edge) ?? [])])
        .find((candidate) => computeVertexDistanceM(candidate, intersection) <= COINCIDENCE_TOLERANCE_M) ??
      intersection;
    for (const edge of pair) {
      if (!hasEndpoint(edge, vertex)) appendToMultimap(insertions, edge, vertex);
    }
  }
  return insertions;
}
