// Hermes's Intl time-zone support differs by OS. Every supported zone follows the EU daylight saving
// rule (last Sunday of March to last Sunday of October, 01:00 UTC), so offsets are computed here.
import { createEpochDay, getWeekday } from './calendar.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR } from './units.js';

const daylightSavingByYear = new Map();

function getTransitionMs(year, month) {
  const lastDay = createEpochDay(year, month, 31);
  const lastSunday = lastDay - getWeekday(lastDay);
  return lastSunday * DAY_MS + HOUR_MS;
}

function isDaylightSavingTime(instantMs) {
  const year = new Date(instantMs).getUTCFullYear();
  if (!daylightSavingByYear.has(year)) {
    daylightSavingByYear.set(year, {
      startMs: getTransitionMs(year, 3),
      endMs: getTransitionMs(year, 10),
    });
  }
  const { startMs, endMs } = daylightSavingByYear.get(year);
  return instantMs >= startMs && instantMs < endMs;
}

function getWallClockMs(instantMs, zone) {
  const daylightSavingMs = isDaylightSavingTime(instantMs) ? HOUR_MS : 0;
  return instantMs + zone.standardOffsetMin * MINUTE_MS + daylightSavingMs;
}

export function getEpochDay(instantMs, zone) {
  return Math.floor(getWallClockMs(instantMs, zone) / DAY_MS);
}

export function getMinuteOfDay(instantMs, zone) {
  return Math.floor((getWallClockMs(instantMs, zone) % DAY_MS) / MINUTE_MS);
}

export function getHourOfDay(instantMs, zone) {
  return Math.floor(getMinuteOfDay(instantMs, zone) / MINUTES_PER_HOUR);
}

/**
 * Returns the instant at which the zone's clocks show `minuteOfDay` on `epochDay`.
 * A repeated clock time resolves to its first occurrence; a skipped one moves forward one hour.
 */
export function getInstantMs(epochDay, minuteOfDay, zone) {
  const standardTimeMs = epochDay * DAY_MS + (minuteOfDay - zone.standardOffsetMin) * MINUTE_MS;
  const daylightTimeMs = standardTimeMs - HOUR_MS;
  return isDaylightSavingTime(daylightTimeMs) ? daylightTimeMs : standardTimeMs;
}

/** Returns the interval from the start of `firstDay` to the end of `lastDay`. */
export function getDayRangeInterval(firstDay, lastDay, zone) {
  return { startMs: getInstantMs(firstDay, 0, zone), endMs: getInstantMs(lastDay + 1, 0, zone) };
}

export function getDayInterval(epochDay, zone) {
  return getDayRangeInterval(epochDay, epochDay, zone);
}
