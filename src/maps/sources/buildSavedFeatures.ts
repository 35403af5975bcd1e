import { resolveColorHex, type GroupsById } from '@/src/domain/measurements/groups';
import { truncateText } from '@/src/domain/measurements/textFields';
import type { Formatter } from '@/src/i18n/createFormatter';
import type { FeatureSet } from '@/src/types/map';
import type { Measurement } from '@/src/types/measurement';

import { createLabelFeature, createShapeFeature } from './features';
import { getLabelCoordinate } from './getLabelCoordinate';

const MAX_LABEL_NAME_LENGTH = 28;

function abbreviateName(name: string): string {
  return name.length > MAX_LABEL_NAME_LENGTH
    ? `${truncateText(name, MAX_LABEL_NAME_LENGTH - 1).trimEnd()}…`
    : name;
}

/** Each measurement in its color, labeled with its name and value. Larger areas keep their labels longest. */
export function buildSavedFeatures(
  measurements: Measurement[],
  groups: GroupsById,
  formatter: Formatter,
): FeatureSet {
  return {
    shapes: measurements.map((measurement) =>
      createShapeFeature(measurement, resolveColorHex(groups, measurement)),
    ),
    labels: measurements.map((measurement) =>
      createLabelFeature(
        getLabelCoordinate(measurement),
        `${abbreviateName(measurement.name)}\n${formatter.formatMainValue(measurement)}`,
        measurement.type === 'area' ? 'center' : 'top',
        -(measurement.areaM2 ?? 0),
      ),
    ),
  };
}
