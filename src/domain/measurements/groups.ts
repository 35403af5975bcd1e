import { DEFAULT_GROUP_ID, PRESET_COLORS } from '@/src/constants/groups';
import type { Group, Measurement } from '@/src/types/measurement';

import { normalizeText } from './textFields';

export type GroupsById = Record<string, Group>;

/** A measurement whose group row is unreadable appears in the default group. */
export function resolveGroup(groups: GroupsById, groupId: string): Group {
  return groups[groupId] ?? groups[DEFAULT_GROUP_ID];
}

export function resolveColorHex(groups: GroupsById, measurement: Measurement): string {
  return measurement.colorHex ?? resolveGroup(groups, measurement.groupId).colorHex;
}

/** A move to another group clears the measurement's own color. */
export function assignGroup(measurement: Measurement, groupId: string): Measurement {
  return groupId === measurement.groupId ? measurement : { ...measurement, groupId, colorHex: null };
}

export function sortGroups(groups: GroupsById): Group[] {
  return Object.values(groups).sort((first, second) => first.sortIndex - second.sortIndex);
}

export function isGroupNameTaken(groups: GroupsById, name: string, ownGroupId?: string): boolean {
  const comparableName = normalizeText('groupName', name).toLowerCase();
  return Object.values(groups).some(
    (group) => group.id !== ownGroupId && group.name.toLowerCase() === comparableName,
  );
}

export function isPresetColor(colorHex: string): boolean {
  return Object.values<string>(PRESET_COLORS).includes(colorHex);
}

/** The first preset that no group uses yet. */
export function suggestColorHex(groups: GroupsById): string {
  const usedColors = new Set(Object.values(groups).map((group) => group.colorHex));
  return Object.values(PRESET_COLORS).find((colorHex) => !usedColors.has(colorHex)) ?? PRESET_COLORS.blue;
}

/** Accepts 3 or 6 hex digits with an optional `#`, and returns lowercase `#rrggbb` or null. */
export function parseColorHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
