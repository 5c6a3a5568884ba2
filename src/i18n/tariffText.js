import { extent } from 'd3-array';
import { listTypedRates } from '../domain/tariffs/versions.js';
import { MONDAY_TO_SUNDAY } from '../domain/time/calendar.js';
import { t } from './i18n.js';
import { formatCompactNumber } from './numberText.js';
import { formatClockRange, formatWeekday } from './timeText.js';

const MIN_DAY_RANGE_LENGTH = 3;

function formatWeekdays(days) {
  if (days.length === MONDAY_TO_SUNDAY.length) return t('tariff.period.everyDay');
  const names = MONDAY_TO_SUNDAY.filter((weekday) => days.includes(weekday)).map(formatWeekday);
  const [firstIndex, lastIndex] = extent(days, (weekday) => MONDAY_TO_SUNDAY.indexOf(weekday));
  const isRange = lastIndex - firstIndex + 1 === days.length && days.length >= MIN_DAY_RANGE_LENGTH;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** Returns for example "Mon–Fri 08:00–19:00". */
export function formatPeriod({ days, startMinute, endMinute }) {
  const isWholeDay = startMinute === 0 && endMinute === 0;
  const time = isWholeDay ? t('tariff.period.allDay') : formatClockRange(startMinute, endMinute);
  return t('time.dayAndTime', { day: formatWeekdays(days), time });
}

export function formatRateName(rateId) {
  const [, rateNumber] = rateId.split('custom');
  return rateNumber ? t('tariff.rates.custom', { rateNumber }) : t(`tariff.rates.${rateId}`);
}

/** Names the base rate after the template that `periods` came from, if any. */
export function formatBaseRateName(periods) {
  return t('tariff.rates.base', { context: periods[0]?.rateId });
}

export function summarizeTariff(tariff) {
  const distinctExtremes = [...new Set(extent(listTypedRates(tariff)))];
  const isNet = !tariff.pricesIncludeVat && tariff.type !== 'regulated';
  const summary = t(`tariff.types.${tariff.type}.summary`, {
    rates: distinctExtremes.map(formatCompactNumber).join('–'),
  });
  return isNet ? t('tariff.plusVat', { summary }) : summary;
}
