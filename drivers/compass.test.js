import { watchHeadingAsync } from 'expo-location';
import compass from './compass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

test.each([
  ['the true heading', { trueHeading: 88, magHeading: 90, accuracy: 3 }, 88],
  ['a negative true heading wrapped', { trueHeading: -2, magHeading: 1, accuracy: 2 }, 358],
  ['the magnetic heading before a fix', { trueHeading: -1, magHeading: 90, accuracy: 3 }, 90],
  ['null while uncalibrated', { trueHeading: 88, magHeading: 90, accuracy: 1 }, null],
])('reports %s', (_, heading, expectedDeg) => {
  watchHeadingAsync.mockImplementation(async (callback) => callback(heading));
  const listener = jest.fn();
  compass.watchHeading(listener);
  expect(listener).toHaveBeenCalledWith(expectedDeg);
});

test('removes a subscription that resolves after unsubscribing', async () => {
  const removal = new Promise((resolve) => {
    watchHeadingAsync.mockResolvedValue({ remove: () => resolve('removed') });
  });
  compass.watchHeading(jest.fn())();
  await expect(removal).resolves.toBe('removed');
});
