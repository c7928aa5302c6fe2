import { findBoat } from '../features/boat/boatRepository';
import { insertInitialChecklist } from '../features/checklist/checklistRepository';
import { DEVICE_KEY } from '../features/device/useDeviceQuery';
import { invalidateQueries } from '../features/errors/createQueryClient';
import { runWithBanner } from '../features/errors/failureStore';
import { t } from '../i18n/translate';
import { saveBackgroundFailure, showBackgroundFailure } from '../workflows/backgroundFailures';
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

function catchUpInForeground(runtime: Runtime): void {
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
  failures.subscribe(() => saveBackgroundFailure(runtime));
  await database.open();
  await anchorMonitor.restoreWatch();
  await tripRecorder.restoreTrip();
  // The records are the truth: the setting can be lost, or the app killed between the two writes.
  settings.setState({
    demoMode: (await database.read((session) => findBoat(session, true))) !== null,
  });
  if (!settings.getState().hasCompletedFirstRun) {
    await runWithBanner(failures, t('checklist.saveFailed'), () =>
      database.write(insertInitialChecklist),
    );
  }
  connectSampleTrip(runtime);
  trackLogChanges(runtime);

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
