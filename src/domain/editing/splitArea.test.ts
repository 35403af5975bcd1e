import fc from 'fast-check';

import { getShapes, listGapLengthsM, summarizeParts } from '@/test/support/editResults';
import { addGpsMetadata, createLine, createSquareWithHole, parseOffsets } from '@/test/support/editShapes';
import { expectLosslessSplit } from '@/test/support/expectLosslessSplit';
import {
  createArea,
  createPoints,
  createRectangleOffsets,
  PROPERTY_TEST_OPTIONS,
} from '@/test/support/geodesy';
import {
  ANTIMERIDIAN_ORIGIN,
  createUniformArbitrary,
  originArbitrary,
  starOffsetsArbitrary,
} from '@/test/support/shapeArbitraries';

import { mergeAreas } from './mergeAreas';
import { splitArea } from './splitArea';

const square = createArea();
const squareWithHole = createSquareWithHole();
const uShape = createArea(parseOffsets('0,0 100,0 100,100 70,100 70,30 20,30 20,100 0,100'));

test.each([
  ['a U shape across both arms', uShape, '-10,60 110,60', [4_500, 1_200, 800]],
  ['a U shape along its inner edge', uShape, '-10,30 110,30', [3_000, 2_100, 1_400]],
  ['a U shape through a reflex vertex', uShape, '-10,0 50,60', [4_900, 1_600]],
  ['the square through one vertex', square, '-20,-10 120,60', [7_500, 2_500]],
  ['the square from vertex to vertex', square, '0,0 100,100', [5_000, 5_000]],
  ['the square through its hole', squareWithHole, '-10,45 110,45', [5_200, 4_400]],
  ['the square beside its hole', squareWithHole, '-10,20 110,20', [7_600, 2_000]],
  ['the square along an edge of its hole', squareWithHole, '-10,40 110,40', [5_600, 4_000]],
  ['the square through one corner of its hole', squareWithHole, '-10,90 90,-10', [6_400, 3_200]],
  ['the square from its hole back into it', squareWithHole, '45,50 45,80 55,80 55,50', [9_400, 200]],
  ['the square with a bent line', square, '-10,40 50,40 50,110', [7_000, 3_000]],
  [
    'the square with a line that leaves by the same edge',
    square,
    '20,-10 20,30 60,30 60,-10',
    [8_800, 1_200],
  ],
  ['the square with a line that ends 3 cm inside', square, '30,0.03 30,99.97', [7_000, 3_000]],
  ['the square with a line that retraces itself', square, '30,-10 30,120 30,120 30,-5', [7_000, 3_000]],
  [
    'the square with a line that crosses itself',
    square,
    '-10,40 70,40 70,70 40,70 40,-10',
    [7_500, 1_600, 900],
  ],
])(
  'E4: splitting %s gives parts that sum to the source and merge back',
  (_, shape, line, expectedAreasM2) => {
    const result = splitArea(shape, createLine(line));
    expect(summarizeParts(result).map((part) => part.areaM2)).toEqual(expectedAreasM2);
    expectLosslessSplit(shape, getShapes(result));
  },
);

test.each([
  ['misses the area', '-10,-10 110,-10'],
  ['ends inside the area', '-10,20 50,20'],
  ['ends 6 cm short of the far edge', '-10,20 99.94,20'],
  ['lies inside the area', '10,20 90,20'],
  ['ends in the hole', '-10,50 50,50'],
  ['enters once and ends in a loop', '-10,20 30,20 30,30 20,30 20,10'],
  ['touches one corner', '-10,10 10,-10'],
  ['runs along an edge', '-10,0 110,0'],
  ['runs 3 cm inside an edge', '-10,0.03 110,0.03'],
  ['cuts off only a sliver', '0,0 100,0.08'],
  ['has one point', '20,20'],
])('a line that %s is refused', (_, line) => {
  expect(splitArea(squareWithHole, createLine(line))).toEqual({ ok: false, reason: 'lineDoesNotCross' });
});

test('parts merge back when the line crosses itself 1 cm from the boundary', () => {
  const line = createLine('90,109 10,48 71,102 121,88.01');
  const parts = getShapes(splitArea(square, line));
  expect(summarizeParts(mergeAreas(parts))).toEqual([{ areaM2: 10_000, vertexCounts: [7] }]);
});

test('an empty line is refused', () => {
  expect(splitArea(square, [])).toEqual({ ok: false, reason: 'lineDoesNotCross' });
});

test.each([
  ['a dangling end after a complete cut', '30,-10 30,110 80,110 80,50', [[4], [4]]],
  ['a line within 5 cm of two corners', '-10,-9.97 110,110.03', [[3], [3]]],
])('%s adds no extra vertex', (_, line, expectedVertexCounts) => {
  expect(summarizeParts(splitArea(square, createLine(line))).map((part) => part.vertexCounts)).toEqual(
    expectedVertexCounts,
  );
});

test('a hole that the line touches shares that vertex with the outer ring', () => {
  const [part] = getShapes(splitArea(squareWithHole, createLine('20,-10 50,39.98 80,-10')));
  expect(
    part.holes[0].filter(({ lat, lon }) =>
      part.points.some((point) => point.lat === lat && point.lon === lon),
    ),
  ).toHaveLength(1);
});

test('a clockwise walk keeps its vertices and its gap, and the cut has manual vertices', () => {
  const walked = addGpsMetadata(createArea(parseOffsets('0,0 0,100 100,100 100,0')), 1);
  const line = addGpsMetadata({ points: createLine('-10,30 50,30 50,110') }, 1).points;
  const parts = getShapes(splitArea(walked, line));
  const omitGapFlag = ({ isAfterGap, ...point }) => point;
  const points = parts.flatMap((part) => part.points).map(omitGapFlag);
  expect(points).toEqual(expect.arrayContaining(walked.points.map(omitGapFlag)));
  expect(points.filter((point) => point.accuracyM === null)).toHaveLength(6);
  expect(listGapLengthsM(parts)).toEqual([30, 70]);
});

test('an area splits across the antimeridian', () => {
  const result = splitArea(
    createSquareWithHole(ANTIMERIDIAN_ORIGIN),
    createLine('-10,20 110,20', ANTIMERIDIAN_ORIGIN),
  );
  expect(summarizeParts(result)).toEqual([
    { areaM2: 7_600, vertexCounts: [4, 4] },
    { areaM2: 2_000, vertexCounts: [4] },
  ]);
});

test('a bent line through any area with a hole splits it without loss', () => {
  const offset = createUniformArbitrary(-19, 19);
  const bendsArbitrary = fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(originArbitrary, starOffsetsArbitrary, bendsArbitrary, (origin, offsets, bends) => {
      const shape = createArea(offsets, [createRectangleOffsets(-10, -10, 10, 10)], origin);
      const line = createPoints([[-150, 7], ...bends, [150, -3]], origin);
      expectLosslessSplit(shape, getShapes(splitArea(shape, line)));
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test('a line on the grid of the vertices, with any overlap or contact, splits without loss or does not cross', () => {
  const offset = fc.integer({ min: -1, max: 6 }).map((index) => index * 20);
  fc.assert(
    fc.property(
      originArbitrary,
      fc.array(fc.tuple(offset, offset), { minLength: 2, maxLength: 7 }),
      (origin, offsets) => {
        const shape = createSquareWithHole(origin);
        const result = splitArea(shape, createPoints(offsets, origin));
        if (result.ok) expectLosslessSplit(shape, result.shapes);
        else expect(result.reason).toBe('lineDoesNotCross');
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});
