import type { Measurement } from '@/src/types/measurement';

/** `colorHex` is the effective `#RRGGBB` color: the measurement's override, or else its group's color. */
export type ExportRecord = { measurement: Measurement; groupName: string; colorHex: string };

export type ExportProperties = Pick<Measurement, 'name' | 'description' | 'areaM2' | 'lengthM'> & {
  group: string;
  color: string;
};

/** The properties that every format carries, in the order in which they are written. */
export function getExportProperties({ measurement, groupName, colorHex }: ExportRecord): ExportProperties {
  const { name, description, areaM2, lengthM } = measurement;
  return { name, description, group: groupName, color: colorHex, areaM2, lengthM };
}
