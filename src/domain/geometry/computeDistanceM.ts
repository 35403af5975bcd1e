import type { Coordinate } from '@/src/types/geometry';

import { ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_M } from './wgs84';

/**
 * Geodesic distance in meters: the haversine angle times WGS84's radius of curvature at the segment's mean
 * latitude and in its direction. A single mean radius would be up to 0.56% off.
 */
export function computeDistanceM(start: Coordinate, end: Coordinate): number {
  const startLatitude = start.lat * RADIANS_PER_DEGREE;
  const endLatitude = end.lat * RADIANS_PER_DEGREE;
  const northTerm = Math.sin((endLatitude - startLatitude) / 2) ** 2;
  const eastTerm =
    Math.cos(startLatitude) *
    Math.cos(endLatitude) *
    Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine = northTerm + eastTerm;
  if (haversine === 0) return 0;

  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin((startLatitude + endLatitude) / 2) ** 2;
  const primeVerticalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (primeVerticalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  const radiusM = Math.sqrt(
    (meridianRadiusM ** 2 * northTerm + primeVerticalRadiusM ** 2 * eastTerm) / haversine,
  );
  return 2 * radiusM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
