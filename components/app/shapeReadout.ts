import { countPoints } from '@/src/domain/geometry/points';
import { formatCoordinate, type Figure, type Formatter } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';
import type { Shape } from '@/src/types/geometry';
import type { ShapeValues } from '@/src/types/measurement';

import type { ReadoutCell } from './Readout';

/** The area, length or coordinates; a dash when the shape has no such value. */
export function formatShapeFigure(
  { type, points }: Shape,
  { areaM2, lengthM }: ShapeValues,
  formatter: Formatter,
): Figure {
  if (areaM2 !== null) return formatter.formatAreaFigure(areaM2);
  if (lengthM !== null) return formatter.formatLengthFigure(lengthM);
  const point = type === 'marker' ? points.at(0) : undefined;
  return {
    value: point ? formatCoordinate(point) : translate('values.unavailable'),
    unit: '',
    companion: point?.accuracyM
      ? translate('values.plusOrMinus', { value: formatter.formatAccuracy(point.accuracyM) })
      : '',
  };
}

/** The perimeter of an area, then `extraCells`, then the point count. */
export function listShapeCells(
  shape: Shape,
  { perimeterM }: ShapeValues,
  formatter: Formatter,
  extraCells: ReadoutCell[] = [],
): ReadoutCell[] {
  return [
    ...(perimeterM === null
      ? []
      : [{ label: translate('values.perimeter'), value: formatter.formatLength(perimeterM) }]),
    ...extraCells,
    { label: translate('values.points'), value: formatter.formatCount(countPoints(shape)) },
  ];
}
