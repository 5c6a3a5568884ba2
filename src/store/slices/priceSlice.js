import { SourceError } from '../../api/SourceError.js';
import {
  EXTENDED_TIMEOUT_MS,
  getPollDelayMs,
  getRecentInterval,
  getRefreshInterval,
  getRetryDelayMs,
  REFRESH_TIMEOUT_MS,
} from '../../domain/prices/refreshPolicy.js';
import { getOldestRetainedDay } from '../../domain/pro/entitlement.js';
import { sliceByInterval } from '../../domain/time/intervals.js';
import { getDayInterval } from '../../domain/time/zoneTime.js';
import { getZone } from '../../domain/zones.js';
import {
  deletePricesBefore,
  readLastFetchMs,
  readSlots,
  writeRefreshedSlots,
} from '../../storage/priceRepository.js';
import { writeSettings } from '../../storage/settingsRepository.js';
import { getFailureReason } from '../getFailureReason.js';
import {
  selectCalendar,
  selectCurrentPrice,
  selectIsTomorrowPublished,
  selectZone,
} from '../selectors/priceSelectors.js';
import { sharePendingCalls } from '../sharePendingCalls.js';

const NO_FAILURE = { priceFailureReason: null, priceFailureCount: 0 };

export function createPriceSlice({
  clock,
  database,
  priceSource,
  getState,
  setState,
  publishState,
}) {
  let refreshTimer = null;
  let lastPrunedDay = null;

  async function readCache(zoneCode) {
    const interval = getRecentInterval({ zone: getZone(zoneCode), nowMs: getState().nowMs });
    return {
      slots: await readSlots(database, zoneCode, interval),
      lastFetchMs: await readLastFetchMs(database, zoneCode),
    };
  }

  async function downloadPrices(state) {
    const { zone, today } = selectCalendar(state);
    const hasFallback = state.priceFailureCount === 0 && selectCurrentPrice(state) !== null;
    const slots = await priceSource.fetchPrices({
      zoneCode: zone.code,
      ...getRefreshInterval({ slots: state.slots, zone, nowMs: state.nowMs }),
      timeoutMs: hasFallback && state.isForeground ? REFRESH_TIMEOUT_MS : EXTENDED_TIMEOUT_MS,
    });
    if (sliceByInterval(slots, getDayInterval(today, zone)).length === 0) {
      throw new SourceError('unavailable', `No prices for today in zone ${zone.shortName}`);
    }
    await writeRefreshedSlots(database, {
      zoneCode: zone.code,
      slots,
      fetchedAtMs: clock.getNowMs(),
    });
  }

  // Runs only after a download that held today's prices, so a wrong phone clock deletes nothing.
  async function prunePrices({ zone, today }) {
    if (lastPrunedDay === today) return;
    const epochDay = getOldestRetainedDay(today, getState().entitlement);
    await deletePricesBefore(database, {
      epochDay,
      startMs: getDayInterval(epochDay, zone).startMs,
    });
    lastPrunedDay = today;
  }

  /** Resolves to the state changes that result from one refresh. */
  async function attemptRefresh(state) {
    try {
      await downloadPrices(state);
      await prunePrices(selectCalendar(state));
      return { ...(await readCache(state.zoneCode)), ...NO_FAILURE };
    } catch (error) {
      return {
        priceFailureReason: getFailureReason(error),
        priceFailureCount: state.priceFailureCount + 1,
      };
    }
  }

  const refreshZone = sharePendingCalls(async (zoneCode) => {
    const changes = await attemptRefresh(getState());
    if (getState().zoneCode !== zoneCode) return;
    setState({ ...changes, isRefreshingPrices: false });
    scheduleRefresh();
  });

  async function refreshPrices() {
    const { zoneCode, syncOutputs } = getState();
    if (!zoneCode) return;
    setState({ isRefreshingPrices: true });
    await refreshZone(zoneCode);
    await syncOutputs();
  }

  function cancelScheduledRefresh() {
    clearTimeout(refreshTimer);
  }

  function scheduleRefresh() {
    cancelScheduledRefresh();
    const state = getState();
    if (!state.isForeground) return;
    if (state.priceFailureCount > 0) {
      refreshTimer = setTimeout(state.refreshMarketData, getRetryDelayMs(state.priceFailureCount));
    } else if (!selectIsTomorrowPublished(state)) {
      const delayMs = getPollDelayMs({
        zone: selectZone(state),
        nowMs: clock.getNowMs(),
        jitter: Math.random(),
      });
      refreshTimer = setTimeout(refreshPrices, delayMs);
    }
  }

  async function loadPrices() {
    const { zoneCode } = getState();
    if (!zoneCode) return;
    const cache = await readCache(zoneCode);
    if (getState().zoneCode === zoneCode) setState(cache);
  }

  /** Resolves once the zone's cached prices are shown; the download continues afterwards. */
  async function changeZone(zoneCode) {
    const cache = await readCache(zoneCode);
    await writeSettings(database, { zoneCode });
    await publishState({ zoneCode, ...cache, ...NO_FAILURE, isRefreshingPrices: true });
    getState().refreshMarketData();
  }

  return {
    zoneCode: null,
    slots: [],
    lastFetchMs: null,
    isRefreshingPrices: false,
    ...NO_FAILURE,
    loadPrices,
    changeZone,
    refreshPrices,
    cancelScheduledRefresh,
  };
}
