import { createInitialState } from '@/src/store/initialState';
import type { Database } from '@/src/types/services';
import { COLLECTION_NAMES, SINGLETON_NAMES, type LibraryState, type StoredState } from '@/src/types/state';

import { RECORD_SCHEMAS } from './recordSchemas';
import { runTransaction } from './runTransaction';

const SINGLETON_ROW_ID = '';

export type RowKey = { collection: keyof StoredState; id: string };

/** `record` is null for a row to delete. */
type RowChange = RowKey & { record: object | null };

/** Reads every row over the initial state. An unreadable row stays in the table and is reported. */
export function readRecords(database: Database): { state: StoredState; unreadableKeys: RowKey[] } {
  const state = createInitialState();
  const unreadableKeys: RowKey[] = [];
  const rows = database.queryRows<RowKey & { json: string }>(
    'SELECT collection, id, json FROM records ORDER BY rowid',
  );
  for (const { collection, id, json } of rows) {
    try {
      const record = RECORD_SCHEMAS[collection].parse(JSON.parse(json));
      if (id === SINGLETON_ROW_ID) Object.assign(state, { [collection]: record });
      else Object.assign(state[collection as keyof LibraryState], { [id]: record });
    } catch {
      unreadableKeys.push({ collection, id });
    }
  }
  return { state, unreadableKeys };
}

/** State is immutable, so a row has changed exactly when its reference has. */
function listRowChanges(previous: StoredState, next: StoredState): RowChange[] {
  const changes: RowChange[] = [];
  for (const collection of COLLECTION_NAMES) {
    const previousRecords = previous[collection];
    const nextRecords = next[collection];
    if (previousRecords === nextRecords) continue;
    for (const id of Object.keys(previousRecords)) {
      if (!nextRecords[id]) changes.push({ collection, id, record: null });
    }
    for (const id of Object.keys(nextRecords)) {
      if (nextRecords[id] !== previousRecords[id]) changes.push({ collection, id, record: nextRecords[id] });
    }
  }
  for (const collection of SINGLETON_NAMES) {
    if (previous[collection] !== next[collection]) {
      changes.push({ collection, id: SINGLETON_ROW_ID, record: next[collection] });
    }
  }
  return changes;
}

function writeRow(database: Database, { collection, id, record }: RowChange): void {
  if (record === null) {
    database.runStatement('DELETE FROM records WHERE collection = ? AND id = ?', [collection, id]);
  } else {
    database.runStatement(
      'INSERT INTO records VALUES (?, ?, ?) ON CONFLICT (collection, id) DO UPDATE SET json = excluded.json',
      [collection, id, JSON.stringify(record)],
    );
  }
}

/**
 * Returns a function that writes the rows changed since its last successful call, in one transaction. It
 * takes the result of `readRecords`, so no write can precede a successful read.
 */
export function createRecordWriter(
  database: Database,
  loaded: ReturnType<typeof readRecords>,
): (state: StoredState) => void {
  let { state: writtenState, unreadableKeys } = loaded;
  return (state) => {
    const changes = listRowChanges(writtenState, state);
    if (changes.length === 0) return;
    const replacedKeys = unreadableKeys.filter((key) =>
      changes.some(({ collection, id }) => collection === key.collection && id === key.id),
    );
    runTransaction(database, () => {
      for (const { collection, id } of replacedKeys) {
        database.runStatement(
          'INSERT INTO unreadable_records SELECT * FROM records WHERE collection = ? AND id = ?',
          [collection, id],
        );
      }
      for (const change of changes) writeRow(database, change);
    });
    unreadableKeys = unreadableKeys.filter((key) => !replacedKeys.includes(key));
    // redux-persist mutates and reuses the object that it passes.
    writtenState = { ...state };
  };
}
