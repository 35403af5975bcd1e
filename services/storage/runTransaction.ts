import type { Database } from '@/src/types/services';

export function runTransaction(database: Database, runStatements: () => void): void {
  try {
    database.runStatement('BEGIN IMMEDIATE');
    runStatements();
    database.runStatement('COMMIT');
  } catch (error) {
    try {
      database.runStatement('ROLLBACK');
    } catch {
      // SQLite rolls back by itself after SQLITE_FULL and SQLITE_IOERR, and ROLLBACK then fails.
    }
    throw error;
  }
}
