import type { Coordinate } from '@/src/types/geometry';

import { memoizeByReference } from '../memoizeByReference';
import { wrapLongitude } from './wgs84';

/** Across the antimeridian `west` or `east` lies outside -180 to 180, so `west <= east` always holds. */
export type Bounds = { west: number; south: number; east: number; north: number };

/** @param points At least one point. */
export const getBounds = memoizeByReference((points: readonly Coordinate[]): Bounds => {
  let { lon } = points[0];
  const bounds = { west: lon, south: points[0].lat, east: lon, north: points[0].lat };
  for (const point of points) {
    lon += wrapLongitude(point.lon - lon);
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (point.lat < bounds.south) bounds.south = point.lat;
    if (point.lat > bounds.north) bounds.north = point.lat;
  }
  return bounds;
});

export function isNearBounds(
  { west, south, east, north }: Bounds,
  { lat, lon }: Coordinate,
  marginDegrees: number,
): boolean {
  return (
    lat >= south - marginDegrees &&
    lat <= north + marginDegrees &&
    Math.abs(wrapLongitude(lon - (west + east) / 2)) <= (east - west) / 2 + marginDegrees
  );
}
