import { range } from 'd3-array';
import { averagePrices, buildHourlyPrices, listDayHours } from '../prices/hourlyPrices.js';
import { summarizeTiers } from '../prices/tierSummary.js';
import { HOURS_PER_DAY } from '../time/units.js';
import { getDayRangeInterval } from '../time/zoneTime.js';

export const PERIOD_DAY_COUNTS = [7, 30, 90, 365];

/** Returns the `dayCount` + 1 days from which a period takes its hours. */
export function getStatisticsInterval({ zone, today, dayCount }) {
  return getDayRangeInterval(today - dayCount, today, zone);
}

/**
 * Summarizes the newest `dayCount` × 24 hours of `slots`, which cover `getStatisticsInterval`.
 * Counting hours keeps the period's length constant across a clock change.
 */
export function buildStatistics({ slots, zone, tariffs, today, dayCount }) {
  const hourlyPrices = buildHourlyPrices({ slots, zone, tariffs }).slice(-dayCount * HOURS_PER_DAY);
  return {
    dayCount,
    coveredDayCount: Math.round(hourlyPrices.length / HOURS_PER_DAY),
    hourlyPrices,
    average: averagePrices(hourlyPrices),
    tiers: summarizeTiers(hourlyPrices),
    dailyAverages: range(today - dayCount + 1, today + 1).map((epochDay) => ({
      epochDay,
      ...averagePrices(listDayHours(hourlyPrices, epochDay, zone)),
    })),
  };
}
