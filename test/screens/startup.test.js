import { screen } from '@testing-library/react-native';
import { FIXED_TARIFF } from '../../dev/sampleData.js';
import { SCENARIOS } from '../../dev/scenarios.js';
import { prepareServices } from '../helpers/launchStore.js';
import { mountApp, pressControls, renderApp } from '../helpers/renderApp.js';

describe('onboarding', () => {
  test("finds an Italian zone by the user's region", async () => {
    const { entsoe } = await renderApp({ zone: null });

    await pressControls('Italy', 'Umbria', 'Continue');

    expect(entsoe.requests).toMatchObject([{ in_Domain: '10Y1001A1001A71M' }]);
  });

  test('reaches Now when the notification permission is denied', async () => {
    await renderApp({ zone: null, permission: 'undetermined', permissionAnswer: 'denied' });

    await pressControls('Germany', 'Continue', 'Skip for now', 'Allow notifications');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeVisible();
  });
});

test('shows the stored data after a failed database open is retried', async () => {
  const services = await prepareServices({ tariffs: [FIXED_TARIFF] });
  jest.spyOn(services, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await mountApp(services);

  await pressControls('Try again');

  expect(screen.getByLabelText('You pay 30.00 c/kWh incl. VAT')).toBeVisible();
});

test.each([
  ['a migration fails', 'PRAGMA user_version = 0', 'Your data didn’t open'],
  ['the database is from a newer version', 'PRAGMA user_version = 999', 'Please update Kilospot'],
])('says so when %s', async (title, sql, expectedHeading) => {
  await renderApp({ sql });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('shows a recovery screen when a screen throws', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();

  await renderApp(SCENARIOS['render-error']);

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  errorLog.mockRestore();
});
