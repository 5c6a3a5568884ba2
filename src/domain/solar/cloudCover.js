import { max, mean, range, sum } from 'd3-array';
import { countMissingHours } from '../prices/refreshPolicy.js';
import { listHourStarts, sliceByInterval } from '../time/intervals.js';
import { MINUTES_PER_HOUR } from '../time/units.js';
import { getDayInterval } from '../time/zoneTime.js';
import { computeClearSkyFactor } from './clearSky.js';

/**
 * @typedef {object} CloudDay
 * @property {number} epochDay
 * @property {number} cloudPct
 * @property {boolean} isTypical True if `cloudPct` is a recent mean or a default, not a forecast.
 */

export const PAST_DAY_COUNT = 30;
export const FORECAST_DAY_COUNT = 7;
export const DEFAULT_CLOUD_PCT = 50;
/** Share of the clear-sky yield that is lost at 100% cloud cover. */
export const OVERCAST_LOSS = 0.75;

const MIN_SAMPLE_DAY_COUNT = 7;
const TYPICAL_SAMPLE_DAY_COUNT = 14;
const REFERENCE_PANEL = { tiltDeg: 30, azimuthDeg: 180 };

/** Returns the days that a `WeatherSource` reports. */
export function listCloudCoverDays(today) {
  return range(today - PAST_DAY_COUNT, today + FORECAST_DAY_COUNT);
}

/** Maps each complete day with production to its zone energy per unit of clear-sky yield. */
function computeYieldRatios({ generationSlots, days, zone, lat, lon }) {
  const panel = { ...REFERENCE_PANEL, lat, lon };
  const ratioByDay = new Map();
  for (const epochDay of days) {
    if (countMissingHours(generationSlots, epochDay, zone) > 0) continue;
    const day = getDayInterval(epochDay, zone);
    const energyMwh = sum(
      sliceByInterval(generationSlots, day),
      (slot) => (slot.powerMw * slot.resolutionMin) / MINUTES_PER_HOUR,
    );
    const clearSkyYield = sum(listHourStarts(day), (startMs) =>
      computeClearSkyFactor(startMs, panel),
    );
    if (energyMwh > 0 && clearSkyYield > 0) ratioByDay.set(epochDay, energyMwh / clearSkyYield);
  }
  return ratioByDay;
}

/**
 * Infers daily cloud cover from the zone's solar generation forecast, taking its best day as clear.
 *
 * @returns {CloudDay[]}
 */
export function estimateCloudCover({ generationSlots, zone, lat, lon, today }) {
  const days = listCloudCoverDays(today);
  const ratioByDay = computeYieldRatios({ generationSlots, days, zone, lat, lon });
  if (ratioByDay.size < MIN_SAMPLE_DAY_COUNT) {
    return days.map((epochDay) => ({ epochDay, cloudPct: DEFAULT_CLOUD_PCT, isTypical: true }));
  }

  const ratios = [...ratioByDay.values()];
  const clearRatio = max(ratios);
  const typicalRatio = mean(ratios.slice(-TYPICAL_SAMPLE_DAY_COUNT));
  return days.map((epochDay) => {
    const loss = 1 - (ratioByDay.get(epochDay) ?? typicalRatio) / clearRatio;
    const cloudPct = Math.min(100, (loss / OVERCAST_LOSS) * 100);
    return { epochDay, cloudPct, isTypical: !ratioByDay.has(epochDay) };
  });
}
