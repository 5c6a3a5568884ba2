import { computeCostEur } from '../prices/cost.js';
import { HOUR_MS } from '../time/units.js';
import { getHourOfDay } from '../time/zoneTime.js';

/**
 * Returns `[{ untilMs, marketEur, tariffEur }]`: zero at the start of `dayHours` (not empty), then
 * the running cost at the end of each hour. `tariffEur` is null without a tariff.
 */
export function buildCumulativeCosts({ dayHours, hourlyKwh, zone }) {
  const hasTariff = dayHours[0].tariffCkWh !== null;
  const costs = [{ untilMs: dayHours[0].startMs, marketEur: 0, tariffEur: hasTariff ? 0 : null }];
  for (const { startMs, spotCkWh, tariffCkWh } of dayHours) {
    const energyKwh = hourlyKwh[getHourOfDay(startMs, zone)];
    const { marketEur, tariffEur } = costs.at(-1);
    costs.push({
      untilMs: startMs + HOUR_MS,
      marketEur: marketEur + computeCostEur(energyKwh, spotCkWh),
      tariffEur: hasTariff ? tariffEur + computeCostEur(energyKwh, tariffCkWh) : null,
    });
  }
  return costs;
}
