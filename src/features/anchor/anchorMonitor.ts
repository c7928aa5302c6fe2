import { createStore, type StoreApi } from 'zustand';

import { createAlarmChannels } from './alarmChannels';
import { findWatch, replaceWatch } from './anchorRepository';
import { describeAlarm } from './anchorText';
import {
  acknowledgeAlarm,
  type AnchorCircle,
  type AnchorWatch,
  changeCircle,
  checkWatch,
  createWatch,
  reduceWatch,
} from './anchorWatch';
import { isBatteryLow, notifyLowBattery } from './batteryWarning';
import { createWatchdog } from './watchdog';
import type { Database } from '../../db/database';
import { t } from '../../i18n/translate';
import { createRequiredContext } from '../../lib/requiredContext';
import { createSerialQueue } from '../../lib/serialQueue';
import { SECOND_MS } from '../../lib/time';
import type { LocationFix } from '../../services/location';
import type { Services } from '../../services/services';
import { useForegroundStore } from '../../services/useForegroundValue';
import { type FailureStore, runWithBanner } from '../errors/failureStore';
import type { SettingsStore } from '../settings/settingsStore';

const BATTERY_CHECK_INTERVAL_MS = 30 * SECOND_MS;
const TEST_MESSAGE = { title: t('anchor.testTitle'), body: t('anchor.testBody') };

interface MonitorState {
  watch: AnchorWatch | null;
  isTestingAlarm: boolean;
}

/** Holds the watch in memory, so that an alarm never waits for the database. */
export interface AnchorMonitor extends StoreApi<MonitorState> {
  restoreWatch: () => Promise<void>;
  // The following take effect at once and resolve after their side effects, whose failures go to
  // the banner. A radius out of range is a RangeError.
  startWatch: (circle: AnchorCircle, tripId: string | null) => Promise<void>;
  changeCircle: (changes: Partial<AnchorCircle>) => Promise<void>;
  recordFixes: (fixes: LocationFix[]) => Promise<void>;
  acknowledgeAlarm: () => Promise<void>;
  setTestingAlarm: (isTestingAlarm: boolean) => Promise<void>;
  stopWatch: () => Promise<void>;
}

export function createAnchorMonitor(
  services: Services,
  database: Database,
  failures: FailureStore,
  settings: SettingsStore,
): AnchorMonitor {
  const store = createStore<MonitorState>(() => ({ watch: null, isTestingAlarm: false }));
  const setAlarm = createAlarmChannels(services, failures);
  const syncWatchdog = createWatchdog(services.notifications);
  const enqueueWrite = createSerialQueue();
  let savedWatch: AnchorWatch | null = null;
  let batteryCheckedAtMs = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function syncAlarm(): Promise<void> {
    const { watch, isTestingAlarm } = store.getState();
    return setAlarm(
      describeAlarm(watch, settings.getState().lengthUnit) ??
        (isTestingAlarm ? TEST_MESSAGE : null),
    );
  }

  async function saveWatch(): Promise<void> {
    const { watch } = store.getState();
    if (watch !== savedWatch) await database.write((session) => replaceWatch(session, watch));
    savedWatch = watch;
  }

  async function updateBatteryWarning(): Promise<void> {
    if (Math.abs(Date.now() - batteryCheckedAtMs) < BATTERY_CHECK_INTERVAL_MS) return;
    const hasLowBattery = await isBatteryLow(services);
    batteryCheckedAtMs = Date.now();
    const { watch } = store.getState();
    if (!watch || watch.hasLowBattery === hasLowBattery) return;
    void setWatch({ ...watch, hasLowBattery });
    if (hasLowBattery) await notifyLowBattery(services);
  }

  async function setWatch(watch: AnchorWatch | null): Promise<void> {
    store.setState({ watch });
    clearTimeout(timeoutId);
    // The timer detects lost GPS where timers run. Elsewhere the watchdog does.
    if (watch) timeoutId = setTimeout(() => void updateWatch(checkWatch), SECOND_MS);
    await Promise.all([
      syncAlarm(),
      runWithBanner(failures, t('anchor.failures.watchdog'), () =>
        syncWatchdog(store.getState().watch),
      ),
      runWithBanner(failures, t('anchor.failures.battery'), updateBatteryWarning),
      runWithBanner(failures, t('anchor.failures.save'), () => enqueueWrite(saveWatch)),
    ]);
  }

  async function updateWatch(
    getNextWatch: (watch: AnchorWatch, nowMs: number) => AnchorWatch,
  ): Promise<void> {
    const { watch } = store.getState();
    if (watch) await setWatch(getNextWatch(watch, Date.now()));
  }

  return {
    ...store,
    async restoreWatch() {
      // A retried startup must not replace the running watch with its last saved state.
      if (store.getState().watch) return;
      savedWatch = await database.read(findWatch);
      if (savedWatch) void setWatch(savedWatch);
    },
    startWatch(circle, tripId) {
      batteryCheckedAtMs = 0;
      return setWatch(createWatch(circle, tripId, Date.now()));
    },
    changeCircle: (changes) => updateWatch((watch) => changeCircle(watch, changes)),
    recordFixes: (fixes) =>
      updateWatch((previousWatch, nowMs) =>
        checkWatch(
          fixes.reduce((watch, fix) => reduceWatch(watch, fix, nowMs), previousWatch),
          nowMs,
        ),
      ),
    acknowledgeAlarm: () => updateWatch(acknowledgeAlarm),
    setTestingAlarm(isTestingAlarm) {
      store.setState({ isTestingAlarm });
      return syncAlarm();
    },
    stopWatch: () => setWatch(null),
  };
}

export const [AnchorMonitorContext, useAnchorMonitor] =
  createRequiredContext<AnchorMonitor>('AnchorMonitorContext');

/** Selects a value from the active watch, or returns null when there is none. */
export function useAnchorWatch<Value>(selectValue: (watch: AnchorWatch) => Value): Value | null {
  return useForegroundStore(useAnchorMonitor(), ({ watch }) => watch && selectValue(watch));
}
