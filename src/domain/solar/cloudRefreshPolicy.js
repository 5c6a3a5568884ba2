import { HOUR_MS } from '../time/units.js';
import { getEpochDay, getHourOfDay } from '../time/zoneTime.js';

// The zone's solar forecast for a day is due by 18:00 on the day before.
const PUBLICATION_HOUR = 18;
const MIN_REQUEST_INTERVAL_MS = HOUR_MS;

/** Returns whether `cloudForecast` (nullable) lacks a day that should be published by `nowMs`. */
export function isCloudCoverDue(cloudForecast, zone, nowMs) {
  if (!cloudForecast) return true;
  if (Math.abs(nowMs - cloudForecast.fetchedAtMs) < MIN_REQUEST_INTERVAL_MS) return false;
  const today = getEpochDay(nowMs, zone);
  const newestPublishedDay = getHourOfDay(nowMs, zone) >= PUBLICATION_HOUR ? today + 1 : today;
  return !cloudForecast.days.some((day) => day.epochDay === newestPublishedDay && !day.isTypical);
}
