import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Feedback is never essential, so a device with no vibrator only logs a warning.
export default {
  signalSelection: () => selectionAsync().catch(console.warn),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(console.warn),
  signalWarning: () => notificationAsync(NotificationFeedbackType.Warning).catch(console.warn),
};
