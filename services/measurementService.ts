import { indexById, planDeletion } from '@/src/domain/measurements/changeSets';
import { assignGroup } from '@/src/domain/measurements/groups';
import { measureShape } from '@/src/domain/measurements/measureShape';
import { planEdit } from '@/src/domain/measurements/planEdit';
import { translate } from '@/src/i18n/translate';
import type { ShapeEdit } from '@/src/types/editing';
import type { AreaShape } from '@/src/types/geometry';
import type { Measurement, MeasurementDetails } from '@/src/types/measurement';

import type { CommandContext, UndoCommand } from './commandContext';
import { requireValidColor, requireValidDetails, requireValidShape } from './commandValidation';

/** Commands on saved measurements. Each is one transaction. */
export type MeasurementService = {
  updateDetails: (id: string, details: Partial<MeasurementDetails>) => void;
  updateShape: (id: string, shape: AreaShape) => UndoCommand;
  deleteMeasurements: (ids: string[]) => UndoCommand;
  moveToGroup: (ids: string[], groupId: string) => UndoCommand;
  /** A null color restores the group's color. */
  changeColor: (ids: string[], colorHex: string | null) => UndoCommand;
  applyEdit: (edit: ShapeEdit) => { resultIds: string[]; undoEdit: UndoCommand };
};

export function createMeasurementService(context: CommandContext): MeasurementService {
  const { services, store, getTimestamp, requireAccess, requireMeasurement, commitWithUndo } = context;

  function updateMeasurements(ids: string[], update: (measurement: Measurement) => Measurement): UndoCommand {
    const updatedAt = getTimestamp();
    return commitWithUndo({
      measurements: indexById(ids.map((id) => ({ ...update(requireMeasurement(id)), updatedAt }))),
    });
  }

  return {
    updateDetails(id, changes) {
      updateMeasurements([id], (measurement) => {
        const details = requireValidDetails(context, { ...measurement, ...changes }, measurement.groupId);
        return { ...assignGroup(measurement, details.groupId), ...details };
      });
    },
    updateShape: (id, shape) =>
      updateMeasurements([id], (measurement) => ({
        ...measurement,
        ...measureShape(requireValidShape({ ...shape, type: measurement.type })),
      })),
    deleteMeasurements(ids) {
      if (ids.length > 1) requireAccess('batch');
      ids.forEach(requireMeasurement);
      return commitWithUndo(planDeletion(store.getState(), ids));
    },
    moveToGroup(ids, groupId) {
      requireAccess('batch');
      context.requireGroup(groupId);
      return updateMeasurements(ids, (measurement) => assignGroup(measurement, groupId));
    },
    changeColor(ids, color) {
      requireAccess('batch');
      const colorHex = color === null ? null : requireValidColor(color);
      return updateMeasurements(ids, (measurement) => ({ ...measurement, colorHex }));
    },
    applyEdit(edit) {
      requireAccess('editTools');
      if (edit.shapes.length === 0) throw new Error('applyEdit requires at least one shape in edit.shapes.');
      const [{ type }] = edit.sourceIds.map(requireMeasurement);
      for (const shape of edit.shapes) requireValidShape({ ...shape, type });
      const changeSet = planEdit(edit, {
        library: store.getState(),
        timestamp: getTimestamp(),
        copySuffix: translate('tools.copySuffix'),
        createId: services.createId,
      });
      const resultIds = Object.values(changeSet.measurements ?? {}).flatMap((record) => record?.id ?? []);
      return { resultIds, undoEdit: commitWithUndo(changeSet) };
    },
  };
}
