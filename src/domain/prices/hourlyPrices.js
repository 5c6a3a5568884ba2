import { greatest, least, mean, range } from 'd3-array';
import { createDayPricing } from '../tariffs/dayPricing.js';
import { findHour, getHourInterval, sliceByInterval } from '../time/intervals.js';
import { floorToStep, MINUTE_MS } from '../time/units.js';
import { getDayInterval, getEpochDay } from '../time/zoneTime.js';
import { averageSlotsByHour } from './slots.js';
import { classifyTiers } from './tiers.js';

/**
 * @typedef {object} HourlyPrice
 * @property {number} startMs
 * @property {number} spotCkWh Mean market price, unrounded.
 * @property {number | null} tariffCkWh Time-weighted mean including VAT; null without a tariff.
 * @property {'cheap' | 'medium' | 'expensive'} tier Market tier within the local day.
 */

/** @returns {HourlyPrice[]} */
export function buildHourlyPrices({ slots, zone, tariffs }) {
  if (slots.length === 0) return [];
  const spotHours = averageSlotsByHour(slots);
  const firstDay = getEpochDay(slots[0].startMs, zone);
  const lastDay = getEpochDay(slots.at(-1).startMs, zone);

  return range(firstDay, lastDay + 1).flatMap((epochDay) => {
    const dayHours = listDayHours(spotHours, epochDay, zone);
    const tiers = classifyTiers(dayHours.map((hour) => hour.spotCkWh));
    const { getTariffCkWh } = createDayPricing({ tariffs, zone, epochDay, dayHours });
    return dayHours.map(({ startMs, spotCkWh }, index) => ({
      startMs,
      spotCkWh,
      tariffCkWh: getTariffCkWh(getHourInterval(startMs), spotCkWh),
      tier: tiers[index],
    }));
  });
}

export function listDayHours(sortedHours, epochDay, zone) {
  return sliceByInterval(sortedHours, getDayInterval(epochDay, zone));
}

/** Returns the hour containing `nowMs`, priced at the rate in force that minute, or null. */
export function findCurrentPrice({ hourlyPrices, zone, tariffs, nowMs }) {
  const hour = findHour(hourlyPrices, nowMs);
  if (!hour) return null;
  const epochDay = getEpochDay(nowMs, zone);
  const dayHours = listDayHours(hourlyPrices, epochDay, zone);
  const { getTariffCkWh } = createDayPricing({ tariffs, zone, epochDay, dayHours });
  const startMs = floorToStep(nowMs, MINUTE_MS);
  const currentMinute = { startMs, endMs: startMs + MINUTE_MS };
  return { ...hour, tariffCkWh: getTariffCkWh(currentMinute, hour.spotCkWh) };
}

/** Returns the mean prices of `hourlyPrices`; a mean over no values is null. */
export function averagePrices(hourlyPrices) {
  return {
    spotCkWh: mean(hourlyPrices, (hour) => hour.spotCkWh) ?? null,
    tariffCkWh: mean(hourlyPrices, (hour) => hour.tariffCkWh) ?? null,
  };
}

/** Returns the market's lowest hour, highest hour and mean. `hourlyPrices` must not be empty. */
export function summarizeMarket(hourlyPrices) {
  return {
    lowestHour: least(hourlyPrices, (hour) => hour.spotCkWh),
    highestHour: greatest(hourlyPrices, (hour) => hour.spotCkWh),
    meanSpotCkWh: averagePrices(hourlyPrices).spotCkWh,
  };
}
