import { extent, mean, mode } from 'd3-array';
import { getHourInterval, getOverlapMs, groupConsecutiveHours } from '../time/intervals.js';
import { TIERS } from './tiers.js';

/** Returns one summary per tier. Its prices are undefined when `hourCount` is 0. */
export function summarizeTiers(hourlyPrices) {
  return TIERS.map((tier) => {
    const tierHours = hourlyPrices.filter((hour) => hour.tier === tier);
    const spotPrices = tierHours.map((hour) => hour.spotCkWh);
    const [minSpotCkWh, maxSpotCkWh] = extent(spotPrices);
    return {
      tier,
      hourCount: tierHours.length,
      minSpotCkWh,
      maxSpotCkWh,
      meanSpotCkWh: mean(spotPrices),
      runs: groupConsecutiveHours(tierHours),
    };
  });
}

/** Returns the most frequent tier among the hours that overlap `interval`, if any. */
export function findPrevailingTier(hourlyPrices, interval) {
  const hours = hourlyPrices.filter(
    (hour) => getOverlapMs(getHourInterval(hour.startMs), interval) > 0,
  );
  return mode(hours, (hour) => hour.tier);
}
