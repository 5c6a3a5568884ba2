import { MONDAY_TO_FRIDAY, MONDAY_TO_SUNDAY, SATURDAY } from '../time/calendar.js';
import { MINUTES_PER_HOUR } from '../time/units.js';

function definePeriod(rateId, days, startHour, endHour) {
  return {
    rateId,
    days,
    startMinute: startHour * MINUTES_PER_HOUR,
    endMinute: endHour * MINUTES_PER_HOUR,
  };
}

const ITALIAN_TEMPLATE = {
  id: 'italy',
  holidaysAsSunday: true,
  periods: [
    definePeriod('F1', MONDAY_TO_FRIDAY, 8, 19),
    definePeriod('F2', MONDAY_TO_FRIDAY, 7, 8),
    definePeriod('F2', MONDAY_TO_FRIDAY, 19, 23),
    definePeriod('F2', [SATURDAY], 7, 23),
  ],
};

export const SPANISH_TEMPLATE = {
  id: 'spain',
  holidaysAsSunday: true,
  periods: [
    definePeriod('P1', MONDAY_TO_FRIDAY, 10, 14),
    definePeriod('P1', MONDAY_TO_FRIDAY, 18, 22),
    definePeriod('P2', MONDAY_TO_FRIDAY, 8, 10),
    definePeriod('P2', MONDAY_TO_FRIDAY, 14, 18),
    definePeriod('P2', MONDAY_TO_FRIDAY, 22, 0),
  ],
};

/** Returns the period templates offered in a country. Their periods have no prices. */
export function listTemplates(countryCode) {
  const nightEndHour = countryCode === 'PT' ? 8 : 6;
  const dayNightTemplate = {
    id: 'dayNight',
    holidaysAsSunday: false,
    periods: [definePeriod('night', MONDAY_TO_SUNDAY, 22, nightEndHour)],
  };
  if (countryCode === 'IT') return [ITALIAN_TEMPLATE, dayNightTemplate];
  if (countryCode === 'ES') return [SPANISH_TEMPLATE, dayNightTemplate];
  return [dayNightTemplate];
}
