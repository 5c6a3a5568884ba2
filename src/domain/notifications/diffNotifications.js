import { DAY_MS } from '../time/units.js';

/**
 * @typedef {object} LocalNotification
 * @property {string} id Deterministic: one occurrence of a rule always has the same id.
 * @property {'dailySummary' | 'bestWindow' | 'priceAlert' | 'solarGrid'} kind
 * @property {number} fireAtMs
 * @property {string} title
 * @property {string} body
 * @property {string} path Deep-link path that a tap opens.
 */

const COMPARED_FIELDS = ['id', 'fireAtMs', 'title', 'body'];
// Longer than any device's allowed interval.
const FIRE_TIME_RETENTION_MS = 2 * DAY_MS;

function isSameNotification(first, second) {
  return COMPARED_FIELDS.every((field) => first[field] === second[field]);
}

/**
 * Compares the `planned` notifications with the `pending` ones of the operating system.
 *
 * `fireTimesById` records when each scheduled id falls due. An id that has fallen due is never
 * scheduled again, and is left pending while it is planned, because Android may deliver it late.
 */
export function diffNotifications({ planned, pending, fireTimesById, mustRescheduleAll, nowMs }) {
  const dueEntries = Object.entries(fireTimesById).filter(
    ([, fireAtMs]) => fireAtMs <= nowMs && fireAtMs > nowMs - FIRE_TIME_RETENTION_MS,
  );
  const dueIds = new Set(dueEntries.map(([id]) => id));
  const upcoming = planned.filter(({ id, fireAtMs }) => fireAtMs > nowMs && !dueIds.has(id));
  const changed = upcoming.filter(
    (notification) => !pending.some((other) => isSameNotification(notification, other)),
  );
  const awaitingDelivery = planned.filter(({ id }) => dueIds.has(id));
  const retainedIds = new Set([...upcoming, ...awaitingDelivery].map(({ id }) => id));

  return {
    idsToCancel: pending.map(({ id }) => id).filter((id) => !retainedIds.has(id)),
    notificationsToSchedule: mustRescheduleAll ? upcoming : changed,
    fireTimesById: Object.fromEntries([
      ...dueEntries,
      ...upcoming.map(({ id, fireAtMs }) => [id, fireAtMs]),
    ]),
  };
}
