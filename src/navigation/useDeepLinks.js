import * as Linking from 'expo-linking';
import { useMemo } from 'react';
import { useAppStore } from '../contexts/StoreContext.js';

const URL_PREFIX = 'kilospot://';

const PATH_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Now: 'now',
        Charts: 'charts',
        Devices: 'devices',
        Solar: 'solar',
        Settings: 'settings',
      },
    },
    DeviceDetail: 'devices/:deviceId',
  },
};

/** Returns the navigator's `linking` options for widget URLs and notification taps. */
export function useDeepLinks() {
  const takeLaunchNotificationPath = useAppStore((state) => state.takeLaunchNotificationPath);
  const watchNotificationTaps = useAppStore((state) => state.watchNotificationTaps);

  return useMemo(
    () => ({
      prefixes: [URL_PREFIX],
      config: PATH_CONFIG,

      getInitialURL() {
        const path = takeLaunchNotificationPath();
        return path ? URL_PREFIX + path : Linking.getInitialURL();
      },

      subscribe(openUrl) {
        const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
        const stopWatchingTaps = watchNotificationTaps((path) => openUrl(URL_PREFIX + path));
        return () => {
          urlSubscription.remove();
          stopWatchingTaps();
        };
      },
    }),
    [takeLaunchNotificationPath, watchNotificationTaps],
  );
}
