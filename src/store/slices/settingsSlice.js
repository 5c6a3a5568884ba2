import { DEFAULT_CONSUMPTION_PROFILE } from '../../domain/consumption/profiles.js';
import { readSettings } from '../../storage/settingsRepository.js';

export function createSettingsSlice({ database, setState, saveSettings }) {
  return {
    isOnboarded: false,
    consumptionProfile: DEFAULT_CONSUMPTION_PROFILE,

    async loadSettings() {
      setState(await readSettings(database));
    },

    completeOnboarding() {
      return saveSettings({ isOnboarded: true });
    },

    saveConsumptionProfile(consumptionProfile) {
      return saveSettings({ consumptionProfile });
    },
  };
}
