import { FIXED_TARIFF } from '../../dev/sampleData.js';
import { NO_DATA_DOCUMENT } from '../../dev/stubs/entsoeDocuments.js';
import {
  advanceMinutes,
  flushPendingWork,
  launchStore,
  relaunchStore,
} from '../helpers/launchStore.js';

const INTERRUPTED_DOWNLOAD = {
  isPro: true,
  hasCache: false,
  historyDayCount: 60,
  sourceMode: 'offline',
  onlineRequestCount: 3,
};

describe('history download', () => {
  test('requests 14 days at a time, newest first', async () => {
    const { entsoe } = await launchStore({ isPro: true, hasCache: false });

    expect(entsoe.requests.slice(1, 3)).toMatchObject([
      { periodStart: '202612222300', periodEnd: '202701052300' },
      { periodStart: '202612082300', periodEnd: '202612222300' },
    ]);
  });

  test('reports why it was interrupted', async () => {
    const { getState } = await launchStore(INTERRUPTED_DOWNLOAD);

    expect(getState().historyDownload).toEqual({ status: 'failed', failureReason: 'offline' });
  });

  test('resumes after a restart without repeating finished requests', async () => {
    const app = await launchStore(INTERRUPTED_DOWNLOAD);
    Object.assign(app.entsoe, { mode: 'online', requests: [] });

    await relaunchStore(app);

    expect(app.entsoe.requests[1].periodEnd).toBe('202612082300');
  });

  test('is not cut short by an outage that answers "no data"', async () => {
    const { actions, entsoe } = await launchStore({ historyDayCount: 40 });
    entsoe.fixedBody = NO_DATA_DOCUMENT;
    await actions.buyPro();
    await flushPendingWork();

    entsoe.fixedBody = null;
    await advanceMinutes(1);

    expect((await actions.queryStatistics(30)).coveredDayCount).toBe(30);
  });

  test('is not cut short by a "no data" outage that begins during the download', async () => {
    const { actions, entsoe } = await launchStore(INTERRUPTED_DOWNLOAD);
    Object.assign(entsoe, { mode: 'online', fixedBody: NO_DATA_DOCUMENT });
    await actions.downloadHistory();

    entsoe.fixedBody = null;
    await advanceMinutes(1);

    expect((await actions.queryStatistics(90)).coveredDayCount).toBe(61);
  });

  test('does not ask again for days that the source lacks', async () => {
    const { entsoe } = await launchStore({ isPro: true, historyDayCount: 20 });

    expect(entsoe.requests).toHaveLength(1);
  });
});

describe('statistics', () => {
  test('price each day with the tariff version then in force', async () => {
    const tariffs = [FIXED_TARIFF, { ...FIXED_TARIFF, energyCkWh: 37, validFrom: '2027-01-12' }];
    const { actions } = await launchStore({ isPro: true, tariffs });

    const { average } = await actions.queryStatistics(7);

    expect(average).toEqual({ spotCkWh: 12.5, tariffCkWh: 32 });
  });

  test('state their coverage', async () => {
    const { actions } = await launchStore({ isPro: true, historyDayCount: 17 });

    expect((await actions.queryStatistics(30)).coveredDayCount).toBe(18);
  });

  test.each(['2027-04-05T12:00Z', '2027-11-05T12:00Z'])(
    'hold 720 hours for 30 days across the clock change before %s',
    async (time) => {
      const { actions } = await launchStore({
        isPro: true,
        historyDayCount: 40,
        nowMs: Date.parse(time),
      });

      expect((await actions.queryStatistics(30)).hourlyPrices).toHaveLength(720);
    },
  );
});
