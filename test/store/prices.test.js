import { FRANCE, GERMANY } from '../../dev/sampleData.js';
import { NO_DATA_DOCUMENT } from '../../dev/stubs/entsoeDocuments.js';
import {
  selectCurrentPrice,
  selectHourlyPrices,
  selectIsTomorrowPublished,
} from '../../src/store/selectors/priceSelectors.js';
import { parseTime } from '../helpers/builders.js';
import {
  advanceMinutes,
  countStoredSlots,
  launchStore,
  relaunchStore,
} from '../helpers/launchStore.js';

describe('requests', () => {
  test('the first covers the past 7 days through tomorrow', async () => {
    const { entsoe } = await launchStore({ hasCache: false });

    expect(entsoe.requests).toMatchObject([
      { periodStart: '202701052300', periodEnd: '202701142300' },
    ]);
  });

  test.each([
    [0, '202701122300'],
    [72, '202701112300'],
  ])('with a cache %i hours old, one starts at %s', async (cacheAgeHours, periodStart) => {
    const { entsoe } = await launchStore({ cacheAgeHours });

    expect(entsoe.requests).toMatchObject([{ periodStart }]);
  });

  test('concurrent refreshes share one', async () => {
    const { actions, entsoe } = await launchStore();
    entsoe.requests = [];

    await Promise.all([actions.refreshPrices(), actions.refreshPrices()]);

    expect(entsoe.requests).toHaveLength(1);
  });

  test.each([
    [true, 15],
    [false, 60],
  ])('with a cache (%p), one times out after %i s', async (hasCache, timeoutSeconds) => {
    const { getState } = await launchStore({ hasCache, sourceMode: 'stalled' });

    await jest.advanceTimersByTimeAsync(timeoutSeconds * 1000 - 1);
    const reasonBeforeTimeout = getState().priceFailureReason;
    await jest.advanceTimersByTimeAsync(1);

    expect([reasonBeforeTimeout, getState().priceFailureReason]).toEqual([null, 'unavailable']);
  });
});

describe('failures', () => {
  test('are retried after 1, 2 and 4 minutes', async () => {
    const { entsoe } = await launchStore({ sourceMode: 'unavailable' });

    const requestCounts = [];
    for (let minute = 1; minute <= 7; minute += 1) {
      await advanceMinutes(1);
      requestCounts.push(entsoe.requests.length);
    }

    expect(requestCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  });

  test('are not retried in the background', async () => {
    const { actions, entsoe } = await launchStore({ sourceMode: 'offline' });

    actions.enterBackground();
    await advanceMinutes(60);

    expect(entsoe.requests).toHaveLength(1);
  });

  test.each([
    ['no prices for today', NO_DATA_DOCUMENT],
    ['a cut-off body', '<Publication_MarketDocument><TimeSeries>'],
    ['HTML', '<html></html>'],
  ])('leave the cache untouched after %s', async (title, body) => {
    const { actions, entsoe, getState } = await launchStore();
    const { slots, lastFetchMs } = getState();
    entsoe.fixedBody = body;
    await advanceMinutes(1);

    await actions.refreshPrices();
    await actions.loadPrices();

    expect(getState()).toMatchObject({ slots, lastFetchMs, priceFailureReason: 'unavailable' });
  });

  test('of four days leave no gap once the source returns', async () => {
    const app = await launchStore({ sourceMode: 'unavailable' });
    const { entsoe, getState } = await relaunchStore(app, parseTime('17 15:00'));

    entsoe.mode = 'online';
    await advanceMinutes(1);

    expect(selectHourlyPrices(getState())).toHaveLength(9 * 24);
  });
});

describe('tomorrow', () => {
  test('is not a failure while it is missing', async () => {
    const { getState } = await launchStore({ nowMs: parseTime('09:00') });

    expect(getState().priceFailureReason).toBeNull();
  });

  test('is fetched by itself soon after 13:00', async () => {
    const { getState } = await launchStore({ nowMs: parseTime('12:50') });

    await advanceMinutes(25);

    expect(selectIsTomorrowPublished(getState())).toBe(true);
  });
});

describe('a zone change during a request', () => {
  test("never shows the old zone's late response", async () => {
    const getPrice = (startMs, zone) => (zone === GERMANY ? 100 : 50);
    const { actions, priceSource, getState } = await launchStore({ getPrice });
    const germanSlots = getState().slots;
    jest
      .spyOn(priceSource, 'fetchPrices')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 5000, germanSlots)),
      );

    actions.refreshPrices();
    await actions.changeZone(FRANCE.code);
    await advanceMinutes(1);

    expect(selectCurrentPrice(getState()).spotCkWh).toBe(5);
  });

  test("ignores the old zone's timeout", async () => {
    const { actions, entsoe, getState } = await launchStore({ sourceMode: 'stalled' });
    entsoe.mode = 'online';

    await actions.changeZone(FRANCE.code);
    await advanceMinutes(0.5);

    expect(getState().priceFailureReason).toBeNull();
  });
});

describe('clock', () => {
  test('a tick recomputes no hourly prices', async () => {
    const { getState } = await launchStore();
    const hourlyPrices = selectHourlyPrices(getState());

    await advanceMinutes(90);

    expect(selectHourlyPrices(getState())).toBe(hourlyPrices);
  });

  test('a free user keeps 7 days and a spare one, plus today and tomorrow', async () => {
    const app = await relaunchStore(await launchStore(), parseTime('18 15:00'));

    expect(await countStoredSlots(app)).toBe(10 * 24);
  });

  test('a jump to a date without prices deletes nothing', async () => {
    const app = await launchStore();
    app.entsoe.fixedBody = NO_DATA_DOCUMENT;

    jest.setSystemTime(Date.parse('2031-01-01T00:00Z'));
    await advanceMinutes(1);

    expect(await countStoredSlots(app)).toBe(9 * 24);
  });

  test("a jump backwards shows that hour's price", async () => {
    const { getState } = await launchStore({ sourceMode: 'offline' });

    jest.setSystemTime(parseTime('10 04:30'));
    await advanceMinutes(1);

    expect(selectCurrentPrice(getState())).toMatchObject({
      startMs: parseTime('10 04:00'),
      spotCkWh: 5,
    });
  });
});
