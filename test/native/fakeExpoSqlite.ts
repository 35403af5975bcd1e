import initSqlJs from 'sql.js';

/** The subset of an expo-sqlite connection that the database adapter uses, in memory. */
export async function createFakeConnection() {
  const database = new (await initSqlJs()).Database();
  return {
    execSync: (sql) => database.exec(sql),
    prepareSync(sql) {
      const statement = database.prepare(sql);
      return {
        executeSync(parameters) {
          const rows = [];
          statement.bind(parameters);
          while (statement.step()) rows.push(statement.getAsObject());
          return { getAllSync: () => rows };
        },
      };
    },
  };
}
