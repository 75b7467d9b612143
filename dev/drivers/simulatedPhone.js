import { createDevSetting } from '../devSetting';
import { createSimulatedBackgroundTask } from './simulatedBackgroundTask';

export const batteryLevel = createDevSetting('phone.batteryPercent', 80);
export const notificationPermission = createDevSetting('phone.notificationPermission', 'granted');
/** The last call, text or notification that a phone would have shown. */
export const lastPhoneEvent = createDevSetting('phone.lastEvent', null);

const timersById = new Map();

const cancelNotification = async (id) => clearTimeout(timersById.get(id));

/** Stand-ins for the browser. They can never reach an emergency number. */
export const simulatedPhoneDrivers = {
  backgroundTask: createSimulatedBackgroundTask(),
  battery: { getLevelPercent: async () => batteryLevel.get() },
  telephony: {
    openDialler: async (phoneNumber) => lastPhoneEvent.set(`Call to ${phoneNumber}`),
    composeText: async (phoneNumber, message) =>
      lastPhoneEvent.set(`Text to ${phoneNumber ?? 'a contact'}: ${message}`),
  },
  notifications: {
    getPermission: async () => notificationPermission.get(),
    requestPermission: async () => notificationPermission.get(),
    openSettings: async () => notificationPermission.set('granted'),
    async scheduleNotification({ id, title, body, delayMs }) {
      await cancelNotification(id);
      const showNotification = () => lastPhoneEvent.set(`Notification: ${title}. ${body}`);
      timersById.set(id, setTimeout(showNotification, delayMs));
    },
    cancelNotification,
  },
};
