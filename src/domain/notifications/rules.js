import { range } from 'd3-array';
import { PRICE_DECIMAL_COUNT } from '../prices/difference.js';
import { getPublicationMs } from '../prices/refreshPolicy.js';
import { roundDecimal } from '../rounding.js';
import { groupConsecutiveHours } from '../time/intervals.js';
import { HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR } from '../time/units.js';
import { getInstantMs } from '../time/zoneTime.js';

export const DEFAULT_NOTIFICATION_RULES = {
  dailySummary: { kind: 'dailySummary', isEnabled: true, minuteOfDay: 19 * MINUTES_PER_HOUR },
  bestWindow: { kind: 'bestWindow', isEnabled: false },
  priceAlert: { kind: 'priceAlert', isEnabled: false, direction: 'below', thresholdCkWh: 5 },
  solarGrid: { kind: 'solarGrid', isEnabled: false },
};

export const ALERT_DIRECTIONS = ['below', 'above'];

const SUMMARY_DAY_COUNT = 7;
const EVENING_MINUTE = 17 * MINUTES_PER_HOUR;
const REMINDER_LEAD_MS = 15 * MINUTE_MS;

/** Returns the coming week's `[{ fireAtMs, coveredDay }]`. An evening summary covers tomorrow. */
export function listSummaryTimes({ minuteOfDay }, { zone, today }) {
  return range(today, today + SUMMARY_DAY_COUNT).map((epochDay) => ({
    fireAtMs: getInstantMs(epochDay, minuteOfDay, zone),
    coveredDay: minuteOfDay >= EVENING_MINUTE ? epochDay + 1 : epochDay,
  }));
}

/** Returns the runs of consecutive hours whose displayed market price is beyond the threshold. */
export function findAlertRuns({ direction, thresholdCkWh }, hourlyPrices) {
  const matchingHours = hourlyPrices.filter((hour) => {
    const spotCkWh = roundDecimal(hour.spotCkWh, PRICE_DECIMAL_COUNT);
    return direction === 'below' ? spotCkWh < thresholdCkWh : spotCkWh > thresholdCkWh;
  });
  return groupConsecutiveHours(matchingHours);
}

/** Returns 15 minutes before `windowStartMs`, or the start itself once that time has passed. */
export function getReminderMs(windowStartMs, nowMs) {
  const leadTimeMs = windowStartMs - REMINDER_LEAD_MS;
  return leadTimeMs > nowMs ? leadTimeMs : Math.max(windowStartMs, nowMs + MINUTE_MS);
}

/** Returns whether a provisional window starts before the prices that could replace it are due. */
export function isPremature({ isProvisional, startMs, deadlineDay }) {
  return isProvisional && startMs < getPublicationMs(deadlineDay - 1) + HOUR_MS;
}
