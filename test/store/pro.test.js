import { DISHWASHER } from '../../dev/sampleData.js';
import { parseTime } from '../helpers/builders.js';
import {
  advanceMinutes,
  countStoredSlots,
  launchStore,
  relaunchStore,
} from '../helpers/launchStore.js';
import { buildFailingInsertSql } from '../helpers/sqliteConnection.js';

test('a failed entitlement query keeps Pro', async () => {
  const { getState } = await launchStore({ isPro: true, billingMode: 'offline' });

  expect(getState().entitlement.isPro).toBe(true);
});

test.each(['pending', 'cancelled', 'refused', 'failed'])(
  'a %s purchase unlocks nothing',
  async (purchaseOutcome) => {
    const { actions, getState } = await launchStore({ purchaseOutcome });

    await actions.buyPro();

    expect(getState()).toMatchObject({
      entitlement: { isPro: false },
      purchaseStatus: purchaseOutcome,
    });
  },
);

test('a purchase that is approved later unlocks Pro', async () => {
  const { actions, billing, getState } = await launchStore({ purchaseOutcome: 'pending' });
  await actions.buyPro();

  await billing.approvePendingPurchase();

  expect(getState().entitlement.isPro).toBe(true);
});

test('a slow entitlement answer does not undo a newer purchase', async () => {
  const { actions, billing, getState } = await launchStore();
  billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, { isPro: false }));

  actions.refreshEntitlement();
  await actions.buyPro();
  await advanceMinutes(1);

  expect(getState().entitlement.isPro).toBe(true);
});

test('a purchase unlocks Pro even if it cannot be written to the database', async () => {
  const { actions, getState } = await launchStore({ sql: buildFailingInsertSql('settings') });

  await actions.buyPro();

  expect(getState()).toMatchObject({ entitlement: { isPro: true }, purchaseStatus: 'idle' });
});

test('a refund locks Pro and keeps the devices', async () => {
  const app = await launchStore({ isPro: true, devices: [DISHWASHER] });

  await app.billing.refundPurchase();

  const { getState } = await relaunchStore(app);
  expect(getState()).toMatchObject({ entitlement: { isPro: false }, devices: [DISHWASHER] });
});

test('pruning after a refund keeps the price history', async () => {
  const app = await launchStore({ isPro: true, historyDayCount: 30 });
  await app.billing.refundPurchase();

  await relaunchStore(app, parseTime('14 15:00'));

  expect(await countStoredSlots(app)).toBe(33 * 24);
});
