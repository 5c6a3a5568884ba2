import { createEntsoeClient } from '../src/api/entsoeClient.js';
import { createPriceSource } from '../src/api/priceSource.js';
import { roundDecimal } from '../src/domain/rounding.js';
import { HOUR_MS } from '../src/domain/time/units.js';
import { createAppStore } from '../src/store/createAppStore.js';
import { selectToday } from '../src/store/selectors/priceSelectors.js';
import { selectSolarLogEntry } from '../src/store/selectors/solarSelectors.js';
import { createFakeBilling } from '../test/fakes/fakeBilling.js';
import {
  createFakeFileSharer,
  createFakeLocationSource,
  createFakeWidgetStore,
} from '../test/fakes/fakePhoneServices.js';
import { createFakePushGateway } from '../test/fakes/fakePushGateway.js';
import { SCENARIO_DEFAULTS } from './scenarioDefaults.js';
import { createEntsoeStub } from './stubs/entsoeStub.js';
import { createStubWeatherSource } from './stubs/stubWeatherSource.js';

const ACTUAL_TO_PREDICTED_RATIOS = [1.12, 0.97, 1.2, 1.05, 1.1];

function createFakeServices(scenario, connection, clock) {
  const entsoe = createEntsoeStub({ ...scenario, clock });
  const entsoeClient = createEntsoeClient({
    url: '/stub',
    token: scenario.token,
    adapter: entsoe.adapter,
  });
  return {
    entsoe,
    clock,
    openConnection: async () => connection,
    priceSource: createPriceSource(entsoeClient),
    weatherSource: createStubWeatherSource(clock),
    billing: createFakeBilling({
      isOwned: scenario.isPro,
      onOwnershipChange: scenario.onOwnershipChange,
    }),
    pushGateway: createFakePushGateway(scenario),
    widgetStore: createFakeWidgetStore(),
    locationSource: createFakeLocationSource(scenario),
    fileSharer: createFakeFileSharer(scenario),
  };
}

async function logPastProduction(store, dayCount) {
  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo += 1) {
    const state = store.getState();
    const entry = selectSolarLogEntry(state, selectToday(state) - daysAgo);
    const ratio = ACTUAL_TO_PREDICTED_RATIOS[daysAgo % ACTUAL_TO_PREDICTED_RATIOS.length];
    await state.saveSolarActual(entry, roundDecimal(entry.predictedKwh * ratio, 1));
  }
}

/** Fills the database through the app's own actions, as an earlier launch would have. */
async function seedDatabase(scenario, services) {
  const store = createAppStore(services);
  const actions = store.getState();
  await actions.initializeApp();
  await actions.refreshEntitlement();
  for (const tariff of scenario.tariffs) await actions.saveTariff(tariff);
  for (const kind of scenario.enabledRules) {
    await actions.saveNotificationRule({ ...actions.notificationRules[kind], isEnabled: true });
  }
  await actions.completeOnboarding();
  await actions.changeZone(scenario.zone.code);
  for (const device of scenario.devices) await actions.saveDevice(device);
  if (scenario.solarSystem) await actions.saveSolarSystem(scenario.solarSystem);
  await actions.refreshMarketData();
  await logPastProduction(store, scenario.loggedDayCount);
}

/** Resolves to the services for `createAppStore`, in the state that `overrides` describe. */
export async function prepareScenario(overrides, { connection, getNowMs }) {
  const scenario = { ...SCENARIO_DEFAULTS, ...overrides };
  const clock = { getNowMs: () => getNowMs() - scenario.cacheAgeHours * HOUR_MS };
  const services = createFakeServices(scenario, connection, clock);
  const { entsoe, weatherSource, billing } = services;

  entsoe.mode = scenario.hasCache ? 'online' : 'offline';
  weatherSource.mode = entsoe.mode;
  if (scenario.zone) await seedDatabase(scenario, services);
  if (scenario.sql) await connection.execAsync(scenario.sql);

  clock.getNowMs = getNowMs;
  entsoe.requests = [];
  entsoe.mode = scenario.sourceMode;
  entsoe.onlineRequestCount = scenario.onlineRequestCount;
  weatherSource.mode = scenario.weatherMode;
  billing.mode = scenario.billingMode;
  billing.purchaseOutcome = scenario.purchaseOutcome;
  return services;
}
