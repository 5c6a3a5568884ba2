import { DEFAULT_NOTIFICATION_RULES } from '../../domain/notifications/rules.js';
import {
  readNotificationRules,
  writeNotificationRule,
} from '../../storage/notificationRuleRepository.js';

export function createNotificationSlice({
  database,
  pushGateway,
  getState,
  setState,
  publishState,
  saveSettings,
}) {
  async function readRules() {
    return { ...DEFAULT_NOTIFICATION_RULES, ...(await readNotificationRules(database)) };
  }

  async function refreshNotificationPermission() {
    const permission = await pushGateway.getPermission();
    // Android reports a first refusal exactly like a permission that was never requested.
    const wasRefused = permission === 'undetermined' && getState().hasRefusedNotifications;
    await publishState({ notificationPermission: wasRefused ? 'denied' : permission });
  }

  return {
    notificationRules: DEFAULT_NOTIFICATION_RULES,
    /** @type {'granted' | 'denied' | 'undetermined' | null} Null until it has been read. */
    notificationPermission: null,
    hasRefusedNotifications: false,
    hasExactAlarmSetting: pushGateway.hasExactAlarmSetting,
    openSystemSettings: pushGateway.openSystemSettings,
    openExactAlarmSettings: pushGateway.openExactAlarmSettings,
    takeLaunchNotificationPath: pushGateway.takeLaunchPath,
    watchNotificationTaps: pushGateway.addTapListener,
    refreshNotificationPermission,

    async requestNotificationPermission() {
      if (getState().notificationPermission === 'granted') return;
      const permission = await pushGateway.requestPermission();
      await saveSettings({ hasRefusedNotifications: permission !== 'granted' });
      await refreshNotificationPermission();
    },

    async loadNotificationRules() {
      setState({ notificationRules: await readRules() });
    },

    async saveNotificationRule(rule) {
      await writeNotificationRule(database, rule);
      await publishState({ notificationRules: await readRules() });
    },
  };
}
