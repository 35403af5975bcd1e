import {
  computeOracleLengthM,
  createArea,
  createPoint,
  createPoints,
  createRectangleOffsets,
  SQUARE_OFFSETS,
} from '@/test/support/geodesy';

import { findMeasurementAt, snapToAreas } from './hitTests';

/** About 0.4 m per pixel at the test origin. */
const ZOOM = 17;

const MEASUREMENTS = [
  { name: 'large', areaM2: 9_600, ...createArea(SQUARE_OFFSETS, [createRectangleOffsets(70, 70, 90, 90)]) },
  { name: 'small', areaM2: 2_500, ...createArea(createRectangleOffsets(10, 10, 60, 60)) },
  {
    name: 'line',
    type: 'distance',
    points: createPoints([
      [-50, 20],
      [150, 20],
    ]),
    holes: [],
  },
  { name: 'marker', type: 'marker', points: createPoints([[50, 20]]), holes: [] },
];

test.each([
  [[52, 21], 'marker'],
  [[25, 22], 'line'],
  [[40, 45], 'small'],
  [[80, 45], 'large'],
  [[102, 45], 'large'],
  [[80, 80], undefined],
  [[130, 60], undefined],
])('a tap at %j finds %s', (offset, expectedName) => {
  expect(findMeasurementAt(MEASUREMENTS, createPoint(offset), ZOOM)?.name).toBe(expectedName);
});

test.each([
  ['to a vertex before a nearer edge', [97, 0.5], [100, 0]],
  ['to an edge', [102, 45], [100, 45]],
  ['to the edge of a hole', [80, 72], [80, 70]],
  ['not to a line', [130, 21], [130, 21]],
])('a point snaps %s', (_, offset, expectedOffset) => {
  const snapped = snapToAreas(MEASUREMENTS, createPoint(offset), ZOOM);
  expect(computeOracleLengthM([snapped, createPoint(expectedOffset)])).toBeLessThan(0.01);
});
