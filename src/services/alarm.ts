/** Every function is idempotent. */
export interface AlarmService {
  /** Loops the alarm sound, also in silent mode, and resumes it after an interruption. */
  startSound: () => Promise<void>;
  stopSound: () => void;
  startVibration: () => void;
  stopVibration: () => void;
}

export interface BatteryService {
  /** `level` is from 0 to 1, or null when unknown. */
  getState: () => Promise<{ level: number | null; isCharging: boolean }>;
  /** True when Android may delay the app's background work. */
  isOptimizationEnabled: () => Promise<boolean>;
  openOptimizationSettings: () => Promise<void>;
}
