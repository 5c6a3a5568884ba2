import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n/i18n.js';

const CHANNEL_ID = 'prices';
const ACTIONABLE_KINDS = ['bestWindow', 'priceAlert', 'solarGrid'];
const ANDROID_12_API_LEVEL = 31;

async function registerChannelAndActions() {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('push.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  for (const kind of ACTIONABLE_KINDS) {
    await Notifications.setNotificationCategoryAsync(kind, [
      {
        identifier: 'open',
        buttonTitle: t(`push.actions.${kind}`),
        options: { opensAppToForeground: true },
      },
    ]);
  }
}

function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Clears `response`, so that a later mount of the navigator does not open its path again. */
function consumeResponse(response) {
  Notifications.clearLastNotificationResponse();
  const { identifier, content } = response.notification.request;
  // Android leaves a notification in the tray after its action button is pressed.
  Notifications.dismissNotificationAsync(identifier);
  return content.data.path;
}

export function createPushGateway() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const registration = registerChannelAndActions();

  return {
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await registration;
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    /** Replaces any pending notification with the same `id`. */
    async scheduleNotification({ id, kind, fireAtMs, title, body, path }) {
      await registration;
      const category = ACTIONABLE_KINDS.includes(kind) ? { categoryIdentifier: kind } : {};
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS reports a date trigger back as a relative interval, so `data` carries the instant.
        content: { title, body, sound: true, data: { path, fireAtMs }, ...category },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAtMs: content.data.fireAtMs,
        title: content.title,
        body: content.body,
      }));
    },

    /** Returns the path of the notification that launched the app, once, or null. */
    takeLaunchPath() {
      const response = Notifications.getLastNotificationResponse();
      return response && consumeResponse(response);
    },

    /** Calls `listener(path)` for each tap or action button. Returns the unsubscribe function. */
    addTapListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(consumeResponse(response)),
      );
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  };
}
