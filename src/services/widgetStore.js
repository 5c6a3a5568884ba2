import { requireOptionalNativeModule } from 'expo';

/** Returns the adapter that stores a widget snapshot and reloads every widget. */
export function createWidgetStore() {
  // null in Expo Go, which has neither local modules nor widgets.
  const nativeModule = requireOptionalNativeModule('WidgetStore');

  return {
    async writeSnapshot(snapshot) {
      await nativeModule?.writeSnapshot(JSON.stringify(snapshot));
    },
  };
}
