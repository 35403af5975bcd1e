import Flatbush from 'flatbush';

import { computePlanarDistance, projectOntoSegment } from '@/src/domain/geometry/planar';
import type { Vector } from '@/src/types/geometry';

import type { Segment } from './edges';

type Box = { minX: number; minY: number; maxX: number; maxY: number };

/** Consecutive segments are adjacent in space, so one box per block keeps the index small. */
const SEGMENTS_PER_BLOCK = 8;

function splitIntoBlocks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / SEGMENTS_PER_BLOCK) }, (_, index) =>
    items.slice(index * SEGMENTS_PER_BLOCK, (index + 1) * SEGMENTS_PER_BLOCK),
  );
}

function computeBox(segments: Segment[], marginM: number): Box {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { start, end } of segments) {
    minX = Math.min(minX, start.position[0], end.position[0]);
    minY = Math.min(minY, start.position[1], end.position[1]);
    maxX = Math.max(maxX, start.position[0], end.position[0]);
    maxY = Math.max(maxY, start.position[1], end.position[1]);
  }
  return { minX: minX - marginM, minY: minY - marginM, maxX: maxX + marginM, maxY: maxY + marginM };
}

function areRangesNearby(first: Segment, second: Segment, axisIndex: 0 | 1, distanceM: number): boolean {
  const firstStart = first.start.position[axisIndex];
  const firstEnd = first.end.position[axisIndex];
  const secondStart = second.start.position[axisIndex];
  const secondEnd = second.end.position[axisIndex];
  return (
    Math.min(firstStart, firstEnd) - distanceM <= Math.max(secondStart, secondEnd) &&
    Math.min(secondStart, secondEnd) - distanceM <= Math.max(firstStart, firstEnd)
  );
}

/** Finds every pair of one segment from each list that is within `distanceM`, and some farther pairs. */
export function findNearbyPairs<First extends Segment, Second extends Segment>(
  firstSegments: First[],
  secondSegments: Second[],
  distanceM: number,
): [First, Second][] {
  if (secondSegments.length === 0) return [];
  const secondBlocks = splitIntoBlocks(secondSegments);
  const spatialIndex = new Flatbush(secondBlocks.length);
  for (const block of secondBlocks) {
    const { minX, minY, maxX, maxY } = computeBox(block, 0);
    spatialIndex.add(minX, minY, maxX, maxY);
  }
  spatialIndex.finish();

  const pairs: [First, Second][] = [];
  for (const block of splitIntoBlocks(firstSegments)) {
    const { minX, minY, maxX, maxY } = computeBox(block, distanceM);
    const center: Vector = [(minX + maxX) / 2, (minY + maxY) / 2];
    const radiusM = computePlanarDistance(center, [maxX, maxY]);
    const candidates = spatialIndex.search(minX, minY, maxX, maxY).flatMap((index) => secondBlocks[index]);
    for (const second of candidates) {
      // The box of a long diagonal, such as a split line, overlaps almost every block.
      if (projectOntoSegment(center, second.start.position, second.end.position).distance > radiusM) continue;
      for (const first of block) {
        if (areRangesNearby(first, second, 0, distanceM) && areRangesNearby(first, second, 1, distanceM)) {
          pairs.push([first, second]);
        }
      }
    }
  }
  return pairs;
}
