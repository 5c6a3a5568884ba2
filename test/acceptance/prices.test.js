import { screen } from '@testing-library/react-native';
import { getOneTo24Price } from '../../dev/stubs/priceModels.js';
import { fillFields, pressControls, renderApp } from '../helpers/renderApp.js';

test('check 1: after onboarding with Germany and 30 c/kWh, Now shows spot, 30 and the difference', async () => {
  await renderApp({ zone: null, permission: 'undetermined', resolutionMin: 15 });

  await pressControls('Germany', 'Continue');
  await fillFields({ 'Price per kWh': '30' });
  await pressControls('Continue', 'Allow notifications');

  expect(screen.getByLabelText('Market price 16.00 c/kWh wholesale')).toBeVisible();
  expect(screen.getByLabelText('You pay 30.00 c/kWh incl. VAT')).toBeVisible();
  expect(screen.getByText('14.00 c/kWh above market')).toBeVisible();
});

test('check 2: in airplane mode, Now shows the cached price with "stale since"', async () => {
  await renderApp({ cacheAgeHours: 2, sourceMode: 'offline' });

  expect(screen.getByLabelText('Market price 16.00 c/kWh wholesale')).toBeVisible();
  expect(screen.getByText('Stale since 13:02')).toBeVisible();
});

test('check 3: prices of 1 to 24 EUR/MWh give 8 cheap, 8 medium and 8 expensive hours', async () => {
  await renderApp({ getPrice: getOneTo24Price });

  await pressControls('Charts', 'Tiers');

  expect(screen.getByLabelText(/^Cheap, 8 h/)).toBeVisible();
  expect(screen.getByLabelText(/^Medium, 8 h/)).toBeVisible();
  expect(screen.getByLabelText(/^Expensive, 8 h/)).toBeVisible();
});
