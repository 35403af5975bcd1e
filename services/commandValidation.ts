import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { findShapeDefect } from '@/src/domain/geometry/findShapeDefect';
import { parseColorHex } from '@/src/domain/measurements/groups';
import { findTextError, normalizeText, type TextFieldName } from '@/src/domain/measurements/textFields';
import type { Shape } from '@/src/types/geometry';
import type { MeasurementDetails } from '@/src/types/measurement';

import type { CommandContext } from './commandContext';
import { CommandError } from './commandErrors';

export function requireValidShape(shape: Shape): Shape {
  const defect = findShapeDefect(shape);
  if (defect) throw new CommandError(defect.reason);
  return shape;
}

/** Returns the normalized text. */
export function requireValidText(field: TextFieldName, text: string): string {
  const error = findTextError(field, text);
  if (error) throw new CommandError(error.reason, error);
  return normalizeText(field, text);
}

/** Without Premium a measurement can stay in `currentGroupId` or return to the default group. */
export function requireValidDetails(
  context: CommandContext,
  { name, description, groupId }: MeasurementDetails,
  currentGroupId: string,
): MeasurementDetails {
  const details = {
    name: requireValidText('name', name),
    description: requireValidText('description', description),
    groupId,
  };
  if (groupId !== currentGroupId && groupId !== DEFAULT_GROUP_ID) {
    context.requireGroup(groupId);
    context.requireAccess('groups');
  }
  return details;
}

/** Returns lowercase `#rrggbb`. */
export function requireValidColor(text: string): string {
  const colorHex = parseColorHex(text);
  if (!colorHex) throw new CommandError('invalidColor');
  return colorHex;
}
