import { FIXED_TARIFF, GERMANY } from '../../../dev/sampleData.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { formatPriceCsv } from '../../../src/domain/statistics/priceCsv.js';
import { buildSlots } from '../../helpers/builders.js';

function listCsvLines(slots, tariffs = []) {
  const hourlyPrices = buildHourlyPrices({ slots, zone: GERMANY, tariffs });
  return formatPriceCsv({ hourlyPrices, zone: GERMANY }).trimEnd().split('\n');
}

test('writes the header and one row per hour in local time', () => {
  expect(listCsvLines(buildSlots([-19.04]), [FIXED_TARIFF])).toEqual([
    'date,hour,zone,spot_ckwh,tariff_ckwh,delta_ckwh,tier',
    '2027-01-13,0,DE-LU,-1.90,30.00,31.90,medium',
  ]);
});

test('leaves the tariff cells empty without a tariff', () => {
  expect(listCsvLines(buildSlots([100]))[1]).toBe('2027-01-13,0,DE-LU,10.00,,,medium');
});

test('writes the repeated hour of a 25-hour day twice', () => {
  const lines = listCsvLines(buildSlots([1, 2, 3], { start: '2027-10-31T02:00+02:00' }));

  expect(lines.slice(1).map((line) => line.split(',')[1])).toEqual(['2', '2', '3']);
});
