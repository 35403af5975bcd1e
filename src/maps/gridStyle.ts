import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { lruMemoize } from '@reduxjs/toolkit';
import type { FeatureCollection } from 'geojson';

import { RADIANS_PER_DEGREE } from '@/src/domain/geometry/wgs84';
import { COLORS } from '@/src/styles/tokens';
import type { Camera } from '@/src/types/settings';

/** A 512-pixel tile has 8 cells per side, so a cell is 64 to 128 pixels wide on screen. */
const CELLS_PER_TILE = 8;
/** The camera is at most half a tile from the grid's center, so the grid covers a 2,048-pixel viewport. */
const GRID_RADIUS_CELLS = 20;

/** The fallback style. It references no URL, so it loads without a connection or an access token. */
export const GRID_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [{ id: 'grid-background', type: 'background', paint: { 'background-color': COLORS.ink } }],
};

export const GRID_LAYER: LineLayerSpecification = {
  id: 'grid-line',
  source: 'grid',
  type: 'line',
  paint: { 'line-color': COLORS.dividerOnDark, 'line-width': 1 },
};

/** The side of a tile on the unit-sphere Mercator plane, whose axes run from -π to π. */
function getTileSize(zoomLevel: number): number {
  return (2 * Math.PI) / 2 ** zoomLevel;
}

function listLineOffsets(tileIndex: number, tileSize: number): number[] {
  return Array.from(
    { length: 2 * GRID_RADIUS_CELLS + 1 },
    (_, lineIndex) => (tileIndex + (lineIndex - GRID_RADIUS_CELLS) / CELLS_PER_TILE) * tileSize,
  );
}

const buildGridAroundTile = lruMemoize(
  (tileX: number, tileY: number, tileSize: number): FeatureCollection => {
    const longitudes = listLineOffsets(tileX, tileSize).map((x) => x / RADIANS_PER_DEGREE);
    const latitudes = listLineOffsets(tileY, tileSize).map(
      (y) => Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE,
    );
    const endIndexes = [0, 2 * GRID_RADIUS_CELLS];
    const coordinates = [
      ...longitudes.map((lon) => endIndexes.map((index) => [lon, latitudes[index]])),
      ...latitudes.map((lat) => endIndexes.map((index) => [longitudes[index], lat])),
    ];
    return {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } }],
    };
  },
);

/** Returns the same reference until `camera` reaches another tile or integer zoom level. */
export function buildGridSource({ center, zoom }: Camera): FeatureCollection {
  const tileSize = getTileSize(Math.floor(zoom));
  const x = center.lon * RADIANS_PER_DEGREE;
  const y = Math.asinh(Math.tan(center.lat * RADIANS_PER_DEGREE));
  return buildGridAroundTile(Math.round(x / tileSize), Math.round(y / tileSize), tileSize);
}
