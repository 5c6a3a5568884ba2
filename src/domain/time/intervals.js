import { bisector, range } from 'd3-array';
import { HOUR_MS } from './units.js';

/**
 * @typedef {object} Interval
 * @property {number} startMs Inclusive.
 * @property {number} endMs Exclusive.
 */

const startBisector = bisector((record) => record.startMs);

export function containsInstant({ startMs, endMs }, instantMs) {
  return instantMs >= startMs && instantMs < endMs;
}

export function getOverlapMs(first, second) {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

export function getHourInterval(startMs) {
  return { startMs, endMs: startMs + HOUR_MS };
}

export function countHours({ startMs, endMs }) {
  return (endMs - startMs) / HOUR_MS;
}

export function listHourStarts({ startMs, endMs }) {
  return range(startMs, endMs, HOUR_MS);
}

/** Returns the `sortedRecords` whose `startMs` lies in the interval. */
export function sliceByInterval(sortedRecords, { startMs, endMs }) {
  return sortedRecords.slice(
    startBisector.left(sortedRecords, startMs),
    startBisector.left(sortedRecords, endMs),
  );
}

/** Returns the last of `sortedRecords` that starts at or before `instantMs`, if any. */
export function findLastStarted(sortedRecords, instantMs) {
  return sortedRecords[startBisector.right(sortedRecords, instantMs) - 1];
}

/** Returns the record of `sortedHours` that contains `instantMs`, or null. */
export function findHour(sortedHours, instantMs) {
  const hour = findLastStarted(sortedHours, instantMs);
  return hour && instantMs < hour.startMs + HOUR_MS ? hour : null;
}

/** Groups `sortedHours` into runs of consecutive hours: `[{ startMs, endMs, hours }]`. */
export function groupConsecutiveHours(sortedHours) {
  const runs = [];
  for (const hour of sortedHours) {
    const lastRun = runs.at(-1);
    if (lastRun?.endMs === hour.startMs) {
      lastRun.endMs += HOUR_MS;
      lastRun.hours.push(hour);
    } else {
      runs.push({ ...getHourInterval(hour.startMs), hours: [hour] });
    }
  }
  return runs;
}
