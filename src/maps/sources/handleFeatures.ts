import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import { getBounds } from '@/src/domain/geometry/getBounds';
import { RADIANS_PER_DEGREE, wrapLongitude } from '@/src/domain/geometry/wgs84';
import type { Formatter } from '@/src/i18n/createFormatter';
import { COLORS } from '@/src/styles/tokens';
import type { Coordinate, Shape } from '@/src/types/geometry';
import type { FeatureSet } from '@/src/types/map';

import { createCircleFeature, createLabelFeature, type LabelAnchor } from './features';
import { listRings } from '../drawing/edges';
import type { Handle } from '../drawing/listHandles';

const SELECTED_RADIUS_PX = 11;
const MIDPOINT_RADIUS_PX = 3.5;

/** Puts an edge's label beside the edge, on the side away from the middle of the shape. */
function selectEdgeAnchor(shape: Shape, start: Coordinate, midpoint: Coordinate): LabelAnchor {
  const { west, south, east, north } = getBounds(shape.points);
  const width = Math.abs(wrapLongitude(midpoint.lon - start.lon)) * Math.cos(start.lat * RADIANS_PER_DEGREE);
  if (width > Math.abs(midpoint.lat - start.lat))
    return midpoint.lat >= (south + north) / 2 ? 'bottom' : 'top';
  return wrapLongitude(midpoint.lon - (west + east) / 2) >= 0 ? 'left' : 'right';
}

/** The handles of `shape`, and the length of each edge that is long enough to have a midpoint handle. */
export function buildHandleFeatures(
  shape: Shape,
  handles: Handle[],
  selectedKey: string | undefined,
  formatter: Formatter,
): FeatureSet {
  const rings = listRings(shape);
  return {
    shapes: handles.map(({ key, kind, coordinate }) => {
      if (kind === 'midpoint') return createCircleFeature(coordinate, COLORS.ink, MIDPOINT_RADIUS_PX);
      return key === selectedKey
        ? createCircleFeature(coordinate, COLORS.primary, SELECTED_RADIUS_PX)
        : createCircleFeature(coordinate, COLORS.draft);
    }),
    labels: handles
      .filter((handle) => handle.kind === 'midpoint')
      .map(({ address: { ringIndex, vertexIndex }, coordinate }) => {
        const ring = rings[ringIndex];
        const lengthM = computeDistanceM(ring[vertexIndex], ring[(vertexIndex + 1) % ring.length]);
        return createLabelFeature(
          coordinate,
          formatter.formatLength(lengthM),
          selectEdgeAnchor(shape, ring[vertexIndex], coordinate),
        );
      }),
  };
}
