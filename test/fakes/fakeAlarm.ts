import type { AlarmService, BatteryService } from '../../src/services/alarm';

export interface FakeAlarm extends AlarmService {
  isSounding: boolean;
  isVibrating: boolean;
  /** Lets the preview make the sound audible. */
  onSoundChange?: (isSounding: boolean) => void;
}

export function createFakeAlarm(): FakeAlarm {
  function setSounding(isSounding: boolean): void {
    fake.isSounding = isSounding;
    fake.onSoundChange?.(isSounding);
  }

  const fake: FakeAlarm = {
    isSounding: false,
    isVibrating: false,
    startSound: async () => setSounding(true),
    stopSound: () => setSounding(false),
    startVibration() {
      fake.isVibrating = true;
    },
    stopVibration() {
      fake.isVibrating = false;
    },
  };
  return fake;
}

export interface FakeBattery extends BatteryService {
  level: number;
  isCharging: boolean;
  isOptimized: boolean;
}

export function createFakeBattery(): FakeBattery {
  const fake: FakeBattery = {
    level: 0.9,
    isCharging: false,
    isOptimized: false,
    getState: async () => ({ level: fake.level, isCharging: fake.isCharging }),
    isOptimizationEnabled: async () => fake.isOptimized,
    async openOptimizationSettings() {
      fake.isOptimized = false;
    },
  };
  return fake;
}
