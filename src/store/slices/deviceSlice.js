import { deleteDevice, readDevices, writeDevice } from '../../storage/deviceRepository.js';
import {
  planDevice,
  selectDevicePlan,
  selectPlanningInputs,
} from '../selectors/deviceSelectors.js';

export function createDeviceSlice({ database, getState, setState, publishState }) {
  async function publishDevices() {
    await publishState({ devices: await readDevices(database) });
  }

  async function storeDevice(device, hasReminder) {
    const { suggestion } = planDevice(device, selectPlanningInputs(getState()));
    await writeDevice(database, {
      ...device,
      reminderDay: hasReminder ? suggestion.deadlineDay : null,
    });
    await publishDevices();
  }

  return {
    devices: [],

    async loadDevices() {
      setState({ devices: await readDevices(database) });
    },

    /** Adds or replaces `device`. An active reminder moves to the new suggestion. */
    saveDevice(device) {
      const hasReminder = selectDevicePlan(getState(), device.id)?.hasReminder ?? false;
      return storeDevice(device, hasReminder);
    },

    async removeDevice(deviceId) {
      await deleteDevice(database, deviceId);
      await publishDevices();
    },

    /** Asks for the notification permission if needed, and sets no reminder without it. */
    async setReminder(device) {
      await getState().requestNotificationPermission();
      if (getState().notificationPermission === 'granted') await storeDevice(device, true);
    },

    cancelReminder(device) {
      return storeDevice(device, false);
    },
  };
}
