import fc from 'fast-check';

import {
  computeOracleAreaM2,
  computeOracleLengthM,
  computeRelativeError,
  createPoint,
  createPoints,
  createRectangleOffsets,
  PROPERTY_TEST_OPTIONS,
} from '@/test/support/geodesy';
import {
  addNoise,
  closeOffsets,
  createFixes,
  createWalkFixes,
  filterFixes,
  sampleOffsets,
  SQUARE_LAP_OFFSETS,
  WALK_START_MS,
} from '@/test/support/walks';

import { findGaps } from './findGaps';
import { createTrack } from './track';
import { advanceTrackFilter, startTrackFilter } from './trackFilter';

const SQUARE_WALK = sampleOffsets(SQUARE_LAP_OFFSETS, 1.4);
const LARGE_LAP_OFFSETS = closeOffsets(createRectangleOffsets(0, 0, 400, 400));

const angleArbitrary = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);

function sampleWalk(...offsets) {
  return sampleOffsets(offsets, 1.4);
}

function displaceOffsets(offsets, { startIndex, count = Infinity, distanceM = 80, angle = Math.PI / 2 }) {
  return offsets.map(([eastM, northM], index) =>
    index >= startIndex && index < startIndex + count
      ? [eastM + distanceM * Math.cos(angle), northM + distanceM * Math.sin(angle)]
      : [eastM, northM],
  );
}

/** The displayed track after each fix. */
function listLiveTracks(fixes) {
  let state = startTrackFilter(null);
  return fixes.map((fix) => {
    state = advanceTrackFilter(state, fix);
    return state.track;
  });
}

function findPathGaps(points) {
  return findGaps({ type: 'distance', points, holes: [] });
}

function expectSquare(points, sideM = 100) {
  expect(computeRelativeError(computeOracleAreaM2({ points, holes: [] }), sideM ** 2)).toBeLessThan(0.01);
  expect(computeRelativeError(computeOracleLengthM([...points, points[0]]), 4 * sideM)).toBeLessThan(0.02);
  expect(points.filter((point) => 'isAfterGap' in point)).toEqual([]);
}

describe('spacing', () => {
  test('the first fix is a point at once, and a fix 1 m away keeps the track reference', () => {
    const [firstTrack, secondTrack] = listLiveTracks(createFixes(sampleWalk([0, 0], [1, 0])));
    expect(firstTrack.point).toStrictEqual({
      ...createPoint([0, 0]),
      accuracyM: 5,
      capturedAt: '2027-01-01T10:00:00.000Z',
    });
    expect(secondTrack).toBe(firstTrack);
  });

  test('a walker gets a point every 3 to 5 m, and the track stays within 3 m of the latest fix', () => {
    const fixes = createFixes(SQUARE_WALK);
    listLiveTracks(fixes).forEach(({ point, previous }, index) => {
      expect(computeOracleLengthM([point, fixes[index]])).toBeLessThan(3.001);
      if (previous) expect(Math.abs(computeOracleLengthM([previous.point, point]) - 4)).toBeLessThan(1.001);
    });
  });

  test.each([
    ['at 0.3 m/s', { speedMps: 0.3 }],
    ['with 5 fixes per second', { intervalMs: 200 }],
    ['with a fix every 5 s', { intervalMs: 5_000 }],
    ['with a fix every 10 s', { intervalMs: 10_000, speedMps: 1.25 }],
    ['with 20 m accuracy', { accuracyM: 20 }],
    ['across longitude 180°', { origin: { lat: -16.8, lon: 179.9995 } }],
  ])('a square walked %s keeps its area and perimeter', (_, options) => {
    expectSquare(filterFixes(createWalkFixes(SQUARE_LAP_OFFSETS, options)));
  });

  test.each([
    [8, 8],
    [8, null],
    [25, 25],
    [25, null],
  ])(
    'R9: a 400 m square driven at %d m/s with reported speed %p keeps every fix',
    (speedMps, reportedMps) => {
      const fixes = createFixes(sampleOffsets(LARGE_LAP_OFFSETS, speedMps), { speedMps: reportedMps });
      const points = filterFixes(fixes);
      expect(points).toHaveLength(fixes.length);
      expectSquare(points, 400);
    },
  );

  test('a vehicle that reaches 25 m/s in one step after a stop keeps every fix', () => {
    const offsets = sampleOffsets(LARGE_LAP_OFFSETS, 25);
    expect(filterFixes(createFixes([...Array(20).fill([0, 0]), ...offsets]))).toHaveLength(offsets.length);
  });

  test.each([0.1, 0, -1, null])('R11: a square walked with reported speed %p keeps its area', (speedMps) => {
    expectSquare(filterFixes(createFixes(SQUARE_WALK, { speedMps })));
  });
});

describe('spikes', () => {
  test.each([1, 3])('R8: %i consecutive fixes 80 m off, anywhere on a square, change no value', (count) => {
    fc.assert(
      fc.property(fc.nat(SQUARE_WALK.length - count), angleArbitrary, (startIndex, angle) => {
        expectSquare(filterFixes(createFixes(displaceOffsets(SQUARE_WALK, { startIndex, count, angle }))));
      }),
      { ...PROPERTY_TEST_OPTIONS, examples: [0, 1, SQUARE_WALK.length - count].map((index) => [index, 4]) },
    );
  });

  test('R8: three consecutive fixes 80 m off in different directions change no value', () => {
    const offsets = SQUARE_WALK.toSpliced(30, 3, [42, -80], [122, -80], [122, 0]);
    expectSquare(filterFixes(createFixes(offsets)));
  });

  test('a short spike is never displayed', () => {
    const offsets = displaceOffsets(sampleWalk([0, 0], [100, 0]), { startIndex: 30, count: 3 });
    listLiveTracks(createFixes(offsets)).forEach(({ lengthM }, index) => {
      expect(lengthM).toBeLessThan(1.4 * index + 0.01);
    });
  });

  test('a 12 s spike is retracted when the fixes jump back', () => {
    expectSquare(filterFixes(createFixes(displaceOffsets(SQUARE_WALK, { startIndex: 30, count: 12 }))));
  });

  test.each([8, 25])('a spike beside a vehicle at %d m/s is removed', (speedMps) => {
    const offsets = displaceOffsets(sampleOffsets(LARGE_LAP_OFFSETS, speedMps), { startIndex: 8, count: 3 });
    expectSquare(filterFixes(createFixes(offsets)), 400);
  });

  test('fixes that jump 5 m ahead and back add no length', () => {
    const offsets = sampleWalk([0, 0], [200, 0]).map(([eastM], index) => [
      eastM + (index % 7 === 3 ? 5 : 0),
      0,
    ]);
    expect(computeRelativeError(computeOracleLengthM(filterFixes(createFixes(offsets))), 200)).toBeLessThan(
      0.03,
    );
  });

  test.each([30, 5_000])(
    'a jump of %d m that persists is displayed after 5 s with its fixes',
    (distanceM) => {
      const fixes = createFixes(displaceOffsets(sampleWalk([0, 0], [84, 0]), { startIndex: 31, distanceM }));
      expect(listLiveTracks(fixes)[36].lengthM).toBeGreaterThan(distanceM);
      expect(filterFixes(fixes)).toHaveLength(21);
    },
  );

  test('a speed of 60 m/s does not lock the filter out', () => {
    const offsets = Array.from({ length: 21 }, (_, index) => [60 * index, 0]);
    expect(computeOracleLengthM(filterFixes(createFixes(offsets)))).toBeCloseTo(1_200, 1);
  });
});

describe('reversals', () => {
  test.each([90, -90, 20, 137, -5])(
    'R10: 120 s of fixes circling a corner at 2.5 m radius and %d° per fix add less than 5 m',
    (stepDegrees) => {
      const circle = Array.from({ length: 120 }, (_, index) => {
        const angle = (index * stepDegrees * Math.PI) / 180;
        return [100 + 2.5 * Math.cos(angle), 2.5 * Math.sin(angle)];
      });
      const fixes = createFixes(SQUARE_WALK.toSpliced(72, 0, ...circle), { speedMps: 0 });
      expect(listLiveTracks(fixes)[71 + circle.length].lengthM).toBeLessThan(105);
      const points = filterFixes(fixes);
      expect(computeOracleLengthM([...points, points[0]])).toBeLessThan(405);
      expectSquare(points);
    },
  );

  test('10 minutes of correlated drift add at most 20 m', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const points = filterFixes(createFixes(addNoise(Array(600).fill([0, 0]), { seed })));
        expect(computeOracleLengthM(points)).toBeLessThanOrEqual(20);
      }),
      { ...PROPERTY_TEST_OPTIONS, numRuns: 30 },
    );
  });

  test.each([
    [1.4, 100],
    [0.3, 100],
    [1.4, 9],
  ])(
    'a walker at %d m/s who turns back after 100 m and stops %d m later keeps both legs',
    (speedMps, returnM) => {
      const offsets = [0, 100, 100 - returnM].map((eastM) => [eastM, 0]);
      const fixes = createWalkFixes(offsets, { speedMps });
      const points = filterFixes(fixes);
      // The spacing can omit 3 m on each side of the turn and 3 m at the end.
      expect(computeOracleLengthM(fixes) - computeOracleLengthM(points)).toBeLessThan(9);
      expect(computeOracleLengthM([points.at(-1), createPoint(offsets[2])])).toBeLessThan(3);
    },
  );

  test('a 10 m square keeps its four sides', () => {
    const points = filterFixes(createWalkFixes(closeOffsets(createRectangleOffsets(0, 0, 10, 10))));
    expect(computeRelativeError(computeOracleAreaM2({ points, holes: [] }), 100)).toBeLessThan(0.1);
  });
});

describe('gaps', () => {
  const isOutsideOutage = (_, index) => SQUARE_WALK[index].some((valueM) => valueM <= 50.01);

  test('R12: a square with no fix between (100,50) and (50,100) has one gap across that corner', () => {
    const gaps = findPathGaps(filterFixes(createFixes(SQUARE_WALK).filter(isOutsideOutage)));
    expect(gaps).toHaveLength(1);
    expect(computeOracleLengthM([gaps[0].start, createPoint([100, 50])])).toBeLessThan(4.4);
    expect(computeOracleLengthM([gaps[0].end, createPoint([50, 100])])).toBeLessThan(1.4);
  });

  test.each([
    ['before', 107],
    ['after', 179],
  ])('a spike directly %s an outage is removed and the gap remains', (_, startIndex) => {
    const offsets = displaceOffsets(SQUARE_WALK, { startIndex, count: 1, angle: 0 });
    const points = filterFixes(createFixes(offsets).filter(isOutsideOutage));
    expect(findPathGaps(points)).toHaveLength(1);
    expect(computeRelativeError(computeOracleAreaM2({ points, holes: [] }), 8_750)).toBeLessThan(0.02);
  });

  test.each([
    [20.1, 15_001, 1],
    [19.9, 60_000, 0],
    [25, 15_000, 0],
  ])('a %d m edge after %d ms without a fix has gap count %d', (lengthM, intervalMs, expectedCount) => {
    const points = filterFixes(
      createFixes(
        [0, lengthM].map((eastM) => [eastM, 0]),
        { intervalMs },
      ),
    );
    expect(points).toHaveLength(2);
    expect(findPathGaps(points)).toHaveLength(expectedCount);
  });

  test('of the 25 m edges of a vehicle, only the one across an outage is a gap, with fractional timestamps', () => {
    const fixes = createWalkFixes(LARGE_LAP_OFFSETS, { speedMps: 25, startMs: WALK_START_MS + 0.5 });
    expect(findPathGaps(filterFixes(fixes.toSpliced(10, 20)))).toHaveLength(1);
  });

  test.each([
    [2.9, []],
    [19.9, [undefined]],
    [20.1, [true]],
  ])('a first fix %d m from the base track adds points with gap flags %p', (distanceM, expectedFlags) => {
    const points = filterFixes(createFixes([[distanceM, 0]]), createTrack([createPoint([0, 0])]));
    expect(points.slice(1).map(({ isAfterGap }) => isAfterGap)).toEqual(expectedFlags);
  });
});

describe('properties', () => {
  test('a noisy lap keeps the area that its fixes enclose, at any speed and with a spike', () => {
    const speedArbitrary = fc.constantFrom(0.5, 1.4, 3, 8);
    fc.assert(
      fc.property(
        fc.integer(),
        speedArbitrary,
        fc.nat(),
        angleArbitrary,
        (seed, speedMps, spikeIndex, angle) => {
          const lap = closeOffsets(createRectangleOffsets(0, 0, 150, 100));
          const offsets = addNoise(sampleOffsets(lap, speedMps), { seed });
          const spike = { startIndex: spikeIndex % offsets.length, count: 1, angle };
          const points = filterFixes(createFixes(displaceOffsets(offsets, spike)));
          const expectedAreaM2 = computeOracleAreaM2({ points: createPoints(offsets), holes: [] });
          expect(
            computeRelativeError(computeOracleAreaM2({ points, holes: [] }), expectedAreaM2),
          ).toBeLessThan(0.01);
          expect(computeRelativeError(computeOracleLengthM(points), 500)).toBeLessThan(0.08);
        },
      ),
      { ...PROPERTY_TEST_OPTIONS, numRuns: 40 },
    );
  });

  test('any fixes keep the base track, 3 m spacing and time order', () => {
    const offsetArbitrary = fc.oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -60, max: 60 }));
    const stepArbitrary = fc.record({
      offset: fc.tuple(offsetArbitrary, offsetArbitrary),
      delayMs: fc.constantFrom(1, 1_000, 6_000, 14_000, 60_000),
      accuracyM: fc.integer({ min: 1, max: 20 }),
    });
    const basePoints = createPoints([-8, -4, 0].map((eastM) => [eastM, 0]));
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), (steps) => {
        let startMs = WALK_START_MS;
        const fixes = steps.flatMap(({ offset, delayMs, accuracyM }) => {
          startMs += delayMs;
          return createFixes([offset], { startMs, accuracyM });
        });
        const points = filterFixes(fixes, createTrack(basePoints));
        expect(points.slice(0, basePoints.length)).toEqual(basePoints);
        const edgeLengthsM = points
          .slice(1)
          .map((point, index) => computeOracleLengthM([points[index], point]));
        expect(Math.min(...edgeLengthsM)).toBeGreaterThan(2.999);
        const captureTimes = points.slice(basePoints.length).map(({ capturedAt }) => capturedAt);
        expect(captureTimes).toEqual([...new Set(captureTimes)].sort());
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
