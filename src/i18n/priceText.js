import { getHourInterval } from '../domain/time/intervals.js';
import { t } from './i18n.js';
import { formatPrice } from './numberText.js';
import { formatDate, formatIntervalTitle } from './timeText.js';

/** Returns "market 10.92 c/kWh, you pay 31.44 c/kWh", omitting a missing tariff price. */
function describePrices({ spotCkWh, tariffCkWh }) {
  const marketText = t('prices.marketPhrase', { price: formatPrice(spotCkWh) });
  if (tariffCkWh === null) return marketText;
  return `${marketText}, ${t('prices.tariffPhrase', { price: formatPrice(tariffCkWh) })}`;
}

/** Returns the screen reader text of one hour. */
export function describeHourlyPrice(hour, calendar) {
  const title = formatIntervalTitle(getHourInterval(hour.startMs), calendar);
  return `${title}, ${t(`tiers.${hour.tier}`)}, ${describePrices(hour)}`;
}

export function describeDailyAverage({ epochDay, spotCkWh, tariffCkWh }) {
  const parts = [formatDate(epochDay, 'withWeekday')];
  parts.push(
    spotCkWh === null
      ? t('prices.none')
      : t('statistics.dayMarket', { price: formatPrice(spotCkWh) }),
  );
  if (tariffCkWh !== null)
    parts.push(t('statistics.dayTariff', { price: formatPrice(tariffCkWh) }));
  return parts.join(' · ');
}
