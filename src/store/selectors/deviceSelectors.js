import { createSelector, createStructuredSelector } from 'reselect';
import { findCheapestWindow } from '../../domain/devices/findCheapestWindow.js';
import { selectNowMs, selectSlots, selectTariffs, selectZone } from './priceSelectors.js';
import { selectSolarHours } from './solarSelectors.js';

export const selectPlanningInputs = createStructuredSelector({
  slots: selectSlots,
  zone: selectZone,
  tariffs: selectTariffs,
  solarHours: selectSolarHours,
  nowMs: selectNowMs,
});

export function planDevice(device, planningInputs) {
  const suggestion = findCheapestWindow({ device, ...planningInputs });
  return {
    device,
    suggestion,
    hasReminder: device.reminderDay === suggestion.deadlineDay,
    // One id per allowed interval, shared by the reminder and the best-window rule.
    notificationId: `bestWindow-${device.id}-${suggestion.deadlineMs}`,
  };
}

export const selectDevicePlans = createSelector(
  [(state) => state.devices, selectPlanningInputs],
  (devices, planningInputs) => devices.map((device) => planDevice(device, planningInputs)),
);

export function selectDevicePlan(state, deviceId) {
  return selectDevicePlans(state).find((plan) => plan.device.id === deviceId);
}
