import type { Group, Measurement } from '@/src/types/measurement';

import { resolveGroup, sortGroups, type GroupsById } from './groups';

export type GroupSection = { group: Group; measurements: Measurement[]; totalAreaM2: number };

/** One section per group, including empty ones. Each keeps the order of `measurements`. */
export function groupMeasurements(measurements: Measurement[], groups: GroupsById): GroupSection[] {
  const sections = sortGroups(groups).map((group): GroupSection => ({
    group,
    measurements: [],
    totalAreaM2: 0,
  }));
  const sectionsByGroupId = Object.fromEntries(sections.map((section) => [section.group.id, section]));
  for (const measurement of measurements) {
    const section = sectionsByGroupId[resolveGroup(groups, measurement.groupId).id];
    section.measurements.push(measurement);
    section.totalAreaM2 += measurement.areaM2 ?? 0;
  }
  return sections;
}
