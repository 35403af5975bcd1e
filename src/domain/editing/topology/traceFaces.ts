import { isInsideRing } from '@/src/domain/geometry/planar';

import { appendToMultimap } from './appendToMultimap';
import { getRingPositions, type Edge, type Polygon, type Ring, type Vertex } from './edges';
import { computeSignedPlanarAreaM2 } from './planarArea';

function computeDirection(start: Vertex, end: Vertex): number {
  return Math.atan2(end.position[1] - start.position[1], end.position[0] - start.position[0]);
}

/** The sharpest left turn stays on the face to the left of `edge`. Turning back is the last choice. */
function selectNextEdge(edge: Edge, candidates: Edge[]): Edge {
  if (candidates.length === 1) return candidates[0];
  const reverseDirection = computeDirection(edge.end, edge.start);
  const clockwiseAngles = candidates.map(({ start, end }) => {
    const angle = reverseDirection - computeDirection(start, end);
    return angle > 0 ? angle : angle + 2 * Math.PI;
  });
  return candidates[clockwiseAngles.indexOf(Math.min(...clockwiseAngles))];
}

function traceClosedWalks(edges: Edge[]): Edge[][] {
  const outgoingEdges = new Map<Vertex, Edge[]>();
  for (const edge of edges) appendToMultimap(outgoingEdges, edge.start, edge);

  const unvisitedEdges = new Set(edges);
  const walks: Edge[][] = [];
  for (let edge of edges) {
    if (!unvisitedEdges.has(edge)) continue;
    const walk: Edge[] = [];
    while (unvisitedEdges.delete(edge)) {
      walk.push(edge);
      edge = selectNextEdge(edge, outgoingEdges.get(edge.end) ?? []);
    }
    walks.push(walk);
  }
  return walks;
}

/** Splits a closed walk at its repeated vertices. An edge traversed in both directions forms no ring. */
function extractSimpleRings(walk: Edge[]): Ring[] {
  const rings: Ring[] = [];
  const stack: Edge[] = [];
  const stackIndexes = new Map<Vertex, number>();
  for (const edge of walk) {
    stackIndexes.set(edge.start, stack.push(edge) - 1);
    const startIndex = stackIndexes.get(edge.end);
    if (startIndex !== undefined && stack[startIndex]?.start === edge.end)
      rings.push(stack.splice(startIndex));
  }
  return rings.filter((ring) => ring.length > 2);
}

function isStrictlyInside(vertex: Vertex, ring: Ring): boolean {
  return ring.every((edge) => edge.start !== vertex) && isInsideRing(vertex.position, getRingPositions(ring));
}

/**
 * Builds the faces of a planar graph.
 *
 * @param edges Directed edges that meet only at shared vertices, each with a face on its left.
 */
export function traceFaces(edges: Edge[]): Polygon[] {
  const faces: { polygon: Polygon; outerAreaM2: number }[] = [];
  const detachedHoles: Ring[] = [];
  for (const walk of traceClosedWalks(edges)) {
    const measuredRings = extractSimpleRings(walk)
      .map((ring) => ({ ring, areaM2: computeSignedPlanarAreaM2(ring) }))
      .sort((first, second) => second.areaM2 - first.areaM2);
    const rings = measuredRings.map(({ ring }) => ring);
    // A walk has at most one counterclockwise ring. Its other rings are holes.
    const outerAreaM2 = measuredRings[0]?.areaM2 ?? 0;
    if (outerAreaM2 > 0) faces.push({ polygon: rings, outerAreaM2 });
    else detachedHoles.push(...rings);
  }

  // Ascending order makes the first outer ring around a hole the innermost one.
  const polygons = faces
    .sort((first, second) => first.outerAreaM2 - second.outerAreaM2)
    .map(({ polygon }) => polygon);
  for (const hole of detachedHoles) {
    polygons.find(([outerRing]) => isStrictlyInside(hole[0].start, outerRing))?.push(hole);
  }
  return polygons;
}
