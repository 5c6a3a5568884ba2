import { PRICE_DECIMAL_COUNT } from '../domain/prices/difference.js';
import { HOUR_MS, MINUTE_MS, MINUTES_PER_HOUR } from '../domain/time/units.js';
import { getEpochDay } from '../domain/time/zoneTime.js';
import { t } from './i18n.js';
import { formatDecimal } from './numberText.js';
import { formatDayTitle, formatDuration, formatEndTime, formatTimeRange } from './timeText.js';

/** Returns "you pay 24.50 c/kWh", or the market price if `tariff` is null. */
export function formatWindowPrice(
  { tariffCkWh, spotCkWh },
  tariff,
  decimalCount = PRICE_DECIMAL_COUNT,
) {
  if (!tariff) return t('prices.marketPhrase', { price: formatDecimal(spotCkWh, decimalCount) });
  return t('prices.tariffPhrase', {
    context: tariff.type,
    price: formatDecimal(tariffCkWh, decimalCount),
  });
}

export function formatCheapWindowPrice({ cheapWindow, tariff, nowMs }, decimalCount) {
  if (tariff?.type === 'fixed') return t('cheapWindow.samePrice');
  const price = formatWindowPrice(cheapWindow, tariff, decimalCount);
  const isInProgress = cheapWindow.startMs <= nowMs;
  const spansSeveralPrices = tariff?.type !== 'timeOfUse' && cheapWindow.endMs - nowMs > HOUR_MS;
  // Without the label, the mean of a window in progress would read as the current price.
  return isInProgress && spansSeveralPrices ? t('cheapWindow.meanPrice', { price }) : price;
}

export function formatCheapWindowTitle({ cheapWindow, zone, nowMs }) {
  if (!cheapWindow) return t('cheapWindow.none');
  if (cheapWindow.startMs <= nowMs) {
    return t('cheapWindow.inProgress', { time: formatEndTime(cheapWindow.endMs, { zone, nowMs }) });
  }
  return t('cheapWindow.next', { range: formatTimeRange(cheapWindow, zone) });
}

/** Formats a delay to the minute below two hours, and to the nearest hour above. */
function formatCountdown(delayMs) {
  if (delayMs < 2 * HOUR_MS) return formatDuration(delayMs / MINUTE_MS);
  return formatDuration(Math.round(delayMs / HOUR_MS) * MINUTES_PER_HOUR);
}

export function formatCheapWindowDetail({ cheapWindow, tariff, zone, nowMs }) {
  if (!cheapWindow) return t('cheapWindow.noneDetail');
  const price = formatCheapWindowPrice({ cheapWindow, tariff, nowMs });
  if (cheapWindow.startMs <= nowMs) {
    return t('cheapWindow.inProgressDetail', {
      duration: formatCountdown(cheapWindow.endMs - nowMs),
      price,
    });
  }
  return t('cheapWindow.nextDetail', {
    day: formatDayTitle(getEpochDay(cheapWindow.startMs, zone), getEpochDay(nowMs, zone)),
    duration: formatCountdown(cheapWindow.startMs - nowMs),
    price,
  });
}
