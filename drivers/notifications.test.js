import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { simulatedPhoneDrivers } from '../dev/drivers/simulatedPhone';
import createNotificationsDriver from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = createNotificationsDriver();

test('the stand-in has the same methods', () => {
  expect(Object.keys(simulatedPhoneDrivers.notifications)).toEqual(Object.keys(notifications));
});

test('Android gets its channel before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifications.requestPermission();
  const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test('a delay under a second is rounded up to one', async () => {
  await notifications.scheduleNotification({ id: 'a', title: 'Title', body: 'Body', delayMs: 200 });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'a',
    trigger: { type: 'timeInterval', seconds: 1 },
  });
});
