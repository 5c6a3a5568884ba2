import { createStore } from 'zustand/vanilla';
import { createDatabase } from '../storage/database.js';
import { writeSettings } from '../storage/settingsRepository.js';
import { createDeviceSlice } from './slices/deviceSlice.js';
import { createLifecycleSlice } from './slices/lifecycleSlice.js';
import { createNotificationSlice } from './slices/notificationSlice.js';
import { createOutputSlice } from './slices/outputSlice.js';
import { createPriceSlice } from './slices/priceSlice.js';
import { createProSlice } from './slices/proSlice.js';
import { createSettingsSlice } from './slices/settingsSlice.js';
import { createSolarSlice } from './slices/solarSlice.js';
import { createStatisticsSlice } from './slices/statisticsSlice.js';
import { createTariffSlice } from './slices/tariffSlice.js';

/**
 * Creates the app's state and actions from the services that an entry point passes in:
 * `openConnection`, `clock`, `priceSource`, `weatherSource`, `billing`, `pushGateway`,
 * `widgetStore`, `locationSource` and `fileSharer`.
 */
export function createAppStore({ openConnection, ...services }) {
  const database = createDatabase(openConnection);

  return createStore((setState, getState) => {
    /** Updates the state, then the notifications and widgets that depend on it. */
    function publishState(changes) {
      setState(changes);
      return getState().syncOutputs();
    }

    /** Stores `settings`, whose keys are state keys, and publishes them. */
    async function saveSettings(settings) {
      await writeSettings(database, settings);
      await publishState(settings);
    }

    const context = { ...services, database, getState, setState, publishState, saveSettings };
    return {
      ...createLifecycleSlice(context),
      ...createOutputSlice(context),
      ...createSettingsSlice(context),
      ...createPriceSlice(context),
      ...createTariffSlice(context),
      ...createProSlice(context),
      ...createStatisticsSlice(context),
      ...createDeviceSlice(context),
      ...createSolarSlice(context),
      ...createNotificationSlice(context),
    };
  });
}
