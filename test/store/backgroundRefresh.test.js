import { SOLAR_SYSTEM } from '../../dev/sampleData.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { parseTime } from '../helpers/builders.js';
import { prepareServices } from '../helpers/launchStore.js';

/** Runs the task on a store that has never been in the foreground. */
async function runBackgroundTask(scenario) {
  const services = await prepareServices(scenario);
  const hasSucceeded = await createAppStore(services).getState().runBackgroundRefresh();
  return { ...services, hasSucceeded };
}

test("fetches tomorrow's prices into the widget snapshot", async () => {
  const { widgetStore } = await runBackgroundTask({ cacheAgeHours: 6 });

  expect(widgetStore.snapshot.priceEntries.at(-1).endMs).toBe(parseTime('15 00:00'));
});

test("reschedules the summary with tomorrow's prices", async () => {
  const { pushGateway } = await runBackgroundTask({ cacheAgeHours: 6 });

  expect(pushGateway.listPending('dailySummary')[0].body).toContain('Market 1.00 to 24.00');
});

test.each(['09:00', '15:00'])('requests nothing when the cache is complete at %s', async (time) => {
  const { entsoe } = await runBackgroundTask({
    nowMs: parseTime(time),
    isPro: true,
    solarSystem: SOLAR_SYSTEM,
  });

  expect(entsoe.requests).toEqual([]);
});

test('reports a failed download', async () => {
  const { hasSucceeded } = await runBackgroundTask({ cacheAgeHours: 6, sourceMode: 'offline' });

  expect(hasSucceeded).toBe(false);
});

test('leaves no timer running', async () => {
  await runBackgroundTask({ cacheAgeHours: 6, sourceMode: 'offline' });

  expect(jest.getTimerCount()).toBe(0);
});
