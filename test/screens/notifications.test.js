import { act, screen } from '@testing-library/react-native';
import { TimePickerModal } from 'react-native-paper-dates';
import { DISHWASHER } from '../../dev/sampleData.js';
import { parseTime } from '../helpers/builders.js';
import { prepareServices } from '../helpers/launchStore.js';
import {
  fillFields,
  mountApp,
  pressControls,
  renderApp,
  returnToForeground,
  waitForIdle,
} from '../helpers/renderApp.js';

async function openRules(scenario) {
  const services = await renderApp(scenario);
  await pressControls('Settings', 'Notifications');
  return services;
}

describe('rules', () => {
  test('are enabled on returning from system settings with the permission', async () => {
    const { pushGateway } = await openRules({ permission: 'denied' });
    pushGateway.permission = 'granted';

    await returnToForeground();

    expect(screen.getByRole('switch', { name: 'Daily summary' })).toBeEnabled();
  });

  test('link to system settings after a refusal that Android reports as undetermined', async () => {
    await openRules({ permission: 'undetermined', permissionAnswer: 'undetermined' });

    await pressControls('Allow notifications');

    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  });

  test('switching the summary off cancels it', async () => {
    const { pushGateway } = await openRules();

    await pressControls('^Daily summary');

    expect(pushGateway.listPending('dailySummary')).toEqual([]);
  });

  test('the summary moves to a picked time', async () => {
    const { pushGateway } = await openRules();
    await pressControls('Edit Daily summary', 'Time 19:00');

    await act(async () =>
      screen.UNSAFE_getByType(TimePickerModal.type).props.onConfirm({ hours: 20, minutes: 15 }),
    );
    await pressControls('Save');

    expect(pushGateway.listPending('dailySummary')[0].fireAtMs).toBe(parseTime('20:15'));
  });

  test('the price alert takes a direction and a negative threshold', async () => {
    await openRules({ isPro: true });

    await pressControls('Edit Price alert', 'Rises above');
    await fillFields({ 'Market price': '-2,5' });
    await pressControls('Save');

    expect(screen.getByText('Market above −2.5 c/kWh')).toBeVisible();
  });

  test('a locked one opens the Pro sheet', async () => {
    await openRules();

    await pressControls('Price alert');

    expect(screen.getByRole('heading', { name: 'Kilospot Pro' })).toBeVisible();
  });

  test("lead to Android's exact alarm setting", async () => {
    const { pushGateway } = await openRules({ hasExactAlarmSetting: true });

    await pressControls('Deliver on time');

    expect(pushGateway.calls).toContain('openExactAlarmSettings');
  });
});

describe('a tap', () => {
  const PRO_HOUSEHOLD = {
    isPro: true,
    devices: [DISHWASHER],
    enabledRules: ['bestWindow', 'priceAlert'],
  };

  test.each([
    ['bestWindow', 'Dishwasher'],
    ['priceAlert', 'Charts'],
  ])('on a %s notification opens %s', async (kind, expectedHeading) => {
    const { pushGateway } = await openRules(PRO_HOUSEHOLD);

    act(() => pushGateway.tapNotification(pushGateway.listPending(kind)[0]));
    await waitForIdle();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  test.each([
    ['devices/dishwasher', 'Dishwasher'],
    ['devices/deleted', 'This device is gone'],
    ['solar', 'Solar'],
  ])('that starts the app with %s opens "%s"', async (path, expectedHeading) => {
    const services = await prepareServices(PRO_HOUSEHOLD);
    services.pushGateway.launchPath = path;

    await mountApp(services);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
});
