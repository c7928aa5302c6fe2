import { assertFreeSpace } from '../../features/device/freeSpace';
import { runWithBanner } from '../../features/errors/failureStore';
import { readFile, writeFile } from '../../features/transfer/fileStreams';
import type { ReportProgress } from '../../features/transfer/job';
import { t } from '../../i18n/translate';
import { DIRECTORIES } from '../../services/files';
import { type ImportMode, runImport } from '../import/importTarget';
import { reconcileReminders } from '../reconcileReminders';
import { refreshOutdatedStations } from '../refreshTides';
import type { Runtime } from '../runtime';
import type { Manifest } from './backupFormat';
import { mergeBackup, type MergeCounts } from './mergeBackup';
import { openBackup } from './openBackup';

const STAGING_PATH = `${DIRECTORIES.staging}/photo.jpg`;

export interface RestoreReport extends MergeCounts {
  manifest: Manifest;
}

/** Merges a backup by ID. It deletes and overwrites nothing, and after a failure adds nothing. */
export async function restoreBackup(
  runtime: Runtime,
  uri: string,
  mode: ImportMode,
  reportProgress: ReportProgress,
): Promise<RestoreReport> {
  const {
    services: { files },
    settings,
  } = runtime;
  const storedPaths: string[] = [];

  /** Writes and then moves, so that an app kill cannot leave half a photo under its final name. */
  async function storePhotoFile(path: string, bytes: Uint8Array): Promise<void> {
    if (files.exists(path)) return;
    await writeFile(files, STAGING_PATH, async (writer) => writer.write(bytes));
    await files.moveFile(files.getUri(STAGING_PATH), path);
    storedPaths.push(path);
  }

  const report = await readFile(files, uri, async (reader) => {
    const backup = openBackup(reader);
    assertFreeSpace(files, backup.requiredBytes);
    const counts = await runImport(runtime, mode, (target) =>
      mergeBackup(backup, target, storePhotoFile, reportProgress),
    );
    return { ...counts, manifest: backup.manifest };
  }).catch((error: unknown) => {
    for (const path of [...storedPaths, STAGING_PATH]) files.deletePath(path);
    throw error;
  });

  if (mode === 'commit') {
    const restoredSettings = settings.getState().hasCustomSettings ? {} : report.manifest.settings;
    await settings.updateSettings({
      ...restoredSettings,
      hasCustomSettings: true,
      hasCompletedFirstRun: true,
    });
    void rescheduleReminders(runtime, report);
  }
  return report;
}

/** A new phone has not been asked for notifications, and without them reminders are turned off. */
async function rescheduleReminders(
  runtime: Runtime,
  { manifest, newCounts }: RestoreReport,
): Promise<void> {
  if (manifest.tideReminders.length > 0 || newCounts.maintenance > 0) {
    await runWithBanner(runtime.failures, t('reminders.scheduleFailed'), () =>
      runtime.enqueueReconciliation(runtime.services.notifications.requestPermission),
    );
  }
  await reconcileReminders(runtime);
  await refreshOutdatedStations(runtime);
}
