import * as BackgroundTask from 'expo-background-task';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundRefresh } from '../../src/services/backgroundRefresh.js';
import { fileSharer } from '../../src/services/fileSharer.js';
import { locationSource } from '../../src/services/locationSource.js';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-sharing');

describe('background refresh', () => {
  test('is registered with an hourly interval', async () => {
    await registerBackgroundRefresh(jest.fn());

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('refresh-prices', {
      minimumInterval: 60,
    });
  });

  test.each([
    [true, 'Success'],
    [false, 'Failed'],
  ])('reports the outcome %p as %s', async (hasSucceeded, resultName) => {
    await registerBackgroundRefresh(async () => hasSucceeded);

    const [, runTask] = defineTask.mock.lastCall;
    expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
  });
});

describe('location', () => {
  test('is rounded to two decimals', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 41.14961, longitude: -8.61099 },
    });

    expect(await locationSource.getCoarseLocation()).toEqual({ lat: 41.15, lon: -8.61 });
  });

  test('is null without the permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locationSource.getCoarseLocation()).toBeNull();
  });
});

test('a repeated export shares a file with the newest text', async () => {
  await fileSharer.shareCsv({ fileName: 'prices.csv', text: 'first' });

  await fileSharer.shareCsv({ fileName: 'prices.csv', text: 'second' });

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
});
