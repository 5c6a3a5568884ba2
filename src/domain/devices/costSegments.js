import { pairs, range, sort } from 'd3-array';
import { averageSlotsByHour, findSpotCkWh } from '../prices/slots.js';
import { createDayPricing } from '../tariffs/dayPricing.js';
import { findHour, sliceByInterval } from '../time/intervals.js';
import { ceilToStep, floorToStep, QUARTER_HOUR_MS } from '../time/units.js';
import { getDayInterval, getEpochDay } from '../time/zoneTime.js';

/**
 * An interval of constant grid power and prices. An unpublished price is null.
 *
 * @typedef {object} CostSegment
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} gridKw Device power that solar production does not cover.
 * @property {number | null} spotCkWh
 * @property {number | null} billedCkWh The tariff price, or the market price without a tariff.
 */

/** Returns the sorted quarter hours and rate changes of `day` that span its part of `interval`. */
function listBoundaries(interval, day, rateIntervals) {
  const startMs = Math.max(day.startMs, floorToStep(interval.startMs, QUARTER_HOUR_MS));
  const endMs = Math.min(day.endMs, ceilToStep(interval.endMs, QUARTER_HOUR_MS));
  const rateChanges = sliceByInterval(rateIntervals, { startMs, endMs }).map(
    (rate) => rate.startMs,
  );
  return sort(new Set([...range(startMs, endMs, QUARTER_HOUR_MS), ...rateChanges, endMs]));
}

/** @returns {CostSegment[]} Sorted, covering `interval` without gaps. */
export function buildCostSegments({ interval, powerKw, slots, zone, tariffs, solarHours }) {
  const days = range(getEpochDay(interval.startMs, zone), getEpochDay(interval.endMs, zone) + 1);

  return days.flatMap((epochDay) => {
    const day = getDayInterval(epochDay, zone);
    const daySlots = sliceByInterval(slots, day);
    const dayHours = averageSlotsByHour(daySlots);
    const { rateIntervals, getTariffCkWh } = createDayPricing({
      tariffs,
      zone,
      epochDay,
      dayHours,
    });

    return pairs(listBoundaries(interval, day, rateIntervals), (startMs, endMs) => {
      const spotCkWh = findSpotCkWh(daySlots, startMs);
      const solarKw = findHour(solarHours, startMs)?.predictedKwh ?? 0;
      return {
        startMs,
        endMs,
        gridKw: Math.max(0, powerKw - solarKw),
        spotCkWh,
        billedCkWh: getTariffCkWh({ startMs, endMs }, spotCkWh) ?? spotCkWh,
      };
    });
  });
}
