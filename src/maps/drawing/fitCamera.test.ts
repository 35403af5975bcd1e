import fc from 'fast-check';

import { createPoints, createRectangleOffsets, PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';

import { fitCamera } from './fitCamera';
import { createScreenProjection } from './screenProjection';
import { createShapeFeature } from '../sources/features';

const SIZE = { width: 390, height: 700 };
const INSETS = { top: 40, right: 20, bottom: 300, left: 50 };

test('G2: a box across the antimeridian is drawn and fitted as one small plot', () => {
  const points = createRectangleOffsets(179.9995, -16.8, -179.9995, -16.799).map(([lon, lat]) => ({
    lat,
    lon,
  }));
  const longitudes = createShapeFeature(
    { type: 'area', points, holes: [] },
    '#000000',
  ).geometry.coordinates[0].map(([lon]) => lon);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(0.001, 6);
  const { center, zoom } = fitCamera(points, SIZE, INSETS);
  expect(Math.abs(center.lon)).toBeCloseTo(180, 3);
  expect(zoom).toBeGreaterThan(17);
});

test('a fitted shape fills the part of the map that the insets leave free', () => {
  const sideM = fc.integer({ min: 100, max: 20_000 });
  fc.assert(
    fc.property(
      sideM,
      sideM,
      fc.record({ lat: fc.integer({ min: -75, max: 75 }), lon: fc.integer({ min: -180, max: 180 }) }),
      (widthM, heightM, origin) => {
        const points = createPoints(createRectangleOffsets(-50, 0, widthM, heightM), origin);
        const positions = points.map(
          createScreenProjection({ camera: fitCamera(points, SIZE, INSETS), size: SIZE }).project,
        );
        const margins = positions.flatMap(([x, y]) => [
          x - INSETS.left,
          SIZE.width - INSETS.right - x,
          y - INSETS.top,
          SIZE.height - INSETS.bottom - y,
        ]);
        expect(Math.min(...margins)).toBeCloseTo(0, 3);
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});
