import type { Database, SqlValue } from '@/src/types/services';
import initSqlJs from 'sql.js';

import { wrapSqlJsConnection } from './sqlJsDatabase';

const CACHE_NAME = 'plotpace';
const SNAPSHOT_URL = '/plotpace.sqlite';
const SEQUENCE_HEADER = 'next-sequence';
const LOG_KEY_PREFIX = 'plotpace.log.';

/** localStorage holds about 5 million characters. */
const MAX_LOG_LENGTH = 2_000_000;

type LoggedStatement = [sql: string, parameters: SqlValue[]];

/**
 * A database that survives a reload at any moment, as a phone's survives a kill. Each transaction is logged
 * synchronously to localStorage, and a long log is replaced by a snapshot in the Cache API.
 */
export async function openBrowserDatabase(): Promise<Database & { storeSnapshot: () => Promise<void> }> {
  const [sqlJs, cache] = await Promise.all([
    initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` }),
    caches.open(CACHE_NAME),
  ]);
  const snapshot = await cache.match(SNAPSHOT_URL);
  const database = wrapSqlJsConnection(
    new sqlJs.Database(snapshot && new Uint8Array(await snapshot.arrayBuffer())),
  );
  let nextSequence = Number(snapshot?.headers.get(SEQUENCE_HEADER) ?? 0);
  let logLength = 0;
  let transaction: LoggedStatement[] | null = null;
  let isSnapshotScheduled = false;

  for (let entry; (entry = localStorage.getItem(LOG_KEY_PREFIX + nextSequence)); nextSequence++) {
    for (const statement of JSON.parse(entry) as LoggedStatement[]) database.runStatement(...statement);
    logLength += entry.length;
  }

  async function storeSnapshot(): Promise<void> {
    const obsoleteKeys = Object.keys(localStorage).filter((key) => key.startsWith(LOG_KEY_PREFIX));
    const headers = { [SEQUENCE_HEADER]: String(nextSequence) };
    logLength = 0;
    isSnapshotScheduled = false;
    await cache.put(SNAPSHOT_URL, new Response(database.exportFile() as BodyInit, { headers }));
    for (const key of obsoleteKeys) localStorage.removeItem(key);
  }

  function logTransaction(statements: LoggedStatement[]): void {
    const entry = JSON.stringify(statements);
    if (entry.length < MAX_LOG_LENGTH) localStorage.setItem(LOG_KEY_PREFIX + nextSequence++, entry);
    logLength += entry.length;
    if (logLength < MAX_LOG_LENGTH || isSnapshotScheduled) return;
    isSnapshotScheduled = true;
    setTimeout(storeSnapshot);
  }

  return {
    storeSnapshot,
    queryRows: database.queryRows,
    runStatement(sql, parameters = []) {
      database.runStatement(sql, parameters);
      if (sql.startsWith('BEGIN')) transaction = [];
      else if (!transaction) logTransaction([[sql, parameters]]);
      else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
        if (sql === 'COMMIT') logTransaction(transaction);
        transaction = null;
      } else transaction.push([sql, parameters]);
    },
  };
}

export async function clearBrowserStorage(): Promise<void> {
  await caches.delete(CACHE_NAME);
  localStorage.clear();
}
