import Flatbush from 'flatbush';

import type { Vector } from '@/src/types/geometry';

import { intersectSegments, projectOntoSegment } from './planar';

/** Edge `edgeIndex` runs from that vertex to the next; the last edge closes the ring. */
export type RingEdge = { ringIndex: number; edgeIndex: number; start: Vector; end: Vector };

/** `first` precedes `second` in ring and edge order. */
export type Crossing = { position: Vector; first: RingEdge; second: RingEdge };

/** Absorbs the rounding error of a projection, so that a vertex placed on an edge touches it. */
const CONTACT_TOLERANCE_M = 1e-6;

/** Consecutive edges are adjacent in space, so indexing them in blocks shrinks the index at little cost. */
const EDGES_PER_BLOCK = 8;

type Box = { minX: number; minY: number; maxX: number; maxY: number };
type EdgeBlock = Box & { startIndex: number; endIndex: number };

function createEdge(ring: readonly Vector[], ringIndex: number, edgeIndex: number): RingEdge & Box {
  const start = ring[edgeIndex];
  const end = ring[(edgeIndex + 1) % ring.length];
  return {
    ringIndex,
    edgeIndex,
    start,
    end,
    minX: Math.min(start[0], end[0]) - CONTACT_TOLERANCE_M,
    minY: Math.min(start[1], end[1]) - CONTACT_TOLERANCE_M,
    maxX: Math.max(start[0], end[0]),
    maxY: Math.max(start[1], end[1]),
  };
}

function groupEdges(edges: Box[]): EdgeBlock[] {
  const blocks: EdgeBlock[] = [];
  for (let startIndex = 0; startIndex < edges.length; startIndex += EDGES_PER_BLOCK) {
    const members = edges.slice(startIndex, startIndex + EDGES_PER_BLOCK);
    blocks.push({
      startIndex,
      endIndex: startIndex + members.length,
      minX: Math.min(...members.map((edge) => edge.minX)),
      minY: Math.min(...members.map((edge) => edge.minY)),
      maxX: Math.max(...members.map((edge) => edge.maxX)),
      maxY: Math.max(...members.map((edge) => edge.maxY)),
    });
  }
  return blocks;
}

function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

function findContact(first: RingEdge, second: RingEdge): Vector | undefined {
  const findEndpointOnEdge = ({ start, end }: RingEdge, edge: RingEdge): Vector | undefined =>
    [start, end].find(
      (vertex) => projectOntoSegment(vertex, edge.start, edge.end).distance <= CONTACT_TOLERANCE_M,
    );
  return findEndpointOnEdge(first, second) ?? findEndpointOnEdge(second, first);
}

function findCrossingPosition(first: RingEdge, second: RingEdge, edgeCount: number): Vector | undefined {
  if (first.ringIndex !== second.ringIndex) {
    return findContact(first, second)
      ? undefined
      : intersectSegments(first.start, first.end, second.start, second.end);
  }
  const indexDifference = second.edgeIndex - first.edgeIndex;
  if (indexDifference === 1 || indexDifference === edgeCount - 1) return undefined;
  return intersectSegments(first.start, first.end, second.start, second.end) ?? findContact(first, second);
}

/**
 * Finds where a ring crosses or touches itself, or crosses another ring. Two rings may touch. Only edges
 * with overlapping bounding boxes are compared.
 *
 * @param rings Open rings in meters, each with at least 3 vertices and no consecutive duplicates.
 * @param maxCount The search stops at this many crossings.
 */
export function findCrossings(rings: readonly (readonly Vector[])[], maxCount = Infinity): Crossing[] {
  const edges = rings.flatMap((ring, ringIndex) =>
    ring.map((_, edgeIndex) => createEdge(ring, ringIndex, edgeIndex)),
  );
  const blocks = groupEdges(edges);
  const spatialIndex = new Flatbush(blocks.length);
  for (const { minX, minY, maxX, maxY } of blocks) spatialIndex.add(minX, minY, maxX, maxY);
  spatialIndex.finish();

  const crossings: Crossing[] = [];
  for (const block of blocks) {
    for (const otherBlockIndex of spatialIndex.search(block.minX, block.minY, block.maxX, block.maxY)) {
      const { startIndex, endIndex } = blocks[otherBlockIndex];
      for (let index = block.startIndex; index < block.endIndex; index++) {
        const first = edges[index];
        for (let otherIndex = Math.max(startIndex, index + 1); otherIndex < endIndex; otherIndex++) {
          const second = edges[otherIndex];
          if (!areBoxesOverlapping(first, second)) continue;
          const position = findCrossingPosition(first, second, rings[first.ringIndex].length);
          if (position && crossings.push({ position, first, second }) >= maxCount) return crossings;
        }
      }
    }
  }
  return crossings;
}
