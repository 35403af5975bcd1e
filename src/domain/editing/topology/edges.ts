import { computePlanarDistance, projectOntoSegment } from '@/src/domain/geometry/planar';
import type { Point, Vector } from '@/src/types/geometry';

/** A position in meters, compared by identity. `point` is null for a vertex that an edit computed. */
export type Vertex = { position: Vector; point: Point | null };

export type Segment = { start: Vertex; end: Vertex };

/** The gap flag is on the edge, so it survives reversing, rotating and subdividing a ring. */
export type Edge = Segment & { isGap: boolean };

/** Consecutive edges; the last one ends where the first one starts. */
export type Ring = Edge[];

/** The outer ring, then the holes. */
export type Polygon = Ring[];

/** Positions this close are the same vertex. It exceeds the distance at which saving drops a duplicate. */
export const COINCIDENCE_TOLERANCE_M = 0.0002;

export function computeVertexDistanceM(first: Vertex, second: Vertex): number {
  return computePlanarDistance(first.position, second.position);
}

export function computeDistanceToSegmentM({ position }: Vertex, { start, end }: Segment): number {
  return projectOntoSegment(position, start.position, end.position).distance;
}

export function hasEndpoint({ start, end }: Segment, vertex: Vertex): boolean {
  return start === vertex || end === vertex;
}

export function reverseEdges(edges: Edge[]): Edge[] {
  return edges.map(({ start, end, isGap }) => ({ start: end, end: start, isGap })).reverse();
}

/** The open ring of positions. */
export function getRingPositions(ring: Segment[]): Vector[] {
  return ring.map((segment) => segment.start.position);
}

export function collectVertices(segments: Segment[]): Set<Vertex> {
  const vertices = new Set<Vertex>();
  for (const { start, end } of segments) vertices.add(start).add(end);
  return vertices;
}
