import { formatIsoDate } from '../time/calendar.js';

/**
 * @typedef {object} Tariff
 * @property {'fixed' | 'timeOfUse' | 'spotIndexed' | 'regulated'} type
 * @property {string} validFrom `YYYY-MM-DD`. Lists of tariffs are sorted by it.
 * @property {number | null} energyCkWh Base rate of `fixed` and `timeOfUse`.
 * @property {number | null} markupCkWh Base rate of `spotIndexed`; the constant of `regulated`.
 * @property {number} spotFactor
 * @property {number} vatPct
 * @property {boolean} pricesIncludeVat
 * @property {boolean} holidaysAsSunday
 * @property {import('./periods.js').TariffPeriod[]} periods
 */

export const TARIFF_TYPES = ['fixed', 'timeOfUse', 'spotIndexed', 'regulated'];

/** Returns the base rate and each period's price, in c/kWh. */
export function listTypedRates(tariff) {
  return [
    tariff.energyCkWh ?? tariff.markupCkWh,
    ...tariff.periods.map((period) => period.priceCkWh),
  ];
}

/** Returns the version in force on `epochDay`, or null. The earliest also covers earlier days. */
export function findTariffVersion(tariffs, epochDay) {
  if (tariffs.length === 0) return null;
  const isoDate = formatIsoDate(epochDay);
  return tariffs.findLast((tariff) => tariff.validFrom <= isoDate) ?? tariffs[0];
}
