/** Applied in order. Append new migrations; never edit a released one. */
export const MIGRATIONS = [
  {
    version: 1,
    sql: `
      CREATE TABLE settings (key TEXT PRIMARY KEY, json TEXT NOT NULL);

      CREATE TABLE price_slots (
        zone_code TEXT NOT NULL,
        start_ms INTEGER NOT NULL,
        resolution_min INTEGER NOT NULL,
        price_eur_mwh REAL NOT NULL,
        PRIMARY KEY (zone_code, start_ms)
      ) WITHOUT ROWID;

      CREATE TABLE price_fetches (zone_code TEXT PRIMARY KEY, fetched_at_ms INTEGER NOT NULL);

      CREATE TABLE requested_history_days (
        zone_code TEXT NOT NULL,
        epoch_day INTEGER NOT NULL,
        PRIMARY KEY (zone_code, epoch_day)
      ) WITHOUT ROWID;

      CREATE TABLE tariffs (valid_from TEXT PRIMARY KEY, json TEXT NOT NULL);
      CREATE TABLE devices (id TEXT PRIMARY KEY, json TEXT NOT NULL);
      CREATE TABLE solar_actuals (epoch_day INTEGER PRIMARY KEY, json TEXT NOT NULL);
      CREATE TABLE notification_rules (kind TEXT PRIMARY KEY, json TEXT NOT NULL);
    `,
  },
];
