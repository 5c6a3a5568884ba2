import { CENTS_PER_EURO } from '../prices/cost.js';
import { roundDecimal } from '../rounding.js';
import { listTypedRates } from './versions.js';

const CONVERTED_DECIMAL_COUNT = 6;

function isProbablyInEuros(priceCkWh) {
  return priceCkWh > 0 && priceCkWh < 1;
}

function convertIfInEuros(priceCkWh) {
  if (!isProbablyInEuros(priceCkWh)) return priceCkWh;
  return roundDecimal(priceCkWh * CENTS_PER_EURO, CONVERTED_DECIMAL_COUNT);
}

/** Returns the first price of `tariff` that was probably typed in EUR/kWh, if any. */
export function findEuroAmount(tariff) {
  if (tariff.type === 'regulated') return undefined;
  return listTypedRates(tariff).find(isProbablyInEuros);
}

/** Returns `tariff` with every price that was probably typed in EUR/kWh converted to c/kWh. */
export function convertEuroAmounts(tariff) {
  return {
    ...tariff,
    energyCkWh: convertIfInEuros(tariff.energyCkWh),
    markupCkWh: convertIfInEuros(tariff.markupCkWh),
    periods: tariff.periods.map((period) => ({
      ...period,
      priceCkWh: convertIfInEuros(period.priceCkWh),
    })),
  };
}
