// Positions are fractions of the plot width, shared by the app's charts and the widgets.
import { listHourStarts } from '../time/intervals.js';
import { getHourOfDay } from '../time/zoneTime.js';

// Label widths at the narrowest supported plot (about 215 points).
const NOW_LABEL_WIDTH = 0.14;
const TODAY_LABEL_WIDTH = 0.165;
const TICK_LABEL_WIDTH = 0.07;
const LABEL_GAP = 0.015;

export function getTimeFraction(instantMs, { startMs, endMs }) {
  return (instantMs - startMs) / (endMs - startMs);
}

/** Returns `[{ x, hourOfDay }]` for the interior clock hours divisible by `stepHours`. */
export function listHourTicks(interval, zone, stepHours = 6) {
  return listHourStarts(interval)
    .slice(1)
    .map((startMs) => ({
      x: getTimeFraction(startMs, interval),
      hourOfDay: getHourOfDay(startMs, zone),
    }))
    .filter((tick) => tick.hourOfDay % stepHours === 0);
}

/** Returns the ticks of an axis that begins with a "Now" label. */
export function listTicksAfterNow(interval, zone) {
  return listHourTicks(interval, zone).filter(
    (tick) => tick.x > NOW_LABEL_WIDTH + TICK_LABEL_WIDTH / 2,
  );
}

/** Positions the Today, Now and Tomorrow labels as `[{ key, x, anchor }]` so that none overlap. */
export function layOutDayLabels(nowX, midnightX) {
  const halfWidth = NOW_LABEL_WIDTH / 2;
  const nowLabelX = Math.min(Math.max(nowX, halfWidth), midnightX - halfWidth);
  const fitsBeforeNow = nowLabelX - halfWidth >= TODAY_LABEL_WIDTH;
  const todayPosition = fitsBeforeNow
    ? { x: 0, anchor: 'start' }
    : { x: midnightX - LABEL_GAP, anchor: 'end' };
  return [
    { key: 'today', ...todayPosition },
    { key: 'now', x: nowLabelX, anchor: 'middle' },
    { key: 'tomorrow', x: midnightX + LABEL_GAP, anchor: 'start' },
  ];
}
