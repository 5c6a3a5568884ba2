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

export function formatSaving(suggestion) {
  if (suggestion.isCoveredBySolar) return t('devices.saving.solar');
  if (suggestion.isCostConstant) return t('devices.saving.constant');
  const { outcome, differenceEur, costEur } = summarizeSaving(suggestion);
  return t(`devices.saving.${outcome}`, { amount: formatEuro(differenceEur ?? costEur) });
}

/** Explains an `infeasible` suggestion. */
export function formatShortfall({ device, suggestion }, nowMs) {
  if (device.kind !== 'ev')
    return t('devices.infeasible.detail', { duration: formatDuration(suggestion.shortfallMin) });
  return t('devices.infeasible.evDetail', {
    level: computeReachablePct(device, (suggestion.deadlineMs - nowMs) / MINUTE_MS),
    time: formatClockTime(device.departureMinute),
  });
}
