import { BatteryState, getPowerStateAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import type { BatteryService } from '../services/alarm';

export const battery: BatteryService = {
  async getState() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    };
  },
  isOptimizationEnabled: isBatteryOptimizationEnabledAsync,
  async openOptimizationSettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
