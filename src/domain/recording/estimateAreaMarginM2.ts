import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import { isGpsPoint } from '@/src/domain/geometry/points';
import type { AreaShape, Point } from '@/src/types/geometry';

import { findGaps } from './findGaps';

/** The assumed sideways error of an edge, as a fraction of its reported accuracy. */
const EDGE_ERROR_FRACTION = 0.5;

/** A gap of length L can hide a right-angle corner of up to L² / 4. */
const GAP_AREA_FACTOR = 0.25;

const MAX_MARGIN_FRACTION = 0.25;

function estimateRingMarginM2(ring: Point[]): number {
  return ring.reduce((marginM2, start, index) => {
    const end = ring[(index + 1) % ring.length];
    const accuracyM = ((start.accuracyM ?? 0) + (end.accuracyM ?? 0)) / 2;
    return marginM2 + EDGE_ERROR_FRACTION * accuracyM * computeDistanceM(start, end);
  }, 0);
}

/**
 * Estimates the error that GPS adds to the area of `shape`; null when no vertex is from GPS. It is a
 * heuristic, not a confidence interval. A manual vertex counts as exact.
 */
export function estimateAreaMarginM2({ points, holes }: AreaShape): number | null {
  const rings = [points, ...holes];
  if (!rings.some((ring) => ring.some(isGpsPoint))) return null;
  return [
    ...rings.map(estimateRingMarginM2),
    ...findGaps({ type: 'area', points, holes }).map(({ lengthM }) => GAP_AREA_FACTOR * lengthM ** 2),
  ].reduce((totalM2, marginM2) => totalM2 + marginM2);
}

export function isTooSmallForGps(areaM2: number, marginM2: number): boolean {
  return marginM2 > MAX_MARGIN_FRACTION * areaM2;
}
