import { parseIsoDate } from '../../src/domain/time/calendar.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { getHourOfDay } from '../../src/domain/time/zoneTime.js';

/** Wednesday. */
export const TODAY = parseIsoDate('2027-01-13');

/** Parses Central European winter time: `HH:mm` on 13 January 2027, or `DD HH:mm` in that month. */
export function parseTime(text) {
  const [time, dayOfMonth = '13'] = text.split(' ').reverse();
  return Date.parse(`2027-01-${dayOfMonth}T${time}+01:00`);
}

export function parseInterval(startText, endText) {
  return { startMs: parseTime(startText), endMs: parseTime(endText) };
}

export function buildSlots(
  pricesEurMwh,
  { start = '2027-01-13T00:00+01:00', resolutionMin = 60 } = {},
) {
  return pricesEurMwh.map((priceEurMwh, index) => ({
    startMs: Date.parse(start) + index * resolutionMin * MINUTE_MS,
    resolutionMin,
    priceEurMwh,
  }));
}

/** Returns `hourCount` prices of 100 EUR/MWh, except at the indexes in `priceByIndex`. */
export function buildPrices(hourCount, priceByIndex = {}) {
  return Array.from({ length: hourCount }, (unused, index) => priceByIndex[index] ?? 100);
}

/** A price model: 1 c/kWh at 00:00, rising to 24 c/kWh at 23:00. */
export function getRisingPrice(startMs, zone) {
  return (getHourOfDay(startMs, zone) + 1) * 10;
}

/** A price model: 2 c/kWh from 11:00 to 13:00, otherwise 10 c/kWh. */
export function getMiddayDipPrice(startMs, zone) {
  return [11, 12].includes(getHourOfDay(startMs, zone)) ? 20 : 100;
}

/** A price model: 2 c/kWh from 02:00 to 04:00, otherwise 10 c/kWh. */
export function getNightDipPrice(startMs, zone) {
  return [2, 3].includes(getHourOfDay(startMs, zone)) ? 20 : 100;
}
