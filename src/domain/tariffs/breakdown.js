import { PRICE_DECIMAL_COUNT } from '../prices/difference.js';
import { roundDecimal } from '../rounding.js';
import { getVatMultiplier } from './dayPricing.js';
import { ELECTRICITY_TAX_MULTIPLIER } from './regulated.js';

/** Splits a price on `tariff` into rounded parts that add up to the rounded total. */
export function splitTariffPrice(tariff, { spotCkWh, tariffCkWh }) {
  const spotFactor = tariff.type === 'spotIndexed' ? tariff.spotFactor : 1;
  const totalCkWh = roundDecimal(tariffCkWh, PRICE_DECIMAL_COUNT);
  const netCkWh = roundDecimal(tariffCkWh / getVatMultiplier(tariff), PRICE_DECIMAL_COUNT);
  const marketCkWh = roundDecimal(spotCkWh * spotFactor, PRICE_DECIMAL_COUNT);
  return { marketCkWh, feesCkWh: netCkWh - marketCkWh, vatCkWh: totalCkWh - netCkWh, totalCkWh };
}

/** Returns the markup at which a regulated `tariff`, now at `tariffCkWh`, gives the official price. */
export function solveRegulatedMarkup({ tariff, tariffCkWh, officialPreTaxCkWh }) {
  const estimatedPreTaxCkWh = tariffCkWh / getVatMultiplier(tariff) / ELECTRICITY_TAX_MULTIPLIER;
  return tariff.markupCkWh + officialPreTaxCkWh - estimatedPreTaxCkWh;
}
