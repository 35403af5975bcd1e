import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildGridSource, GRID_LAYER, GRID_STYLE } from './gridStyle';

const CAMERA = { center: { lat: 48.2041, lon: 15.0226 }, zoom: 16.2 };
const TABLET_HALF_SIZE_PX = 700;

function projectToPixels([lon, lat], zoom) {
  const worldSizePx = 512 * 2 ** zoom;
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return [(lon / 360) * worldSizePx, (mercatorY / (2 * Math.PI)) * worldSizePx];
}

test('the grid style and layer satisfy the style specification', () => {
  const style = {
    ...GRID_STYLE,
    sources: { grid: { type: 'geojson', data: buildGridSource(CAMERA) } },
    layers: [...GRID_STYLE.layers, GRID_LAYER],
  };
  expect(validateStyleMin(style)).toEqual([]);
});

test.each([
  [48.2041, 15.0226, 16],
  [-16.8, 179.9995, 21],
  [78.2, -15.6, 9.99],
  [0, 0, 1],
])('the grid covers a tablet viewport at lat=%d lon=%d zoom=%d', (lat, lon, zoom) => {
  const { coordinates } = buildGridSource({ center: { lat, lon }, zoom }).features[0].geometry;
  const centerPx = projectToPixels([lon, lat], zoom);
  for (const axis of [0, 1]) {
    const offsetsPx = coordinates
      .flat()
      .map((position) => projectToPixels(position, zoom)[axis] - centerPx[axis]);
    expect(Math.min(...offsetsPx)).toBeLessThan(-TABLET_HALF_SIZE_PX);
    expect(Math.max(...offsetsPx)).toBeGreaterThan(TABLET_HALF_SIZE_PX);
  }
});

test('the source keeps its reference until the camera reaches another tile or zoom level', () => {
  const source = buildGridSource(CAMERA);
  expect(buildGridSource({ center: { lat: 48.20411, lon: 15.02261 }, zoom: 16.9 })).toBe(source);
  expect(buildGridSource({ ...CAMERA, zoom: 17 })).not.toEqual(source);
  expect(buildGridSource({ ...CAMERA, center: { lat: 48.2041, lon: 15.04 } })).not.toEqual(source);
});
