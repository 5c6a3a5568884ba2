// Android can deliver an hour late, so these texts give clock times and never "in 15 minutes".
import { averagePrices, summarizeMarket } from '../domain/prices/hourlyPrices.js';
import { getEpochDay } from '../domain/time/zoneTime.js';
import { formatCheapWindowPrice, formatWindowPrice } from './cheapWindowText.js';
import { t } from './i18n.js';
import { formatCompactNumber, formatEnergy, formatEuro, formatPrice } from './numberText.js';
import { formatDayInSentence, formatEndTime, formatTime, formatTimeRange } from './timeText.js';

function formatSummaryWindow({ cheapWindow, tariff, zone, nowMs }) {
  if (!cheapWindow) return t('push.summary.noWindow');
  const price = formatCheapWindowPrice({ cheapWindow, tariff, nowMs });
  if (cheapWindow.startMs <= nowMs) {
    return t('push.summary.windowInProgress', {
      time: formatEndTime(cheapWindow.endMs, { zone, nowMs }),
      price,
    });
  }
  const day = formatDayInSentence(getEpochDay(cheapWindow.startMs, zone), getEpochDay(nowMs, zone));
  return t('push.summary.window', { day, range: formatTimeRange(cheapWindow, zone), price });
}

/** `nowMs` is the time at which the summary is delivered. */
export function describeDailySummary({ dayHours, cheapWindow, tariff, coveredDay, zone, nowMs }) {
  const title = t('push.summary.title', {
    day: formatDayInSentence(coveredDay, getEpochDay(nowMs, zone)),
  });
  if (dayHours.length === 0) return { title, body: t('push.summary.notLoaded') };

  const { lowestHour, highestHour, meanSpotCkWh } = summarizeMarket(dayHours);
  const body = t('push.summary.body', {
    low: formatPrice(lowestHour.spotCkWh),
    high: formatPrice(highestHour.spotCkWh),
    average: formatPrice(meanSpotCkWh),
    window: formatSummaryWindow({ cheapWindow, tariff, zone, nowMs }),
  });
  return { title, body };
}

export function describeBestWindow({ device, suggestion, tariff, zone }) {
  const body = t('push.bestWindow', {
    context: tariff?.type,
    range: formatTimeRange(suggestion, zone),
    cost: formatEuro(suggestion.costEur),
  });
  return {
    title: device.name,
    body: suggestion.isProvisional ? t('push.provisional', { text: body }) : body,
  };
}

export function describePriceAlert({ rule, run, tariff, zone }) {
  return {
    title: formatAlertCondition(rule),
    body: t('push.priceAlert', {
      start: formatTime(run.startMs, zone),
      end: formatEndTime(run.endMs, { zone, nowMs: run.startMs }),
      price: formatWindowPrice(averagePrices(run.hours), tariff),
    }),
  };
}

export function formatAlertCondition({ direction, thresholdCkWh }) {
  return t(`notifications.priceAlert.condition.${direction}`, {
    threshold: formatCompactNumber(thresholdCkWh),
  });
}

export function describeSolarGridAlert({ solarGridWindow, tariff, zone }) {
  return {
    title: t('solar.window.title', { range: formatTimeRange(solarGridWindow, zone) }),
    body: t('push.solarGrid', {
      energy: formatEnergy(solarGridWindow.predictedKwh),
      price: formatWindowPrice(solarGridWindow, tariff),
    }),
  };
}
