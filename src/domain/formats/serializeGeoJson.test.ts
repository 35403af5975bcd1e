import { bbox, booleanClockwise } from '@turf/turf';
import fc from 'fast-check';

import { convertPolygonToShape } from '@/test/datasets/datasetFiles';
import { createExportRecord, serializeRecords } from '@/test/support/exportRecords';
import {
  computeRelativeError,
  createArea,
  createPoint,
  createRectangleOffsets,
  PROPERTY_TEST_OPTIONS,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';
import { ANTIMERIDIAN_ORIGIN, originArbitrary, starOffsetsArbitrary } from '@/test/support/shapeArbitraries';

function exportFeature(options) {
  return JSON.parse(serializeRecords('geojson', [createExportRecord(options)])).features[0];
}

test('an area, a distance and a marker become a Polygon, a LineString and a Point with the six properties', () => {
  const points = [createPoint([0, 0]), createPoint([30, 40])];
  const shapes = [
    createArea(),
    { type: 'distance', points, holes: [] },
    { type: 'marker', points: points.slice(0, 1), holes: [] },
  ];
  const records = shapes.map((shape) => createExportRecord({ shape, description: 'Wheat' }));
  const createExpectedFeature = (type, coordinates, areaM2, lengthM) => ({
    type: 'Feature',
    properties: { name: 'Field A', description: 'Wheat', group: 'North', color: '#FF8000', areaM2, lengthM },
    geometry: { type, coordinates },
  });
  expect(JSON.parse(serializeRecords('geojson', records))).toEqual({
    type: 'FeatureCollection',
    features: [
      createExpectedFeature('Polygon', [expect.any(Array)], expect.closeTo(10_000), null),
      createExpectedFeature(
        'LineString',
        points.map(({ lat, lon }) => [expect.closeTo(lon, 10), expect.closeTo(lat, 10)]),
        null,
        expect.closeTo(50),
      ),
      createExpectedFeature('Point', [15.0226, 48.2041], null, null),
    ],
  });
});

test('no records give an empty FeatureCollection', () => {
  expect(JSON.parse(serializeRecords('geojson', []))).toEqual({ type: 'FeatureCollection', features: [] });
});

test.each([
  ['clockwise', SQUARE_OFFSETS.toReversed(), createRectangleOffsets(40, 40, 60, 60)],
  ['counterclockwise', SQUARE_OFFSETS, createRectangleOffsets(40, 40, 60, 60).toReversed()],
])(
  'D4: a square drawn %s has a counterclockwise outer ring and a clockwise hole, closed and longitude first',
  (_, offsets, holeOffsets) => {
    const rings = exportFeature({ shape: createArea(offsets, [holeOffsets]) }).geometry.coordinates;
    expect(rings.map((ring) => booleanClockwise(ring))).toEqual([false, true]);
    for (const ring of rings) {
      expect(ring).toHaveLength(5);
      expect(ring[4]).toEqual(ring[0]);
      expect(ring[0]).toEqual([expect.closeTo(15.0226), expect.closeTo(48.2041)]);
    }
  },
);

test.each([
  ['an area that starts west of it', 'area', SQUARE_OFFSETS],
  ['an area that starts east of it', 'area', createRectangleOffsets(100, 100, 0, 0)],
  ['a distance', 'distance', SQUARE_OFFSETS],
])('across the antimeridian, %s spans 100 m of longitude', (_, type, offsets) => {
  const shape = {
    ...createArea(offsets, [createRectangleOffsets(70, 40, 90, 60)], ANTIMERIDIAN_ORIGIN),
    type,
  };
  const [west, , east] = bbox(exportFeature({ shape }));
  expect(east - west).toBeCloseTo(0.00094, 5);
});

/** The shoelace formula. GeographicLib's rounding error is too large for plots this small. */
function computeAreaInSquareDegrees({ points }) {
  const offsets = points.map(({ lat, lon }) => {
    const longitudeOffset = lon - points[0].lon;
    return [longitudeOffset - 360 * Math.round(longitudeOffset / 360), lat - points[0].lat];
  });
  return Math.abs(
    offsets.reduce(
      (sum, [x, y], index) => sum + offsets.at(index - 1)[0] * y - offsets.at(index - 1)[1] * x,
      0,
    ) / 2,
  );
}

test('any area, down to 20 cm across, reads back within 0.01%', () => {
  fc.assert(
    fc.property(
      originArbitrary,
      starOffsetsArbitrary,
      fc.constantFrom(0.002, 0.1, 100),
      (origin, offsets, scale) => {
        const shape = createArea(
          offsets.map(([eastM, northM]) => [eastM * scale, northM * scale]),
          [],
          origin,
        );
        const exportedShape = convertPolygonToShape(exportFeature({ shape }).geometry.coordinates);
        expect(
          computeRelativeError(computeAreaInSquareDegrees(exportedShape), computeAreaInSquareDegrees(shape)),
        ).toBeLessThan(1e-4);
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});

test('any text reads back unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const { properties } = exportFeature({ name: text, description: text, groupName: text });
      expect(properties).toMatchObject({ name: text, description: text, group: text });
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
