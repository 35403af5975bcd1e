import type { LineString, Point, Polygon, Position } from 'geojson';

import { computeSignedRingAreaM2 } from '@/src/domain/geometry/computeGeodesicAreaM2';
import { wrapLongitude } from '@/src/domain/geometry/wgs84';
import type { Coordinate, Shape } from '@/src/types/geometry';

export type ExportGeometry = Point | LineString | Polygon;

/** About 0.1 µm, so that even a plot 10 cm wide reads back within 0.01%. */
export const COORDINATE_DECIMAL_COUNT = 12;

const COORDINATE_SCALE = 10 ** COORDINATE_DECIMAL_COUNT;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function createPositions(coordinates: readonly Coordinate[], startLongitude: number): Position[] {
  let longitude = startLongitude;
  return coordinates.map(({ lat, lon }) => {
    longitude += wrapLongitude(lon - longitude);
    return [roundDegrees(longitude), roundDegrees(lat)];
  });
}

function createClosedRing(ring: readonly Coordinate[], startLongitude: number, isHole: boolean): Position[] {
  const positions = createPositions(ring, startLongitude);
  positions.push(positions[0]);
  const isClockwise = computeSignedRingAreaM2(ring) < 0;
  return isClockwise === isHole ? positions : positions.reverse();
}

/**
 * The geometry of both formats. Rings are closed; the outer ring is counterclockwise and holes are clockwise.
 * Longitudes continue past ±180°, because planar GIS tools draw a jump from 180° to -180° around the globe.
 */
export function createExportGeometry({ type, points, holes }: Shape): ExportGeometry {
  const startLongitude = wrapLongitude(points[0].lon);
  switch (type) {
    case 'marker':
      return { type: 'Point', coordinates: createPositions(points, startLongitude)[0] };
    case 'distance':
      return { type: 'LineString', coordinates: createPositions(points, startLongitude) };
    case 'area':
      return {
        type: 'Polygon',
        coordinates: [points, ...holes].map((ring, index) =>
          createClosedRing(ring, startLongitude, index > 0),
        ),
      };
  }
}
