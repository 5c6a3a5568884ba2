import { range } from 'd3-array';
import { countMissingHours } from '../prices/refreshPolicy.js';
import { PRO_HISTORY_DAY_COUNT } from '../pro/entitlement.js';

const DAYS_PER_REQUEST = 14;

/**
 * Returns `[{ firstDay, lastDay }]`, newest first, covering each day of the past year that is
 * incomplete in `slots` and absent from the set `requestedDays`.
 */
export function planHistoryRequests({ slots, requestedDays, zone, today }) {
  const missingDays = range(today - PRO_HISTORY_DAY_COUNT, today)
    .reverse()
    .filter((day) => !requestedDays.has(day) && countMissingHours(slots, day, zone) > 0);

  const requests = [];
  for (const day of missingDays) {
    const lastRequest = requests.at(-1);
    if (lastRequest && lastRequest.lastDay - day < DAYS_PER_REQUEST) lastRequest.firstDay = day;
    else requests.push({ firstDay: day, lastDay: day });
  }
  return requests;
}
