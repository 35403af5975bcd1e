import { getBounds } from '@/src/domain/geometry/getBounds';
import { RADIANS_PER_DEGREE, wrapLongitude } from '@/src/domain/geometry/wgs84';
import type { Shape } from '@/src/types/geometry';

import { listRings } from './edges';

/** A vertex closer than this to the previous one is invisible in a thumbnail. */
const MIN_STEP_PX = 0.75;

/** SVG path data for an area or a distance, centered on the origin and `sizePx` across. */
export function buildOutlinePath(shape: Shape, sizePx: number): string {
  const { west, south, east, north } = getBounds(shape.points);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const longitudeScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const scale = sizePx / (Math.max((east - west) * longitudeScale, north - south) || 1);
  return listRings(shape)
    .map((ring) => {
      const positions: string[] = [];
      let lastX = Infinity;
      let lastY = Infinity;
      for (const { lat, lon } of ring) {
        const x = wrapLongitude(lon - center.lon) * longitudeScale * scale;
        const y = (center.lat - lat) * scale;
        if (Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_STEP_PX) continue;
        positions.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
        lastX = x;
        lastY = y;
      }
      return `M${positions.join('L')}${shape.type === 'area' ? 'Z' : ''}`;
    })
    .join('');
}
