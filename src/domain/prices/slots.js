import { findLastStarted } from '../time/intervals.js';
import { HOUR_MS, MINUTE_MS } from '../time/units.js';

/**
 * One market price at its published resolution. Lists of slots are sorted by `startMs`.
 *
 * @typedef {object} PriceSlot
 * @property {number} startMs
 * @property {15 | 60} resolutionMin
 * @property {number} priceEurMwh
 */

const EUR_MWH_PER_CKWH = 10;

/** Returns the market price in c/kWh at `instantMs`, or null if no slot covers it. */
export function findSpotCkWh(slots, instantMs) {
  const slot = findLastStarted(slots, instantMs);
  const isCovered = slot && instantMs < slot.startMs + slot.resolutionMin * MINUTE_MS;
  return isCovered ? slot.priceEurMwh / EUR_MWH_PER_CKWH : null;
}

/** Returns `[{ startMs, spotCkWh }]`: the mean of the slots of each hour that has any. */
export function averageSlotsByHour(slots) {
  const totals = [];
  let total = null;
  for (const { startMs, priceEurMwh } of slots) {
    const hourStartMs = startMs - (startMs % HOUR_MS);
    if (total?.startMs !== hourStartMs) {
      total = { startMs: hourStartMs, sumEurMwh: 0, slotCount: 0 };
      totals.push(total);
    }
    total.sumEurMwh += priceEurMwh;
    total.slotCount += 1;
  }
  return totals.map(({ startMs, sumEurMwh, slotCount }) => ({
    startMs,
    spotCkWh: sumEurMwh / slotCount / EUR_MWH_PER_CKWH,
  }));
}
