import { MINUTES_PER_HOUR } from '../time/units.js';

/**
 * Clock times are minutes after local midnight. The `ev…` fields and `departureMinute` apply to
 * kind `ev`; `powerKw`, `runMin`, `earliestStartMinute` and `finishByMinute` to the other kinds.
 *
 * @typedef {object} Device
 * @property {string} id
 * @property {'washer' | 'dishwasher' | 'ev' | 'other'} kind
 * @property {string} name
 * @property {boolean} useSolar
 * @property {number | null} reminderDay `deadlineDay` of the suggestion that has a reminder.
 * @property {number} [powerKw] Mean power over the run.
 * @property {number} [runMin]
 * @property {number} [earliestStartMinute]
 * @property {number} [finishByMinute]
 * @property {number} [evBatteryKwh]
 * @property {number} [evCurrentPct]
 * @property {number} [evTargetPct]
 * @property {number} [evChargerKw]
 * @property {number} [departureMinute]
 */

export const DEVICE_DEFAULTS = {
  washer: { powerKw: 0.4, runMin: 150, earliestStartMinute: 7 * 60, finishByMinute: 22 * 60 },
  dishwasher: { powerKw: 0.25, runMin: 210, earliestStartMinute: 18 * 60, finishByMinute: 7 * 60 },
  ev: {
    evBatteryKwh: 60,
    evCurrentPct: 30,
    evTargetPct: 80,
    evChargerKw: 11,
    departureMinute: 7 * 60,
  },
  other: { powerKw: 1, runMin: 60, earliestStartMinute: 7 * 60, finishByMinute: 22 * 60 },
};

export const DEVICE_KINDS = Object.keys(DEVICE_DEFAULTS);

/** Returns the mean power, duration and energy of one run of `device`. */
export function getDeviceLoad(device) {
  if (device.kind !== 'ev') {
    const { powerKw, runMin } = device;
    return { powerKw, runMin, energyKwh: (powerKw * runMin) / MINUTES_PER_HOUR };
  }
  const energyKwh = (device.evBatteryKwh * (device.evTargetPct - device.evCurrentPct)) / 100;
  const runMin = Math.round((energyKwh / device.evChargerKw) * MINUTES_PER_HOUR);
  return { powerKw: device.evChargerKw, runMin: Math.max(1, runMin), energyKwh };
}

/** Returns the whole battery percentage that an EV reaches after charging for `chargeMin`. */
export function computeReachablePct(device, chargeMin) {
  const chargedKwh = (device.evChargerKw * chargeMin) / MINUTES_PER_HOUR;
  const levelPct = device.evCurrentPct + (chargedKwh * 100) / device.evBatteryKwh;
  return Math.min(device.evTargetPct, Math.floor(levelPct));
}
