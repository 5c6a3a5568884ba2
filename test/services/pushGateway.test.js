import * as Notifications from 'expo-notifications';
import { createPushGateway } from '../../src/services/pushGateway.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const NOTIFICATION = {
  id: 'alert-1',
  kind: 'priceAlert',
  fireAtMs: 1_800_000_000_000,
  title: 'Title',
  body: 'Body',
  path: 'charts',
};

async function captureScheduledRequest(gateway) {
  await gateway.scheduleNotification(NOTIFICATION);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('waits for the Android channel before asking for the permission', async () => {
  Notifications.setNotificationChannelAsync.mockReturnValueOnce(new Promise(() => {}));

  createPushGateway().requestPermission();
  await new Promise(setImmediate);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushGateway().getPermission()).toBe(expectedPermission);
});

test('shows notifications in the foreground', async () => {
  createPushGateway();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('schedules a dated one-off with its action category', async () => {
  expect(await captureScheduledRequest(createPushGateway())).toMatchObject({
    identifier: 'alert-1',
    content: { categoryIdentifier: 'priceAlert' },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'prices' },
  });
});

test('lists a scheduled notification with the fields that reconciliation compares', async () => {
  const gateway = createPushGateway();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    await captureScheduledRequest(gateway),
  ]);

  expect(await gateway.listScheduledNotifications()).toEqual([
    { id: 'alert-1', fireAtMs: 1_800_000_000_000, title: 'Title', body: 'Body' },
  ]);
});

test('returns the path of the notification that launched the app', async () => {
  const gateway = createPushGateway();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: await captureScheduledRequest(gateway) },
  });

  expect(gateway.takeLaunchPath()).toBe('charts');
});
