import { ceilToStep, QUARTER_HOUR_MS } from '../time/units.js';
import { getEpochDay, getInstantMs } from '../time/zoneTime.js';

function getDailyLimits(device) {
  // An EV may charge at any time from one departure to the next.
  if (device.kind === 'ev')
    return { startMinute: device.departureMinute, endMinute: device.departureMinute };
  return { startMinute: device.earliestStartMinute, endMinute: device.finishByMinute };
}

/**
 * Returns the interval from the first candidate start to the deadline: the occurrence of the
 * device's limits that is open at `nowMs`, or the next if none is open or `runMs` no longer fits.
 */
export function findAllowedInterval({ device, zone, nowMs, runMs }) {
  const { startMinute, endMinute } = getDailyLimits(device);
  const endDayOffset = endMinute <= startMinute ? 1 : 0;
  const today = getEpochDay(nowMs, zone);

  const [nearest, following] = [today - 1, today, today + 1]
    .map((startDay) => {
      const openingMs = getInstantMs(startDay, startMinute, zone);
      return {
        isOpen: openingMs <= nowMs,
        startMs: ceilToStep(Math.max(openingMs, nowMs), QUARTER_HOUR_MS),
        endMs: getInstantMs(startDay + endDayOffset, endMinute, zone),
      };
    })
    .filter((occurrence) => occurrence.endMs > nowMs);

  const isTooLate = nearest.isOpen && nearest.startMs + runMs > nearest.endMs;
  return isTooLate && device.kind !== 'ev' ? following : nearest;
}
