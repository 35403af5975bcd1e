import fc from 'fast-check';

import { MAX_POINT_COUNT } from '@/src/constants/limits';
import { createSyntheticRing } from '@/test/benchmarks/syntheticRing';
import { getShapes, listGapLengthsM, summarizeParts } from '@/test/support/editResults';
import {
  addGpsMetadata,
  createRectangle,
  createSquareWithHole,
  parseOffsets,
} from '@/test/support/editShapes';
import {
  computeOracleAreaM2,
  createArea,
  createPoint,
  ORIGIN,
  PROPERTY_TEST_OPTIONS,
} from '@/test/support/geodesy';
import { ANTIMERIDIAN_ORIGIN, originArbitrary } from '@/test/support/shapeArbitraries';

import { mergeAreas } from './mergeAreas';
import { trimArea } from './trimArea';

const square = createArea();

test.each([
  ['an overlapping area', createRectangle(50, 50, 150, 150), 17_500, 8],
  ['a neighbor along a whole edge', createRectangle(100, 0, 200, 100), 20_000, 6],
  ['a neighbor snapped onto the middle of an edge', createRectangle(100, 30, 150, 70), 12_000, 8],
  ['a neighbor 3 cm from the middle of an edge', createRectangle(100.03, 30, 150, 70), 12_000, 8],
  ['a neighbor 3 cm from a whole edge', createRectangle(100.03, 0, 200, 100), 20_000, 6],
  ['a neighbor 4.9 cm from a whole edge', createRectangle(100.049, 0, 200, 100), 20_000, 6],
  ['a neighbor that overlaps by 3 cm', createRectangle(99.97, 0, 200, 100), 20_000, 6],
  [
    'a neighbor whose edge zigzags within 4 cm',
    createArea(parseOffsets('100,0 200,0 200,100 100,100 100.04,75 99.96,50 100.04,25')),
    20_000,
    6,
  ],
  ['an area inside it', createRectangle(10, 10, 20, 20), 10_000, 4],
  ['its own copy', createArea(), 10_000, 4],
])('E3: merging the square with %s gives one polygon without slivers', (_, other, areaM2, vertexCount) => {
  expect(summarizeParts(mergeAreas([square, other]))).toEqual([{ areaM2, vertexCounts: [vertexCount] }]);

  const [reverseOrderPart] = summarizeParts(mergeAreas([other, square]));
  expect(reverseOrderPart.vertexCounts).toEqual([vertexCount]);
  expect(Math.abs(reverseOrderPart.areaM2 - areaM2)).toBeLessThan(1);
});

test.each([
  ['1 m away', createRectangle(101, 0, 200, 100)],
  ['5.1 cm away', createRectangle(100.051, 0, 200, 100)],
  ['that shares only a corner', createRectangle(100, 100, 200, 200)],
  ['whose corner overlaps a corner by 2 cm', createRectangle(99.98, 99.98, 200, 200)],
  ['whose corner is 2 cm inside an edge', createArea(parseOffsets('99.98,50 150,20 150,80'))],
  ['at the antipode', createRectangle(-50e3, -50e3, 50e3, 50e3, { lat: -ORIGIN.lat, lon: ORIGIN.lon - 180 })],
])('E3: merging the square with an area %s is refused as not touching', (_, other) => {
  expect(mergeAreas([square, other])).toEqual({ ok: false, reason: 'areasDoNotTouch' });
  expect(mergeAreas([other, square])).toEqual({ ok: false, reason: 'areasDoNotTouch' });
});

test('two separate areas merge when a later one connects them', () => {
  const shapes = [square, createRectangle(200, 0, 300, 100), createRectangle(100.02, 0, 199.98, 100)];
  expect(summarizeParts(mergeAreas(shapes))).toEqual([{ areaM2: 30_000, vertexCounts: [8] }]);
});

test('two areas are not snapped across a narrow wedge that a third one fills', () => {
  const shapes = ['0,0 10,0 100,2 100,50 0,50', '11,0 200,0 200,1.5 100,1.5', '10,0 11,0 100,1.5 100,2'].map(
    (offsets) => createArea(parseOffsets(offsets)),
  );
  expect(summarizeParts(mergeAreas(shapes))).toEqual([{ areaM2: 5_150, vertexCounts: [9] }]);
});

test('two walks that share a long boundary merge into the sum of their areas', () => {
  const [walk, overlappingWalk] = [ORIGIN, createPoint([250, 0])].map((center) => ({
    points: createSyntheticRing(400, center),
    holes: [],
  }));
  const [neighbor] = getShapes(trimArea(overlappingWalk, walk));
  const [merged] = getShapes(mergeAreas([walk, neighbor]));
  expect(computeOracleAreaM2(merged)).toBeCloseTo(computeOracleAreaM2(walk) + computeOracleAreaM2(neighbor));
  expect(merged.holes).toEqual([]);
  expect(merged.points.filter((point) => point.accuracyM === null)).toHaveLength(2);
});

test('land that the areas enclose becomes a hole', () => {
  const bracket = createArea(parseOffsets('100,0 150,0 150,100 100,100 100,60 120,60 120,40 100,40'));
  expect(summarizeParts(mergeAreas([square, bracket]))).toEqual([{ areaM2: 14_600, vertexCounts: [6, 4] }]);
});

test('an area 3 cm smaller than a hole on every side fills it', () => {
  const result = mergeAreas([createSquareWithHole(), createRectangle(40.03, 40.03, 59.97, 59.97)]);
  expect(summarizeParts(result)).toEqual([{ areaM2: 10_000, vertexCounts: [4] }]);
});

test('a boundary that crosses an edge 4 cm from a vertex is not snapped', () => {
  const subdividedSquare = createArea(parseOffsets('0,0 100,0 100,50.04 100,100 0,100'));
  expect(summarizeParts(mergeAreas([subdividedSquare, createRectangle(50, 50, 150, 150)]))[0].areaM2).toBe(
    17_500,
  );
});

test('areas merge across the antimeridian', () => {
  const shapes = [
    createRectangle(0, 0, 50, 100, ANTIMERIDIAN_ORIGIN),
    createRectangle(50, 0, 200, 100, ANTIMERIDIAN_ORIGIN),
  ];
  expect(summarizeParts(mergeAreas(shapes))).toEqual([{ areaM2: 20_000, vertexCounts: [6] }]);
});

test('exactly collinear vertices survive with their coordinates and metadata', () => {
  const origin = { lat: 0, lon: 0 };
  const walked = addGpsMetadata(
    createArea(parseOffsets('0,0 30,0 60,0 100,0 100,100 0,100 0,50'), [], origin),
  );
  const [merged] = getShapes(mergeAreas([walked, createRectangle(100, 0, 200, 100, origin)]));
  expect(merged.points).toHaveLength(9);
  expect(merged.points).toEqual(expect.arrayContaining(walked.points));
});

test.each([
  ['stays on its edge when a clockwise ring is reversed', 1, [70]],
  ['disappears with the shared edge', 3, []],
])('a gap %s', (_, gapIndex, expectedLengthsM) => {
  const walked = addGpsMetadata(createArea(parseOffsets('0,0 0,70 100,100 100,0')), gapIndex);
  expect(listGapLengthsM(getShapes(mergeAreas([walked, createRectangle(100, 0, 200, 100)])))).toEqual(
    expectedLengthsM,
  );
});

test('fewer than two areas are refused', () => {
  expect(mergeAreas([])).toEqual({ ok: false, reason: 'areasDoNotTouch' });
  expect(mergeAreas([square])).toEqual({ ok: false, reason: 'areasDoNotTouch' });
});

test('a union with more vertices than a measurement can hold is refused', () => {
  const shapes = [ORIGIN, createPoint([20_000, 0])].map((center) => ({
    points: createSyntheticRing(MAX_POINT_COUNT, center),
    holes: [],
  }));
  expect(mergeAreas(shapes)).toEqual({ ok: false, reason: 'invalidResult' });
});

test('two rectangles on a 10 m grid merge when they overlap or share an edge, with the area of their union', () => {
  const createGridArbitrary = (min, max) => fc.integer({ min, max }).map((index) => index * 10);
  const [offset, size] = [createGridArbitrary(-6, 11), createGridArbitrary(1, 16)];
  fc.assert(
    fc.property(originArbitrary, offset, offset, size, size, (origin, west, south, width, height) => {
      const overlapWidth = Math.min(100, west + width) - Math.max(0, west);
      const overlapHeight = Math.min(100, south + height) - Math.max(0, south);
      const result = mergeAreas([
        createRectangle(0, 0, 100, 100, origin),
        createRectangle(west, south, west + width, south + height, origin),
      ]);
      expect(result.ok).toBe(overlapWidth >= 0 && overlapHeight >= 0 && overlapWidth + overlapHeight > 0);
      if (!result.ok) return;
      const expectedAreaM2 = 10_000 + width * height - overlapWidth * overlapHeight;
      expect(computeOracleAreaM2(result.shapes[0])).toBeCloseTo(expectedAreaM2, 2);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
