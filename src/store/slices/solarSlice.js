import { reviseSolarSystem } from '../../domain/solar/calibration.js';
import { isCloudCoverDue } from '../../domain/solar/cloudRefreshPolicy.js';
import {
  deleteSolarActual,
  readSolarActuals,
  writeSolarActual,
} from '../../storage/solarActualRepository.js';
import { getFailureReason } from '../getFailureReason.js';
import { selectZone } from '../selectors/priceSelectors.js';
import { selectActiveSolarSystem, selectCloudForecast } from '../selectors/solarSelectors.js';
import { sharePendingCalls } from '../sharePendingCalls.js';

export function createSolarSlice(context) {
  const { clock, database, locationSource, weatherSource } = context;
  const { getState, setState, publishState, saveSettings } = context;

  const downloadCloudCover = sharePendingCalls(async (zoneCode) => {
    const { lat, lon } = getState().solarSystem;
    let cloudFailureReason = null;
    try {
      const days = await weatherSource.fetchCloudCover({ zoneCode, lat, lon });
      if (getState().zoneCode !== zoneCode) return;
      await saveSettings({ cloudForecast: { zoneCode, days, fetchedAtMs: clock.getNowMs() } });
    } catch (error) {
      cloudFailureReason = getFailureReason(error);
    }
    setState({ cloudFailureReason, isRefreshingClouds: false });
  });

  async function refreshCloudCover() {
    if (!selectActiveSolarSystem(getState())) return;
    setState({ isRefreshingClouds: true });
    await downloadCloudCover(getState().zoneCode);
  }

  async function publishSolarActuals() {
    await publishState({ solarActuals: await readSolarActuals(database) });
  }

  return {
    solarSystem: null,
    solarActuals: [],
    /** Null or `{ zoneCode, days, fetchedAtMs }`. */
    cloudForecast: null,
    cloudFailureReason: null,
    isRefreshingClouds: false,
    refreshCloudCover,
    getPhoneLocation: locationSource.getCoarseLocation,

    async refreshCloudCoverIfDue() {
      const state = getState();
      if (!selectActiveSolarSystem(state)) return;
      const isDue = isCloudCoverDue(selectCloudForecast(state), selectZone(state), state.nowMs);
      if (isDue || state.cloudFailureReason) await refreshCloudCover();
    },

    async loadSolarActuals() {
      setState({ solarActuals: await readSolarActuals(database) });
    },

    /** Resolves once the system is stored; the forecast download continues afterwards. */
    async saveSolarSystem(fields) {
      await saveSettings({ solarSystem: reviseSolarSystem(getState().solarSystem, fields) });
      refreshCloudCover();
    },

    /** `entry` is a stored record to correct, or comes from `selectSolarLogEntry`. */
    async saveSolarActual(entry, actualKwh) {
      await writeSolarActual(database, { ...entry, actualKwh });
      await publishSolarActuals();
    },

    async removeSolarActual(epochDay) {
      await deleteSolarActual(database, epochDay);
      await publishSolarActuals();
    },
  };
}
