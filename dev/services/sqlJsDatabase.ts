import type { Database, SqlValue } from '@/src/types/services';
import type { Database as SqlJsConnection, Statement } from 'sql.js';

export type SqlJsDatabase = Database & { exportFile: () => Uint8Array };

/** SQLite compiled to WebAssembly, so the browser and the tests run the app's real statements. */
export function wrapSqlJsConnection(connection: SqlJsConnection): SqlJsDatabase {
  const statements = new Map<string, Statement>();

  function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    queryRows,
    runStatement: (sql, parameters) => void queryRows(sql, parameters),
    exportFile() {
      // export() frees every prepared statement.
      statements.clear();
      return connection.export();
    },
  };
}
