import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import * as Notifications from 'expo-notifications';
import { openDatabaseAsync } from 'expo-sqlite';
import { FIXED_TARIFF } from '../../dev/sampleData.js';
import { prepareServices } from '../helpers/launchStore.js';
import { waitForIdle } from '../helpers/renderApp.js';

// Only the native modules and the network are replaced; every adapter is the real one.
jest.mock('axios', () => ({ get: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-notifications');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test("index.js shows a price requested from ENTSO-E's host with the build's token", async () => {
  const { entsoe, openConnection } = await prepareServices({
    hasCache: false,
    tariffs: [FIXED_TARIFF],
  });
  process.env.EXPO_PUBLIC_ENTSOE_TOKEN = 'build-token';
  axios.get.mockReset().mockImplementation((url, config) => entsoe.adapter(config));
  openDatabaseAsync.mockImplementation(openConnection);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);

  jest.requireActual('../../index.js');
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await waitForIdle();
  await waitForIdle();

  expect(screen.getByText('14.00 c/kWh above market')).toBeVisible();
  expect(axios.get.mock.calls).toMatchObject([
    ['https://web-api.tp.entsoe.eu/api', { params: { securityToken: 'build-token' } }],
  ]);
});
