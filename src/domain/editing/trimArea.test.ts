import { difference, featureCollection, flatten, polygon } from '@turf/turf';
import fc from 'fast-check';

import { computeTotalAreaM2, getShapes, listGapLengthsM, summarizeParts } from '@/test/support/editResults';
import {
  addGpsMetadata,
  createRectangle,
  createSquareWithHole,
  parseOffsets,
} from '@/test/support/editShapes';
import { computeRelativeError, createArea, PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';
import { ANTIMERIDIAN_ORIGIN, originArbitrary, starOffsetsArbitrary } from '@/test/support/shapeArbitraries';

import { trimArea } from './trimArea';

const square = createArea();

test('E1: trimming the square by an interior 20 m square leaves 9,600 m² with a hole', () => {
  expect(summarizeParts(trimArea(square, createRectangle(40, 40, 60, 60)))).toEqual([
    { areaM2: 9_600, vertexCounts: [4, 4] },
  ]);
});

test.each([
  ['in Austria', undefined],
  ['across the antimeridian', ANTIMERIDIAN_ORIGIN],
])('E1: trimming the square %s by a 10 m road leaves 9,000 m² in two parts, largest first', (_, origin) => {
  const result = trimArea(createRectangle(0, 0, 100, 100, origin), createRectangle(30, -10, 40, 110, origin));
  expect(summarizeParts(result)).toEqual([
    { areaM2: 6_000, vertexCounts: [4] },
    { areaM2: 3_000, vertexCounts: [4] },
  ]);
});

test.each([
  ['a covering area', 'trimLeavesNothing', createRectangle(-10, -10, 110, 110)],
  ['its own copy', 'trimLeavesNothing', createArea()],
  ['an area 4 cm smaller on every side', 'trimLeavesNothing', createRectangle(0.04, 0.04, 99.96, 99.96)],
  ['a disjoint area', 'areasDoNotOverlap', createRectangle(200, 0, 300, 100)],
  ['an area on another continent', 'areasDoNotOverlap', createRectangle(0, 0, 100, 100, ANTIMERIDIAN_ORIGIN)],
  ['an edge neighbor', 'areasDoNotOverlap', createRectangle(100, 30, 200, 70)],
  ['a neighbor that overlaps by 3 cm', 'areasDoNotOverlap', createRectangle(99.97, -20, 200, 70)],
])('E2: trimming the square by %s is refused with %s', (_, reason, clipShape) => {
  expect(trimArea(square, clipShape)).toEqual({ ok: false, reason });
});

test('an area inside a hole does not overlap', () => {
  expect(trimArea(createSquareWithHole(), createRectangle(45, 45, 55, 55))).toEqual({
    ok: false,
    reason: 'areasDoNotOverlap',
  });
});

test.each([
  ['stops 3 cm short of three edges leaves no sliver', '50,0.03 99.97,0.03 99.97,99.97 50,99.97', 5_000, [4]],
  ['stops 3 cm short of one edge leaves a notch', '40,0.03 60,0.03 60,50 40,50', 9_000, [8]],
  ['touches the boundary from inside at one point leaves a hole', '50,0 60,20 40,20', 9_800, [5, 3]],
])('a clip area that %s', (_, offsets, areaM2, vertexCounts) => {
  expect(summarizeParts(trimArea(square, createArea(parseOffsets(offsets))))).toEqual([
    { areaM2, vertexCounts },
  ]);
});

test('the land inside a hole of the clip area remains', () => {
  expect(summarizeParts(trimArea(square, createSquareWithHole()))).toEqual([
    { areaM2: 400, vertexCounts: [4] },
  ]);
});

test('surviving vertices are unchanged, new vertices are manual, and a cut gap marks both pieces', () => {
  const walked = addGpsMetadata(square, 1);
  const parts = getShapes(trimArea(walked, createRectangle(30, -10, 40, 110)));
  const points = parts.flatMap((part) => part.points);
  expect(points).toEqual(expect.arrayContaining(walked.points));
  expect(points.filter((point) => point.accuracyM === null && point.capturedAt === null)).toHaveLength(4);
  expect(listGapLengthsM(parts)).toEqual([30, 60]);
});

test('a gap of the clip area marks the same edge of the hole', () => {
  const pond = addGpsMetadata(createArea(parseOffsets('20,20 50,20 50,60')), 1);
  expect(listGapLengthsM(getShapes(trimArea(square, pond)))).toEqual([30]);
});

test('a curved strip 50 cm wide, whose chords cross each other, keeps every vertex outside the clip area', () => {
  const createArc = (radiusM, vertexCount) =>
    Array.from({ length: vertexCount }, (_, index) => {
      const angle = (5 * index) / (vertexCount - 1);
      return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
    });
  const offsets = [...createArc(100.5, 150), ...createArc(100, 370).reverse()];
  const strip = createArea(offsets);
  const expectedPoints = strip.points.filter((_, index) => offsets[index][0] > -90);
  const points = getShapes(trimArea(strip, createRectangle(-200, -200, -90, 200))).flatMap(
    (part) => part.points,
  );
  expect(points).toHaveLength(expectedPoints.length + 4);
  expect(points).toEqual(expect.arrayContaining(expectedPoints));
});

test.each([
  ['no points', []],
  ['two points', square.points.slice(0, 2)],
  ['a NaN latitude', [...square.points, { ...square.points[0], lat: NaN }]],
])('a shape with %s gives invalidResult instead of an exception', (_, points) => {
  expect(trimArea({ points, holes: [] }, square)).toEqual({ ok: false, reason: 'invalidResult' });
  expect(trimArea(square, { points, holes: [] })).toEqual({ ok: false, reason: 'invalidResult' });
});

test('the remaining area agrees with an exact planar difference of the same rings', () => {
  fc.assert(
    fc.property(
      originArbitrary,
      starOffsetsArbitrary,
      starOffsetsArbitrary,
      (origin, offsets, otherOffsets) => {
        const clipOffsets = otherOffsets.map(([eastM, northM]) => [0.6 * eastM + 35, 0.6 * northM + 11]);
        const features = featureCollection(
          [offsets, clipOffsets].map((ring) => polygon([[...ring, ring[0]]])),
        );
        const expectedParts = flatten(difference(features)).features.map(({ geometry: { coordinates } }) =>
          createArea(coordinates[0], coordinates.slice(1), origin),
        );
        const parts = getShapes(
          trimArea(createArea(offsets, [], origin), createArea(clipOffsets, [], origin)),
        );
        // Snapping a 60 m edge by 5 cm changes a 5,000 m² result by up to 0.03%.
        expect(
          computeRelativeError(computeTotalAreaM2(parts), computeTotalAreaM2(expectedParts)),
        ).toBeLessThan(3e-4);
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});
