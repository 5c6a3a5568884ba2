import { getWeekday, SUNDAY } from '../time/calendar.js';
import { getOverlapMs } from '../time/intervals.js';
import { getInstantMs } from '../time/zoneTime.js';
import { isHoliday } from './holidays.js';
import { partitionDay } from './periods.js';
import { getTollSchedule } from './regulated.js';

function getRateSchedule(tariff, epochDay) {
  if (tariff.type === 'regulated') return getTollSchedule(epochDay);
  return {
    baseRateCkWh: tariff.type === 'spotIndexed' ? tariff.markupCkWh : tariff.energyCkWh,
    holidaysAsSunday: tariff.holidaysAsSunday,
    periods: tariff.periods,
  };
}

/** Returns `[{ startMs, endMs, rateCkWh }]` covering `epochDay` without gaps. */
export function buildRateIntervals(tariff, epochDay, zone) {
  const { baseRateCkWh, holidaysAsSunday, periods } = getRateSchedule(tariff, epochDay);
  function getBillingWeekday(day) {
    return holidaysAsSunday && isHoliday(day, zone.countryCode) ? SUNDAY : getWeekday(day);
  }
  const spans = partitionDay(periods, getBillingWeekday(epochDay), getBillingWeekday(epochDay - 1));

  const intervals = [];
  let startMs = getInstantMs(epochDay, 0, zone);
  for (const { endMinute, period } of spans) {
    const endMs = getInstantMs(epochDay, endMinute, zone);
    // A span can vanish in the hour skipped by the spring clock change.
    if (endMs <= startMs) continue;
    intervals.push({ startMs, endMs, rateCkWh: period?.priceCkWh ?? baseRateCkWh });
    startMs = endMs;
  }
  return intervals;
}

/** Returns the time-weighted mean of `rateIntervals` over `interval`. */
export function averageRateCkWh(rateIntervals, interval) {
  const durationMs = interval.endMs - interval.startMs;
  let meanRateCkWh = 0;
  for (const rateInterval of rateIntervals) {
    meanRateCkWh += rateInterval.rateCkWh * (getOverlapMs(rateInterval, interval) / durationMs);
  }
  return meanRateCkWh;
}
