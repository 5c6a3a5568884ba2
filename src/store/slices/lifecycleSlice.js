import { floorToStep, MINUTE_MS } from '../../domain/time/units.js';
import { NewerSchemaError } from '../../storage/migrateDatabase.js';
import { selectIsCacheComplete, selectToday } from '../selectors/priceSelectors.js';
import { sharePendingCalls } from '../sharePendingCalls.js';

export function createLifecycleSlice({ clock, database, getState, setState }) {
  let tickTimer = null;

  function readClockMinute() {
    return floorToStep(clock.getNowMs(), MINUTE_MS);
  }

  /** Loads the stored state without any request. */
  async function initializeApp() {
    const state = getState();
    if (state.startupStatus === 'ready') return;
    try {
      await database.prepareSchema();
      await state.loadSettings();
      await Promise.all([
        state.loadPrices(),
        state.loadTariffs(),
        state.loadDevices(),
        state.loadSolarActuals(),
        state.loadNotificationRules(),
      ]);
      setState({ startupStatus: 'ready' });
    } catch (error) {
      setState({ startupStatus: error instanceof NewerSchemaError ? 'newerSchema' : 'failed' });
    }
  }

  /** Updates `nowMs` and resolves to whether the zone's date changed. */
  async function advanceClock() {
    const previousState = getState();
    setState({ nowMs: readClockMinute() });
    if (!previousState.zoneCode || selectToday(previousState) === selectToday(getState()))
      return false;
    await getState().loadPrices();
    return true;
  }

  function scheduleTick() {
    clearTimeout(tickTimer);
    tickTimer = setTimeout(handleTick, readClockMinute() + MINUTE_MS - clock.getNowMs());
  }

  async function handleTick() {
    scheduleTick();
    const hasDateChanged = await advanceClock();
    if (hasDateChanged) await refreshMarketData();
  }

  async function refreshMarketData() {
    const state = getState();
    await state.refreshPrices();
    await Promise.all([state.refreshCloudCoverIfDue(), state.downloadHistory()]);
  }

  async function enterForeground() {
    // iOS also reports `active` after each system prompt.
    if (getState().isForeground) return;
    setState({ isForeground: true, isRefreshingPrices: true, mustRescheduleAll: true });
    scheduleTick();
    await advanceClock();
    const state = getState();
    await Promise.all([
      refreshMarketData(),
      state.refreshNotificationPermission(),
      state.refreshEntitlement(),
    ]);
  }

  function enterBackground() {
    setState({ isForeground: false });
    clearTimeout(tickTimer);
    getState().cancelScheduledRefresh();
  }

  /** Resolves to whether the prices are up to date. */
  async function runBackgroundRefresh() {
    const state = getState();
    await state.initializeApp();
    if (getState().startupStatus !== 'ready' || !getState().zoneCode) return false;
    await advanceClock();
    await state.refreshNotificationPermission();
    if (!selectIsCacheComplete(getState())) await state.refreshPrices();
    await state.refreshCloudCoverIfDue();
    return getState().priceFailureReason === null;
  }

  return {
    /** @type {'loading' | 'ready' | 'failed' | 'newerSchema'} */
    startupStatus: 'loading',
    isForeground: false,
    /** The current time, rounded down to the minute. */
    nowMs: readClockMinute(),
    initializeApp: sharePendingCalls(initializeApp),
    enterForeground,
    enterBackground,
    refreshMarketData,
    runBackgroundRefresh,
  };
}
