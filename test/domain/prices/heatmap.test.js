import { range } from 'd3-array';
import { GERMANY } from '../../../dev/sampleData.js';
import { buildHeatmap } from '../../../src/domain/prices/heatmap.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { parseIsoDate } from '../../../src/domain/time/calendar.js';
import { buildPrices, buildSlots } from '../../helpers/builders.js';

function buildDayHeatmap(prices, start = '2027-01-13T00:00+01:00') {
  const hourlyPrices = buildHourlyPrices({
    slots: buildSlots(prices, { start }),
    zone: GERMANY,
    tariffs: [],
  });
  return buildHeatmap({ hourlyPrices, zone: GERMANY, today: parseIsoDate(start.slice(0, 10)) });
}

test('leaves the cells of a day without prices empty', () => {
  expect(buildDayHeatmap(buildPrices(24)).days[0].cells).toEqual(new Array(24).fill(null));
});

test('leaves the skipped hour of a 23-hour day empty', () => {
  const { cells } = buildDayHeatmap(range(0, 230, 10), '2027-03-28T00:00+01:00').days[6];

  expect(cells.slice(1, 4).map((cell) => cell?.spotCkWh)).toEqual([1, undefined, 2]);
});

test('keeps one spike out of the color scale', () => {
  expect(buildDayHeatmap(buildPrices(24, { 18: 4000 })).colorStopsCkWh.at(-1)).toBe(10);
});

test('finds the two-hour block with the lowest mean', () => {
  expect(buildDayHeatmap(buildPrices(24, { 12: 20, 13: 40 })).lowestBlock).toEqual({
    startHour: 12,
    endHour: 14,
    meanSpotCkWh: 3,
  });
});
