import { getReminderMs, isPremature } from '../../domain/notifications/rules.js';
import { describeBestWindow } from '../../i18n/notificationText.js';
import {
  planDevice,
  selectDevicePlans,
  selectPlanningInputs,
} from '../selectors/deviceSelectors.js';
import { selectCurrentTariff, selectZone } from '../selectors/priceSelectors.js';
import { selectIsRuleActive, selectIsUnlocked } from '../selectors/proSelectors.js';

/** Returns which of a device's current and following plan get a notification. */
function listNotifiedPlans(state, currentPlan) {
  if (!selectIsRuleActive(state, 'bestWindow')) return currentPlan.hasReminder ? [currentPlan] : [];

  const { device, suggestion, hasReminder } = currentPlan;
  const followingPlan = planDevice(device, {
    ...selectPlanningInputs(state),
    nowMs: suggestion.deadlineMs,
  });
  const plans = [];
  if (hasReminder || !isPremature(suggestion)) plans.push(currentPlan);
  if (!followingPlan.suggestion.isProvisional) plans.push(followingPlan);
  return plans;
}

/** Returns the reminders and the best-window rule's notifications: one per allowed interval. */
export function planBestWindows(state) {
  if (!selectIsUnlocked(state, 'devices')) return [];
  const textContext = { tariff: selectCurrentTariff(state), zone: selectZone(state) };

  return selectDevicePlans(state)
    .flatMap((plan) => listNotifiedPlans(state, plan))
    .filter((plan) => plan.suggestion.status === 'found')
    .map(({ device, suggestion, notificationId }) => ({
      id: notificationId,
      kind: 'bestWindow',
      fireAtMs: getReminderMs(suggestion.startMs, state.nowMs),
      path: `devices/${device.id}`,
      ...describeBestWindow({ device, suggestion, ...textContext }),
    }));
}
