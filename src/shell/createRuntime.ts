import { startRuntime } from './startRuntime';
import { createDatabase } from '../db/database';
import { createAnchorMonitor } from '../features/anchor/anchorMonitor';
import { createQueryClient } from '../features/errors/createQueryClient';
import { createFailureStore } from '../features/errors/failureStore';
import { createLocationTracker } from '../features/location/locationTracker';
import { createMapDownloader } from '../features/offlineMaps/mapDownloader';
import { createSettingsStore } from '../features/settings/settingsStore';
import { createTripRecorder } from '../features/trips/recording/tripRecorder';
import { setUses24HourClock } from '../i18n/formatTime';
import { createSerialQueue } from '../lib/serialQueue';
import type { Services } from '../services/services';
import { handleFixes } from '../workflows/handleFixes';
import type { Runtime } from '../workflows/runtime';

export function createRuntime(services: Services): Runtime {
  setUses24HourClock(services.system.uses24HourClock);
  const database = createDatabase(services.sqlite);
  const failures = createFailureStore();
  const settings = createSettingsStore(services.keyValue, failures);
  let startup: Promise<void> | null = null;

  const runtime: Runtime = {
    services,
    database,
    failures,
    queryClient: createQueryClient(failures),
    settings,
    locationTracker: createLocationTracker(services, failures, (fixes) =>
      handleFixes(runtime, fixes),
    ),
    tripRecorder: createTripRecorder(database, failures, services.system.createUuid),
    anchorMonitor: createAnchorMonitor(services, database, failures, settings),
    mapDownloader: createMapDownloader(services, failures),
    enqueueReconciliation: createSerialQueue(),
    ensureStarted() {
      startup ??= startRuntime(runtime).catch((error: unknown) => {
        startup = null;
        throw error;
      });
      return startup;
    },
  };
  return runtime;
}
