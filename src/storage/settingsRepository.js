/** Resolves to an object with one property per stored setting. */
export async function readSettings(database) {
  const rows = await database.readRows('SELECT key, json FROM settings');
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

/** Stores each property of `settings` and leaves other settings unchanged. */
export function writeSettings(database, settings) {
  const statements = Object.entries(settings).map(([key, value]) => ({
    sql: 'INSERT OR REPLACE INTO settings (key, json) VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  }));
  return database.writeStatements(...statements);
}
