import { saveBackgroundFailure, showBackgroundFailure } from '../workflows/backgroundFailures';
import type { Runtime } from '../workflows/runtime';

function syncLocationTask({ locationTracker, tripRecorder }: Runtime): Promise<void> {
  return locationTracker.setTaskRequired(tripRecorder.getState().trip?.status === 'active');
}

/** Restores saved state, then connects the stores to each other and to the app's life cycle. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  const { services, database, failures, settings, locationTracker, tripRecorder } = runtime;
  await settings.loadSettings();
  failures.subscribe(() => saveBackgroundFailure(runtime));
  await database.open();
  await tripRecorder.restoreTrip();

  // The requirement is set first, or refreshing the access would stop a task that is running.
  await syncLocationTask(runtime);
  await locationTracker.refreshAccess();
  tripRecorder.subscribe(() => void syncLocationTask(runtime));

  showBackgroundFailure(runtime);
  services.appState.addChangeListener(() => {
    showBackgroundFailure(runtime);
    void locationTracker.handleAppStateChange();
  });
}
