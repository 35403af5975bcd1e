import type { Feature, Geometry, Position } from 'geojson';

import { wrapLongitude } from '@/src/domain/geometry/wgs84';
import { memoizeByReference } from '@/src/domain/memoizeByReference';
import type { Coordinate, Shape } from '@/src/types/geometry';
import type { FeatureSet } from '@/src/types/map';

import { listRings } from '../drawing/edges';
import type { FeatureRole } from '../mapLayers';

export type LabelAnchor = 'center' | 'top' | 'bottom' | 'left' | 'right';

export const NO_FEATURES: FeatureSet = { shapes: [], labels: [] };

const VERTEX_RADIUS_PX = 7;

/** Longitudes continue past ±180°, so that a shape across the antimeridian is drawn as one small shape. */
const convertToPositions = memoizeByReference((coordinates: readonly Coordinate[]): Position[] => {
  let previousLon = coordinates[0].lon;
  return coordinates.map(({ lat, lon }) => {
    previousLon = Math.abs(lon - previousLon) <= 180 ? lon : previousLon + wrapLongitude(lon - previousLon);
    return [previousLon, lat];
  });
});

function createFeature(
  geometry: Geometry,
  properties: { role: FeatureRole; color: string; radius?: number },
): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPolygonFeature(role: 'area' | 'fill', rings: Coordinate[][], color: string): Feature {
  const coordinates = rings.map((ring) => {
    const positions = convertToPositions(ring);
    const closedRing = positions.concat([positions[0]]);
    const shift = 360 * Math.round((rings[0][0].lon - ring[0].lon) / 360);
    return shift === 0 ? closedRing : closedRing.map(([lon, lat]) => [lon + shift, lat]);
  });
  return createFeature({ type: 'Polygon', coordinates }, { role, color });
}

export function createLineFeature(role: 'line' | 'dashedLine', points: Coordinate[], color: string): Feature {
  return createFeature({ type: 'LineString', coordinates: convertToPositions(points) }, { role, color });
}

export function createPointFeature(
  role: 'halo' | 'marker',
  { lat, lon }: Coordinate,
  color: string,
): Feature {
  return createFeature({ type: 'Point', coordinates: [lon, lat] }, { role, color });
}

export function createCircleFeature(
  { lat, lon }: Coordinate,
  color: string,
  radius = VERTEX_RADIUS_PX,
): Feature {
  return createFeature({ type: 'Point', coordinates: [lon, lat] }, { role: 'circle', color, radius });
}

/** `anchor` is the side of the text that faces the coordinate. The lowest `priority` wins a collision. */
export function createLabelFeature(
  { lat, lon }: Coordinate,
  text: string,
  anchor: LabelAnchor,
  priority = 0,
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { text, anchor, priority },
  };
}

/** @param shape A shape with its minimum number of points. */
export function createShapeFeature(shape: Shape, color: string): Feature {
  if (shape.type === 'area') return createPolygonFeature('area', listRings(shape), color);
  return shape.type === 'distance'
    ? createLineFeature('line', shape.points, color)
    : createPointFeature('marker', shape.points[0], color);
}

export function joinFeatureSets(featureSets: FeatureSet[]): FeatureSet {
  return {
    shapes: featureSets.flatMap((set) => set.shapes),
    labels: featureSets.flatMap((set) => set.labels),
  };
}

/** A dot with `text` above it. */
export function buildPinFeatures(coordinate: Coordinate, color: string, text: string): FeatureSet {
  return {
    shapes: [createCircleFeature(coordinate, color)],
    labels: [createLabelFeature(coordinate, text, 'bottom')],
  };
}
