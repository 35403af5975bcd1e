import type { Coordinate, Vector } from '@/src/types/geometry';

import { ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_M, wrapLongitude } from './wgs84';

export type LocalProjection = {
  /** Returns meters east and north of the origin. */
  project: (coordinate: Coordinate) => Vector;
  unproject: (position: Vector) => Coordinate;
};

const AXIS_RATIO_SQUARED = 1 - ECCENTRICITY_SQUARED;

function computePrimeVerticalRadiusM(sinLatitude: number): number {
  return SEMI_MAJOR_AXIS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLatitude * sinLatitude);
}

/**
 * The orthographic projection onto the plane tangent to WGS84 at `origin`. Within 10 km its scale error is
 * about one part per million and geodesics are straight, at any latitude and across 180°.
 */
export function createLocalProjection(origin: Coordinate): LocalProjection {
  const sinOrigin = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOrigin = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  // Earth-centered axes, rotated so that the origin lies in the x-z plane.
  const originX = computePrimeVerticalRadiusM(sinOrigin) * cosOrigin;
  const originZ = computePrimeVerticalRadiusM(sinOrigin) * AXIS_RATIO_SQUARED * sinOrigin;

  return {
    project({ lat, lon }) {
      const sinLatitude = Math.sin(lat * RADIANS_PER_DEGREE);
      const radiusM = computePrimeVerticalRadiusM(sinLatitude);
      const axisDistanceM = radiusM * Math.cos(lat * RADIANS_PER_DEGREE);
      const longitudeOffset = (lon - origin.lon) * RADIANS_PER_DEGREE;
      const offsetX = axisDistanceM * Math.cos(longitudeOffset) - originX;
      const offsetZ = radiusM * AXIS_RATIO_SQUARED * sinLatitude - originZ;
      return [axisDistanceM * Math.sin(longitudeOffset), cosOrigin * offsetZ - sinOrigin * offsetX];
    },
    unproject([eastM, northM]) {
      const planeX = originX - sinOrigin * northM;
      const planeZ = originZ + cosOrigin * northM;
      // Solves for the offset along the plane's normal at which the position meets the ellipsoid.
      const quadratic = cosOrigin ** 2 + sinOrigin ** 2 / AXIS_RATIO_SQUARED;
      const halfLinear = planeX * cosOrigin + (planeZ * sinOrigin) / AXIS_RATIO_SQUARED;
      const constant = planeX ** 2 + eastM ** 2 + planeZ ** 2 / AXIS_RATIO_SQUARED - SEMI_MAJOR_AXIS_M ** 2;
      const offsetM = -constant / (halfLinear + Math.sqrt(halfLinear ** 2 - quadratic * constant));
      const x = planeX + offsetM * cosOrigin;
      const z = planeZ + offsetM * sinOrigin;
      return {
        lat: Math.atan2(z, AXIS_RATIO_SQUARED * Math.hypot(x, eastM)) / RADIANS_PER_DEGREE,
        lon: wrapLongitude(origin.lon + Math.atan2(eastM, x) / RADIANS_PER_DEGREE),
      };
    },
  };
}
