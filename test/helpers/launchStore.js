import { prepareScenario } from '../../dev/prepareScenario.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { getRisingPrice, parseTime } from './builders.js';
import { openTestConnection } from './sqliteConnection.js';

/** Starts the fake clock and returns fake services for a scenario (see dev/scenarioDefaults.js). */
export async function prepareServices({ nowMs = parseTime('15:02'), ...scenario } = {}) {
  const connection = await openTestConnection();
  jest.useFakeTimers({ now: nowMs });
  return prepareScenario(
    { getPrice: getRisingPrice, resolutionMin: 60, ...scenario },
    { connection, getNowMs: () => Date.now() },
  );
}

export function advanceMinutes(minuteCount) {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

export function flushPendingWork() {
  return advanceMinutes(0);
}

/** Starts a store on `services` in the foreground. Returns the services, `actions` and `getState`. */
async function startStore(services) {
  const { getState } = createAppStore(services);
  const actions = getState();
  await actions.initializeApp();
  actions.watchEntitlement();
  actions.enterForeground();
  await flushPendingWork();
  return { ...services, actions, getState };
}

export async function launchStore(scenario) {
  return startStore(await prepareServices(scenario));
}

/** Ends the running store and starts another on the same database at `nowMs`. */
export function relaunchStore(app, nowMs = Date.now()) {
  app.actions.enterBackground();
  jest.setSystemTime(nowMs);
  return startStore(app);
}

export async function countStoredSlots({ openConnection }) {
  const connection = await openConnection();
  const [{ slotCount }] = await connection.getAllAsync(
    'SELECT count(*) AS slotCount FROM price_slots',
  );
  return slotCount;
}
