import { TOUCH_TOLERANCE_M } from '@/src/constants/limits';
import { interpolatePosition, projectOntoSegment } from '@/src/domain/geometry/planar';

import { appendToMultimap } from './appendToMultimap';
import {
  COINCIDENCE_TOLERANCE_M,
  computeDistanceToSegmentM,
  computeVertexDistanceM,
  hasEndpoint,
  type Edge,
  type Vertex,
} from './edges';
import { isStraddlingLine } from './findIntersections';
import { findNearbyPairs } from './findNearbyPairs';
import type { Insertions } from './subdivideEdges';

type EdgePair = [Edge, Edge];
type NearestTargets<Target> = Map<Vertex, { target: Target; distanceM: number }>;

/** A vertex beside the interior of an edge. `foot` is the nearest position on that edge. */
type EdgeContact = { vertex: Vertex; edge: Edge; foot: Vertex };

function updateNearest<Target>(
  nearest: NearestTargets<Target>,
  vertex: Vertex,
  target: Target,
  distanceM: number,
): void {
  if (distanceM <= TOUCH_TOLERANCE_M && distanceM < (nearest.get(vertex)?.distanceM ?? Infinity)) {
    nearest.set(vertex, { target, distanceM });
  }
}

/** Maps a movable vertex to a fixed one when each is the other's nearest, so that no short edge collapses. */
function matchVertices(pairs: EdgePair[]): Map<Vertex, Vertex> {
  const nearestFixed: NearestTargets<Vertex> = new Map();
  const nearestMovable: NearestTargets<Vertex> = new Map();
  for (const [fixedEdge, movableEdge] of pairs) {
    for (const fixed of [fixedEdge.start, fixedEdge.end]) {
      for (const movable of [movableEdge.start, movableEdge.end]) {
        const distanceM = computeVertexDistanceM(fixed, movable);
        updateNearest(nearestFixed, movable, fixed, distanceM);
        updateNearest(nearestMovable, fixed, movable, distanceM);
      }
    }
  }
  const matches = new Map<Vertex, Vertex>();
  nearestFixed.forEach(({ target }, movable) => {
    if (nearestMovable.get(target)?.target === movable) matches.set(movable, target);
  });
  return matches;
}

/** True when the boundary passes through `edge` at `vertex`, rather than running along it or turning back. */
function isTransversal(vertex: Vertex, neighbors: Vertex[], edge: Edge): boolean {
  const isAlongEdge = (neighbor: Vertex): boolean =>
    Math.min(
      computeDistanceToSegmentM(neighbor, edge),
      computeDistanceToSegmentM(edge.start, { start: vertex, end: neighbor }),
      computeDistanceToSegmentM(edge.end, { start: vertex, end: neighbor }),
    ) <= TOUCH_TOLERANCE_M;
  const [start, end] = new Set(neighbors);
  return (
    end !== undefined && isStraddlingLine({ start, end }, edge) && !isAlongEdge(start) && !isAlongEdge(end)
  );
}

/** Pairs each unmatched vertex of the pairs' first edges with the nearest second edge that it touches. */
function findEdgeContacts(
  pairs: EdgePair[],
  matchedVertices: Set<Vertex>,
  transversalToleranceM: number,
): EdgeContact[] {
  const nearestEdges: NearestTargets<Edge> = new Map();
  const neighbors = new Map<Vertex, Vertex[]>();
  for (const [{ start, end }, edge] of pairs) {
    for (const vertex of [start, end]) {
      if (matchedVertices.has(vertex)) continue;
      updateNearest(nearestEdges, vertex, edge, computeDistanceToSegmentM(vertex, edge));
      appendToMultimap(neighbors, vertex, vertex === start ? end : start);
    }
  }
  const contacts: EdgeContact[] = [];
  nearestEdges.forEach(({ target: edge, distanceM }, vertex) => {
    const { fraction } = projectOntoSegment(vertex.position, edge.start.position, edge.end.position);
    if (fraction === 0 || fraction === 1) return;
    // The boundaries already meet there, and a second snap would fold a short edge.
    const isNearMatch = [edge.start, edge.end].some(
      (endpoint) =>
        matchedVertices.has(endpoint) && computeVertexDistanceM(vertex, endpoint) <= TOUCH_TOLERANCE_M,
    );
    if (isNearMatch && distanceM > COINCIDENCE_TOLERANCE_M) return;
    if (distanceM > transversalToleranceM && isTransversal(vertex, neighbors.get(vertex) ?? [], edge)) return;
    const position = interpolatePosition(edge.start.position, edge.end.position, fraction);
    contacts.push({
      vertex,
      edge,
      foot: distanceM > COINCIDENCE_TOLERANCE_M ? { position, point: null } : vertex,
    });
  });
  return contacts;
}

/**
 * Finds the changes that give two boundaries the same vertices wherever they are within the touch tolerance.
 * Only `movableEdges` change course; `fixedEdges` are at most subdivided.
 *
 * @param transversalToleranceM The tolerance for a vertex at which one boundary passes through the other.
 */
export function findSnaps(
  fixedEdges: Edge[],
  movableEdges: Edge[],
  transversalToleranceM: number,
): { insertions: Insertions; replacements: Map<Vertex, Vertex> } {
  const pairs = findNearbyPairs(fixedEdges, movableEdges, TOUCH_TOLERANCE_M);
  const replacements = matchVertices(pairs);
  const matchedVertices = new Set([...replacements.keys(), ...replacements.values()]);
  const isSharedEdge = ([fixedEdge, { start, end }]: EdgePair): boolean =>
    hasEndpoint(fixedEdge, replacements.get(start) ?? start) &&
    hasEndpoint(fixedEdge, replacements.get(end) ?? end);
  // A vertex near an edge that both boundaries already share is a detail of its own boundary.
  const sharedEdges = new Set(pairs.filter(isSharedEdge).flat());
  const findContacts = (orderedPairs: EdgePair[]): EdgeContact[] =>
    findEdgeContacts(orderedPairs, matchedVertices, transversalToleranceM).filter(
      ({ edge }) => !sharedEdges.has(edge),
    );

  const insertions: Insertions = new Map();
  for (const { vertex, edge } of findContacts(pairs)) appendToMultimap(insertions, edge, vertex);
  for (const { vertex, edge, foot } of findContacts(pairs.map((pair) => [pair[1], pair[0]]))) {
    appendToMultimap(insertions, edge, foot);
    replacements.set(vertex, foot);
  }
  return { insertions, replacements };
}
