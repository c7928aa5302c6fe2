import { eq } from 'drizzle-orm';
import { strToU8 } from 'fflate';

import { favouriteStations } from '../../db/schema/tides';
import { findBoat } from '../../features/boat/boatRepository';
import { getThumbnailPath } from '../../features/catches/photoFiles';
import { getChecklist } from '../../features/checklist/checklistRepository';
import { listReminders } from '../../features/tides/reminders/reminderRepository';
import { prepareExportFile } from '../../features/transfer/exportFile';
import { readFile, writeFile } from '../../features/transfer/fileStreams';
import { type ReportProgress, scaleProgress } from '../../features/transfer/job';
import { createZipWriter, type ZipWriter } from '../../features/transfer/zipArchive';
import { forEachTrackPage } from '../../features/trips/trackPages';
import { findTrip } from '../../features/trips/tripRepository';
import { t } from '../../i18n/translate';
import { toCalendarDate } from '../../lib/calendarDate';
import { forEachRecordPage, forEachTrip } from '../export/dataSets';
import type { Runtime } from '../runtime';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  ENTRY_SCHEMAS,
  type EntryDirectory,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
} from './backupFormat';

function readManifest({ database, settings }: Runtime, entryCount: number): Promise<Manifest> {
  return database.read(async (session) =>
    manifestSchema.parse({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAtMs: Date.now(),
      entryCount,
      settings: settings.getState(),
      boat: await findBoat(session, false),
      checklist: await getChecklist(session),
      favouriteStations: await session
        .select()
        .from(favouriteStations)
        .where(eq(favouriteStations.isDemo, false)),
      tideReminders: await listReminders(session),
    }),
  );
}

async function writeEntries(
  runtime: Runtime,
  zip: ZipWriter,
  reportProgress: ReportProgress,
): Promise<void> {
  const {
    database,
    services: { files },
  } = runtime;
  let entryCount = 0;

  /** Parsing drops derived columns, and fails now on any record that a restore would refuse. */
  function addRecords(directory: EntryDirectory, content: unknown): void {
    entryCount += 1;
    zip.addEntry(
      `${directory}/${entryCount}.json`,
      strToU8(JSON.stringify(ENTRY_SCHEMAS[directory].parse(content))),
    );
  }

  async function addPhoto(photoPath: string): Promise<void> {
    for (const path of [photoPath, getThumbnailPath(photoPath)].filter(files.exists)) {
      entryCount += 1;
      await readFile(files, files.getUri(path), async (reader) =>
        zip.addEntry(path, reader.readAt(0, reader.sizeBytes)),
      );
    }
  }

  await forEachTrip(
    database,
    { isDemo: false },
    scaleProgress(reportProgress, 0, 0.6),
    async ({ id: tripId }, reportTripProgress) => {
      addRecords('trips', await database.read((session) => findTrip(session, tripId)));
      await forEachTrackPage(database, tripId, (points, fraction) => {
        addRecords('tracks', { tripId, points });
        return reportTripProgress(fraction);
      });
    },
  );
  await forEachRecordPage(
    database,
    { dataSet: 'spots', isDemo: false },
    scaleProgress(reportProgress, 0.6, 0.62),
    (page) => addRecords('spots', page),
  );
  await forEachRecordPage(
    database,
    { dataSet: 'maintenance', isDemo: false },
    scaleProgress(reportProgress, 0.62, 0.64),
    (page) => addRecords('maintenance', page),
  );
  await forEachRecordPage(
    database,
    { dataSet: 'catches', isDemo: false },
    scaleProgress(reportProgress, 0.64, 1),
    async (page, reportPageProgress) => {
      addRecords('catches', page);
      for (const [index, { photoPath }] of page.entries()) {
        if (photoPath !== null) await addPhoto(photoPath);
        await reportPageProgress(index / page.length);
      }
    },
  );
  zip.addEntry(MANIFEST_PATH, strToU8(JSON.stringify(await readManifest(runtime, entryCount))));
  zip.finishArchive();
}

/** Writes all real records, except an unfinished trip, to one ZIP file and opens the share sheet. */
export async function createBackup(
  runtime: Runtime,
  reportProgress: ReportProgress,
): Promise<void> {
  const { files, sharing } = runtime.services;

  const { path, mimeType } = prepareExportFile(
    files,
    t('backup.fileTitle'),
    toCalendarDate(Date.now()),
    'zip',
  );
  await writeFile(files, path, (writer) =>
    writeEntries(runtime, createZipWriter(writer), reportProgress),
  );
  await sharing.shareFile(files.getUri(path), mimeType);
}
