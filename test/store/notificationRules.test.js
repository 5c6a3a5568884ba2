import { range } from 'd3-array';
import {
  DISHWASHER,
  ELECTRIC_CAR,
  FIXED_TARIFF,
  PORTUGAL,
  SOLAR_SYSTEM,
  WASHER,
} from '../../dev/sampleData.js';
import { getMiddayDipPrice, getNightDipPrice, parseTime } from '../helpers/builders.js';
import { launchStore } from '../helpers/launchStore.js';

function saveRule({ actions }, kind, changes) {
  return actions.saveNotificationRule({
    ...actions.notificationRules[kind],
    isEnabled: true,
    ...changes,
  });
}

describe('daily summary', () => {
  test('covers tomorrow in the evening', async () => {
    const { pushGateway } = await launchStore();

    expect(pushGateway.listPending('dailySummary')[0]).toMatchObject({
      fireAtMs: parseTime('19:00'),
      title: 'Electricity prices tomorrow',
      body: 'Market 1.00 to 24.00 c/kWh, 12.50 on average. Cheap tomorrow 00:00–08:00; market 4.50 c/kWh.',
    });
  });

  test('covers today in the morning', async () => {
    const app = await launchStore();

    await saveRule(app, 'dailySummary', { minuteOfDay: 7 * 60 });

    expect(app.pushGateway.listPending('dailySummary')[0]).toMatchObject({
      fireAtMs: parseTime('14 07:00'),
      title: 'Electricity prices today',
    });
  });

  test('invites the user to open the app beyond the cached prices', async () => {
    const { pushGateway } = await launchStore();

    expect(pushGateway.listPending('dailySummary')[1].body).toBe(
      'Open Kilospot to load the latest prices.',
    );
  });
});

describe('Pro rules', () => {
  const BEST_WINDOW = { isPro: true, getPrice: getNightDipPrice, enabledRules: ['bestWindow'] };

  test('the best window is announced 15 minutes before its start', async () => {
    const { pushGateway } = await launchStore({ ...BEST_WINDOW, devices: [DISHWASHER] });

    expect(pushGateway.listPending('bestWindow')).toMatchObject([
      {
        fireAtMs: parseTime('14 01:45'),
        title: 'Dishwasher',
        body: 'Best window 02:00–04:00. The run costs €0.08.',
      },
    ]);
  });

  test.each([`"Bob's"); DROP TABLE devices;--`, '🚗 <b>&', '{{cost}} $t(common.ok)'])(
    'the device name %s stays text',
    async (name) => {
      const { pushGateway } = await launchStore({
        ...BEST_WINDOW,
        devices: [{ ...DISHWASHER, name }],
      });

      expect(pushGateway.listPending('bestWindow')[0].title).toBe(name);
    },
  );

  test("the best window of tomorrow's interval is scheduled while today's is open", async () => {
    const { pushGateway } = await launchStore({ ...BEST_WINDOW, devices: [WASHER] });

    expect(pushGateway.listPending('bestWindow').at(-1).fireAtMs).toBe(parseTime('14 06:45'));
  });

  test("no best window is announced before tomorrow's prices could replace it", async () => {
    const { pushGateway } = await launchStore({
      ...BEST_WINDOW,
      devices: [ELECTRIC_CAR],
      getPrice: getMiddayDipPrice,
      nowMs: parseTime('08:00'),
    });

    expect(pushGateway.listPending('bestWindow')).toEqual([]);
  });

  test('a price alert fires once per run below its threshold', async () => {
    const { pushGateway } = await launchStore({ isPro: true, enabledRules: ['priceAlert'] });

    expect(pushGateway.listPending('priceAlert')).toMatchObject([
      {
        fireAtMs: parseTime('14 00:00'),
        title: 'Market below 5 c/kWh',
        body: 'From 00:00 until 04:00; market 2.50 c/kWh on average.',
      },
    ]);
  });

  test('a price alert can watch for prices above its threshold', async () => {
    const app = await launchStore({ isPro: true });

    await saveRule(app, 'priceAlert', { direction: 'above', thresholdCkWh: 22 });

    expect(app.pushGateway.listPending('priceAlert').map((alert) => alert.fireAtMs)).toEqual([
      parseTime('22:00'),
      parseTime('14 22:00'),
    ]);
  });

  test('solar plus grid fires when its window begins', async () => {
    const { pushGateway } = await launchStore({
      isPro: true,
      tariffs: [FIXED_TARIFF],
      solarSystem: SOLAR_SYSTEM,
      getPrice: getMiddayDipPrice,
      enabledRules: ['solarGrid'],
    });

    expect(pushGateway.listPending('solarGrid')).toMatchObject([
      {
        fireAtMs: parseTime('14 11:00'),
        title: 'Sweet spot 11:00–13:00',
        body: expect.stringContaining('a cheap market; you pay 30.00 c/kWh.'),
      },
    ]);
  });

  test('at most 60 notifications are pending', async () => {
    const devices = range(60).map((index) => ({ ...DISHWASHER, id: `device${index}` }));

    const { pushGateway } = await launchStore({ ...BEST_WINDOW, devices });

    expect(await pushGateway.listScheduledNotifications()).toHaveLength(60);
  });
});

describe('reconciliation', () => {
  test('changes nothing the second time', async () => {
    const { actions, pushGateway } = await launchStore();
    const earlierCalls = [...pushGateway.calls];

    await actions.syncOutputs();

    expect(pushGateway.calls).toEqual(earlierCalls);
  });

  test('schedules every notification again on a return to the foreground', async () => {
    const { actions, pushGateway } = await launchStore();
    const scheduleSpy = jest.spyOn(pushGateway, 'scheduleNotification');
    actions.enterBackground();

    await actions.enterForeground();

    expect(scheduleSpy).toHaveBeenCalledTimes(7);
  });

  test('schedules nothing without the permission', async () => {
    const { pushGateway } = await launchStore({ permission: 'denied' });

    expect(pushGateway.calls).toEqual([]);
  });

  test('cancels Pro notifications after a refund', async () => {
    const { billing, pushGateway } = await launchStore({
      isPro: true,
      enabledRules: ['priceAlert'],
    });

    await billing.refundPurchase();

    expect(pushGateway.listPending('priceAlert')).toEqual([]);
  });

  test("moves the summary to a new zone's clock", async () => {
    const { actions, pushGateway } = await launchStore();

    await actions.changeZone(PORTUGAL.code);

    expect(pushGateway.listPending('dailySummary')[0].fireAtMs).toBe(
      Date.parse('2027-01-13T19:00Z'),
    );
  });

  test('rewrites the summary after a tariff change', async () => {
    const { actions, pushGateway } = await launchStore();

    await actions.saveTariff(FIXED_TARIFF);

    expect(pushGateway.listPending('dailySummary')[0].body).toContain(
      'your price is the same all day',
    );
  });

  test('reports a scheduling failure without failing the save', async () => {
    const { actions, pushGateway, getState } = await launchStore();
    jest.spyOn(pushGateway, 'scheduleNotification').mockRejectedValue(new Error('Too many alarms'));

    await actions.saveTariff(FIXED_TARIFF);

    expect(getState()).toMatchObject({ tariffs: [FIXED_TARIFF], hasOutputFailed: true });
  });
});
