import { registerRootComponent, requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { App } from './App.js';
import { createEntsoeClient } from './src/api/entsoeClient.js';
import { createPriceSource } from './src/api/priceSource.js';
import { createWeatherSource } from './src/api/weatherSource.js';
import { ENTSOE_CONFIG } from './src/config/entsoe.js';
import { setDecimalSeparator } from './src/i18n/numberText.js';
import { registerBackgroundRefresh } from './src/services/backgroundRefresh.js';
import { createBilling } from './src/services/billing.js';
import { systemClock } from './src/services/clock.js';
import { fileSharer } from './src/services/fileSharer.js';
import { locationSource } from './src/services/locationSource.js';
import { createPushGateway } from './src/services/pushGateway.js';
import { createWidgetStore } from './src/services/widgetStore.js';
import { createAppStore } from './src/store/createAppStore.js';

preventAutoHideAsync();
setDecimalSeparator(getLocales()[0].decimalSeparator ?? '.');

const entsoeClient = createEntsoeClient(ENTSOE_CONFIG);

const store = createAppStore({
  openConnection: () => openDatabaseAsync('kilospot.db'),
  clock: systemClock,
  priceSource: createPriceSource(entsoeClient),
  weatherSource: createWeatherSource(entsoeClient, systemClock),
  billing: createBilling(requireOptionalNativeModule('StoreBilling')),
  pushGateway: createPushGateway(),
  widgetStore: createWidgetStore(),
  locationSource,
  fileSharer,
});

registerBackgroundRefresh(store.getState().runBackgroundRefresh);
registerRootComponent(() => <App store={store} />);
