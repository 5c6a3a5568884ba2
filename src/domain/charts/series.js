// Series shared by the app's charts and the widgets. A bar's `color` is a theme color name.
import {
  containsInstant,
  getHourInterval,
  getOverlapMs,
  sliceByInterval,
} from '../time/intervals.js';
import { HOUR_MS } from '../time/units.js';

export function getHourColumn(hour, interval) {
  return (hour.startMs - interval.startMs) / HOUR_MS;
}

/** Returns one bar per hour in `interval`, dimmed unless it overlaps `highlightedInterval`. */
export function buildPriceBars(hourlyPrices, interval, highlightedInterval) {
  return sliceByInterval(hourlyPrices, interval).map((hour) => ({
    column: getHourColumn(hour, interval),
    value: hour.spotCkWh,
    color: hour.tier,
    isDimmed: getOverlapMs(getHourInterval(hour.startMs), highlightedInterval) === 0,
  }));
}

export function buildTariffSteps(hourlyPrices, interval) {
  return hourlyPrices
    .filter((hour) => hour.tariffCkWh !== null)
    .map((hour) => ({ column: getHourColumn(hour, interval), value: hour.tariffCkWh }));
}

export function buildSolarBars(solarDay, interval, solarGridWindows) {
  return sliceByInterval(solarDay.hours, interval).map((hour) => ({
    column: getHourColumn(hour, interval),
    value: hour.predictedKwh,
    color: solarGridWindows.some((window) => containsInstant(window, hour.startMs))
      ? 'cheap'
      : 'solar',
  }));
}
