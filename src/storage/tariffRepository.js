export function readTariffs(database) {
  return database.readRecords('SELECT json FROM tariffs ORDER BY valid_from');
}

export function writeTariff(database, tariff, { replacesLaterVersions }) {
  const deletions = replacesLaterVersions
    ? [{ sql: 'DELETE FROM tariffs WHERE valid_from > ?', params: [tariff.validFrom] }]
    : [];
  return database.writeStatements(...deletions, {
    sql: 'INSERT OR REPLACE INTO tariffs (valid_from, json) VALUES (?, ?)',
    params: [tariff.validFrom, JSON.stringify(tariff)],
  });
}

export function deleteTariff(database, validFrom) {
  return database.writeStatements({
    sql: 'DELETE FROM tariffs WHERE valid_from = ?',
    params: [validFrom],
  });
}

export function deleteAllTariffs(database) {
  return database.writeStatements({ sql: 'DELETE FROM tariffs' });
}
