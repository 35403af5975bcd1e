import fc from 'fast-check';

import {
  computeOracleAreaM2,
  computeOracleLengthM,
  computeRelativeError,
  createArea,
  createRectangleOffsets,
  PROPERTY_TEST_OPTIONS,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';

import { computeGeodesicAreaM2, computeSignedRingAreaM2 } from './computeGeodesicAreaM2';
import { computePathLengthM, computePerimeterM } from './computePathLengthM';

test.each([
  ['G1: a box at the equator', [10, 0, 10.001, 0.001], 12_309.07, 443.79],
  ['G1: a box at latitude 60', [10, 60, 10.001, 60.001], 6_216.71, 334.42],
  ['G2: a box across the antimeridian', [179.9995, -16.8, -179.9995, -16.799], 11_796.9, 434.53],
])('%s has the expected area and perimeter', (_, bounds, expectedAreaM2, expectedPerimeterM) => {
  const points = createRectangleOffsets(...bounds).map(([lon, lat]) => ({ lat, lon }));
  expect(computeGeodesicAreaM2({ points, holes: [] })).toBeCloseTo(expectedAreaM2, 1);
  expect(computePerimeterM(points)).toBeCloseTo(expectedPerimeterM, 2);
});

test('a hole is excluded in either winding order', () => {
  const hole = createRectangleOffsets(40, 40, 60, 60);
  expect(computeGeodesicAreaM2(createArea(SQUARE_OFFSETS, [hole]))).toBeCloseTo(9_600, 2);
  expect(computeGeodesicAreaM2(createArea(SQUARE_OFFSETS, [hole.toReversed()]))).toBeCloseTo(9_600, 2);
});

test('a counterclockwise ring has a positive signed area', () => {
  expect(computeSignedRingAreaM2(createArea().points)).toBeCloseTo(10_000, 2);
});

test('a ring around a pole has the area of the polar cap', () => {
  const shape = { points: [0, 90, 180, -90].map((lon) => ({ lat: -89, lon })), holes: [] };
  expect(computeRelativeError(computeGeodesicAreaM2(shape), computeOracleAreaM2(shape))).toBeLessThan(1e-5);
});

test('an intercontinental segment is within 0.1% of GeographicLib', () => {
  const points = [
    { lat: 40.7, lon: -74 },
    { lat: 51.5, lon: -0.1 },
  ];
  expect(computeRelativeError(computePathLengthM(points), computeOracleLengthM(points))).toBeLessThan(1e-3);
});

test('random fields up to 10 km across agree with GeographicLib within 0.001%', () => {
  const createRange = (min, max) =>
    fc.integer({ min: min * 1_000, max: max * 1_000 }).map((value) => value / 1_000);
  fc.assert(
    fc.property(
      fc.record({ lat: createRange(-80, 80), lon: createRange(-180, 180) }),
      createRange(5, 5_000),
      fc.array(createRange(0.2, 1), { minLength: 3, maxLength: 40 }),
      (origin, radiusM, radiusFractions) => {
        const offsets = radiusFractions.map((fraction, index) => {
          const angle = (2 * Math.PI * index) / radiusFractions.length;
          return [radiusM * fraction * Math.cos(angle), radiusM * fraction * Math.sin(angle)];
        });
        const shape = createArea(offsets, [], origin);
        const expectedAreaM2 = computeOracleAreaM2(shape);
        expect(Math.abs(computeGeodesicAreaM2(shape) - expectedAreaM2)).toBeLessThan(
          Math.max(0.05, expectedAreaM2 * 1e-5),
        );
        expect(
          computeRelativeError(computePathLengthM(shape.points), computeOracleLengthM(shape.points)),
        ).toBeLessThan(1e-5);
      },
    ),
    { ...PROPERTY_TEST_OPTIONS, numRuns: 500 },
  );
});
