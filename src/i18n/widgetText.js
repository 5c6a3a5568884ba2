import { sum } from 'd3-array';
import { computeDifference } from '../domain/prices/difference.js';
import { getWeekday } from '../domain/time/calendar.js';
import { getEpochDay } from '../domain/time/zoneTime.js';
import { formatCheapWindowPrice, formatCheapWindowTitle } from './cheapWindowText.js';
import { t } from './i18n.js';
import { formatDecimal, formatEnergy, formatSignedDecimal } from './numberText.js';
import {
  formatDayInSentence,
  formatDayTitle,
  formatEndTime,
  formatTime,
  formatTimeRange,
  formatWeekday,
} from './timeText.js';

const DECIMAL_COUNT = 1;
const COLOR_NAME_BY_DIRECTION = { above: 'expensive', below: 'cheap', equal: 'secondary' };

function describeTariff(price, tariff) {
  if (!tariff) {
    return {
      tariffText: t('now.addTariff.title'),
      differenceText: '',
      differenceColor: 'secondary',
    };
  }
  const { differenceCkWh, direction } = computeDifference(price, DECIMAL_COUNT);
  return {
    tariffText: t('widgets.youPay', {
      context: tariff.type,
      price: formatDecimal(price.tariffCkWh, DECIMAL_COUNT),
    }),
    differenceText: formatSignedDecimal(differenceCkWh, DECIMAL_COUNT),
    differenceColor: COLOR_NAME_BY_DIRECTION[direction],
  };
}

export function describeWidgetPrice({ price, tariff, zone }) {
  const values = {
    tier: t(`tiers.${price.tier}`),
    hour: formatTime(price.startMs, zone),
    price: formatDecimal(price.spotCkWh, DECIMAL_COUNT),
  };
  return {
    headline: t('widgets.headline', values),
    hourText: values.hour,
    priceText: values.price,
    unitText: t('units.centsPerKwh'),
    lockScreenTitle: t('widgets.lockScreenTitle', values),
    inlineText: t('widgets.inline', values),
    ...describeTariff(price, tariff),
  };
}

function describeWindowLines({ cheapWindow, tariff, zone, nowMs }) {
  if (!cheapWindow) {
    return {
      windowLabel: t('widgets.noWindowLabel'),
      windowText: t('widgets.noWindowText'),
      windowDetail: t('cheapWindow.noneDetail'),
      lockScreenDetail: t('cheapWindow.none'),
    };
  }
  const price = formatCheapWindowPrice({ cheapWindow, tariff, nowMs }, DECIMAL_COUNT);
  if (cheapWindow.startMs <= nowMs) {
    const time = formatEndTime(cheapWindow.endMs, { zone, nowMs });
    return {
      windowLabel: t('widgets.cheapNow'),
      windowText: t('time.until', { time }),
      windowDetail: t('widgets.windowDetail', { day: t('time.title.now'), price }),
      lockScreenDetail: t('widgets.cheapUntil', { time }),
    };
  }
  const today = getEpochDay(nowMs, zone);
  const startDay = getEpochDay(cheapWindow.startMs, zone);
  const range = formatTimeRange(cheapWindow, zone);
  const weekday = formatWeekday(getWeekday(startDay));
  return {
    windowLabel: t('widgets.cheapWhen', { when: formatDayInSentence(startDay, today) }),
    windowText: range,
    windowDetail: t('widgets.windowDetail', { day: formatDayTitle(startDay, today), price }),
    lockScreenDetail: t('widgets.cheapWhen', {
      when: startDay === today ? range : t('time.dayAndTime', { day: weekday, time: range }),
    }),
  };
}

export function describeWidgetWindow(inputs) {
  return { windowTitle: formatCheapWindowTitle(inputs), ...describeWindowLines(inputs) };
}

export function describeSolarDayWidget({ totalKwh, isTypical }) {
  return {
    title: t('widgets.solarDay'),
    valueText: formatEnergy(totalKwh),
    unitText: t('units.kwh'),
    note: isTypical ? t('solar.typical') : '',
  };
}

export function describeSolarWeekWidget(solarDays) {
  const firstTypicalDay = solarDays.find((day) => day.isTypical);
  return {
    title: t('widgets.solarWeek'),
    valueText: formatDecimal(
      sum(solarDays, (day) => day.totalKwh),
      0,
    ),
    unitText: t('units.kwh'),
    note: firstTypicalDay
      ? t('widgets.typicalFrom', { weekday: formatWeekday(getWeekday(firstTypicalDay.epochDay)) })
      : '',
  };
}
