import { buildTariff, FIXED_TARIFF, FRANCE, SOLAR_SYSTEM } from '../../dev/sampleData.js';
import { MONDAY_TO_SUNDAY } from '../../src/domain/time/calendar.js';
import { parseInterval, parseTime } from '../helpers/builders.js';
import { launchStore } from '../helpers/launchStore.js';
import { listSnapshotFieldsReadByNativeCode } from '../native/nativeSources.js';

const PRO_HOUSEHOLD = { isPro: true, tariffs: [FIXED_TARIFF], solarSystem: SOLAR_SYSTEM };

async function buildSnapshot(scenario) {
  return (await launchStore(scenario)).widgetStore.snapshot;
}

function listFieldNames(value) {
  if (value === null || typeof value !== 'object') return [];
  return [...Object.keys(value), ...Object.values(value).flatMap(listFieldNames)];
}

test('preformats the current hour', async () => {
  const { priceEntries } = await buildSnapshot({ tariffs: [FIXED_TARIFF] });

  expect(priceEntries[0]).toMatchObject({
    ...parseInterval('15:00', '16:00'),
    headline: 'Medium · 15:00',
    priceText: '16.0',
    tariffText: 'You pay 30.0',
    differenceText: '+14.0',
    windowLabel: 'Cheap tomorrow',
    windowText: '00:00–08:00',
  });
});

test('has one entry per hour until the published prices end', async () => {
  expect((await buildSnapshot()).priceEntries).toHaveLength(33);
});

test('describes each entry as of its own time', async () => {
  const { priceEntries } = await buildSnapshot();

  const midnightEntry = priceEntries.find((entry) => entry.startMs === parseTime('14 00:00'));
  expect(midnightEntry.windowTitle).toBe('Cheap now, until 08:00');
});

test('starts a new entry at a tariff period boundary', async () => {
  const periods = [
    { days: MONDAY_TO_SUNDAY, startMinute: 15 * 60 + 36, endMinute: 0, priceCkWh: 15 },
  ];

  const { priceEntries } = await buildSnapshot({
    tariffs: [buildTariff({ type: 'timeOfUse', energyCkWh: 20, periods })],
  });

  expect(priceEntries.slice(0, 2)).toMatchObject([
    { ...parseInterval('15:00', '15:36'), tariffText: 'You pay 20.0' },
    { ...parseInterval('15:36', '16:00'), tariffText: 'You pay 15.0' },
  ]);
});

test('has no entry once the cached prices have expired', async () => {
  expect((await buildSnapshot({ cacheAgeHours: 72, sourceMode: 'offline' })).priceEntries).toEqual(
    [],
  );
});

test('follows a tariff change', async () => {
  const { actions, widgetStore } = await launchStore({ tariffs: [FIXED_TARIFF] });

  await actions.removeAllTariffs();

  expect(widgetStore.snapshot.priceEntries[0].tariffText).toBe('Add your tariff');
});

test("drops the old zone's prices at a zone change", async () => {
  const { actions, widgetStore } = await launchStore({ sourceMode: 'offline' });

  await actions.changeZone(FRANCE.code);

  expect(widgetStore.snapshot).toMatchObject({ zoneName: 'France', priceEntries: [] });
});

test('holds no Pro data after a refund', async () => {
  const { billing, widgetStore } = await launchStore(PRO_HOUSEHOLD);

  await billing.refundPurchase();

  const { isPro, solarEntries, priceEntries } = widgetStore.snapshot;
  const chartEntries = priceEntries.filter((entry) => entry.forecastChart);
  expect({ isPro, solarEntries, chartEntries }).toEqual({
    isPro: false,
    solarEntries: [],
    chartEntries: [],
  });
});

test('marks the typical days of the solar week', async () => {
  expect((await buildSnapshot(PRO_HOUSEHOLD)).solarEntries[0].week.note).toBe('From Fri: typical');
});

test('holds no null, which native code cannot decode, on a day of zero prices', async () => {
  const snapshot = await buildSnapshot({ ...PRO_HOUSEHOLD, getPrice: () => 0 });

  expect(JSON.stringify(snapshot)).not.toContain('null');
});

test.each(['ios', 'android'])('writes every field that the %s widgets read', async (platform) => {
  const writtenFields = [...new Set(listFieldNames(await buildSnapshot(PRO_HOUSEHOLD)))];

  expect(writtenFields).toEqual(
    expect.arrayContaining(listSnapshotFieldsReadByNativeCode(platform)),
  );
});
