import { createStore, type StoreApi } from 'zustand';

import { createFixFilter } from './fixFilter';
import { t } from '../../i18n/translate';
import { createRequiredContext } from '../../lib/requiredContext';
import { createSerialQueue } from '../../lib/serialQueue';
import type { FixHandler, LocationAccess, LocationFix } from '../../services/location';
import type { Services } from '../../services/services';
import { type FailureStore, runWithBanner } from '../errors/failureStore';

export interface LocationState {
  /** Null until the first check. */
  access: LocationAccess | null;
  latestFix: LocationFix | null;
  /** The simulated fix of the demo's sample trip, while it plays. */
  sampleFix: LocationFix | null;
  /** True when the background task is needed but could not be started. */
  hasTaskFailed: boolean;
}

/** Holds the latest fix, and runs the GPS only while something needs it. */
export interface LocationTracker extends StoreApi<LocationState> {
  /** Filters `batch`, publishes its newest fix and returns the accepted fixes. */
  acceptFixes: (batch: LocationFix[]) => LocationFix[];
  /** Registers a screen that shows the position. Returns the function that unregisters it. */
  addConsumer: () => () => void;
  setTaskRequired: (isRequired: boolean) => Promise<void>;
  refreshAccess: () => Promise<void>;
  requestPermission: () => Promise<void>;
  handleAppStateChange: () => Promise<void>;
}

export function createLocationTracker(
  { location, appState }: Services,
  failures: FailureStore,
  onFixes: FixHandler,
): LocationTracker {
  const store = createStore<LocationState>(() => ({
    access: null,
    latestFix: null,
    sampleFix: null,
    hasTaskFailed: false,
  }));
  const filterFixes = createFixFilter();
  const enqueueTask = createSerialQueue();
  let consumerCount = 0;
  let isTaskRequired = false;
  // The task outlives the process and can die unnoticed, so on each launch its state is unknown.
  let taskState: 'unknown' | 'started' | 'stopped' = 'unknown';
  let stopWatcher: (() => void) | null = null;

  /** Android rejects a start from the background, and ignores one while services are off. */
  function canStartUpdates(): boolean {
    const { access } = store.getState();
    return access?.permission === 'granted' && access.areServicesEnabled && appState.isForeground();
  }

  async function syncTask(): Promise<void> {
    if (!isTaskRequired) {
      if (taskState !== 'stopped') await location.stopTask();
      taskState = 'stopped';
    } else if (!canStartUpdates()) {
      taskState = 'unknown';
    } else if (taskState !== 'started') {
      try {
        await location.startTask();
        taskState = 'started';
      } finally {
        store.setState({ hasTaskFailed: taskState !== 'started' });
      }
    }
  }

  async function syncWatcher(): Promise<void> {
    const needsFixes = consumerCount > 0 || isTaskRequired;
    if (needsFixes && taskState !== 'started' && canStartUpdates()) {
      stopWatcher ??= await location.startWatcher(onFixes);
    } else {
      stopWatcher?.();
      stopWatcher = null;
    }
  }

  async function syncUpdates(): Promise<void> {
    await runWithBanner(failures, t('location.taskFailed'), () => enqueueTask(syncTask));
    await runWithBanner(failures, t('location.watcherFailed'), () => enqueueTask(syncWatcher));
  }

  function refreshAccess(): Promise<void> {
    return runWithBanner(failures, t('location.accessFailed'), async () => {
      store.setState({ access: await location.getAccess() });
      await syncUpdates();
    });
  }

  return {
    ...store,
    refreshAccess,
    acceptFixes(batch) {
      const nowMs = Date.now();
      const fixes = filterFixes(batch, nowMs);
      const newestFix = fixes.at(-1);
      if (newestFix) {
        // Capped so that the fix ages from now when the phone's clock is slow.
        const timestampMs = Math.min(newestFix.timestampMs, nowMs);
        store.setState({ latestFix: { ...newestFix, timestampMs } });
      }
      return fixes;
    },
    addConsumer() {
      consumerCount += 1;
      void syncUpdates();
      return () => {
        consumerCount -= 1;
        void syncUpdates();
      };
    },
    async setTaskRequired(isRequired) {
      if (isRequired === isTaskRequired) return;
      isTaskRequired = isRequired;
      await syncUpdates();
    },
    async requestPermission() {
      await runWithBanner(failures, t('location.requestFailed'), location.requestPermission);
      await refreshAccess();
    },
    handleAppStateChange: () => (appState.isForeground() ? refreshAccess() : syncUpdates()),
  };
}

export const [LocationTrackerContext, useLocationTracker] =
  createRequiredContext<LocationTracker>('LocationTrackerContext');
