import type { AreaShape, Coordinate } from '@/src/types/geometry';

import { ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_M, wrapLongitude } from './wgs84';

const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);

/** The function q of the authalic latitude: the ellipsoid's area from the equator, up to a constant factor. */
function computeZoneAreaFactor(sinLatitude: number): number {
  return (
    (1 - ECCENTRICITY_SQUARED) *
    (sinLatitude / (1 - ECCENTRICITY_SQUARED * sinLatitude ** 2) +
      Math.atanh(ECCENTRICITY * sinLatitude) / ECCENTRICITY)
  );
}

const POLAR_ZONE_AREA_FACTOR = computeZoneAreaFactor(1);
const AUTHALIC_RADIUS_SQUARED_M2 = (SEMI_MAJOR_AXIS_M ** 2 * POLAR_ZONE_AREA_FACTOR) / 2;
const HEMISPHERE_AREA_M2 = 2 * Math.PI * AUTHALIC_RADIUS_SQUARED_M2;

function computeAuthalicHalfTangent(latitude: number): number {
  const sine = computeZoneAreaFactor(Math.sin(latitude * RADIANS_PER_DEGREE)) / POLAR_ZONE_AREA_FACTOR;
  return sine / (1 + Math.sqrt(1 - sine * sine));
}

/**
 * The signed area between an edge and the equator: its spherical excess on WGS84's authalic sphere. A ring's
 * area follows from the sum of these terms, so a growing track keeps a running total.
 */
export function computeEdgeAreaTermM2(start: Coordinate, end: Coordinate): number {
  const startTangent = computeAuthalicHalfTangent(start.lat);
  const endTangent = computeAuthalicHalfTangent(end.lat);
  const longitudeTangent = Math.tan((wrapLongitude(end.lon - start.lon) * RADIANS_PER_DEGREE) / 2);
  const excess =
    2 * Math.atan2(longitudeTangent * (startTangent + endTangent), 1 + startTangent * endTangent);
  return -excess * AUTHALIC_RADIUS_SQUARED_M2;
}

/** The signed area of a closed ring from the sum of its edge terms, also when the ring encloses a pole. */
export function convertTermSumToSignedAreaM2(termSumM2: number): number {
  return termSumM2 - HEMISPHERE_AREA_M2 * Math.round(termSumM2 / HEMISPHERE_AREA_M2);
}

/** The area of an open ring in square meters; positive when it runs counterclockwise. */
export function computeSignedRingAreaM2(ring: readonly Coordinate[]): number {
  if (ring.length < 3) return 0;
  let termSumM2 = computeEdgeAreaTermM2(ring[ring.length - 1], ring[0]);
  for (let index = 1; index < ring.length; index++) {
    termSumM2 += computeEdgeAreaTermM2(ring[index - 1], ring[index]);
  }
  return convertTermSumToSignedAreaM2(termSumM2);
}

/** The area inside the outer ring and outside the holes, in square meters. */
export function computeGeodesicAreaM2(shape: AreaShape): number {
  return shape.holes.reduce(
    (areaM2, hole) => areaM2 - Math.abs(computeSignedRingAreaM2(hole)),
    Math.abs(computeSignedRingAreaM2(shape.points)),
  );
}
