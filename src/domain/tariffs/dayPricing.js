import { mean } from 'd3-array';
import { findHour } from '../time/intervals.js';
import { averageRateCkWh, buildRateIntervals } from './rateIntervals.js';
import { ELECTRICITY_TAX_MULTIPLIER, estimatePreTaxCkWh } from './regulated.js';
import { findTariffVersion } from './versions.js';

export function getVatMultiplier(tariff) {
  return 1 + tariff.vatPct / 100;
}

/** The formula of `fixed`, `timeOfUse` and `spotIndexed` tariffs. */
function computeContractCkWh(tariff, rateCkWh, spotCkWh) {
  const vatMultiplier = getVatMultiplier(tariff);
  const grossRateCkWh = tariff.pricesIncludeVat ? rateCkWh : rateCkWh * vatMultiplier;
  if (tariff.type !== 'spotIndexed') return grossRateCkWh;
  if (spotCkWh === null) return null;
  return grossRateCkWh + tariff.spotFactor * spotCkWh * vatMultiplier;
}

/**
 * Prepares the tariff version in force on `epochDay`, whose hourly market prices are `dayHours`.
 *
 * `getTariffCkWh(interval, spotCkWh)` returns the price including VAT for an interval within one
 * hour. It is null without a tariff, or when the tariff needs a `spotCkWh` that is null.
 */
export function createDayPricing({ tariffs, zone, epochDay, dayHours }) {
  const tariff = findTariffVersion(tariffs, epochDay);
  if (!tariff) return { rateIntervals: [], getTariffCkWh: () => null };
  const rateIntervals = buildRateIntervals(tariff, epochDay, zone);
  const dailyMeanSpotCkWh = mean(dayHours, (hour) => hour.spotCkWh);

  function getContractCkWh(interval, spotCkWh) {
    return computeContractCkWh(tariff, averageRateCkWh(rateIntervals, interval), spotCkWh);
  }

  function getRegulatedCkWh(interval, spotCkWh) {
    if (spotCkWh === null) return null;
    if (!zone.hasRegulatedTariff) return spotCkWh * getVatMultiplier(tariff);
    const preTaxCkWh = estimatePreTaxCkWh({
      spotCkWh: findHour(dayHours, interval.startMs).spotCkWh,
      dailyMeanSpotCkWh,
      tollCkWh: averageRateCkWh(rateIntervals, interval),
      markupCkWh: tariff.markupCkWh,
    });
    return preTaxCkWh * ELECTRICITY_TAX_MULTIPLIER * getVatMultiplier(tariff);
  }

  return {
    rateIntervals,
    getTariffCkWh: tariff.type === 'regulated' ? getRegulatedCkWh : getContractCkWh,
  };
}
