import { createArea, createPoint, createRectangleOffsets, SQUARE_OFFSETS } from '@/test/support/geodesy';
import { createGpsPoints } from '@/test/support/walks';

import { estimateAreaMarginM2, isTooSmallForGps } from './estimateAreaMarginM2';

test('a drawn area has no margin', () => {
  expect(estimateAreaMarginM2(createArea())).toBeNull();
});

test('a 100 m square with 5 m accuracy has a margin of 2.5 m times 400 m', () => {
  expect(estimateAreaMarginM2({ points: createGpsPoints(SQUARE_OFFSETS), holes: [] })).toBeCloseTo(1_000, 1);
});

test('a manual vertex halves the margin of its two edges', () => {
  const points = createGpsPoints(SQUARE_OFFSETS).with(3, createPoint([0, 100]));
  expect(estimateAreaMarginM2({ points, holes: [] })).toBeCloseTo(750, 1);
});

test('a walked hole gives a drawn area a margin', () => {
  const holes = [createGpsPoints(createRectangleOffsets(40, 40, 60, 60))];
  expect(estimateAreaMarginM2({ ...createArea(), holes })).toBeCloseTo(200, 1);
});

test('R12: a gap from (100,50) to (50,100) widens the margin by the 1,250 m² of the missed corner', () => {
  const offsets = SQUARE_OFFSETS.toSpliced(2, 1, [100, 50], [50, 100]);
  const [walkedMarginM2, gapMarginM2] = [[], [3]].map((gapIndexes) =>
    estimateAreaMarginM2({ points: createGpsPoints(offsets, { gapIndexes }), holes: [] }),
  );
  expect(gapMarginM2 - walkedMarginM2).toBeCloseTo(1_250, 1);
});

test.each([
  [10_000, 1_000, false],
  [1_600, 400, false],
  [1_600, 401, true],
  [0, 10, true],
])('isTooSmallForGps(%d, %d) is %p', (areaM2, marginM2, expected) => {
  expect(isTooSmallForGps(areaM2, marginM2)).toBe(expected);
});
