import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '../db/database';
import type { AnchorMonitor } from '../features/anchor/anchorMonitor';
import type { FailureStore } from '../features/errors/failureStore';
import type { LocationTracker } from '../features/location/locationTracker';
import type { MapDownloader } from '../features/offlineMaps/mapDownloader';
import type { SettingsStore } from '../features/settings/settingsStore';
import type { TripRecorder } from '../features/trips/recording/tripRecorder';
import { createRequiredContext } from '../lib/requiredContext';
import type { SerialQueue } from '../lib/serialQueue';
import type { Services } from '../services/services';

/** The app's state outside React. The screens and the location task share one instance. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  failures: FailureStore;
  settings: SettingsStore;
  locationTracker: LocationTracker;
  tripRecorder: TripRecorder;
  anchorMonitor: AnchorMonitor;
  mapDownloader: MapDownloader;
  /** Serialises the reconciliation of reminders. */
  enqueueReconciliation: SerialQueue;
  /** Opens the database and restores saved state, once. After a failure the next call retries. */
  ensureStarted: () => Promise<void>;
}

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
