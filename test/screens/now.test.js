import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { FIXED_TARIFF, PORTUGAL, REGULATED_TARIFF, SPAIN } from '../../dev/sampleData.js';
import { getPriceWithGap } from '../../dev/stubs/priceModels.js';
import { colors } from '../../src/theme/theme.js';
import { parseTime } from '../helpers/builders.js';
import { advanceMinutes } from '../helpers/launchStore.js';
import { pressControls, renderApp, waitForIdle } from '../helpers/renderApp.js';

test("shows the zone's hour on a phone in another time zone", async () => {
  await renderApp({ zone: PORTUGAL });

  expect(new Date().getHours()).toBe(6);
  expect(screen.getByText('14:00–15:00')).toBeVisible();
});

test.each([
  ['15:59', '17.00'],
  ['23:59', '1.00'],
])('moves on by itself after %s', async (time, expectedPrice) => {
  await renderApp({ nowMs: parseTime(time) });

  await act(() => advanceMinutes(1));

  expect(screen.getByLabelText(`Market price ${expectedPrice} c/kWh wholesale`)).toBeVisible();
});

test('downloads prices on pull to refresh', async () => {
  const { entsoe } = await renderApp();
  entsoe.getPrice = () => -19;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitForIdle();

  expect(screen.getByLabelText('Market price −1.90 c/kWh wholesale')).toBeVisible();
});

test.each([
  [100, '20.00 c/kWh above market', colors.expensive],
  [400, '10.00 c/kWh below market', colors.cheap],
  [300, 'Same as the market', colors.secondary],
])('at %i EUR/MWh colors "%s"', async (priceEurMwh, text, color) => {
  await renderApp({ tariffs: [FIXED_TARIFF], getPrice: () => priceEurMwh });

  expect(screen.getByText(text)).toHaveStyle({ color });
});

test('explains the difference when it is pressed', async () => {
  await renderApp({ tariffs: [FIXED_TARIFF] });

  await pressControls('above market');

  expect(screen.getByText(/also holds VAT, grid fees and levies/)).toBeVisible();
});

test('leads from "Add your tariff" to the editor', async () => {
  await renderApp();

  await pressControls('Add your tariff');

  expect(screen.getByLabelText('Price per kWh')).toBeVisible();
});

test('shows the cached price while the request is still running', async () => {
  await renderApp({ sourceMode: 'stalled' });

  expect(screen.getByLabelText('Market price 16.00 c/kWh wholesale')).toBeVisible();
});

test.each([
  ['You pay (estimate)', { zone: SPAIN, tariffs: [REGULATED_TARIFF] }],
  ['Tomorrow not yet published', { nowMs: parseTime('09:00') }],
  ['Next cheap window 00:00–08:00', {}],
  ['Medium market', { tariffs: [FIXED_TARIFF] }],
  ['Cheap now, until 08:00', { nowMs: parseTime('03:00') }],
  [/your price is the same all day/, { tariffs: [FIXED_TARIFF] }],
])('says "%s" where it applies', async (text, scenario) => {
  await renderApp(scenario);

  expect(screen.getByText(text)).toBeVisible();
});

test.each([
  ['You’re offline', { hasCache: false, sourceMode: 'offline' }],
  ['Access refused', { hasCache: false, sourceMode: 'refused' }],
  ['No access key', { token: '' }],
  ['Source unavailable', { cacheAgeHours: 96, sourceMode: 'unavailable' }],
  ['No price for this hour', { getPrice: getPriceWithGap }],
])('shows "%s" instead of a price', async (title, scenario) => {
  await renderApp(scenario);

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.queryByText('Market price')).toBeNull();
});
