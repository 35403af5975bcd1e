import { RADIANS_PER_DEGREE, wrapLongitude } from '@/src/domain/geometry/wgs84';
import type { Coordinate, Vector } from '@/src/types/geometry';
import type { Viewport } from '@/src/types/map';

export type ScreenProjection = {
  /** Returns pixels from the map's top left corner, on the copy of the world nearest to the camera. */
  project: (coordinate: Coordinate) => Vector;
  unproject: (position: Vector) => Coordinate;
};

const TILE_SIZE_PX = 512;

/** Web Mercator's northing, scaled so that its unit equals a degree of longitude. */
export function convertLatitudeToMercator(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function convertMercatorToLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function computePixelsPerDegree(zoom: number): number {
  return (TILE_SIZE_PX * 2 ** zoom) / 360;
}

/** A synchronous copy of the map's projection; the native map answers only asynchronously. */
export function createScreenProjection({ camera: { center, zoom }, size }: Viewport): ScreenProjection {
  const scale = computePixelsPerDegree(zoom);
  const centerNorthing = convertLatitudeToMercator(center.lat);
  return {
    project: ({ lat, lon }) => [
      size.width / 2 + wrapLongitude(lon - center.lon) * scale,
      size.height / 2 - (convertLatitudeToMercator(lat) - centerNorthing) * scale,
    ],
    unproject: ([x, y]) => ({
      lat: convertMercatorToLatitude(centerNorthing - (y - size.height / 2) / scale),
      lon: wrapLongitude(center.lon + (x - size.width / 2) / scale),
    }),
  };
}
