import { getBounds } from '@/src/domain/geometry/getBounds';
import { RADIANS_PER_DEGREE, wrapLongitude } from '@/src/domain/geometry/wgs84';
import type { Coordinate, Shape, Vector } from '@/src/types/geometry';

import { listRings } from './edges';
import { computeExtentDegrees, thinShape } from './thinShape';

/** The shape's rings, thinned to `tolerancePx` and centered in a square of `sizePx` with y pointing down. */
export function projectIntoFrame(
  shape: Shape,
  sizePx: number,
  tolerancePx: number,
): { rings: Vector[][]; unproject: (position: Vector) => Coordinate } {
  const { west, south, east, north } = getBounds(shape.points);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const scaleY = sizePx / (computeExtentDegrees(shape) || 1);
  const scaleX = scaleY * Math.cos(south * RADIANS_PER_DEGREE);
  return {
    rings: listRings(thinShape(shape, tolerancePx / scaleY)).map((ring) =>
      ring.map(({ lat, lon }) => [
        sizePx / 2 + wrapLongitude(lon - center.lon) * scaleX,
        sizePx / 2 + (center.lat - lat) * scaleY,
      ]),
    ),
    unproject: ([x, y]) => ({
      lat: center.lat - (y - sizePx / 2) / scaleY,
      lon: wrapLongitude(center.lon + (x - sizePx / 2) / scaleX),
    }),
  };
}
