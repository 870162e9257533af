import type { Battery } from '@all-one/client';
import { getBatteryLevelAsync } from 'expo-battery';

export const nativeBattery: Battery = {
  async getPercent() {
    const level = await getBatteryLevelAsync();
    // expo-battery reports an unknown level as -1.
    return level >= 0 && level <= 1 ? Math.round(level * 100) : null;
  },
};
