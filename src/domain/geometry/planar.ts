import type { Vector } from '@/src/types/geometry';

export function computePlanarDistance(start: Vector, end: Vector): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Twice the signed area of the triangle; positive when `position` is left of the line from `start` to `end`. */
export function computeCrossProduct(start: Vector, end: Vector, position: Vector): number {
  return (end[0] - start[0]) * (position[1] - start[1]) - (end[1] - start[1]) * (position[0] - start[0]);
}

export function interpolatePosition(start: Vector, end: Vector, fraction: number): Vector {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Where two segments cross; undefined when they are disjoint or only touch. */
export function intersectSegments(
  start: Vector,
  end: Vector,
  otherStart: Vector,
  otherEnd: Vector,
): Vector | undefined {
  const startSide = computeCrossProduct(otherStart, otherEnd, start);
  const endSide = computeCrossProduct(otherStart, otherEnd, end);
  const isCrossing =
    startSide * endSide < 0 &&
    computeCrossProduct(start, end, otherStart) * computeCrossProduct(start, end, otherEnd) < 0;
  return isCrossing ? interpolatePosition(start, end, startSide / (startSide - endSide)) : undefined;
}

/** The position on a segment nearest to `position`, as a fraction of the segment, and the distance to it. */
export function projectOntoSegment(
  position: Vector,
  start: Vector,
  end: Vector,
): { fraction: number; distance: number } {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const offsetX = position[0] - start[0];
  const offsetY = position[1] - start[1];
  const lengthSquared = deltaX * deltaX + deltaY * deltaY;
  const fraction =
    lengthSquared === 0 ? 0 : Math.min(1, Math.max(0, (offsetX * deltaX + offsetY * deltaY) / lengthSquared));
  return { fraction, distance: Math.hypot(offsetX - deltaX * fraction, offsetY - deltaY * fraction) };
}

/** The even-odd test for an open ring. The result is unspecified for a position on the ring. */
export function isInsideRing(position: Vector, ring: readonly Vector[]): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    const isEndAbove = end[1] > position[1];
    if (
      start[1] > position[1] !== isEndAbove &&
      computeCrossProduct(start, end, position) > 0 === isEndAbove
    ) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
