import { openDatabaseSync, type SQLiteStatement } from 'expo-sqlite';

import type { Database, SqlValue } from '@/src/types/services';

const DATABASE_NAME = 'plotpace.db';

/** In WAL mode, `synchronous = NORMAL` can roll back acknowledged commits after a power loss; FULL cannot. */
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 3000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
`;

export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_NAME);
  try {
    connection.execSync(CONNECTION_PRAGMAS);
  } catch (error) {
    connection.closeSync();
    throw error;
  }
  const statementsBySql = new Map<string, SQLiteStatement>();

  /** Steps every statement to completion, because an unfinished one holds its transaction open. */
  function executeStatement<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement.executeSync<Row>(parameters).getAllSync();
  }

  return { runStatement: executeStatement, queryRows: executeStatement };
}
