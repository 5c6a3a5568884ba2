export function readSolarActuals(database) {
  return database.readRecords('SELECT json FROM solar_actuals ORDER BY epoch_day');
}

export function writeSolarActual(database, solarActual) {
  return database.writeStatements({
    sql: 'INSERT OR REPLACE INTO solar_actuals (epoch_day, json) VALUES (?, ?)',
    params: [solarActual.epochDay, JSON.stringify(solarActual)],
  });
}

export function deleteSolarActual(database, epochDay) {
  return database.writeStatements({
    sql: 'DELETE FROM solar_actuals WHERE epoch_day = ?',
    params: [epochDay],
  });
}
