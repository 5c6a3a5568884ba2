import { createDatabase } from '../../src/storage/database.js';
import { readSlots, writeRefreshedSlots } from '../../src/storage/priceRepository.js';
import { buildSlots, parseInterval } from '../helpers/builders.js';
import { buildFailingInsertSql, openTestConnection } from '../helpers/sqliteConnection.js';

const WHOLE_DAY = parseInterval('00:00', '14 00:00');

let database;

function writeSlots(slots, zoneCode = 'A') {
  return writeRefreshedSlots(database, { zoneCode, slots, fetchedAtMs: 0 });
}

beforeEach(async () => {
  database = createDatabase(openTestConnection);
  await database.prepareSchema();
});

test('overwrites refetched slots and keeps the others', async () => {
  await writeSlots(buildSlots([1, -2.35]));

  await writeSlots(buildSlots([0]));

  expect(await readSlots(database, 'A', WHOLE_DAY)).toEqual(buildSlots([0, -2.35]));
});

test('replaces quarter hours with a refetched hourly slot', async () => {
  await writeSlots(buildSlots([1, 2, 3, 4], { resolutionMin: 15 }));

  await writeSlots(buildSlots([9]));

  expect(await readSlots(database, 'A', WHOLE_DAY)).toEqual(buildSlots([9]));
});

test('keeps concurrent writes for two zones apart', async () => {
  await Promise.all([writeSlots(buildSlots([1]), 'A'), writeSlots(buildSlots([2]), 'B')]);

  expect(await readSlots(database, 'A', WHOLE_DAY)).toEqual(buildSlots([1]));
});

test('keeps the earlier slots when a write fails halfway', async () => {
  await writeSlots(buildSlots([1]));
  await database.writeStatements({ sql: buildFailingInsertSql('price_fetches') });

  await expect(writeSlots(buildSlots([2]))).rejects.toThrow('disk full');

  expect(await readSlots(database, 'A', WHOLE_DAY)).toEqual(buildSlots([1]));
});
