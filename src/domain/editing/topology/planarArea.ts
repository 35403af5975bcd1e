import { TOUCH_TOLERANCE_M } from '@/src/constants/limits';
import { computeCrossProduct } from '@/src/domain/geometry/planar';

import { computeVertexDistanceM, type Polygon, type Ring } from './edges';

/** The shoelace formula; positive when `ring` runs counterclockwise. */
export function computeSignedPlanarAreaM2(ring: Ring): number {
  const origin = ring[0].start.position;
  return (
    ring.reduce((sum, edge) => sum + computeCrossProduct(origin, edge.start.position, edge.end.position), 0) /
    2
  );
}

export function computePlanarAreaM2(polygon: Polygon): number {
  return polygon
    .map((ring) => Math.abs(computeSignedPlanarAreaM2(ring)))
    .reduce((areaM2, holeAreaM2) => areaM2 - holeAreaM2);
}

/** True when the mean width, twice the area over the length of all rings, is below the touch tolerance. */
export function isSliver(polygon: Polygon): boolean {
  const lengthM = polygon.flat().reduce((sum, edge) => sum + computeVertexDistanceM(edge.start, edge.end), 0);
  return 2 * computePlanarAreaM2(polygon) < TOUCH_TOLERANCE_M * lengthM;
}
