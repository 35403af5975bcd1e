import type { Feature } from 'geojson';

import { resolveColorHex, type GroupsById } from '@/src/domain/measurements/groups';
import { truncateText } from '@/src/domain/measurements/textFields';
import type { Formatter } from '@/src/i18n/createFormatter';
import type { Measurement } from '@/src/types/measurement';
import type { Camera } from '@/src/types/settings';

import { createLabelFeature, createShapeFeature } from './features';
import { getLabelCoordinate } from './getLabelCoordinate';
import { reduceDetail } from './levelOfDetail';

const MAX_LABEL_NAME_LENGTH = 28;

function abbreviateName(name: string): string {
  return name.length > MAX_LABEL_NAME_LENGTH
    ? `${truncateText(name, MAX_LABEL_NAME_LENGTH - 1).trimEnd()}…`
    : name;
}

export function buildSavedShapes(
  measurements: Measurement[],
  groups: GroupsById,
  detailCamera: Camera | null,
): Feature[] {
  return measurements.map((measurement) =>
    createShapeFeature(
      detailCamera ? reduceDetail(measurement, detailCamera) : measurement,
      resolveColorHex(groups, measurement),
    ),
  );
}

/** Each measurement's name and value. Where labels collide, the larger area keeps its own. */
export function buildSavedLabels(measurements: Measurement[], formatter: Formatter): Feature[] {
  return measurements.map((measurement) =>
    createLabelFeature(
      getLabelCoordinate(measurement),
      `${abbreviateName(measurement.name)}\n${formatter.formatMainValue(measurement)}`,
      measurement.type === 'area' ? 'center' : 'top',
      -(measurement.areaM2 ?? 0),
    ),
  );
}
