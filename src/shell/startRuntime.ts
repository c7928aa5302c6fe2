import { findBoat } from '../features/boat/boatRepository';
import { insertInitialChecklist } from '../features/checklist/checklistRepository';
import { DEVICE_KEY } from '../features/device/useDeviceQuery';
import { invalidateQueries } from '../features/errors/createQueryClient';
import { runWithBanner } from '../features/errors/failureStore';
import { t } from '../i18n/translate';
import { showBackgroundFailure, trackBackgroundFailures } from '../workflows/backgroundFailures';
import { trackLogChanges } from '../workflows/backup/backupReminder';
import { connectSampleTrip } from '../workflows/demo/sampleTrip';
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

function syncOnForeground(runtime: Runtime): void {
  if (!runtime.services.appState.isForeground()) return;
  showBackgroundFailure(runtime);
  invalidateQueries(runtime.queryClient, [DEVICE_KEY]);
  void reconcileReminders(runtime);
  void refreshOutdatedStations(runtime);
  void runtime.mapDownloader.resumeDownloads();
}

/** Restores saved state, then connects the stores to each other and to the app's life cycle. */
export async function startRuntime(runtime: Runtime): Promise<void> {
  const { services, database, failures, settings, locationTracker, tripRecorder, anchorMonitor } =
    runtime;
  await settings.loadSettings();

  await database.open();
  await anchorMonitor.restoreWatch();
  await tripRecorder.restoreTrip();
  // demoMode follows the demo boat's row, because the app can be killed between the two writes.
  const demoBoat = await database.read((session) => findBoat(session, true));
  settings.setState({ demoMode: demoBoat !== null });
  if (!settings.getState().hasCompletedFirstRun) {
    await runWithBanner(failures, t('checklist.saveFailed'), () =>
      database.write(insertInitialChecklist),
    );
  }
  connectSampleTrip(runtime);
  trackBackgroundFailures(runtime);
  trackLogChanges(runtime);

  // The requirement is set first, or refreshing the access would stop a task that is running.
  await syncLocationTask(runtime);
  await locationTracker.refreshAccess();
  tripRecorder.subscribe(() => void syncLocationTask(runtime));
  anchorMonitor.subscribe(() => void syncLocationTask(runtime));

  syncOnForeground(runtime);
  services.appState.addChangeListener(() => {
    syncOnForeground(runtime);
    void locationTracker.handleAppStateChange();
  });
}
