import { DEFAULT_GROUP_ID } from '@/src/constants/groups';
import { indexById } from '@/src/domain/measurements/changeSets';
import { assignGroup, isGroupNameTaken, isPresetColor } from '@/src/domain/measurements/groups';
import { selectMeasurements } from '@/src/store/selectors';
import type { Group } from '@/src/types/measurement';

import type { CommandContext, UndoCommand } from './commandContext';
import { CommandError } from './commandErrors';
import { requireValidColor, requireValidText } from './commandValidation';

type GroupFields = Pick<Group, 'name' | 'colorHex'>;

export type GroupService = {
  createGroup: (fields: GroupFields) => Group;
  updateGroup: (id: string, fields: GroupFields) => Group;
  /** Moves the group's measurements to the default group. */
  deleteGroup: (id: string) => UndoCommand;
};

export function createGroupService(context: CommandContext): GroupService {
  const { services, store, requireAccess, requireGroup } = context;

  function writeGroup(identity: Pick<Group, 'id' | 'isDefault' | 'sortIndex'>, fields: GroupFields): Group {
    requireAccess('groups');
    const name = requireValidText('groupName', fields.name);
    if (isGroupNameTaken(store.getState().groups, name, identity.id))
      throw new CommandError('groupNameTaken');
    const colorHex = requireValidColor(fields.colorHex);
    const group = { ...identity, name, colorHex, isPreset: isPresetColor(colorHex) };
    store.commitChanges({ groups: indexById([group]) });
    return group;
  }

  return {
    createGroup(fields) {
      const sortIndex =
        Math.max(...Object.values(store.getState().groups).map((group) => group.sortIndex)) + 1;
      return writeGroup({ id: services.createId(), isDefault: false, sortIndex }, fields);
    },
    updateGroup: (id, fields) => writeGroup(requireGroup(id), fields),
    deleteGroup(id) {
      requireAccess('groups');
      if (requireGroup(id).isDefault) throw new CommandError('defaultGroupRequired');
      const updatedAt = context.getTimestamp();
      const members = selectMeasurements(store.getState())
        .filter((measurement) => measurement.groupId === id)
        .map((measurement) => ({ ...assignGroup(measurement, DEFAULT_GROUP_ID), updatedAt }));
      return context.commitWithUndo({ groups: { [id]: null }, measurements: indexById(members) });
    },
  };
}
