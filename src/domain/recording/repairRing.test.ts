import fc from 'fast-check';

import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { createManualPoint } from '@/src/domain/geometry/points';
import {
  computeOracleAreaM2,
  computeOracleLengthM,
  computeRelativeError,
  createPoint,
  createRectangleOffsets,
  PROPERTY_TEST_OPTIONS,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';
import {
  addNoise,
  closeOffsets,
  createFixes,
  createGpsPoints,
  createWalkFixes,
  filterFixes,
  sampleOffsets,
  SQUARE_LAP_OFFSETS,
} from '@/test/support/walks';

import { findGaps } from './findGaps';
import { repairRing } from './repairRing';

function recordWalk(...offsets) {
  return filterFixes(createWalkFixes(offsets));
}

function createShape(points) {
  return { type: 'area', points, holes: [] };
}

function rotateRing(ring, startIndex) {
  return ring.map((_, index) => ring[(startIndex + index) % ring.length]);
}

/** The 100 m square with a triangular loop of area `sizeM`² / 2 outside the corner (100,100). */
function createCornerLoopOffsets(sizeM) {
  return SQUARE_OFFSETS.toSpliced(2, 1, [100, 100 + sizeM], [100 + sizeM, 100]);
}

function expectValidArea({ points }, expectedAreaM2, maxRelativeError) {
  const shape = createShape(points);
  expect(findShapeDefect(shape)).toBeNull();
  expect(computeRelativeError(computeOracleAreaM2(shape), expectedAreaM2)).toBeLessThan(maxRelativeError);
}

function listGapLengthsM({ points }) {
  return findGaps(createShape(points)).map(({ lengthM }) => Math.round(lengthM));
}

describe('retraced endings', () => {
  test('R13: a square continued past the start across its first edge loses only that ending', () => {
    const points = recordWalk(...SQUARE_OFFSETS, [0, 1], [10, 1], [30, -2]);
    const repair = repairRing(points);
    expectValidArea(repair, 10_000, 0.01);
    expect([...repair.points, ...repair.removedEnding.slice(1)]).toEqual(points);
    expect(Math.abs(computeOracleLengthM(repair.removedEnding) - 30)).toBeLessThan(5);
  });

  test.each([
    ['inside', createRectangleOffsets(1, 1, 99, 99)],
    ['outside', createRectangleOffsets(-1, -1, 101, 101)],
    ['shifted from', createRectangleOffsets(1, 1, 101, 101)],
  ])('R14: two laps of a square, the second 1 m %s the first, give the area of one lap', (_, secondLap) => {
    expectValidArea(repairRing(recordWalk(...SQUARE_OFFSETS, ...closeOffsets(secondLap))), 10_000, 0.01);
  });

  test('an ending that retraces the first edge without crossing it is cut', () => {
    const points = recordWalk(...SQUARE_OFFSETS, [-2, -2], [60, -2]);
    expect(findShapeDefect(createShape(points))).toBeNull();
    expect(computeRelativeError(computeOracleLengthM(repairRing(points).points), 400)).toBeLessThan(0.02);
  });

  test('a noisy walk of 1.1 to 3 laps gives the area of its first lap', () => {
    const lap = sampleOffsets(SQUARE_LAP_OFFSETS, 1.4);
    fc.assert(
      fc.property(fc.integer(), fc.nat(), fc.integer({ min: 11, max: 30 }), (seed, startIndex, lapTenths) => {
        const laps = rotateRing([...lap, ...lap, ...lap], startIndex).slice(0, (lapTenths * lap.length) / 10);
        const fixes = createFixes(addNoise(laps, { seed }));
        const expectedAreaM2 = computeOracleAreaM2(createShape(fixes.slice(0, lap.length)));
        expectValidArea(repairRing(filterFixes(fixes)), expectedAreaM2, 0.01);
      }),
      { ...PROPERTY_TEST_OPTIONS, numRuns: 30 },
    );
  });

  test.each([200, 30])('a 6 m by %d m strip is never cut, wherever the walk starts', (lengthM) => {
    const lap = sampleOffsets(closeOffsets(createRectangleOffsets(0, 0, lengthM, 6)), 3).slice(0, -1);
    const points = createGpsPoints(lap);
    points.forEach((_, startIndex) => expect(repairRing(rotateRing(points, startIndex))).toBeNull());
  });

  test('two laps of a 6 m by 200 m strip give the area of one lap', () => {
    const strip = createRectangleOffsets(0, 0, 200, 6);
    expectValidArea(repairRing(recordWalk(...strip, ...closeOffsets(strip))), 1_200, 0.02);
  });

  test('a second lap with a gap across a corner is cut', () => {
    const points = [
      ...recordWalk(...SQUARE_LAP_OFFSETS, [30, 1]),
      ...recordWalk([99, 70], [99, 99], [1, 99]),
    ];
    expectValidArea(repairRing(points), 10_000, 0.01);
  });

  test('an ending with a manual vertex is not cut', () => {
    const points = recordWalk(...SQUARE_OFFSETS, [-2, -2], [60, -2]);
    expect(repairRing([...points, createPoint([70, -2])])).toBeNull();
  });

  test('the closing edge inherits the gap that passed the start', () => {
    const points = createGpsPoints([...SQUARE_OFFSETS, [0, 40], [1, -1], [30, 1]], { gapIndexes: [5] });
    expect(listGapLengthsM(repairRing(points))).toEqual([40]);
  });
});

describe('loops', () => {
  test('R13: a square whose last side runs 15 m across its first edge keeps its area', () => {
    const repair = repairRing(recordWalk([-5, 0], ...SQUARE_OFFSETS, [0, -15]));
    expectValidArea(repair, 10_000, 0.01);
    expect(repair.removedLoops).toHaveLength(1);
  });

  test('R15: a walked figure eight with two large lobes is not repaired and its crossing is reported', () => {
    const points = recordWalk([0, 0], [100, 100], [100, 0], [0, 100], [0, 0]);
    expect(repairRing(points)).toBeNull();
    const { crossings } = findShapeDefect(createShape(points));
    expect(computeOracleLengthM([crossings[0], createPoint([50, 50])])).toBeLessThan(0.01);
  });

  test.each([0, 1, 2, 3, 4])('a 2%% loop is removed when the ring starts at vertex %i', (startIndex) => {
    const repair = repairRing(createGpsPoints(rotateRing(createCornerLoopOffsets(20), startIndex)));
    expectValidArea(repair, 10_000, 1e-6);
    expect(repair.removedAreaM2).toBeCloseTo(200, 2);
    expect(repair.removedLoops.map((loop) => computeOracleAreaM2(createShape(loop)))).toEqual([
      expect.closeTo(200),
    ]);
    expect(repair.removedEnding).toEqual([]);
  });

  test('the 5% limit applies to the total of all loops', () => {
    expect(repairRing(createGpsPoints(createCornerLoopOffsets(31.5))).removedAreaM2).toBeCloseTo(496.125, 2);
    expect(repairRing(createGpsPoints(createCornerLoopOffsets(31.7)))).toBeNull();
    const twoLoopOffsets = createCornerLoopOffsets(25).toSpliced(0, 1, [0, -25], [-25, 0]);
    expect(repairRing(createGpsPoints(twoLoopOffsets))).toBeNull();
  });

  test('a path to the field that is walked out and back along one line is removed', () => {
    expectValidArea(repairRing(recordWalk([-40, 0], ...SQUARE_LAP_OFFSETS, [-40, 0])), 10_000, 0.01);
  });

  test('an inserted vertex has a capture time and the worst accuracy of its edges', () => {
    const points = createGpsPoints(createCornerLoopOffsets(20));
    const insertedPoint = repairRing(points.with(3, { ...points[3], accuracyM: 12 })).points[2];
    expect(insertedPoint).toMatchObject({ accuracyM: 12, capturedAt: points[2].capturedAt });
    expect(computeOracleLengthM([insertedPoint, createPoint([100, 100])])).toBeLessThan(0.001);
  });

  test.each([
    ['enters', 2, [[100, 0]]],
    ['lies inside', 3, []],
    ['leaves', 4, [[100, 100]]],
  ])('a gap that %s a removed loop is marked only where it remains', (_, gapIndex, expectedStartOffsets) => {
    const points = createGpsPoints(createCornerLoopOffsets(20), { gapIndexes: [gapIndex] });
    points.forEach((_point, startIndex) => {
      const gaps = findGaps(createShape(repairRing(rotateRing(points, startIndex)).points));
      expect(gaps).toHaveLength(expectedStartOffsets.length);
      gaps.forEach(({ start }, index) => {
        expect(computeOracleLengthM([start, createPoint(expectedStartOffsets[index])])).toBeLessThan(0.001);
      });
    });
  });

  test('a crossing is not repaired when one of its edges, or its loop, has a manual vertex', () => {
    const points = createGpsPoints(createCornerLoopOffsets(10));
    expect(repairRing(points.map(createManualPoint))).toBeNull();
    expect(repairRing(points.with(1, createManualPoint(points[1])))).toBeNull();
    expect(repairRing(points.toSpliced(3, 0, createPoint([110, 110])))).toBeNull();
  });
});

test.each([0, 1, 2, 3, 4, 5])('the first %i vertices of a closed square get no repair', (pointCount) => {
  expect(repairRing(createGpsPoints(SQUARE_LAP_OFFSETS.slice(0, pointCount)))).toBeNull();
});

test('a square with random grid vertices at one corner is valid after repair, also with overlapping edges', () => {
  const gridArbitrary = fc.integer({ min: -2, max: 2 }).map((cellIndex) => 2 * cellIndex);
  const clusterArbitrary = fc.array(fc.tuple(gridArbitrary, gridArbitrary), { maxLength: 12, size: 'max' });
  fc.assert(
    fc.property(clusterArbitrary, fc.nat(), (cluster, startIndex) => {
      const offsets = SQUARE_OFFSETS.toSpliced(0, 1, [0, 6], ...cluster, [6, 0]);
      const points = createGpsPoints(rotateRing(offsets, startIndex));
      expectValidArea(repairRing(points) ?? { points }, 10_000, 0.02);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
