import { kinks, polygon } from '@turf/turf';
import fc from 'fast-check';

import {
  computeOracleLengthM,
  createArea,
  createPoint,
  createPoints,
  createRectangleOffsets,
  PROPERTY_TEST_OPTIONS,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';

import { findShapeDefect } from './findShapeDefect';

// prettier-ignore
test.each([
  ['a square', SQUARE_OFFSETS, [], undefined],
  ['G3: repeated vertices', [[0, 0], [100, 0], [100, 0], [100, 100], [0, 0]], [], undefined],
  ['two points', [[0, 0], [100, 0]], [], 'tooFewPoints'],
  ['G4: three collinear points', [[0, 0], [50, 50], [100, 100]], [], 'noArea'],
  ['four collinear points', [[0, 0], [50, 0], [100, 0], [25, 0]], [], 'noArea'],
  ['a crossing through a vertex', [[0, 0], [50, 50], [100, 100], [100, 0], [0, 100]], [], 'selfIntersection'],
  ['a hole across the boundary', SQUARE_OFFSETS, [createRectangleOffsets(90, 40, 110, 60)], 'selfIntersection'],
  ['a hole outside the boundary', SQUARE_OFFSETS, [createRectangleOffsets(140, 40, 160, 60)], 'holeOutsideBoundary'],
  ['nested holes', SQUARE_OFFSETS, [createRectangleOffsets(9, 9, 90, 90), createRectangleOffsets(40, 40, 60, 60)], 'holeOutsideBoundary'],
  ['a hole that touches the boundary', SQUARE_OFFSETS, [[[50, 0], [60, 20], [40, 20]]], undefined],
  ['a 3,000 km square', createRectangleOffsets(0, 0, 3e6, 3e6), [], 'tooLarge'],
])('%s has the expected defect', (_, offsets, holeOffsets, expectedReason) => {
  expect(findShapeDefect(createArea(offsets, holeOffsets))?.reason).toBe(expectedReason);
});

test.each([
  ['distance', 1, 'tooFewPoints'],
  ['distance', 2, undefined],
  ['marker', 0, 'tooFewPoints'],
  ['marker', 1, undefined],
  ['marker', 2, 'tooManyPoints'],
])('a %s with %i points has the expected defect', (type, pointCount, expectedReason) => {
  const points = createPoints(SQUARE_OFFSETS.slice(0, pointCount));
  expect(findShapeDefect({ type, points, holes: [] })?.reason).toBe(expectedReason);
});

test('a bow tie reports its crossing', () => {
  const [first, second, third, fourth] = SQUARE_OFFSETS;
  const { crossings } = findShapeDefect(createArea([first, third, second, fourth]));
  expect(crossings).toHaveLength(1);
  expect(computeOracleLengthM([crossings[0], createPoint([50, 50])])).toBeLessThan(0.001);
});

test('random rings self-intersect exactly when turf.kinks finds a kink', () => {
  const noise = fc.integer({ min: -400, max: 400 });
  fc.assert(
    fc.property(fc.array(fc.tuple(noise, noise), { minLength: 4, maxLength: 60, size: 'max' }), (noises) => {
      const shape = createArea(
        noises.map(([eastNoise, northNoise], index) => {
          const angle = 0.1 + (2 * Math.PI * index) / noises.length;
          return [100 * Math.cos(angle) + eastNoise / 17, 100 * Math.sin(angle) + northNoise / 17];
        }),
      );
      const ring = [...shape.points, shape.points[0]].map(({ lat, lon }) => [lon, lat]);
      expect(findShapeDefect(shape) !== null).toBe(kinks(polygon([ring])).features.length > 0);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
