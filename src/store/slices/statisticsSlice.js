import { range } from 'd3-array';
import { SourceError } from '../../api/SourceError.js';
import { PRO_HISTORY_DAY_COUNT } from '../../domain/pro/entitlement.js';
import { planHistoryRequests } from '../../domain/statistics/historyRequests.js';
import { formatPriceCsv } from '../../domain/statistics/priceCsv.js';
import { buildStatistics, getStatisticsInterval } from '../../domain/statistics/statistics.js';
import { formatIsoDate } from '../../domain/time/calendar.js';
import { getDayRangeInterval } from '../../domain/time/zoneTime.js';
import { readRequestedDays, readSlots, writeHistorySlots } from '../../storage/priceRepository.js';
import { getFailureReason } from '../getFailureReason.js';
import { selectCalendar } from '../selectors/priceSelectors.js';
import { selectIsUnlocked } from '../selectors/proSelectors.js';
import { sharePendingCalls } from '../sharePendingCalls.js';

export function createStatisticsSlice({ database, fileSharer, priceSource, getState, setState }) {
  // Avoids reading a year of slots on every return to the foreground.
  const completionDayByZone = new Map();

  async function listHistoryRequests({ zone, today }) {
    const interval = getStatisticsInterval({ zone, today, dayCount: PRO_HISTORY_DAY_COUNT });
    return planHistoryRequests({
      slots: await readSlots(database, zone.code, interval),
      requestedDays: await readRequestedDays(database, zone.code),
      zone,
      today,
    });
  }

  function assertSourceIsAnswering() {
    const reason = getState().priceFailureReason;
    if (reason) throw new SourceError(reason, `The last price refresh failed: ${reason}`);
  }

  function canDownload(zoneCode) {
    return getState().zoneCode === zoneCode && selectIsUnlocked(getState(), 'statistics');
  }

  // The source can also answer "no data" during an outage, which a refresh of today reveals.
  async function recordAbsentDays(zoneCode, absentDays) {
    await getState().refreshPrices();
    if (!canDownload(zoneCode)) return;
    assertSourceIsAnswering();
    await writeHistorySlots(database, { zoneCode, slots: [], requestedDays: absentDays });
  }

  async function downloadMissingDays({ zone, today }) {
    const zoneCode = zone.code;
    const absentDays = [];
    for (const { firstDay, lastDay } of await listHistoryRequests({ zone, today })) {
      if (!canDownload(zoneCode)) return;
      assertSourceIsAnswering();
      setState({ historyDownload: { status: 'running', storedDayCount: today - lastDay } });
      const interval = getDayRangeInterval(firstDay, lastDay, zone);
      const slots = await priceSource.fetchPrices({ zoneCode, ...interval });
      const requestedDays = range(firstDay, lastDay + 1);
      if (slots.length > 0) await writeHistorySlots(database, { zoneCode, slots, requestedDays });
      else absentDays.push(...requestedDays);
    }
    if (absentDays.length > 0) await recordAbsentDays(zoneCode, absentDays);
  }

  const downloadZoneHistory = sharePendingCalls(async (zoneCode) => {
    const { zone, today } = selectCalendar(getState());
    let failure = null;
    try {
      await downloadMissingDays({ zone, today });
      if (canDownload(zoneCode)) completionDayByZone.set(zoneCode, today);
    } catch (error) {
      failure = { status: 'failed', failureReason: getFailureReason(error) };
    }
    if (getState().zoneCode === zoneCode) setState({ historyDownload: failure });
  });

  return {
    /** Null, `{ status: 'running', storedDayCount }` or `{ status: 'failed', failureReason }`. */
    historyDownload: null,

    /** Downloads the missing days of the past year, newest first. A later call resumes. */
    async downloadHistory() {
      const state = getState();
      if (!state.zoneCode || !canDownload(state.zoneCode)) return;
      const isComplete = completionDayByZone.get(state.zoneCode) === selectCalendar(state).today;
      if (isComplete) setState({ historyDownload: null });
      else await downloadZoneHistory(state.zoneCode);
    },

    async queryStatistics(dayCount) {
      const { zone, today } = selectCalendar(getState());
      const slots = await readSlots(
        database,
        zone.code,
        getStatisticsInterval({ zone, today, dayCount }),
      );
      return buildStatistics({ slots, zone, tariffs: getState().tariffs, today, dayCount });
    },

    async exportStatistics({ hourlyPrices, dayCount }) {
      const { zone, today } = selectCalendar(getState());
      await fileSharer.shareCsv({
        fileName: `kilospot-${zone.shortName}-${formatIsoDate(today)}-${dayCount}d.csv`,
        text: formatPriceCsv({ hourlyPrices, zone }),
      });
    },
  };
}
