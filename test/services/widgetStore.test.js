import { requireOptionalNativeModule } from 'expo';
import { createWidgetStore } from '../../src/services/widgetStore.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function installNativeModules(modulesByName) {
  requireOptionalNativeModule.mockImplementation((name) => modulesByName[name] ?? null);
}

test('passes the snapshot to the native module as JSON', async () => {
  const writeSnapshot = jest.fn();
  installNativeModules({ WidgetStore: { writeSnapshot } });

  await createWidgetStore().writeSnapshot({ version: 1, priceEntries: [] });

  expect(writeSnapshot).toHaveBeenCalledWith('{"version":1,"priceEntries":[]}');
});

test('rejects when the native write fails', async () => {
  const writeSnapshot = jest.fn().mockRejectedValue(new Error('No space left on device'));
  installNativeModules({ WidgetStore: { writeSnapshot } });

  const write = createWidgetStore().writeSnapshot({ version: 1 });

  await expect(write).rejects.toThrow('No space left on device');
});

test('resolves when the native module is absent', async () => {
  installNativeModules({});

  const write = createWidgetStore().writeSnapshot({ version: 1 });

  await expect(write).resolves.toBeUndefined();
});
