import { MIN_POINT_COUNTS } from '@/src/constants/limits';
import { getBounds } from '@/src/domain/geometry/getBounds';
import { RADIANS_PER_DEGREE } from '@/src/domain/geometry/wgs84';
import type { Point, Shape } from '@/src/types/geometry';

/** A ring with no more vertices than this is not worth thinning. */
const MAX_UNTHINNED_POINT_COUNT = 16;

/** The longer side of the shape's bounding box, in degrees of latitude. */
export function computeExtentDegrees({ points }: Shape): number {
  const { west, south, east, north } = getBounds(points);
  return Math.max((east - west) * Math.cos(south * RADIANS_PER_DEGREE), north - south);
}

/** For display only: drops each vertex that is within `toleranceDegrees` of latitude of the last one kept. */
export function thinShape({ type, points, holes }: Shape, toleranceDegrees: number): Shape {
  const longitudeTolerance = toleranceDegrees / Math.cos(points[0].lat * RADIANS_PER_DEGREE);

  function thinRing(ring: Point[]): Point[] {
    if (ring.length <= MAX_UNTHINNED_POINT_COUNT) return ring;
    let { lat, lon } = ring[0];
    const keptPoints = [ring[0]];
    for (const point of ring) {
      if (Math.abs(point.lat - lat) < toleranceDegrees && Math.abs(point.lon - lon) < longitudeTolerance)
        continue;
      keptPoints.push(point);
      ({ lat, lon } = point);
    }
    return keptPoints.length >= MIN_POINT_COUNTS[type]
      ? keptPoints
      : [0, 1, 2].map((third) => ring[Math.floor((third * ring.length) / 3)]);
  }

  return { type, points: thinRing(points), holes: holes.map(thinRing) };
}
