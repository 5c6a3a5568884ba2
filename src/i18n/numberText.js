import { PRICE_DECIMAL_COUNT } from '../domain/prices/difference.js';
import { roundDecimal } from '../domain/rounding.js';

export const MINUS_SIGN = '−';
const MAX_DECIMAL_COUNT = 6;

let decimalSeparator = '.';

/** Sets the separator of every formatted number. Each entry point calls it once. */
export function setDecimalSeparator(separator) {
  decimalSeparator = separator;
}

function localizeNumber(text) {
  return text.replace('.', decimalSeparator).replace('-', MINUS_SIGN);
}

export function formatDecimal(value, decimalCount) {
  return localizeNumber(roundDecimal(value, decimalCount).toFixed(decimalCount));
}

/** Formats `value` without trailing zeros, as a user would type it. Null gives an empty text. */
export function formatCompactNumber(value) {
  return value === null ? '' : localizeNumber(String(roundDecimal(value, MAX_DECIMAL_COUNT)));
}

export function formatPrice(priceCkWh) {
  return formatDecimal(priceCkWh, PRICE_DECIMAL_COUNT);
}

export function formatSignedDecimal(value, decimalCount = PRICE_DECIMAL_COUNT) {
  const text = formatDecimal(value, decimalCount);
  return roundDecimal(value, decimalCount) > 0 ? `+${text}` : text;
}

export function formatEnergy(energyKwh) {
  return formatDecimal(energyKwh, 1);
}

export function formatEuro(amountEur, decimalCount = 2) {
  const sign = roundDecimal(amountEur, decimalCount) < 0 ? MINUS_SIGN : '';
  return `${sign}€${formatDecimal(Math.abs(amountEur), decimalCount)}`;
}
