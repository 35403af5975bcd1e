import type { Database } from '@/src/types/services';

import { runTransaction } from './runTransaction';

/** Migration `index` upgrades format version `index` to `index + 1`. A released migration never changes. */
const MIGRATIONS: ((database: Database) => void)[] = [
  (database) => {
    database.runStatement(`CREATE TABLE records (
      collection TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (collection, id)
    )`);
    database.runStatement(`CREATE TABLE unreadable_records (
      collection TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL
    )`);
    database.runStatement(`CREATE TABLE gps_session (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      draft_id TEXT NOT NULL,
      measurement_type TEXT NOT NULL,
      progress_json TEXT NOT NULL
    )`);
    database.runStatement(`CREATE TABLE gps_fixes (
      timestamp_ms INTEGER PRIMARY KEY,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      accuracy_m REAL NOT NULL,
      speed_mps REAL
    )`);
  },
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Stored schema version ${storedVersion} exceeds supported version ${SCHEMA_VERSION}.`);
  }
}

/** Upgrades the database in one transaction. A failure or a newer schema leaves it unchanged and throws. */
export function migrateSchema(database: Database): void {
  const [{ user_version: storedVersion }] = database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion);
  if (storedVersion === SCHEMA_VERSION) return;
  runTransaction(database, () => {
    for (const migrate of MIGRATIONS.slice(storedVersion)) migrate(database);
    database.runStatement(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
