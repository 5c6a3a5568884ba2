import { act, fireEvent, screen } from '@testing-library/react-native';
import { FIXED_TARIFF } from '../../dev/sampleData.js';
import { createBilling } from '../../src/services/billing.js';
import { prepareServices } from '../helpers/launchStore.js';
import {
  getControl,
  mountApp,
  pressControls,
  renderApp,
  waitForIdle,
} from '../helpers/renderApp.js';

test('starts one purchase when Buy is pressed twice', async () => {
  const { billing } = await renderApp();
  await pressControls('Devices', 'Buy Pro');
  const buyButton = getControl('Buy for');

  act(() => {
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
  });
  await waitForIdle();

  expect(billing.purchaseCount).toBe(1);
});

test('says that the store is unavailable without the native module', async () => {
  await mountApp({ ...(await prepareServices()), billing: createBilling(null) });

  await pressControls('Devices', 'Buy Pro');

  expect(screen.getByText('The store is unavailable')).toBeVisible();
});

test("gives the sheet the screen's full height to lay out in on iOS", async () => {
  await renderApp();

  await pressControls('Devices', 'Buy Pro');

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 });
});

test('says when there is nothing to restore', async () => {
  await renderApp();

  await pressControls('Settings', 'Kilospot Pro', 'Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeVisible();
});

describe('Statistics', () => {
  async function openStatistics(scenario) {
    await renderApp({ isPro: true, ...scenario });
    await pressControls('Settings', 'Statistics');
  }

  test('shows the average difference', async () => {
    await openStatistics({ tariffs: [FIXED_TARIFF] });

    expect(screen.getByLabelText('Difference +17.50 above market')).toBeVisible();
  });

  test('shows the progress of the history download', async () => {
    await openStatistics({ hasCache: false, sourceMode: 'stalled', onlineRequestCount: 2 });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 22, max: 365 });
  });

  test('reports a failed export', async () => {
    await openStatistics({ canShare: false });

    await pressControls('Export CSV');

    expect(screen.getByText(/The CSV file couldn’t be exported/)).toBeOnTheScreen();
  });
});
