import { sum } from 'd3-array';

/**
 * @typedef {object} ConsumptionProfile
 * @property {string} shape A key of `SHAPE_WEIGHTS`, or `custom`.
 * @property {number[]} hourlyKwh Consumption in clock hours 0 to 23.
 */

/** Relative consumption by clock hour. `typical` is BDEW load profile H25, scaled to 8 kWh. */
export const SHAPE_WEIGHTS = {
  typical: [
    0.242, 0.209, 0.195, 0.192, 0.199, 0.222, 0.275, 0.307, 0.316, 0.325, 0.336, 0.367, 0.373,
    0.358, 0.345, 0.348, 0.376, 0.437, 0.491, 0.501, 0.472, 0.43, 0.379, 0.304,
  ],
  evening: [2, 2, 2, 2, 2, 2, 5, 6, 3, 2, 2, 2, 2, 2, 2, 2, 3, 6, 9, 10, 9, 7, 5, 3],
  daytime: [2, 2, 2, 2, 2, 2, 3, 5, 6, 7, 7, 8, 9, 8, 7, 7, 6, 6, 6, 6, 5, 4, 3, 2],
  overnight: [10, 10, 10, 10, 9, 6, 3, 3, 2, 2, 2, 2, 3, 2, 2, 2, 3, 4, 4, 4, 4, 3, 5, 9],
};

export const DEFAULT_CONSUMPTION_PROFILE = { shape: 'typical', hourlyKwh: SHAPE_WEIGHTS.typical };

/** Scales `weights` so that they sum to `dailyKwh`. */
export function scaleToDailyKwh(weights, dailyKwh) {
  const totalWeight = sum(weights);
  return weights.map((weight) => (weight / totalWeight) * dailyKwh);
}

/** Returns `hourlyKwh` with `deltaKwh` added to one hour, which stays at or above zero. */
export function adjustHourKwh(hourlyKwh, hourOfDay, deltaKwh) {
  return hourlyKwh.map((energyKwh, hour) =>
    hour === hourOfDay ? Math.max(0, energyKwh + deltaKwh) : energyKwh,
  );
}
