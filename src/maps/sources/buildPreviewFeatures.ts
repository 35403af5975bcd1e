import type { Formatter } from '@/src/i18n/createFormatter';
import { COLORS } from '@/src/styles/tokens';
import type { Shape } from '@/src/types/geometry';
import type { FeatureSet } from '@/src/types/map';
import type { ShapeValues } from '@/src/types/measurement';

import { createLabelFeature, createLineFeature, createShapeFeature } from './features';
import { getLabelCoordinate } from './getLabelCoordinate';

const PART_COLORS = [COLORS.preview, COLORS.draft, COLORS.success, COLORS.dangerOnDark];

function createSourceOutlineFeature(shape: Shape): FeatureSet['shapes'][number] {
  const { type, points } = shape;
  if (type === 'marker') return createShapeFeature(shape, COLORS.mutedOnDark);
  return createLineFeature('dashedLine', type === 'area' ? points.concat(points[0]) : points, COLORS.white);
}

/** An edit's results over the dashed outlines of its sources, or the sources alone while it has no result. */
export function buildPreviewFeatures(
  sources: Shape[],
  results: (Shape & ShapeValues)[],
  formatter: Formatter,
): FeatureSet {
  if (results.length === 0)
    return { shapes: sources.map((source) => createShapeFeature(source, COLORS.draft)), labels: [] };
  return {
    shapes: [
      ...(results.length === 1 ? sources.map(createSourceOutlineFeature) : []),
      ...results.map((result, index) => createShapeFeature(result, PART_COLORS[index % PART_COLORS.length])),
    ],
    labels: results.map((result) =>
      createLabelFeature(
        getLabelCoordinate(result),
        formatter.formatMainValue(result),
        results.length > 1 ? 'center' : 'top',
      ),
    ),
  };
}
