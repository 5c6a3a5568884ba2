import {
  buildTariff,
  buildTemplateTariff,
  FIXED_TARIFF,
  GERMANY,
  ITALY_CENTRE_NORTH,
} from '../../../dev/sampleData.js';
import { findNextCheapWindow, listCheapWindows } from '../../../src/domain/prices/cheapWindow.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { MONDAY_TO_SUNDAY } from '../../../src/domain/time/calendar.js';
import { getEpochDay } from '../../../src/domain/time/zoneTime.js';
import { buildPrices, buildSlots, parseInterval, parseTime } from '../../helpers/builders.js';

const MIDDAY_DIP_SLOTS = buildSlots(buildPrices(24, { 12: 20, 13: 40 }));

function findWindow({ tariffs = [], time = '09:00', zone = GERMANY }) {
  const nowMs = parseTime(time);
  const hourlyPrices = buildHourlyPrices({ slots: MIDDAY_DIP_SLOTS, zone, tariffs });
  return findNextCheapWindow(
    listCheapWindows({ hourlyPrices, zone, tariffs, epochDay: getEpochDay(nowMs, zone) }),
    nowMs,
  );
}

test.each([
  ['no tariff', []],
  ['a fixed tariff', [FIXED_TARIFF]],
])('follows the market with %s', (title, tariffs) => {
  expect(findWindow({ tariffs })).toMatchObject(parseInterval('12:00', '14:00'));
});

test('keeps a day-and-night household out of its peak rate', () => {
  const tariffs = [buildTemplateTariff(GERMANY, { base: 30, night: 20 })];

  expect(findWindow({ tariffs })).toMatchObject({
    ...parseInterval('22:00', '14 06:00'),
    tariffCkWh: 20,
  });
});

test('follows a time-of-use period to the minute', () => {
  const periods = [
    { days: MONDAY_TO_SUNDAY, startMinute: 22 * 60 + 36, endMinute: 6 * 60 + 36, priceCkWh: 16 },
  ];
  const tariffs = [buildTariff({ type: 'timeOfUse', energyCkWh: 21, periods })];

  expect(findWindow({ tariffs })).toMatchObject(parseInterval('22:36', '14 06:36'));
});

test('spans an Italian weekend beyond the published prices', () => {
  const zone = ITALY_CENTRE_NORTH;
  const tariffs = [buildTemplateTariff(zone, { base: 20, F1: 30, F2: 25 })];

  expect(findWindow({ tariffs, zone, time: '16 12:00' })).toMatchObject(
    parseInterval('16 23:00', '18 07:00'),
  );
});

test('ranks a dynamic tariff with a night grid fee by what the household pays', () => {
  const periods = [{ days: MONDAY_TO_SUNDAY, startMinute: 16 * 60, endMinute: 0, priceCkWh: 2 }];
  const tariffs = [buildTariff({ type: 'spotIndexed', markupCkWh: 20, periods })];

  expect(findWindow({ tariffs })).toMatchObject(parseInterval('16:00', '14 00:00'));
});

test('skips days that are at the peak rate throughout', () => {
  const periods = [{ days: [6, 0], startMinute: 0, endMinute: 0, priceCkWh: 15 }];
  const tariffs = [buildTariff({ type: 'timeOfUse', energyCkWh: 30, periods })];

  expect(findWindow({ tariffs })).toMatchObject(parseInterval('16 00:00', '18 00:00'));
});

test('prices only the remainder of a window in progress', () => {
  expect(findWindow({ time: '13:10' }).spotCkWh).toBe(4);
});

test('finds none after the last cheap published hour', () => {
  expect(findWindow({ time: '14:00' })).toBeNull();
});
