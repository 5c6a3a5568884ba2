import { createEpochDay, formatIsoDate, getDateParts, getWeekday } from '../time/calendar.js';
import { DAYS_PER_WEEK } from '../time/units.js';

// The holidays (MM-DD) that each country's rate bands bill as Sundays.
const FIXED_HOLIDAYS_BY_COUNTRY = {
  IT: ['01-01', '01-06', '04-25', '05-01', '06-02', '08-15', '11-01', '12-08', '12-25', '12-26'],
  ES: ['01-01', '01-06', '05-01', '08-15', '10-12', '11-01', '12-06', '12-08', '12-25'],
};

/** Gauss's Easter algorithm with the constants for the years 1900 to 2199. */
function getEasterSunday(year) {
  const moonOffsetDays = (19 * (year % 19) + 24) % 30;
  const correctionDays = moonOffsetDays >= 28 ? 1 : 0;
  const paschalFullMoon = createEpochDay(year, 3, 21) + moonOffsetDays - correctionDays;
  return paschalFullMoon + DAYS_PER_WEEK - getWeekday(paschalFullMoon);
}

export function hasHolidayCalendar(countryCode) {
  return countryCode in FIXED_HOLIDAYS_BY_COUNTRY;
}

export function isHoliday(epochDay, countryCode) {
  if (!hasHolidayCalendar(countryCode)) return false;
  const monthAndDay = formatIsoDate(epochDay).slice('YYYY-'.length);
  if (FIXED_HOLIDAYS_BY_COUNTRY[countryCode].includes(monthAndDay)) return true;
  return countryCode === 'IT' && epochDay === getEasterSunday(getDateParts(epochDay).year) + 1;
}
