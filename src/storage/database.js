import { createTaskQueue } from '../domain/createTaskQueue.js';
import { migrateDatabase } from './migrateDatabase.js';
import { MIGRATIONS } from './migrations.js';

/** `openConnection` resolves to an expo-sqlite connection. */
export function createDatabase(openConnection) {
  // `withTransactionAsync` admits unrelated queries into the transaction, so all access is serialized.
  const enqueueTask = createTaskQueue();
  let connection = null;

  async function prepareSchema() {
    connection ??= await openConnection();
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await migrateDatabase(connection, MIGRATIONS);
  }

  function readRows(sql, params = []) {
    return enqueueTask(() => connection.getAllAsync(sql, params));
  }

  /** Resolves to the parsed `json` column of each row. */
  async function readRecords(sql, params) {
    const rows = await readRows(sql, params);
    return rows.map((row) => JSON.parse(row.json));
  }

  /** Runs `statements` (`{ sql, params }`) in one transaction. */
  function writeStatements(...statements) {
    return enqueueTask(() =>
      connection.withTransactionAsync(async () => {
        for (const { sql, params = [] } of statements) await connection.runAsync(sql, params);
      }),
    );
  }

  return {
    prepareSchema: () => enqueueTask(prepareSchema),
    readRows,
    readRecords,
    writeStatements,
  };
}
