import { screen } from '@testing-library/react-native';
import { SOLAR_SYSTEM } from '../../dev/sampleData.js';
import { fillFields, pressControls, renderApp } from '../helpers/renderApp.js';

async function openSolar(scenario) {
  await renderApp({ isPro: true, ...scenario });
  await pressControls('Solar');
}

test("sets up a system from the compass and the phone's location", async () => {
  await openSolar();

  await pressControls('Set up solar', 'south-west', 'Use my location');
  await fillFields({ 'Peak power': '5,2' });
  await pressControls('Save panels');

  expect(screen.getByText('5.2 kW · 30° · facing south-west')).toBeVisible();
});

test('offers manual entry when the location is denied', async () => {
  await openSolar({ location: null });

  await pressControls('Set up solar', 'Use my location');

  expect(screen.getByText(/Type your latitude and longitude instead/)).toBeVisible();
});

test('stores a longitude made negative with the sign toggle', async () => {
  await openSolar({ solarSystem: SOLAR_SYSTEM });
  await pressControls('Edit your panels');

  await fillFields({ Longitude: '8,61' });
  await pressControls('Change the sign of Longitude', 'Save panels', 'Edit your panels');

  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('−8.61');
});

test('marks the cached forecast stale after a failure', async () => {
  await openSolar({ solarSystem: SOLAR_SYSTEM, cacheAgeHours: 48, weatherMode: 'offline' });

  expect(screen.getByText('Stale since Mon 11 Jan 15:02')).toBeVisible();
});

test('corrects a logged day', async () => {
  await openSolar({ solarSystem: SOLAR_SYSTEM, loggedDayCount: 1 });

  await pressControls('Logged days', '^12 Jan 2027');
  await fillFields({ 'Produced that day': '7,5' });
  await pressControls('Save');

  expect(screen.getByText('7.5 kWh')).toBeVisible();
});

test('lists the newest 14 logged days at first', async () => {
  await openSolar({ solarSystem: SOLAR_SYSTEM, loggedDayCount: 15 });

  await pressControls('Logged days');

  expect(screen.getByText('30 Dec 2026')).toBeVisible();
  expect(screen.queryByText('29 Dec 2026')).toBeNull();
});

test('shows earlier logged days on request', async () => {
  await openSolar({ solarSystem: SOLAR_SYSTEM, loggedDayCount: 15 });

  await pressControls('Logged days', 'Show earlier days');

  expect(screen.getByText('29 Dec 2026')).toBeVisible();
});

test('deleting a logged day lowers the calibration progress', async () => {
  await openSolar({ solarSystem: SOLAR_SYSTEM, loggedDayCount: 3 });

  await pressControls('Logged days', 'Delete 12 Jan 2027', '^Delete$', 'Back');

  expect(screen.getByText('2 of 3 days logged')).toBeVisible();
});
