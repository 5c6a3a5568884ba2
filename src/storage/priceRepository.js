// Slots cross the native bridge as one JSON text in each direction, not row by row.

const SELECT_SLOTS = `
  SELECT json_group_array(json_array(start_ms, resolution_min, price_eur_mwh)) AS json
  FROM (
    SELECT * FROM price_slots
    WHERE zone_code = ? AND start_ms >= ? AND start_ms < ?
    ORDER BY start_ms
  )`;

// Removes the quarter hours that a refetched hourly slot replaces.
const DELETE_COVERED_SLOTS = `
  DELETE FROM price_slots
  WHERE zone_code = ?1 AND start_ms IN (
    SELECT stored.start_ms
    FROM json_each(?2) AS fetched CROSS JOIN price_slots AS stored
    WHERE stored.zone_code = ?1
      AND stored.start_ms > fetched.value ->> 0
      AND stored.start_ms < (fetched.value ->> 0) + (fetched.value ->> 1) * 60000
  )`;

const UPSERT_SLOTS = `
  INSERT OR REPLACE INTO price_slots (zone_code, start_ms, resolution_min, price_eur_mwh)
  SELECT ?1, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?2)`;

function buildSlotStatements(zoneCode, slots) {
  const rows = slots.map((slot) => [slot.startMs, slot.resolutionMin, slot.priceEurMwh]);
  const params = [zoneCode, JSON.stringify(rows)];
  return [
    { sql: DELETE_COVERED_SLOTS, params },
    { sql: UPSERT_SLOTS, params },
  ];
}

export async function readSlots(database, zoneCode, { startMs, endMs }) {
  const [rows] = await database.readRecords(SELECT_SLOTS, [zoneCode, startMs, endMs]);
  return rows.map((row) => ({ startMs: row[0], resolutionMin: row[1], priceEurMwh: row[2] }));
}

export async function readLastFetchMs(database, zoneCode) {
  const [row] = await database.readRows(
    'SELECT fetched_at_ms FROM price_fetches WHERE zone_code = ?',
    [zoneCode],
  );
  return row?.fetched_at_ms ?? null;
}

export function writeRefreshedSlots(database, { zoneCode, slots, fetchedAtMs }) {
  return database.writeStatements(...buildSlotStatements(zoneCode, slots), {
    sql: 'INSERT OR REPLACE INTO price_fetches (zone_code, fetched_at_ms) VALUES (?, ?)',
    params: [zoneCode, fetchedAtMs],
  });
}

/** Resolves to the set of days for which a history request has succeeded, with or without data. */
export async function readRequestedDays(database, zoneCode) {
  const rows = await database.readRows(
    'SELECT epoch_day FROM requested_history_days WHERE zone_code = ?',
    [zoneCode],
  );
  return new Set(rows.map((row) => row.epoch_day));
}

export function writeHistorySlots(database, { zoneCode, slots, requestedDays }) {
  return database.writeStatements(...buildSlotStatements(zoneCode, slots), {
    sql: 'INSERT OR IGNORE INTO requested_history_days SELECT ?, value FROM json_each(?)',
    params: [zoneCode, JSON.stringify(requestedDays)],
  });
}

/** Deletes every zone's prices before `epochDay`, which starts at `startMs`. */
export function deletePricesBefore(database, { epochDay, startMs }) {
  return database.writeStatements(
    { sql: 'DELETE FROM price_slots WHERE start_ms < ?', params: [startMs] },
    { sql: 'DELETE FROM requested_history_days WHERE epoch_day < ?', params: [epochDay] },
  );
}
