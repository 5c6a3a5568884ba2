import { formatCheapWindowPrice } from '../../src/i18n/cheapWindowText.js';
import { parseTime } from '../helpers/builders.js';

const CHEAP_WINDOW = {
  startMs: parseTime('10:00'),
  endMs: parseTime('16:00'),
  spotCkWh: 3,
  tariffCkWh: 22,
};

function formatPriceAt(time, tariff) {
  return formatCheapWindowPrice({ cheapWindow: CHEAP_WINDOW, tariff, nowMs: parseTime(time) });
}

test.each([
  [null, 'market 3.00 c/kWh on average'],
  [{ type: 'spotIndexed' }, 'you pay 22.00 c/kWh on average'],
])('labels the price of a window in progress as a mean for tariff %j', (tariff, expectedText) => {
  expect(formatPriceAt('12:00', tariff)).toBe(expectedText);
});

test("gives the plain price in the window's last hour", () => {
  expect(formatPriceAt('15:00', { type: 'spotIndexed' })).toBe('you pay 22.00 c/kWh');
});

test('gives the plain price for a time-of-use window, which has one rate', () => {
  expect(formatPriceAt('12:00', { type: 'timeOfUse' })).toBe('you pay 22.00 c/kWh');
});
