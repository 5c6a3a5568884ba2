import { computeReachablePct } from '../domain/devices/device.js';
import { summarizeSaving } from '../domain/devices/savings.js';
import { MINUTE_MS } from '../domain/time/units.js';
import { t } from './i18n.js';
import { formatEuro } from './numberText.js';
import { formatClockTime, formatDuration } from './timeText.js';

export function summarizeDevice(device) {
  if (device.kind === 'ev') {
    return t('devices.evSummary', {
      current: device.evCurrentPct,
      target: device.evTargetPct,
      time: formatClockTime(device.departureMinute),
    });
  }
  return t('devices.summary', {
    duration: formatDuration(device.runMin),
    time: formatClockTime(device.finishByMinute),
  });
}

export function formatSaving(suggestion, tariff) {
  if (suggestion.isCoveredBySolar) return t('devices.saving.solar');
  if (suggestion.isCostConstant) return t('devices.saving.constant', { context: tariff?.type });
  const { outcome, differenceEur, costEur } = summarizeSaving(suggestion);
  return t(`devices.saving.${outcome}`, { amount: formatEuro(differenceEur ?? costEur) });
}

/** Returns the title and detail of an `infeasible` suggestion. */
export function describeShortfall({ device, suggestion }, nowMs) {
  const title = t('devices.infeasible.title');
  if (device.kind !== 'ev') {
    return {
      title,
      detail: t('devices.infeasible.detail', { duration: formatDuration(suggestion.shortfallMin) }),
    };
  }
  const level = computeReachablePct(device, (suggestion.deadlineMs - nowMs) / MINUTE_MS);
  return {
    title: level === device.evTargetPct ? t('devices.infeasible.onlyNow') : title,
    detail: t('devices.infeasible.evDetail', {
      level,
      time: formatClockTime(device.departureMinute),
    }),
  };
}
