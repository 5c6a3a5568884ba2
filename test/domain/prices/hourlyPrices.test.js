import { range } from 'd3-array';
import { GERMANY, PORTUGAL } from '../../../dev/sampleData.js';
import { computeDifference } from '../../../src/domain/prices/difference.js';
import { buildHourlyPrices, findCurrentPrice } from '../../../src/domain/prices/hourlyPrices.js';
import { classifyTiers } from '../../../src/domain/prices/tiers.js';
import { summarizeTiers } from '../../../src/domain/prices/tierSummary.js';
import { buildSlots, parseTime } from '../../helpers/builders.js';

function buildMarketHours(slots, zone = GERMANY) {
  return buildHourlyPrices({ slots, zone, tariffs: [] });
}

test('averages quarter hours into one hour in c/kWh', () => {
  const hours = buildMarketHours(buildSlots([80, 100, 120, 140], { resolutionMin: 15 }));

  expect(hours).toEqual([
    { startMs: parseTime('00:00'), spotCkWh: 11, tariffCkWh: null, tier: 'medium' },
  ]);
});

test('keeps zero and negative prices', () => {
  const hours = buildMarketHours(buildSlots([0, -19]));

  expect(hours.map((hour) => hour.spotCkWh)).toEqual([0, -1.9]);
});

test('has no current price once the last stored hour has ended', () => {
  const hourlyPrices = buildMarketHours(buildSlots([100]));

  expect(
    findCurrentPrice({ hourlyPrices, zone: GERMANY, tariffs: [], nowMs: parseTime('01:00') }),
  ).toBeNull();
});

describe('tiers', () => {
  test.each([
    ['a 23-hour day', '2027-03-28T00:00+01:00', 23, GERMANY, [8, 7, 8]],
    ['a 25-hour day', '2027-10-31T00:00+02:00', 25, GERMANY, [8, 9, 8]],
    ['a partial Portuguese day', '2027-01-13T00:00Z', 23, PORTUGAL, [8, 7, 8]],
  ])('splits rising prices on %s', (title, start, hourCount, zone, expectedCounts) => {
    const hours = buildMarketHours(buildSlots(range(hourCount), { start }), zone);

    expect(summarizeTiers(hours).map((tier) => tier.hourCount)).toEqual(expectedCounts);
  });

  test('ranks each local day separately', () => {
    const hours = buildMarketHours(buildSlots(range(48)));

    expect([hours[23].tier, hours[24].tier]).toEqual(['expensive', 'cheap']);
  });

  test('calls a flat day medium', () => {
    expect(classifyTiers([5, 5, 5])).toEqual(['medium', 'medium', 'medium']);
  });

  test.each([
    ['cheap at the minimum', [5, 5, 5, 5, 5, 9], 'cheap'],
    ['expensive at the maximum', [5, 5, 5, 5, 5, 1], 'expensive'],
    ['medium between them', [5, 5, 5, 5, 1, 9], 'medium'],
  ])('calls a price that meets both thresholds %s', (title, prices, expectedTier) => {
    expect(classifyTiers(prices)[0]).toBe(expectedTier);
  });
});

test.each([
  [30.004, 10.916, 19.08, 'above'],
  [30, 400, -370, 'below'],
  [10.001, 10.004, 0, 'equal'],
])(
  'the rounded difference of %d and %d is %d',
  (tariffCkWh, spotCkWh, differenceCkWh, direction) => {
    expect(computeDifference({ tariffCkWh, spotCkWh })).toEqual({ differenceCkWh, direction });
  },
);
