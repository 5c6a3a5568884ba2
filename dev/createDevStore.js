import { getInitialURL, parse as parseUrl } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { fileSharer } from '../src/services/fileSharer.js';
import { createAppStore } from '../src/store/createAppStore.js';
import { prepareScenario } from './prepareScenario.js';
import { SCENARIOS } from './scenarios.js';
import { browserFileSharer } from './stubs/browserFileSharer.js';

const OWNERSHIP_KEY = 'isProOwned';

/** A fresh install whose data and fake purchase survive a reload. */
async function preparePersistentInstall() {
  const scenario = {
    ...SCENARIOS.onboarding,
    historyDayCount: 365,
    isPro: (await Storage.getItem(OWNERSHIP_KEY)) === 'true',
    onOwnershipChange: (isOwned) => Storage.setItem(OWNERSHIP_KEY, String(isOwned)),
  };
  return { scenario, connection: await openDatabaseAsync('kilospot-dev.db') };
}

async function prepareNamedScenario(name) {
  if (!SCENARIOS[name])
    throw new Error(
      `Unknown scenario "${name}": expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  return {
    scenario: SCENARIOS[name],
    connection: await openDatabaseAsync(':memory:', { useNewConnection: true }),
  };
}

/** Creates the store for the `scenario` and `time` in the launch URL or the environment. */
export async function createDevStore() {
  const launchUrl = await getInitialURL();
  const params = launchUrl ? parseUrl(launchUrl).queryParams : {};
  const name = params.scenario ?? process.env.EXPO_PUBLIC_SCENARIO;
  const { scenario, connection } = await (name
    ? prepareNamedScenario(name)
    : preparePersistentInstall());

  const startTime = scenario.time ?? params.time;
  const clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  const services = await prepareScenario(scenario, {
    connection,
    getNowMs: () => Date.now() + clockOffsetMs,
  });
  if (scenario.canShare === false) return createAppStore(services);
  return createAppStore({
    ...services,
    fileSharer: Platform.OS === 'web' ? browserFileSharer : fileSharer,
  });
}
