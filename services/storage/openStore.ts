import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import { changeSetApplied, rootReducer, stateRolledBack } from '@/src/store/rootReducer';
import type { Database } from '@/src/types/services';
import type { ChangeSet, StoredState } from '@/src/types/state';

import { CommandError } from '../commandErrors';
import { getErrorMessage } from '../serviceErrors';
import { createRecordWriter, readRecords } from './recordTable';

export type PersistedStore = {
  reduxStore: Store<StoredState>;
  getState: () => StoredState;
  /** Applies and stores `changeSet` synchronously. On failure the state is unchanged and it throws. */
  commitChanges: (changeSet: ChangeSet) => void;
  unreadableRecordCount: number;
};

/** Loads the stored state. It rejects before redux-persist starts, which would overwrite a failed read. */
export async function openStore(database: Database): Promise<PersistedStore> {
  const loaded = readRecords(database);
  const writeState = createRecordWriter(database, loaded);
  // The promise of redux-persist's flush() resolves after a failed write too, so the engine reports here.
  let writeErrorMessage: string | null = null;

  const persistConfig: PersistConfig<StoredState> & { deserialize: false } = {
    key: 'root',
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => loaded.state,
      async setItem(_key: string, state: StoredState) {
        try {
          writeState(state);
          writeErrorMessage = null;
        } catch (error) {
          writeErrorMessage = getErrorMessage(error);
        }
      },
      removeItem: () => Promise.reject(new Error('The storage engine does not support purge().')),
    },
  };
  const reduxStore = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // The development checks traverse every stored point on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const pendingPersistor = persistStore(reduxStore, null, () => resolve(pendingPersistor));
  });

  return {
    reduxStore,
    getState: reduxStore.getState,
    unreadableRecordCount: loaded.unreadableKeys.length,
    commitChanges(changeSet) {
      const previousState = reduxStore.getState();
      reduxStore.dispatch(changeSetApplied(changeSet));
      // flush() calls setItem before it returns.
      void persistor.flush();
      if (writeErrorMessage === null) return;
      reduxStore.dispatch(stateRolledBack(previousState));
      throw new CommandError('storage', { cause: writeErrorMessage });
    },
  };
}
