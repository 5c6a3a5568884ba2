import { createSelector } from 'reselect';
import { findNextCheapWindow, listCheapWindows } from '../../domain/prices/cheapWindow.js';
import { buildHeatmap } from '../../domain/prices/heatmap.js';
import {
  buildHourlyPrices,
  findCurrentPrice,
  listDayHours,
} from '../../domain/prices/hourlyPrices.js';
import { isCacheComplete, isTomorrowPublished } from '../../domain/prices/refreshPolicy.js';
import { findTariffVersion } from '../../domain/tariffs/versions.js';
import { sliceByInterval } from '../../domain/time/intervals.js';
import { floorToStep, HOUR_MS } from '../../domain/time/units.js';
import { getDayInterval, getDayRangeInterval, getEpochDay } from '../../domain/time/zoneTime.js';
import { getZone } from '../../domain/zones.js';

export const selectNowMs = (state) => state.nowMs;
export const selectSlots = (state) => state.slots;
export const selectTariffs = (state) => state.tariffs;
export const selectZone = (state) => getZone(state.zoneCode);
export const selectToday = (state) => getEpochDay(state.nowMs, selectZone(state));
export const selectCurrentHourMs = (state) => floorToStep(state.nowMs, HOUR_MS);

export const selectCalendar = createSelector([selectZone, selectToday], (zone, today) => ({
  zone,
  today,
}));

export const selectCurrentTariff = createSelector([selectTariffs, selectToday], findTariffVersion);

export const selectHourlyPrices = createSelector(
  [selectSlots, selectZone, selectTariffs],
  (slots, zone, tariffs) => buildHourlyPrices({ slots, zone, tariffs }),
);

export const selectTodayHours = createSelector(
  [selectHourlyPrices, selectToday, selectZone],
  listDayHours,
);

/** Today and tomorrow: their interval, the midnight between them and their published hours. */
export const selectForecast = createSelector(
  [selectHourlyPrices, selectCalendar],
  (hourlyPrices, { zone, today }) => {
    const interval = getDayRangeInterval(today, today + 1, zone);
    return {
      interval,
      midnightMs: getDayInterval(today, zone).endMs,
      hours: sliceByInterval(hourlyPrices, interval),
    };
  },
);

export const selectHeatmap = createSelector(
  [selectHourlyPrices, selectCalendar],
  (hourlyPrices, calendar) => buildHeatmap({ hourlyPrices, ...calendar }),
);

export const selectCurrentPrice = createSelector(
  [selectHourlyPrices, selectZone, selectTariffs, selectNowMs],
  (hourlyPrices, zone, tariffs, nowMs) => findCurrentPrice({ hourlyPrices, zone, tariffs, nowMs }),
);

export const selectCheapWindows = createSelector(
  [selectHourlyPrices, selectZone, selectTariffs, selectToday],
  (hourlyPrices, zone, tariffs, epochDay) =>
    listCheapWindows({ hourlyPrices, zone, tariffs, epochDay }),
);

export const selectNextCheapWindow = createSelector(
  [selectCheapWindows, selectNowMs],
  findNextCheapWindow,
);

export function selectIsTomorrowPublished(state) {
  return isTomorrowPublished({ slots: state.slots, zone: selectZone(state), nowMs: state.nowMs });
}

export function selectIsCacheComplete(state) {
  return isCacheComplete({ slots: state.slots, zone: selectZone(state), nowMs: state.nowMs });
}

/** Returns whether a first attempt to download prices is running or about to start. */
export function selectIsLoadingPrices(state) {
  return state.priceFailureReason === null && (state.isRefreshingPrices || !state.isForeground);
}
