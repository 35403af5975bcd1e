import fc from 'fast-check';

import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { getShapes, summarizeParts } from '@/test/support/editResults';
import { addGpsMetadata, createLine } from '@/test/support/editShapes';
import {
  computeOracleAreaM2,
  computeOracleLengthM,
  computeRelativeError,
  createArea,
  createRectangleOffsets,
  ORIGIN,
  PROPERTY_TEST_OPTIONS,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';
import { ANTIMERIDIAN_ORIGIN, originArbitrary, starOffsetsArbitrary } from '@/test/support/shapeArbitraries';

import { moveShape } from './moveShape';

test('E5: the square moved from latitude 6 to 45 still measures 10,000 m²', () => {
  const from = { lat: 6, lon: 80 };
  const result = moveShape(createArea(SQUARE_OFFSETS, [], from), from, { lat: 45, lon: 7 });
  expect(summarizeParts(result)).toEqual([{ areaM2: 10_000, vertexCounts: [4] }]);
});

test.each([
  ['a marker', '5,5'],
  ['a two-point path', '0,0 300,400'],
  ['a path that crosses itself', '0,0 100,100 100,0 0,100'],
])('%s keeps its offsets from the dragged position, also across the antimeridian', (_, offsets) => {
  const [moved] = getShapes(
    moveShape({ points: createLine(offsets), holes: [] }, ORIGIN, ANTIMERIDIAN_ORIGIN),
  );
  createLine(offsets, ANTIMERIDIAN_ORIGIN).forEach((expectedPoint, index) => {
    expect(computeOracleLengthM([moved.points[index], expectedPoint])).toBeLessThan(0.001);
    expect(Math.abs(moved.points[index].lon)).toBeLessThanOrEqual(180);
  });
});

test('vertices keep their order and metadata', () => {
  const walked = addGpsMetadata(createArea(), 2);
  const [moved] = getShapes(moveShape(walked, ORIGIN, { lat: 48.3, lon: 15.1 }));
  expect(moved.points).toMatchObject(walked.points.map(({ lat, lon, ...metadata }) => metadata));
});

test('a move to the same position changes no coordinate', () => {
  const { points, holes } = createArea();
  expect(getShapes(moveShape({ points, holes }, ORIGIN, ORIGIN))).toEqual([{ points, holes }]);
});

test.each([
  ['a NaN target', ORIGIN, { lat: 10, lon: NaN }],
  ['a target beyond the pole', ORIGIN, { lat: 91, lon: 0 }],
  ['a start on the far side of the globe', ANTIMERIDIAN_ORIGIN, ORIGIN],
])('%s is refused', (_, from, to) => {
  expect(moveShape(createArea(), from, to)).toEqual({ ok: false, reason: 'invalidResult' });
});

test('any area stays valid and keeps its size between any two positions', () => {
  fc.assert(
    fc.property(starOffsetsArbitrary, originArbitrary, originArbitrary, (offsets, from, to) => {
      const shape = createArea(offsets, [createRectangleOffsets(-5, -5, 5, 5)], from);
      const [moved] = getShapes(moveShape(shape, from, to));
      expect(findShapeDefect({ ...moved, type: 'area' })).toBeNull();
      expect(computeRelativeError(computeOracleAreaM2(moved), computeOracleAreaM2(shape))).toBeLessThan(1e-6);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
