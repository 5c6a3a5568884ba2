import { createSelector } from 'reselect';
import { computeCalibration, getLoggableDays } from '../../domain/solar/calibration.js';
import {
  findSolarGridWindows,
  predictSolarDay,
  predictSolarWeek,
} from '../../domain/solar/forecast.js';
import { selectCalendar, selectHourlyPrices, selectNowMs, selectZone } from './priceSelectors.js';
import { selectIsUnlocked } from './proSelectors.js';

const selectSolarActuals = (state) => state.solarActuals;

/** Returns the solar system, or null if there is none or the feature is locked. */
export function selectActiveSolarSystem(state) {
  return selectIsUnlocked(state, 'solar') ? state.solarSystem : null;
}

/** Returns the cached cloud forecast, or null if there is none for the current zone. */
export function selectCloudForecast(state) {
  return state.cloudForecast?.zoneCode === state.zoneCode ? state.cloudForecast : null;
}

const selectCloudDays = createSelector([selectCloudForecast], (forecast) => forecast?.days ?? []);

export const selectCalibration = createSelector(
  [selectSolarActuals, selectActiveSolarSystem],
  (solarActuals, solarSystem) => solarSystem && computeCalibration(solarActuals, solarSystem),
);

export const selectSolarDays = createSelector(
  [selectActiveSolarSystem, selectCloudDays, selectCalibration, selectCalendar],
  (solarSystem, cloudDays, calibration, calendar) => {
    if (!solarSystem) return [];
    return predictSolarWeek({
      solarSystem,
      cloudDays,
      calibrationFactor: calibration.factor,
      ...calendar,
    });
  },
);

export const selectSolarHours = createSelector([selectSolarDays], (solarDays) =>
  solarDays.flatMap((day) => day.hours),
);

export const selectSolarGridWindows = createSelector(
  [selectSolarDays, selectHourlyPrices],
  findSolarGridWindows,
);

/** `(state, epochDay)`: that day's record for the current system; `actualKwh` is null until logged. */
export const selectSolarLogEntry = createSelector(
  [
    selectSolarActuals,
    selectActiveSolarSystem,
    selectCloudDays,
    selectZone,
    (state, epochDay) => epochDay,
  ],
  (solarActuals, solarSystem, cloudDays, zone, epochDay) => {
    const loggedEntry = solarActuals.find((actual) => actual.epochDay === epochDay);
    if (loggedEntry?.systemRevision === solarSystem.revision) return loggedEntry;
    const { totalKwh } = predictSolarDay({
      solarSystem,
      cloudDays,
      zone,
      epochDay,
      calibrationFactor: 1,
    });
    return {
      epochDay,
      actualKwh: loggedEntry?.actualKwh ?? null,
      predictedKwh: totalKwh,
      systemRevision: solarSystem.revision,
    };
  },
);

export const selectLoggableDays = createSelector(
  [selectSolarActuals, selectActiveSolarSystem, selectZone, selectNowMs],
  (solarActuals, solarSystem, zone, nowMs) =>
    getLoggableDays({ solarActuals, solarSystem, zone, nowMs }),
);
