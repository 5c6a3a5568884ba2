import { GERMANY, REGULATED_TARIFF, SPAIN } from '../../../dev/sampleData.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { solveRegulatedMarkup } from '../../../src/domain/tariffs/breakdown.js';
import { buildPrices, buildSlots } from '../../helpers/builders.js';

/** Returns the price at 11:00, when the market is at 22 c/kWh and the day's mean is 10.5. */
function getPriceAtEleven(isoDate, zone = SPAIN) {
  const slots = buildSlots(buildPrices(24, { 11: 220 }), { start: `${isoDate}T00:00+01:00` });
  return buildHourlyPrices({ slots, zone, tariffs: [REGULATED_TARIFF] })[11].tariffCkWh;
}

test.each([
  ['P1 on a working day', '2027-01-13', 47.997],
  ['P3 on a holiday', '2027-01-06', 36.628],
  ['P1 on Good Friday', '2027-03-26', 47.997],
  ['the 2026 toll in 2026', '2026-12-30', 48.634],
])('estimates PVPC with %s', (title, isoDate, expectedCkWh) => {
  expect(getPriceAtEleven(isoDate)).toBeCloseTo(expectedCkWh);
});

test('gives the market price plus VAT outside Spain', () => {
  expect(getPriceAtEleven('2027-01-13', GERMANY)).toBeCloseTo(26.62);
});

test('solves for the markup that matches the official price', () => {
  const markupCkWh = solveRegulatedMarkup({
    tariff: REGULATED_TARIFF,
    tariffCkWh: 47.997,
    officialPreTaxCkWh: 36,
  });

  expect(markupCkWh).toBeCloseTo(7.763);
});
