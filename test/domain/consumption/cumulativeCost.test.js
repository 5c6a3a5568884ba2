import { FIXED_TARIFF, GERMANY } from '../../../dev/sampleData.js';
import { buildCumulativeCosts } from '../../../src/domain/consumption/cumulativeCost.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { buildPrices, buildSlots } from '../../helpers/builders.js';

function buildCostsAtOneKw(slots, tariffs) {
  const dayHours = buildHourlyPrices({ slots, zone: GERMANY, tariffs });
  return buildCumulativeCosts({ dayHours, hourlyKwh: new Array(24).fill(1), zone: GERMANY });
}

test('lowers the running market cost in a negative hour', () => {
  const costs = buildCostsAtOneKw(buildSlots([500, -250]), []);

  expect(costs.map((cost) => cost.marketEur)).toEqual([0, 0.5, 0.25]);
});

test('charges the repeated hour of a 25-hour day twice', () => {
  const slots = buildSlots(buildPrices(25), { start: '2027-10-31T00:00+02:00' });

  expect(buildCostsAtOneKw(slots, [FIXED_TARIFF]).at(-1).tariffEur).toBeCloseTo(7.5);
});

test('has no tariff cost without a tariff', () => {
  expect(buildCostsAtOneKw(buildSlots([100]), []).at(-1).tariffEur).toBeNull();
});
