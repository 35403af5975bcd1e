import type { Feature } from 'geojson';

import { createLocalProjection } from '@/src/domain/geometry/createLocalProjection';
import { COLORS } from '@/src/styles/tokens';
import type { ValidFix } from '@/src/types/recording';

import { createCircleFeature, createPointFeature, createPolygonFeature } from './features';

const CIRCLE_VERTEX_COUNT = 36;
const MAX_CIRCLE_RADIUS_M = 100_000;

/** The location dot and its accuracy circle. The dot turns gray when the fix is no longer current. */
export function buildLocationFeatures(fix: ValidFix, isCurrent: boolean): Feature[] {
  const { unproject } = createLocalProjection(fix);
  const radiusM = Math.min(fix.accuracyM, MAX_CIRCLE_RADIUS_M);
  const circle = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return unproject([radiusM * Math.cos(angle), radiusM * Math.sin(angle)]);
  });
  const color = isCurrent ? COLORS.accent : COLORS.mutedOnDark;
  return [
    createPolygonFeature('fill', [circle], color),
    createPointFeature('halo', fix, color),
    createCircleFeature(fix, color),
  ];
}
