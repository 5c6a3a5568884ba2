import { createTaskQueue } from '../../domain/createTaskQueue.js';
import { diffNotifications } from '../../domain/notifications/diffNotifications.js';
import { floorToStep, MINUTE_MS } from '../../domain/time/units.js';
import { writeSettings } from '../../storage/settingsRepository.js';
import { planNotifications } from '../notifications/planNotifications.js';
import { buildWidgetSnapshot, selectSnapshotInputs } from '../widgets/buildWidgetSnapshot.js';

export function createOutputSlice({
  clock,
  database,
  pushGateway,
  widgetStore,
  getState,
  setState,
}) {
  const enqueueTask = createTaskQueue();
  let writtenSnapshotInputs = null;

  async function reconcileNotifications(state, nowMs) {
    // Until the permission has been read, an empty plan would cancel valid notifications.
    if (state.notificationPermission === null) return;
    const { idsToCancel, notificationsToSchedule, fireTimesById } = diffNotifications({
      planned: planNotifications(state, nowMs),
      pending: await pushGateway.listScheduledNotifications(),
      fireTimesById: state.fireTimesById,
      mustRescheduleAll: state.mustRescheduleAll,
      nowMs,
    });
    for (const id of idsToCancel) await pushGateway.cancelNotification(id);
    for (const notification of notificationsToSchedule)
      await pushGateway.scheduleNotification(notification);
    setState({ fireTimesById, mustRescheduleAll: false });
    await writeSettings(database, { fireTimesById });
  }

  async function writeWidgetSnapshot(state, nowMs) {
    const inputs = selectSnapshotInputs({ ...state, nowMs });
    if (inputs === writtenSnapshotInputs) return;
    await widgetStore.writeSnapshot(buildWidgetSnapshot(state, nowMs));
    writtenSnapshotInputs = inputs;
  }

  async function syncOutputs() {
    const state = getState();
    if (!state.zoneCode) return;
    const nowMs = floorToStep(clock.getNowMs(), MINUTE_MS);
    const results = await Promise.allSettled([
      reconcileNotifications(state, nowMs),
      writeWidgetSnapshot(state, nowMs),
    ]);
    setState({ hasOutputFailed: results.some((result) => result.status === 'rejected') });
  }

  return {
    fireTimesById: {},
    /** Set on each return to the foreground: Android drops alarms at a force stop but lists them. */
    mustRescheduleAll: false,
    hasOutputFailed: false,
    /** Brings the scheduled notifications and the widgets in line with the state. */
    syncOutputs: () => enqueueTask(syncOutputs),
  };
}
