import { migrateDatabase } from '../../src/storage/migrateDatabase.js';
import { openTestConnection } from '../helpers/sqliteConnection.js';

const FIRST = {
  version: 1,
  sql: "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')",
};
const SECOND = { version: 2, sql: 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 0' };
const FAILING_SECOND = { version: 2, sql: 'DELETE FROM notes; SELECT * FROM missing_table' };

async function openAtFirstVersion() {
  const connection = await openTestConnection();
  await migrateDatabase(connection, [FIRST]);
  return connection;
}

test('applies only the pending migrations', async () => {
  const connection = await openAtFirstVersion();

  await migrateDatabase(connection, [FIRST, SECOND]);

  expect(await connection.getAllAsync('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 0 }]);
});

test('keeps the data and version when a migration fails halfway', async () => {
  const connection = await openAtFirstVersion();

  await expect(migrateDatabase(connection, [FIRST, FAILING_SECOND])).rejects.toThrow(
    'missing_table',
  );

  expect(await connection.getAllAsync('SELECT * FROM notes, pragma_user_version')).toEqual([
    { text: 'kept', user_version: 1 },
  ]);
});

test('refuses a database from a newer version', async () => {
  const connection = await openTestConnection();
  await migrateDatabase(connection, [FIRST, SECOND]);

  await expect(migrateDatabase(connection, [FIRST])).rejects.toThrow(
    'Schema version 2 is newer than the supported version 1',
  );
});
