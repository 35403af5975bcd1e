import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import type { Shape } from '@/src/types/geometry';
import type { Gap } from '@/src/types/recording';

/** An edge is a gap when it is longer than this and spans a pause or more than `GAP_DURATION_MS` without a fix. */
export const GAP_LENGTH_M = 20;
export const GAP_DURATION_MS = 15_000;

/** Lists the edges that end at an `isAfterGap` point. In a ring, the closing edge ends at the first point. */
export function findGaps({ type, points, holes }: Shape): Gap[] {
  const gaps: Gap[] = [];
  for (const vertices of [points, ...holes]) {
    vertices.forEach((end, index) => {
      if (!end.isAfterGap || (index === 0 && (type !== 'area' || vertices.length < 3))) return;
      const start = vertices[(index || vertices.length) - 1];
      gaps.push({ start, end, lengthM: computeDistanceM(start, end) });
    });
  }
  return gaps;
}
