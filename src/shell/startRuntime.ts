import { DEVICE_KEY } from '../features/device/useDeviceQuery';
import { invalidateQueries } from '../features/errors/createQueryClient';
import { saveBackgroundFailure, showBackgroundFailure } from '../workflows/backgroundFailures';
import { reconcileReminders } from '../workflows/reconcileReminders';
import { refreshOutdatedStations } from '../workflows/refreshTides';
import type { Runtime } from '../workflows/runtime';

function syncLocationTask({
  locationTracker,
  tripRecorder,
  anchorMonitor,
}: Runtime): Promise<void> {
  const isRecording = tripRecorder.getState().trip?.status === 'active';
  return locationTracker.setTaskRequired(isRecording || anchorMonitor.getState().watch !== null);
}

function catchUpInForeground(runtime: Runtime): void {
  if (!runtime.services.appState.isForeground()) return;
  showBackgroundFailure(runtime);
  invalidateQueries(runtime.queryClient, [DEVICE_KEY]);
  void reconcileReminders(runtime);
  void refreshOutdatedStations(runtime);
}

/** Restores saved state, then connects the stores to each other and to the app's life cycle. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  const { services, database, failures, settings, locationTracker, tripRecorder, anchorMonitor } =
    runtime;
  await settings.loadSettings();
  failures.subscribe(() => saveBackgroundFailure(runtime));
  await database.open();
  await anchorMonitor.restoreWatch();
  await tripRecorder.restoreTrip();

  // The requirement is set first, or refreshing the access would stop a task that is running.
  await syncLocationTask(runtime);
  await locationTracker.refreshAccess();
  tripRecorder.subscribe(() => void syncLocationTask(runtime));
  anchorMonitor.subscribe(() => void syncLocationTask(runtime));

  catchUpInForeground(runtime);
  services.appState.addChangeListener(() => {
    catchUpInForeground(runtime);
    void locationTracker.handleAppStateChange();
  });
}
