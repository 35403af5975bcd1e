import { createRectangleOffsets } from '@/test/support/geodesy';
import { createGpsPoints } from '@/test/support/walks';

import { findGaps } from './findGaps';

const RECTANGLE_OFFSETS = createRectangleOffsets(0, 0, 100, 60);

test('a gap is the edge that ends at a flagged point, in the boundary or in a hole', () => {
  const points = createGpsPoints(RECTANGLE_OFFSETS, { gapIndexes: [1] });
  const hole = createGpsPoints(createRectangleOffsets(10, 10, 50, 40), { gapIndexes: [2] });
  expect(findGaps({ type: 'area', points, holes: [hole] })).toEqual([
    { start: points[0], end: points[1], lengthM: expect.closeTo(100) },
    { start: hole[1], end: hole[2], lengthM: expect.closeTo(30) },
  ]);
});

test('a flagged first point marks the closing edge of a ring and no edge of a path', () => {
  const points = createGpsPoints(RECTANGLE_OFFSETS, { gapIndexes: [0] });
  expect(findGaps({ type: 'area', points, holes: [] })).toEqual([
    { start: points[3], end: points[0], lengthM: expect.closeTo(60) },
  ]);
  expect(findGaps({ type: 'distance', points, holes: [] })).toEqual([]);
  expect(findGaps({ type: 'area', points: points.slice(0, 1), holes: [] })).toEqual([]);
});
