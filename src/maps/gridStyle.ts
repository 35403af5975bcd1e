import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { lruMemoize } from '@reduxjs/toolkit';
import type { FeatureCollection } from 'geojson';

import { COLORS } from '@/src/styles/tokens';
import type { Camera } from '@/src/types/settings';

import { convertLatitudeToMercator, convertMercatorToLatitude } from './drawing/screenProjection';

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

function listLineOffsets(tileIndex: number, tileSizeDegrees: number): number[] {
  return Array.from(
    { length: 2 * GRID_RADIUS_CELLS + 1 },
    (_, lineIndex) => (tileIndex + (lineIndex - GRID_RADIUS_CELLS) / CELLS_PER_TILE) * tileSizeDegrees,
  );
}

const buildGridAroundTile = lruMemoize(
  (tileX: number, tileY: number, tileSizeDegrees: number): FeatureCollection => {
    const longitudes = listLineOffsets(tileX, tileSizeDegrees);
    const latitudes = listLineOffsets(tileY, tileSizeDegrees).map(convertMercatorToLatitude);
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
  const tileSizeDegrees = 360 / 2 ** Math.floor(zoom);
  const tileX = Math.round(center.lon / tileSizeDegrees);
  const tileY = Math.round(convertLatitudeToMercator(center.lat) / tileSizeDegrees);
  return buildGridAroundTile(tileX, tileY, tileSizeDegrees);
}
