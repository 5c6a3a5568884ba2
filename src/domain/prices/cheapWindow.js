import { mean, min, range } from 'd3-array';
import { createDayPricing } from '../tariffs/dayPricing.js';
import { findTariffVersion, listTypedRates } from '../tariffs/versions.js';
import { getHourInterval } from '../time/intervals.js';
import { listDayHours } from './hourlyPrices.js';
import { classifyTiers } from './tiers.js';

// Time-of-use windows need no market prices and can end more than a week ahead.
const LOOKAHEAD_DAY_COUNT = 10;

function listLowestRateIntervals(tariff, day) {
  const { rateIntervals, getTariffCkWh } = createDayPricing(day);
  const lowestRateCkWh = min(rateIntervals, (interval) => interval.rateCkWh);
  const peakRateCkWh = Math.max(...listTypedRates(tariff));
  // A weekend tariff's working days are at the peak rate throughout.
  if (lowestRateCkWh === peakRateCkWh) return [];
  return rateIntervals
    .filter((interval) => interval.rateCkWh === lowestRateCkWh)
    .map((interval) => ({ ...interval, tariffCkWh: getTariffCkWh(interval, null) }));
}

function listCheapHourIntervals(dayHours, priceKey) {
  const tiers = classifyTiers(dayHours.map((hour) => hour[priceKey]));
  return dayHours
    .filter((hour, index) => tiers[index] === 'cheap')
    .map((hour) => ({ ...hour, ...getHourInterval(hour.startMs) }));
}

function listCheapIntervals({ hourlyPrices, zone, tariffs, epochDay }) {
  const dayHours = listDayHours(hourlyPrices, epochDay, zone);
  const tariff = findTariffVersion(tariffs, epochDay);
  switch (tariff?.type) {
    case 'timeOfUse':
      return listLowestRateIntervals(tariff, { tariffs, zone, epochDay, dayHours });
    case 'spotIndexed':
    case 'regulated':
      return listCheapHourIntervals(dayHours, 'tariffCkWh');
    default:
      return listCheapHourIntervals(dayHours, 'spotCkWh');
  }
}

/** Returns the cheap windows around `epochDay`, each as a list of adjacent priced intervals. */
export function listCheapWindows({ hourlyPrices, zone, tariffs, epochDay }) {
  const intervals = range(epochDay - 1, epochDay + LOOKAHEAD_DAY_COUNT).flatMap((day) =>
    listCheapIntervals({ hourlyPrices, zone, tariffs, epochDay: day }),
  );
  const windows = [];
  for (const interval of intervals) {
    const previous = windows.at(-1)?.at(-1);
    const isContinuation =
      previous?.endMs === interval.startMs && previous.rateCkWh === interval.rateCkWh;
    if (isContinuation) windows.at(-1).push(interval);
    else windows.push([interval]);
  }
  return windows;
}

/** Returns the window in progress or the next one, with the mean prices of its remainder, or null. */
export function findNextCheapWindow(cheapWindows, nowMs) {
  const intervals = cheapWindows.find((window) => window.at(-1).endMs > nowMs);
  if (!intervals) return null;
  const remainingIntervals = intervals.filter((interval) => interval.endMs > nowMs);
  return {
    startMs: intervals[0].startMs,
    endMs: intervals.at(-1).endMs,
    spotCkWh: mean(remainingIntervals, (interval) => interval.spotCkWh) ?? null,
    tariffCkWh: mean(remainingIntervals, (interval) => interval.tariffCkWh) ?? null,
  };
}
