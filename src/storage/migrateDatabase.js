export class NewerSchemaError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(
      `Schema version ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(connection, migrations) {
  const [{ user_version: storedVersion }] = await connection.getAllAsync('PRAGMA user_version');
  const supportedVersion = migrations.at(-1).version;
  if (storedVersion > supportedVersion) throw new NewerSchemaError(storedVersion, supportedVersion);

  for (const { version, sql } of migrations) {
    if (version <= storedVersion) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
