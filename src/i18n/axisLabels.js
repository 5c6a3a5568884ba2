// An axis label is `{ x, text, anchor?, isEmphasized? }`, with `x` as a fraction of the plot width.
import { layOutDayLabels, listHourTicks, listTicksAfterNow } from '../domain/charts/timeAxis.js';
import { getWeekday } from '../domain/time/calendar.js';
import { HOURS_PER_DAY } from '../domain/time/units.js';
import { t } from './i18n.js';
import { formatDate, formatTwoDigits, formatWeekday } from './timeText.js';

const DAYLIGHT_STEP_HOURS = 3;
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;
const MAX_WIDE_COLUMN_COUNT = 4;

function createHourLabel({ x, hourOfDay }) {
  return { x, text: formatTwoDigits(hourOfDay) };
}

/** The labels of a plain 24-hour axis. */
export const CLOCK_HOUR_LABELS = [6, 12, 18].map((hourOfDay) =>
  createHourLabel({ x: hourOfDay / HOURS_PER_DAY, hourOfDay }),
);

function getColumnCenter(index, columnCount) {
  return (index + 0.5) / columnCount;
}

export function listHourLabels(interval, zone) {
  return listHourTicks(interval, zone).map(createHourLabel);
}

export function listDaylightLabels(interval, zone) {
  return listHourTicks(interval, zone, DAYLIGHT_STEP_HOURS).map(createHourLabel);
}

export function listLabelsFromNow(interval, zone) {
  const nowLabel = { x: 0, text: t('time.title.now'), anchor: 'start' };
  return [nowLabel, ...listTicksAfterNow(interval, zone).map(createHourLabel)];
}

export function listDayLabels(nowX, midnightX) {
  return layOutDayLabels(nowX, midnightX).map(({ key, x, anchor }) => ({
    x,
    anchor,
    text: t(`time.title.${key}`),
    isEmphasized: key === 'now',
  }));
}

/** Labels one column per element of `days` (`{ epochDay }`). */
export function listWeekdayLabels(days) {
  return days.map(({ epochDay }, index) => ({
    x: getColumnCenter(index, days.length),
    text: formatWeekday(getWeekday(epochDay)),
  }));
}

/** Labels the first, middle and last of `days` (`{ epochDay }`), which fill `columnCount` columns. */
export function listDateLabels(days, columnCount = days.length) {
  const lastIndex = days.length - 1;
  const needsYear = days.length > MAX_DAY_COUNT_WITHOUT_YEAR;
  const hasMiddleLabel = !needsYear && days.length > MAX_WIDE_COLUMN_COUNT;
  const indexes = new Set([0, hasMiddleLabel ? Math.floor(lastIndex / 2) : 0, lastIndex]);
  return [...indexes].map((index) => {
    const text = formatDate(days[index].epochDay, needsYear ? 'withYear' : 'short');
    const isWiderThanColumn = columnCount > MAX_WIDE_COLUMN_COUNT;
    if (isWiderThanColumn && index === 0) return { x: 0, text, anchor: 'start' };
    if (isWiderThanColumn && index === lastIndex) return { x: 1, text, anchor: 'end' };
    return { x: getColumnCenter(index, columnCount), text };
  });
}
