import { range, sum } from 'd3-array';
import { getEpochDay } from '../time/zoneTime.js';
import { findSunsetMs } from './clearSky.js';
import { PAST_DAY_COUNT } from './cloudCover.js';

/**
 * Lists of actuals are sorted by `epochDay`, with one record per day.
 *
 * @typedef {object} SolarActual
 * @property {number} epochDay
 * @property {number} actualKwh
 * @property {number} predictedKwh The uncalibrated prediction when the day was first logged.
 * @property {number} systemRevision The `SolarSystem.revision` when the day was first logged.
 */

export const MIN_CALIBRATION_DAY_COUNT = 3;
const MAX_CALIBRATION_DAY_COUNT = 14;
const MIN_FACTOR = 0.5;
const MAX_FACTOR = 1.5;
// No panel in Europe yields this much in a day; a larger value is a typing error.
const MAX_DAILY_KWH_PER_KWP = 12;

/** Returns `{ factor, dayCount, isCalibrated }` from the days logged for the current system. */
export function computeCalibration(solarActuals, solarSystem) {
  const samples = solarActuals
    .filter((actual) => actual.systemRevision === solarSystem.revision)
    .slice(-MAX_CALIBRATION_DAY_COUNT);
  const dayCount = samples.length;
  const isCalibrated = dayCount >= MIN_CALIBRATION_DAY_COUNT;
  const predictedKwh = sum(samples, (sample) => sample.predictedKwh);
  if (!isCalibrated || predictedKwh === 0) return { factor: 1, dayCount, isCalibrated };

  const ratio = sum(samples, (sample) => sample.actualKwh) / predictedKwh;
  return { factor: Math.min(MAX_FACTOR, Math.max(MIN_FACTOR, ratio)), dayCount, isCalibrated };
}

/**
 * Returns the range of days that can be logged (those with cloud data; today only after sunset),
 * and as `suggestedDay` the newest one without a record.
 */
export function getLoggableDays({ solarActuals, solarSystem, zone, nowMs }) {
  const today = getEpochDay(nowMs, zone);
  const sunsetMs = findSunsetMs(today, solarSystem, zone);
  const isAfterSunset = sunsetMs !== null && nowMs >= sunsetMs;
  const firstDay = today - PAST_DAY_COUNT;
  const lastDay = isAfterSunset ? today : today - 1;
  const loggedDays = new Set(solarActuals.map((actual) => actual.epochDay));
  const suggestedDay = range(firstDay, lastDay + 1).findLast((day) => !loggedDays.has(day));
  return { firstDay, lastDay, suggestedDay: suggestedDay ?? lastDay };
}

export function getActualKwhLimits(solarSystem) {
  return { min: 0, max: Math.ceil(solarSystem.peakKw * MAX_DAILY_KWH_PER_KWP) };
}

/** Returns `fields` as a `SolarSystem`, with a new revision if they differ from `previousSystem`. */
export function reviseSolarSystem(previousSystem, fields) {
  if (!previousSystem) return { ...fields, revision: 1 };
  const hasChanged = Object.keys(fields).some((key) => fields[key] !== previousSystem[key]);
  return hasChanged ? { ...fields, revision: previousSystem.revision + 1 } : previousSystem;
}
