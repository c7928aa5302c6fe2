import { sql } from 'drizzle-orm';

import type { Runtime } from './runtime';
import { ALL_TABLES } from '../db/allTables';
import { storeCatchDraft } from '../features/catches/form/draftStorage';
import { insertInitialChecklist } from '../features/checklist/checklistRepository';
import { DEFAULT_SETTINGS } from '../features/settings/settings';
import { DIRECTORIES } from '../services/files';

/** Returns the app to its first run. Every step is idempotent, so Retry finishes a failed erase. */
export async function eraseAllData(runtime: Runtime): Promise<void> {
  const { database, services, settings } = runtime;
  await runtime.anchorMonitor.stopWatch();
  await runtime.tripRecorder.endTrip('now');

  await database.write(async (session) => {
    for (const table of ALL_TABLES) await session.delete(table);
    await insertInitialChecklist(session);
  });
  await runtime.enqueueReconciliation(services.notifications.cancelAll);
  await storeCatchDraft(services.keyValue, null);
  for (const directory of Object.values(DIRECTORIES)) services.files.deletePath(directory);
  services.files.deleteAllTemporaryFiles();
  for (const { id } of await services.offlineMaps.listPacks()) {
    await services.offlineMaps.deletePack(id);
  }
  await services.offlineMaps.clearTileCache();
  runtime.mapDownloader.setState({ packs: [] });
  // Deleted rows stay readable in the file's free pages and in its log until both are rewritten.
  // `write` would start a transaction, inside which VACUUM fails.
  await database.read(async (session) => {
    await session.run(sql`VACUUM`);
    await session.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  });

  runtime.failures.setState({ failures: [] });
  await settings.updateSettings(DEFAULT_SETTINGS);
  runtime.queryClient.removeQueries();
}
