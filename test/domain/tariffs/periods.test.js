import * as fc from 'fast-check';
import { buildTariff, GERMANY } from '../../../dev/sampleData.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { isHoliday } from '../../../src/domain/tariffs/holidays.js';
import { findOverlappingPeriod } from '../../../src/domain/tariffs/periods.js';
import { MONDAY_TO_SUNDAY, parseIsoDate } from '../../../src/domain/time/calendar.js';
import { periodArbitrary, PROPERTY_OPTIONS, startArbitrary } from '../../helpers/arbitraries.js';
import { buildPrices, buildSlots } from '../../helpers/builders.js';

const SUNDAY_NIGHT = { days: [0], startMinute: 22 * 60, endMinute: 6 * 60 };

test('finds an overlap across midnight and the end of the week', () => {
  const mondayMorning = { days: [1], startMinute: 5 * 60 + 59, endMinute: 8 * 60 };

  expect(findOverlappingPeriod(mondayMorning, [SUNDAY_NIGHT])).toBe(SUNDAY_NIGHT);
});

test('lets a period start when another ends', () => {
  const daytime = { days: MONDAY_TO_SUNDAY, startMinute: 6 * 60, endMinute: 22 * 60 };

  expect(findOverlappingPeriod(daytime, [SUNDAY_NIGHT])).toBeUndefined();
});

test.each(['2025-04-21', '2026-04-06', '2028-04-17', '2038-04-26', '2049-04-19'])(
  'treats Easter Monday %s as an Italian holiday',
  (isoDate) => {
    expect(isHoliday(parseIsoDate(isoDate), 'IT')).toBe(true);
  },
);

test('overlap is symmetric', () => {
  const property = fc.property(periodArbitrary, periodArbitrary, (first, second) => {
    expect(Boolean(findOverlappingPeriod(first, [second]))).toBe(
      Boolean(findOverlappingPeriod(second, [first])),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("an hour's price lies between the tariff's lowest and highest rate", () => {
  const property = fc.property(
    fc.array(periodArbitrary, { maxLength: 3 }),
    startArbitrary,
    (periods, start) => {
      const tariffs = [buildTariff({ type: 'timeOfUse', energyCkWh: 30, periods })];
      const rates = [30, ...periods.map((period) => period.priceCkWh)];

      const hours = buildHourlyPrices({
        slots: buildSlots(buildPrices(48), { start }),
        zone: GERMANY,
        tariffs,
      });

      const prices = hours.map((hour) => hour.tariffCkWh);
      expect(Math.min(...prices)).toBeGreaterThan(Math.min(...rates) - 1e-9);
      expect(Math.max(...prices)).toBeLessThan(Math.max(...rates) + 1e-9);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
