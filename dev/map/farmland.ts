import type { Coordinate } from '@/src/types/geometry';
import type { Feature, FeatureCollection } from 'geojson';

/** Endless generated farmland: a jittered grid of fields of about one hectare. */

const ORIGIN = { lat: 48.2041, lon: 15.0226 };
const CELL_SIZE = { lat: 0.00098, lon: 0.00126 };
const JITTER = 0.36;
const ROAD_SPACING = 6;
const RADIUS_CELLS = 20;

export const CROP_COUNT = 6;

export type Cell = [column: number, row: number];

/** A deterministic value from 0 to 1. */
export function computeHash(first: number, second: number, salt: number): number {
  const value = Math.sin(first * 127.1 + second * 311.7 + salt * 74.7) * 43_758.5453;
  return value - Math.floor(value);
}

function convertToCoordinate(column: number, row: number): Coordinate {
  return { lat: ORIGIN.lat + row * CELL_SIZE.lat, lon: ORIGIN.lon + column * CELL_SIZE.lon };
}

export function getFieldCorner(column: number, row: number): Coordinate {
  return convertToCoordinate(
    column + (computeHash(column, row, 1) - 0.5) * JITTER,
    row + (computeHash(column, row, 2) - 0.5) * JITTER,
  );
}

/** Counterclockwise from the southwest corner. */
export function listFieldCorners([column, row]: Cell): Coordinate[] {
  return [
    getFieldCorner(column, row),
    getFieldCorner(column + 1, row),
    getFieldCorner(column + 1, row + 1),
    getFieldCorner(column, row + 1),
  ];
}

/** The cell around which to generate farmland for a camera; it changes only after a long pan. */
export function findCenterCell({ lat, lon }: Coordinate): Cell {
  const roundToRoad = (index: number): number => Math.round(index / ROAD_SPACING) * ROAD_SPACING;
  return [roundToRoad((lon - ORIGIN.lon) / CELL_SIZE.lon), roundToRoad((lat - ORIGIN.lat) / CELL_SIZE.lat)];
}

function createLine(points: Coordinate[], properties: Feature['properties']): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
  };
}

function createField(cell: Cell): Feature {
  const ring = listFieldCorners(cell).map(({ lat, lon }) => [lon, lat]);
  const properties = { kind: 'field', crop: Math.floor(computeHash(...cell, 3) * CROP_COUNT) };
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] } };
}

export function buildFarmland([centerColumn, centerRow]: Cell): FeatureCollection {
  const offsets = Array.from({ length: 2 * RADIUS_CELLS + 1 }, (_, index) => index - RADIUS_CELLS);
  const columns = offsets.map((offset) => centerColumn + offset);
  const rows = offsets.map((offset) => centerRow + offset);
  const contourColumns = columns.flatMap((column) =>
    [0, 0.25, 0.5, 0.75].map((fraction) => column + fraction),
  );
  return {
    type: 'FeatureCollection',
    features: [
      ...rows.flatMap((row) => columns.map((column) => createField([column, row]))),
      ...rows
        .filter((row) => (row + 1) % ROAD_SPACING === 0)
        .map((row) =>
          createLine(
            columns.map((column) => getFieldCorner(column, row)),
            { kind: 'road', name: 'Farm Road' },
          ),
        ),
      ...rows.map((row) =>
        createLine(
          contourColumns.map((column) =>
            convertToCoordinate(column, row + Math.sin(column * 0.7 + row * 0.4) * 0.8),
          ),
          { kind: 'contour' },
        ),
      ),
    ],
  };
}
