import { getBatteryLevelAsync } from 'expo-battery';

export default {
  /** Resolves to 0-100, or to null if the device does not report a level. */
  async getLevelPercent() {
    const level = await getBatteryLevelAsync().catch(console.warn);
    return level >= 0 ? Math.round(level * 100) : null;
  },
};
