import { DISHWASHER } from '../../dev/sampleData.js';
import { getNightDipPrice, parseTime } from '../helpers/builders.js';
import { launchStore, relaunchStore } from '../helpers/launchStore.js';

async function launchWithReminder(scenario) {
  const app = await launchStore({
    isPro: true,
    devices: [DISHWASHER],
    getPrice: getNightDipPrice,
    ...scenario,
  });
  await app.actions.setReminder(DISHWASHER);
  return app;
}

function listReminderTimes({ pushGateway }) {
  return pushGateway.listPending('bestWindow').map((notification) => notification.fireAtMs);
}

test('survives a restart', async () => {
  const app = await relaunchStore(await launchWithReminder());

  expect(listReminderTimes(app)).toEqual([parseTime('14 01:45')]);
});

test('fires at the start when that is less than 15 minutes away', async () => {
  const app = await launchWithReminder({ nowMs: parseTime('01:50') });

  expect(listReminderTimes(app)).toEqual([parseTime('02:00')]);
});

test('follows the suggestion when the limits change', async () => {
  const app = await launchWithReminder();

  await app.actions.saveDevice({ ...DISHWASHER, finishByMinute: 23 * 60 });

  expect(listReminderTimes(app)).toEqual([parseTime('17:45')]);
});

test('does not double the best-window rule', async () => {
  expect(
    listReminderTimes(await launchWithReminder({ enabledRules: ['bestWindow'] })),
  ).toHaveLength(1);
});

test('does not fire again within the same allowed interval', async () => {
  const app = await launchWithReminder();
  app.pushGateway.fireNotification(app.pushGateway.listPending('bestWindow')[0]);

  await relaunchStore(app, parseTime('14 02:05'));

  expect(listReminderTimes(app)).toEqual([]);
});

test('stays pending while its delivery is late', async () => {
  const app = await relaunchStore(await launchWithReminder(), parseTime('14 02:05'));

  expect(listReminderTimes(app)).toEqual([parseTime('14 01:45')]);
});

test('does not carry over to the next allowed interval', async () => {
  const app = await relaunchStore(await launchWithReminder(), parseTime('14 15:00'));

  expect(listReminderTimes(app)).toEqual([]);
});

test('can be cancelled', async () => {
  const app = await launchWithReminder();

  await app.actions.cancelReminder(DISHWASHER);

  expect(listReminderTimes(app)).toEqual([]);
});

test('is cancelled when its device is deleted', async () => {
  const app = await launchWithReminder();

  await app.actions.removeDevice(DISHWASHER.id);

  expect(listReminderTimes(app)).toEqual([]);
});
