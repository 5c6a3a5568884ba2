import { findAlertRuns, listSummaryTimes } from '../../domain/notifications/rules.js';
import { findNextCheapWindow } from '../../domain/prices/cheapWindow.js';
import { listDayHours } from '../../domain/prices/hourlyPrices.js';
import { findTariffVersion } from '../../domain/tariffs/versions.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { getDayInterval } from '../../domain/time/zoneTime.js';
import {
  describeDailySummary,
  describePriceAlert,
  describeSolarGridAlert,
} from '../../i18n/notificationText.js';
import {
  selectCalendar,
  selectCheapWindows,
  selectCurrentTariff,
  selectHourlyPrices,
  selectZone,
} from '../selectors/priceSelectors.js';
import { selectIsRuleActive } from '../selectors/proSelectors.js';
import { selectSolarGridWindows } from '../selectors/solarSelectors.js';
import { planBestWindows } from './planBestWindows.js';

// iOS keeps 64 pending notifications.
const MAX_PENDING_COUNT = 60;
// Android can deliver an inexact alarm this late.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function selectTextContext(state) {
  return { tariff: selectCurrentTariff(state), zone: selectZone(state) };
}

function createNotification(kind, fireAtMs, path, text) {
  return { id: `${kind}-${fireAtMs}`, kind, fireAtMs, path, ...text };
}

function planDailySummaries(state) {
  if (!selectIsRuleActive(state, 'dailySummary')) return [];
  const zone = selectZone(state);
  const summaryTimes = listSummaryTimes(
    state.notificationRules.dailySummary,
    selectCalendar(state),
  );

  return summaryTimes.map(({ fireAtMs, coveredDay }) => {
    const searchStartMs = Math.max(fireAtMs, getDayInterval(coveredDay, zone).startMs);
    const text = describeDailySummary({
      dayHours: listDayHours(selectHourlyPrices(state), coveredDay, zone),
      cheapWindow: findNextCheapWindow(selectCheapWindows(state), searchStartMs),
      tariff: findTariffVersion(state.tariffs, coveredDay),
      coveredDay,
      zone,
      nowMs: fireAtMs,
    });
    return createNotification('dailySummary', fireAtMs, 'charts?view=forecast', text);
  });
}

function planPriceAlerts(state) {
  if (!selectIsRuleActive(state, 'priceAlert')) return [];
  const rule = state.notificationRules.priceAlert;
  return findAlertRuns(rule, selectHourlyPrices(state)).map((run) => {
    const text = describePriceAlert({ rule, run, ...selectTextContext(state) });
    return createNotification('priceAlert', run.startMs, 'charts?view=forecast', text);
  });
}

function planSolarGridAlerts(state) {
  if (!selectIsRuleActive(state, 'solarGrid')) return [];
  return selectSolarGridWindows(state).map((solarGridWindow) => {
    const text = describeSolarGridAlert({ solarGridWindow, ...selectTextContext(state) });
    return createNotification('solarGrid', solarGridWindow.startMs, 'solar', text);
  });
}

/**
 * Returns every notification that may be pending at `nowMs`, soonest first. That includes those
 * that have just fallen due, so that they are not cancelled before a late delivery.
 */
export function planNotifications(state, nowMs) {
  if (state.notificationPermission !== 'granted') return [];
  const currentState = { ...state, nowMs };
  return [
    ...planDailySummaries(currentState),
    ...planBestWindows(currentState),
    ...planPriceAlerts(currentState),
    ...planSolarGridAlerts(currentState),
  ]
    .filter(({ fireAtMs }) => fireAtMs >= nowMs - MAX_DELIVERY_DELAY_MS)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_PENDING_COUNT);
}
