import haptics from './haptics';
import watchHaptics from './watchHaptics';

jest.mock('expo-haptics', () => {
  const rejectRequest = () => Promise.reject(new Error('No vibrator.'));
  return {
    ...jest.requireActual('expo-haptics'),
    notificationAsync: rejectRequest,
    selectionAsync: rejectRequest,
  };
});

test.each(Object.keys(haptics))('%s resolves on a device with no vibrator', async (methodName) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await expect(haptics[methodName]()).resolves.toBeUndefined();
});

test('the watch driver has the methods of the phone driver', () => {
  expect(Object.keys(watchHaptics)).toEqual(Object.keys(haptics));
});
