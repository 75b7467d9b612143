import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'safety-reminders';

async function requestPermission() {
  // Android 13 shows no permission prompt until the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Safety reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).status;
}

/** Local notifications, which the system delivers with no signal and with the app closed. */
export default function createNotificationsDriver() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** @returns {Promise<'granted'|'denied'|'undetermined'>} */
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission,
    openSettings: () => Linking.openSettings().catch(console.warn),
    /** Replaces any scheduled notification with the same `id`. `delayMs` must be positive. */
    scheduleNotification: ({ id, title, body, delayMs }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: Math.ceil(delayMs / 1000),
          channelId: CHANNEL_ID,
        },
      }),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
