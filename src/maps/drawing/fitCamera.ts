import { FIELD_ZOOM, MIN_ZOOM } from '@/src/constants/map';
import { getBounds } from '@/src/domain/geometry/getBounds';
import type { Coordinate } from '@/src/types/geometry';
import type { Insets, Size } from '@/src/types/map';
import type { Camera } from '@/src/types/settings';

import {
  computePixelsPerDegree,
  convertLatitudeToMercator,
  convertMercatorToLatitude,
  createScreenProjection,
} from './screenProjection';

/** Imagery blurs beyond this zoom. */
const MAX_FIT_ZOOM = 19;
const MIN_FIT_SIZE_PX = 24;

/** The camera that shows `camera.center` in the middle of the part of the map that `insets` leave free. */
export function offsetCamera(camera: Camera, size: Size, insets: Insets): Camera {
  const center = createScreenProjection({ camera, size }).unproject([
    (size.width + insets.right - insets.left) / 2,
    (size.height + insets.bottom - insets.top) / 2,
  ]);
  return { center, zoom: camera.zoom };
}

/** The camera that fits `points`, at least one, into the part of the map that `insets` leave free. */
export function fitCamera(points: readonly Coordinate[], size: Size, insets: Insets, zoomOffset = 0): Camera {
  const { west, south, east, north } = getBounds(points);
  const top = convertLatitudeToMercator(north);
  const bottom = convertLatitudeToMercator(south);
  const pixelsPerDegree = Math.min(
    Math.max(MIN_FIT_SIZE_PX, size.width - insets.left - insets.right) / (east - west),
    Math.max(MIN_FIT_SIZE_PX, size.height - insets.top - insets.bottom) / (top - bottom),
  );
  const zoom = Number.isFinite(pixelsPerDegree)
    ? Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(pixelsPerDegree / computePixelsPerDegree(0))))
    : FIELD_ZOOM;
  const center = { lat: convertMercatorToLatitude((top + bottom) / 2), lon: (west + east) / 2 };
  return offsetCamera({ center, zoom: zoom + zoomOffset }, size, insets);
}
