import { range } from 'd3-array';
import { GERMANY, PORTUGAL } from '../../../dev/sampleData.js';
import { formatIsoDate, parseIsoDate } from '../../../src/domain/time/calendar.js';
import { countHours } from '../../../src/domain/time/intervals.js';
import { HOUR_MS } from '../../../src/domain/time/units.js';
import { getDayInterval, getEpochDay, getInstantMs } from '../../../src/domain/time/zoneTime.js';
import { formatTime } from '../../../src/i18n/timeText.js';

test.each([
  ['Europe/Berlin', GERMANY],
  ['Europe/Lisbon', PORTUGAL],
])('agrees with Intl on every hour of two years in %s', (timeZone, zone) => {
  const intlFormat = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = range(Date.UTC(2027, 0), Date.UTC(2029, 0), HOUR_MS);

  const mismatches = instants.filter(
    (instantMs) =>
      `${formatIsoDate(getEpochDay(instantMs, zone))} ${formatTime(instantMs, zone)}` !==
      intlFormat.format(instantMs),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['2027-03-28', 23],
  ['2027-06-01', 24],
  ['2027-10-31', 25],
])('%s has %i hours', (isoDate, expectedHourCount) => {
  expect(countHours(getDayInterval(parseIsoDate(isoDate), GERMANY))).toBe(expectedHourCount);
});

test('moves a skipped clock time forward', () => {
  expect(getInstantMs(parseIsoDate('2027-03-28'), 150, GERMANY)).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('resolves a repeated clock time to its first occurrence', () => {
  expect(getInstantMs(parseIsoDate('2027-10-31'), 150, GERMANY)).toBe(
    Date.parse('2027-10-31T02:30+02:00'),
  );
});
