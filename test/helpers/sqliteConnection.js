import initSqlJs from 'sql.js';

const sqlitePromise = initSqlJs();

/** Opens an in-memory SQLite database behind the part of expo-sqlite's API that the app uses. */
export async function openTestConnection() {
  const { Database } = await sqlitePromise;
  const database = new Database();

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),

    async getAllAsync(sql, params = []) {
      const rows = [];
      database.each(sql, params, (row) => rows.push(row));
      return rows;
    },

    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Returns SQL after which every insert into `tableName` fails. */
export function buildFailingInsertSql(tableName) {
  return `CREATE TRIGGER fail_insert BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
}
