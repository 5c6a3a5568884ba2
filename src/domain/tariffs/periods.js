import { MONDAY_TO_SUNDAY } from '../time/calendar.js';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time/units.js';

/**
 * @typedef {object} TariffPeriod
 * @property {number[]} days Weekdays on which the period starts; Sunday is 0.
 * @property {number} startMinute Minutes after local midnight.
 * @property {number} endMinute Exclusive. At or before `startMinute`, it is on the next day.
 * @property {number} priceCkWh Replaces the tariff's base rate.
 * @property {string} [rateId] Periods with the same id share one price field in the editor.
 */

function getPreviousWeekday(weekday) {
  return (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the parts of `period` within one day, including the part carried over midnight. */
function listDaySpans(period, weekday, previousWeekday = getPreviousWeekday(weekday)) {
  const { days, startMinute, endMinute } = period;
  const crossesMidnight = endMinute <= startMinute;
  const spans = [];
  if (crossesMidnight && endMinute > 0 && days.includes(previousWeekday)) {
    spans.push({ startMinute: 0, endMinute, period });
  }
  if (days.includes(weekday)) {
    spans.push({ startMinute, endMinute: crossesMidnight ? MINUTES_PER_DAY : endMinute, period });
  }
  return spans;
}

/**
 * Partitions one day into `[{ startMinute, endMinute, period }]`; `period` is null at the base rate.
 * `previousWeekday` is needed only when a holiday breaks the weekday sequence.
 */
export function partitionDay(periods, weekday, previousWeekday) {
  const periodSpans = periods
    .flatMap((period) => listDaySpans(period, weekday, previousWeekday))
    .sort((first, second) => first.startMinute - second.startMinute);

  const spans = [];
  let coveredMinute = 0;
  function extendTo(endMinute, period) {
    if (endMinute <= coveredMinute) return;
    spans.push({ startMinute: coveredMinute, endMinute, period });
    coveredMinute = endMinute;
  }
  for (const span of periodSpans) {
    extendTo(span.startMinute, null);
    extendTo(span.endMinute, span.period);
  }
  extendTo(MINUTES_PER_DAY, null);
  return spans;
}

function hasOverlapOnWeekday(firstPeriod, secondPeriod, weekday) {
  const secondSpans = listDaySpans(secondPeriod, weekday);
  return listDaySpans(firstPeriod, weekday).some((first) =>
    secondSpans.some(
      (second) => first.startMinute < second.endMinute && second.startMinute < first.endMinute,
    ),
  );
}

/** Returns the first of `otherPeriods` that shares a minute with `period`, if any. */
export function findOverlappingPeriod(period, otherPeriods) {
  return otherPeriods.find((otherPeriod) =>
    MONDAY_TO_SUNDAY.some((weekday) => hasOverlapOnWeekday(period, otherPeriod, weekday)),
  );
}
