// Estimate of Spain's regulated tariff (PVPC). docs/calculations.md gives the method and its error.
import { getDateParts } from '../time/calendar.js';
import { SPANISH_TEMPLATE } from './templates.js';

export const DEFAULT_REGULATED_MARKUP_CKWH = 9.5;
export const ELECTRICITY_TAX_MULTIPLIER = 1.05113;

const GRID_LOSS_FACTOR = 1.17;
const FUTURES_SHARE = 0.55;

// Tolls with charges in c/kWh, by the first year in which they apply.
const TOLLS = [
  { firstYear: -Infinity, P1: 9.7553, P2: 2.9267, P3: 0.3292 },
  { firstYear: 2027, P1: 9.2542, P2: 2.7513, P3: 0.315 },
];

/** Returns the tolls in force on `epochDay` as a rate schedule. */
export function getTollSchedule(epochDay) {
  const { year } = getDateParts(epochDay);
  const tolls = TOLLS.findLast(({ firstYear }) => firstYear <= year);
  return {
    baseRateCkWh: tolls.P3,
    holidaysAsSunday: true,
    periods: SPANISH_TEMPLATE.periods.map((period) => ({
      ...period,
      priceCkWh: tolls[period.rateId],
    })),
  };
}

export function estimatePreTaxCkWh({ spotCkWh, dailyMeanSpotCkWh, tollCkWh, markupCkWh }) {
  return GRID_LOSS_FACTOR * (spotCkWh - FUTURES_SHARE * dailyMeanSpotCkWh) + tollCkWh + markupCkWh;
}
