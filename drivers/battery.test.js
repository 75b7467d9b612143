import { getBatteryLevelAsync } from 'expo-battery';
import battery from './battery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.649999976, 65],
  [0, 0],
  [-1, null],
])('a native level of %d gives %s', async (level, expectedPercent) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await battery.getLevelPercent()).toBe(expectedPercent);
});
