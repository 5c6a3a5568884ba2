import { screen } from '@testing-library/react-native';
import { opacities } from '../../src/theme/theme.js';
import { prepareServices } from '../helpers/launchStore.js';
import { mountApp, pressControls, renderApp } from '../helpers/renderApp.js';

test('check 4: a free user sees the lock card on Devices, and Buy opens the Pro sheet', async () => {
  await renderApp();

  await pressControls('Devices');
  expect(screen.getByText('Run it when it’s cheapest')).toBeVisible();

  await pressControls('Buy Pro');
  expect(screen.getByRole('button', { name: 'Buy for €9.99' })).toBeVisible();
});

test('check 8: with the permission denied, the rules are greyed out and link to system settings', async () => {
  const { pushGateway } = await renderApp({ isPro: true, permission: 'denied' });

  await pressControls('Settings', 'Notifications', 'Open system settings');

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(4);
  expect(screen.getByLabelText('Rules')).toHaveStyle({ opacity: opacities.dimmed });
  expect(pushGateway.calls).toEqual(['openSystemSettings']);
});

test('check 9: exporting 30 days shares 720 rows and a header', async () => {
  const { fileSharer } = await renderApp({ isPro: true, historyDayCount: 29 });

  await pressControls('Settings', 'Statistics', '30 days', 'Export CSV');

  const [header, ...rows] = fileSharer.sharedFiles[0].text.trimEnd().split('\n');
  expect(header).toBe('date,hour,zone,spot_ckwh,tariff_ckwh,delta_ckwh,tier');
  expect(rows).toHaveLength(720);
});

test('check 10: after a reinstall, Restore unlocks Pro', async () => {
  const { billing } = await renderApp();
  await pressControls('Devices', 'Buy Pro', 'Buy for');
  screen.unmount();
  // A new install has no receipt until the user restores.
  jest
    .spyOn(billing, 'getEntitlement')
    .mockRejectedValue(new Error('No transaction on this device'));
  await mountApp({ ...(await prepareServices({ zone: null })), billing });
  await pressControls('Germany', 'Continue', 'Skip for now', 'Not now');

  await pressControls('Devices', 'Buy Pro', 'Restore purchase', 'Done');

  expect(screen.getByText('Add your first device')).toBeVisible();
});
