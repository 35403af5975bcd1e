import type { Shape } from '@/src/types/geometry';

import { projectIntoFrame } from './projectIntoFrame';

const TOLERANCE_PX = 0.6;

/** SVG path data for an area or a distance, fitted into a square of `sizePx`. */
export function buildOutlinePath(shape: Shape, sizePx: number): string {
  const closingCommand = shape.type === 'area' ? 'Z' : '';
  return projectIntoFrame(shape, sizePx, TOLERANCE_PX)
    .rings.map(
      (ring) => `M${ring.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}${closingCommand}`,
    )
    .join('');
}
