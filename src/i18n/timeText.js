import { getDateParts, getWeekday } from '../domain/time/calendar.js';
import {
  DAY_MS,
  HOURS_PER_DAY,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '../domain/time/units.js';
import {
  getDayInterval,
  getEpochDay,
  getHourOfDay,
  getMinuteOfDay,
} from '../domain/time/zoneTime.js';
import { t } from './i18n.js';

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function formatClockTime(minuteOfDay) {
  const hours = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${formatTwoDigits(hours)}:${formatTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

export function formatClockRange(startMinute, endMinute) {
  return `${formatClockTime(startMinute)}–${formatClockTime(endMinute)}`;
}

export function formatTime(instantMs, zone) {
  return formatClockTime(getMinuteOfDay(instantMs, zone));
}

/** Returns "23:00–07:00", or "23:00–Mon 07:00" for a day or longer. */
export function formatTimeRange({ startMs, endMs }, zone) {
  // Counting on from the last minute keeps the hour before a clock change one hour long.
  const endTime = formatClockTime((getMinuteOfDay(endMs - MINUTE_MS, zone) + 1) % MINUTES_PER_DAY);
  const endDay =
    endMs - startMs < DAY_MS ? '' : `${formatWeekday(getWeekday(getEpochDay(endMs, zone)))} `;
  return `${formatTime(startMs, zone)}–${endDay}${endTime}`;
}

/** Returns for example "18:00–20:00". */
export function formatClockHours(startHour, endHour) {
  return formatClockRange(startHour * MINUTES_PER_HOUR, endHour * MINUTES_PER_HOUR);
}

/** Formats whole hours within one day, for example "21–24". */
export function formatHourRange({ startMs, endMs }, zone) {
  const endHour = getHourOfDay(endMs, zone) || HOURS_PER_DAY;
  return `${formatTwoDigits(getHourOfDay(startMs, zone))}–${formatTwoDigits(endHour)}`;
}

export function formatWeekday(weekday) {
  return t(`time.weekdays.${weekday}`);
}

/** `style` is `short` (8 Jan), `withWeekday` (Fri 8 Jan) or `withYear` (8 Jan 2027). */
export function formatDate(epochDay, style) {
  const { year, month, dayOfMonth } = getDateParts(epochDay);
  return t(`time.date.${style}`, {
    weekday: formatWeekday(getWeekday(epochDay)),
    day: dayOfMonth,
    month: t(`time.months.${month - 1}`),
    year,
  });
}

function formatRelativeDay(epochDay, today, keyPrefix) {
  const key = RELATIVE_DAY_KEYS.get(epochDay - today);
  return key ? t(`${keyPrefix}.${key}`) : formatDate(epochDay, 'withWeekday');
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDayTitle(epochDay, today) {
  return formatRelativeDay(epochDay, today, 'time.title');
}

/** Returns "today", "tomorrow", "yesterday" or the date, for use within a sentence. */
export function formatDayInSentence(epochDay, today) {
  return formatRelativeDay(epochDay, today, 'time.inSentence');
}

function prefixOtherDay(time, instantMs, { zone, today }) {
  const epochDay = getEpochDay(instantMs, zone);
  return epochDay === today
    ? time
    : t('time.dayAndTime', { day: formatDayInSentence(epochDay, today), time });
}

/** Returns "13:20" on `calendar.today`, otherwise for example "yesterday 13:20". */
export function formatTimeWithDay(instantMs, calendar) {
  return prefixOtherDay(formatTime(instantMs, calendar.zone), instantMs, calendar);
}

export function formatRangeWithDay(interval, calendar) {
  return prefixOtherDay(formatTimeRange(interval, calendar.zone), interval.startMs, calendar);
}

/** Formats the end of an interval as seen at `nowMs`. The coming midnight needs no day. */
export function formatEndTime(endMs, { zone, nowMs }) {
  const today = getEpochDay(nowMs, zone);
  if (endMs === getDayInterval(today, zone).endMs) return t('time.midnight');
  return formatTimeWithDay(endMs, { zone, today });
}

/** Returns for example "Tomorrow 13:00–14:00". */
export function formatIntervalTitle(interval, { zone, today }) {
  return t('time.dayAndTime', {
    day: formatDayTitle(getEpochDay(interval.startMs, zone), today),
    time: formatTimeRange(interval, zone),
  });
}

export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
}
