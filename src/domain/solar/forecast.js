import { max, range, sum } from 'd3-array';
import { averagePrices } from '../prices/hourlyPrices.js';
import {
  findHour,
  groupConsecutiveHours,
  listHourStarts,
  sliceByInterval,
} from '../time/intervals.js';
import { HOUR_MS } from '../time/units.js';
import { getDayInterval } from '../time/zoneTime.js';
import { computeClearSkyFactor } from './clearSky.js';
import { DEFAULT_CLOUD_PCT, FORECAST_DAY_COUNT, OVERCAST_LOSS } from './cloudCover.js';

/**
 * @typedef {object} SolarDay
 * @property {number} epochDay
 * @property {number} cloudPct
 * @property {boolean} isTypical
 * @property {number} totalKwh
 * @property {{ startMs: number, predictedKwh: number }[]} hours
 */

const MIN_SHARE_OF_PEAK = 0.5;

/** A day that `cloudDays` lacks takes its last value, which is the typical one. */
function getCloudDay(cloudDays, epochDay) {
  const typicalCloudPct = cloudDays.at(-1)?.cloudPct ?? DEFAULT_CLOUD_PCT;
  const cloudDay = cloudDays.find((day) => day.epochDay === epochDay);
  return cloudDay ?? { epochDay, cloudPct: typicalCloudPct, isTypical: true };
}

/** @returns {SolarDay} */
export function predictSolarDay({ solarSystem, cloudDays, zone, epochDay, calibrationFactor }) {
  const cloudDay = getCloudDay(cloudDays, epochDay);
  const cloudFactor = 1 - (OVERCAST_LOSS * cloudDay.cloudPct) / 100;
  const effectiveKw = solarSystem.peakKw * cloudFactor * calibrationFactor;
  const hours = listHourStarts(getDayInterval(epochDay, zone)).map((startMs) => ({
    startMs,
    predictedKwh: effectiveKw * computeClearSkyFactor(startMs, solarSystem),
  }));
  return { ...cloudDay, hours, totalKwh: sum(hours, (hour) => hour.predictedKwh) };
}

/** Returns the 7 days that start on `today`. */
export function predictSolarWeek({ today, ...inputs }) {
  return range(today, today + FORECAST_DAY_COUNT).map((epochDay) =>
    predictSolarDay({ ...inputs, epochDay }),
  );
}

/** Returns the runs of hours with at least half of their day's peak production and a cheap market. */
export function findSolarGridWindows(solarDays, hourlyPrices) {
  const matchingHours = solarDays.flatMap(({ hours }) => {
    const thresholdKwh = MIN_SHARE_OF_PEAK * max(hours, (hour) => hour.predictedKwh);
    return hours
      .filter((hour) => hour.predictedKwh > 0 && hour.predictedKwh >= thresholdKwh)
      .filter((hour) => findHour(hourlyPrices, hour.startMs)?.tier === 'cheap');
  });
  return groupConsecutiveHours(matchingHours).map((run) => ({
    startMs: run.startMs,
    endMs: run.endMs,
    predictedKwh: sum(run.hours, (hour) => hour.predictedKwh),
    ...averagePrices(sliceByInterval(hourlyPrices, run)),
  }));
}

/** Returns the interval of the hours with production, or the whole day if there are none. */
export function getDaylightInterval({ hours }) {
  const productiveHours = hours.filter((hour) => hour.predictedKwh > 0);
  const plottedHours = productiveHours.length > 0 ? productiveHours : hours;
  return { startMs: plottedHours[0].startMs, endMs: plottedHours.at(-1).startMs + HOUR_MS };
}
