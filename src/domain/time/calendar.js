// A calendar date is an `epochDay`: the count of days since 1970-01-01, with no time zone.
import { DAY_MS } from './units.js';

export const SUNDAY = 0;
export const SATURDAY = 6;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const MONDAY_TO_SUNDAY = [...MONDAY_TO_FRIDAY, SATURDAY, SUNDAY];

/** `month` is 1 to 12. */
export function createEpochDay(year, month, dayOfMonth) {
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

export function getDateParts(epochDay) {
  const date = new Date(epochDay * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getWeekday(epochDay) {
  return new Date(epochDay * DAY_MS).getUTCDay();
}

export function getDayOfYear(epochDay) {
  return epochDay - createEpochDay(getDateParts(epochDay).year, 1, 1) + 1;
}

export function formatIsoDate(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function parseIsoDate(isoDate) {
  return Date.parse(isoDate) / DAY_MS;
}
