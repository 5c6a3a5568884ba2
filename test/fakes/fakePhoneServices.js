export function createFakeWidgetStore() {
  const widgetStore = {
    snapshot: null,
    async writeSnapshot(snapshot) {
      widgetStore.snapshot = JSON.parse(JSON.stringify(snapshot));
    },
  };
  return widgetStore;
}

export function createFakeFileSharer({ canShare }) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareCsv(file) {
      if (!canShare) throw new Error(`Cannot write "${file.fileName}"`);
      sharedFiles.push(file);
    },
  };
}

/** A null `location` represents a denied permission. */
export function createFakeLocationSource({ location }) {
  return { getCoarseLocation: async () => location };
}
