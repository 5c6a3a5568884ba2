/** Resolves to the devices in the order in which they were added. */
export function readDevices(database) {
  return database.readRecords('SELECT json FROM devices ORDER BY rowid');
}

export function writeDevice(database, device) {
  return database.writeStatements({
    sql: 'INSERT INTO devices (id, json) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET json = excluded.json',
    params: [device.id, JSON.stringify(device)],
  });
}

export function deleteDevice(database, deviceId) {
  return database.writeStatements({ sql: 'DELETE FROM devices WHERE id = ?', params: [deviceId] });
}
