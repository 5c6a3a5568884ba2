// A price model maps `(startMs, zone)` to EUR/MWh, or to null for a gap. All are deterministic.
import { sum } from 'd3-array';
import { roundDecimal } from '../../src/domain/rounding.js';
import { getDayOfYear, getWeekday, MONDAY_TO_FRIDAY } from '../../src/domain/time/calendar.js';
import { QUARTER_HOUR_MS } from '../../src/domain/time/units.js';
import { getEpochDay, getHourOfDay, getMinuteOfDay } from '../../src/domain/time/zoneTime.js';

const MIDSUMMER_DAY_OF_YEAR = 172;

/** Hashes `seed` to a value from 0 to 1. */
function hashToFraction(seed) {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

function computeBellCurve(hour, centerHour, widthHours) {
  return Math.exp(-(((hour - centerHour) / widthHours) ** 2));
}

/** Morning and evening peaks, a midday dip that deepens in summer, and cheaper weekends. */
export function getTypicalPrice(startMs, zone) {
  const epochDay = getEpochDay(startMs, zone);
  const hour = getMinuteOfDay(startMs, zone) / 60;
  const zoneSeed = sum(zone.code, (character) => character.charCodeAt(0));
  const elapsedDays = epochDay + hour / 24 + zoneSeed;
  const summerShare =
    (1 + Math.cos(((getDayOfYear(epochDay) - MIDSUMMER_DAY_OF_YEAR) / 365) * 2 * Math.PI)) / 2;
  const isWorkingDay = MONDAY_TO_FRIDAY.includes(getWeekday(epochDay));

  const base = 94 + 12 * Math.sin(elapsedDays * 0.9) + 9 * Math.sin(elapsedDays * 0.23);
  const peaks = 58 * computeBellCurve(hour, 8.2, 1.7) + 92 * computeBellCurve(hour, 19, 2.6);
  const nightDip = 30 * computeBellCurve(hour, 3.3, 2.2);
  const solarDepth = (20 + 90 * summerShare) * (0.45 + 0.7 * hashToFraction(epochDay + zoneSeed));
  const middayDip = (solarDepth + (isWorkingDay ? 0 : 35)) * computeBellCurve(hour, 13.2, 2.6);
  const noise = 6 * (hashToFraction(startMs / QUARTER_HOUR_MS + zoneSeed) - 0.5);
  return roundDecimal(base + peaks * (isWorkingDay ? 1 : 0.55) - nightDip - middayDip + noise, 2);
}

export function getOneTo24Price(startMs, zone) {
  return getHourOfDay(startMs, zone) + 1;
}

export function getFlatPrice() {
  return 80;
}

/** Falls to −500 EUR/MWh at 13:00. */
export function getNegativePrice(startMs, zone) {
  const dipShare = computeBellCurve(getHourOfDay(startMs, zone), 13, 2);
  return roundDecimal(getTypicalPrice(startMs, zone) * (1 - dipShare) - 500 * dipShare, 2);
}

export function getSpikePrice(startMs, zone) {
  return getHourOfDay(startMs, zone) === 18 ? 4000 : getTypicalPrice(startMs, zone);
}

export function getPriceWithGap(startMs, zone) {
  return getHourOfDay(startMs, zone) === 15 ? null : getTypicalPrice(startMs, zone);
}
