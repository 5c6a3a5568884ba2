import {
  deleteAllTariffs,
  deleteTariff,
  readTariffs,
  writeTariff,
} from '../../storage/tariffRepository.js';

export function createTariffSlice({ database, setState, publishState }) {
  async function publishTariffs() {
    await publishState({ tariffs: await readTariffs(database) });
  }

  return {
    tariffs: [],

    async loadTariffs() {
      setState({ tariffs: await readTariffs(database) });
    },

    /** Adds a version, or replaces the one with the same `validFrom`. */
    async saveTariff(tariff, options = { replacesLaterVersions: false }) {
      await writeTariff(database, tariff, options);
      await publishTariffs();
    },

    async removeTariffVersion(validFrom) {
      await deleteTariff(database, validFrom);
      await publishTariffs();
    },

    async removeAllTariffs() {
      await deleteAllTariffs(database);
      await publishTariffs();
    },
  };
}
