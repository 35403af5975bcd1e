import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ChangeSet, StoredState } from '@/src/types/state';

import { createInitialState } from './initialState';

export const changeSetApplied = createAction<ChangeSet>('changeSetApplied');
export const stateRolledBack = createAction<StoredState>('stateRolledBack');

function applyChanges<Value>(
  records: Record<string, Value>,
  changes: Record<string, Value | null> | undefined,
): Record<string, Value> {
  if (!changes) return records;
  const nextRecords = { ...records };
  for (const [id, record] of Object.entries(changes)) {
    if (record === null) delete nextRecords[id];
    else nextRecords[id] = record;
  }
  return nextRecords;
}

/** Written without Immer, which would traverse and freeze every stored point. */
export function rootReducer(state: StoredState = createInitialState(), action: UnknownAction): StoredState {
  if (stateRolledBack.match(action)) return action.payload;
  if (!changeSetApplied.match(action)) return state;
  const { measurements, groups, photos, ...singletons } = action.payload;
  return {
    ...state,
    ...singletons,
    measurements: applyChanges(state.measurements, measurements),
    groups: applyChanges(state.groups, groups),
    photos: applyChanges(state.photos, photos),
  };
}
