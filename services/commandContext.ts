import { isActionAllowed, resolveEntitlementState } from '@/src/domain/entitlement/accessRule';
import { invertChangeSet } from '@/src/domain/measurements/changeSets';
import { selectMeasurementCount } from '@/src/store/selectors';
import type { GatedAction } from '@/src/types/entitlement';
import type { Group, Measurement } from '@/src/types/measurement';
import type { Services } from '@/src/types/services';
import { COLLECTION_NAMES, type LibraryChangeSet } from '@/src/types/state';

import { CommandError, LockedActionError } from './commandErrors';
import type { PersistedStore } from './storage/openStore';

/** Reverts one command. It throws once the library has changed again, so it never overwrites later work. */
export type UndoCommand = () => void;

/** What every command needs. Each `require` function throws when its condition does not hold. */
export type CommandContext = {
  services: Services;
  store: PersistedStore;
  getTimestamp: () => string;
  requireAccess: (action: GatedAction) => void;
  requireMeasurement: (id: string) => Measurement;
  requireGroup: (id: string) => Group;
  commitWithUndo: (changeSet: LibraryChangeSet) => UndoCommand;
};

function requireRecord<Value>(record: Value | undefined): Value {
  if (!record) throw new CommandError('notFound');
  return record;
}

export function createCommandContext(services: Services, store: PersistedStore): CommandContext {
  const { clock } = services;
  return {
    services,
    store,
    getTimestamp: () => new Date(clock.getTimeMs()).toISOString(),
    requireAccess(action) {
      const state = store.getState();
      const entitlementState = resolveEntitlementState(state.entitlement, clock.getTimeMs());
      if (!isActionAllowed(action, entitlementState, selectMeasurementCount(state)))
        throw new LockedActionError(action);
    },
    requireMeasurement: (id) => requireRecord(store.getState().measurements[id]),
    requireGroup: (id) => requireRecord(store.getState().groups[id]),
    commitWithUndo(changeSet) {
      const inverseChangeSet = invertChangeSet(store.getState(), changeSet);
      store.commitChanges(changeSet);
      const committedState = store.getState();
      return () => {
        if (COLLECTION_NAMES.some((name) => store.getState()[name] !== committedState[name])) {
          throw new CommandError('undoExpired');
        }
        store.commitChanges(inverseChangeSet);
      };
    },
  };
}
