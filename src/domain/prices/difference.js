import { roundDecimal } from '../rounding.js';

export const PRICE_DECIMAL_COUNT = 2;

function getDirection(differenceCkWh) {
  if (differenceCkWh === 0) return 'equal';
  return differenceCkWh > 0 ? 'above' : 'below';
}

/** Subtracts the rounded prices, so that the three displayed figures add up. */
export function computeDifference({ tariffCkWh, spotCkWh }, decimalCount = PRICE_DECIMAL_COUNT) {
  const differenceCkWh = roundDecimal(
    roundDecimal(tariffCkWh, decimalCount) - roundDecimal(spotCkWh, decimalCount),
    decimalCount,
  );
  return { differenceCkWh, direction: getDirection(differenceCkWh) };
}
