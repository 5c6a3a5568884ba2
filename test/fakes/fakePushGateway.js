/** A `PushGateway` that records its `calls`. `permissionAnswer` is the user's reply to the prompt. */
export function createFakePushGateway({ permission, permissionAnswer, hasExactAlarmSetting }) {
  const pendingById = new Map();
  const tapListeners = new Set();
  const calls = [];

  const gateway = {
    calls,
    permission,
    hasExactAlarmSetting,
    launchPath: null,
    getPermission: async () => gateway.permission,
    listScheduledNotifications: async () => [...pendingById.values()],
    listPending: (kind) => [...pendingById.values()].filter((pending) => pending.kind === kind),
    takeLaunchPath: () => gateway.launchPath,
    openSystemSettings: async () => calls.push('openSystemSettings'),
    openExactAlarmSettings: async () => calls.push('openExactAlarmSettings'),

    async requestPermission() {
      if (gateway.permission === 'undetermined') gateway.permission = permissionAnswer;
      return gateway.permission;
    },

    async scheduleNotification(notification) {
      calls.push(`schedule ${notification.id}`);
      pendingById.set(notification.id, notification);
    },

    async cancelNotification(id) {
      calls.push(`cancel ${id}`);
      pendingById.delete(id);
    },

    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    fireNotification(notification) {
      pendingById.delete(notification.id);
    },

    tapNotification(notification) {
      for (const listener of tapListeners) listener(notification.path);
    },
  };
  return gateway;
}
