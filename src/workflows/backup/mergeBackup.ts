import { inArray } from 'drizzle-orm';

import { ENTRY_SCHEMAS } from './backupFormat';
import { mergeManifest } from './mergeManifest';
import { type Backup, parseEntry } from './openBackup';
import { insertRows } from '../../db/insertRows';
import { maintenanceEntries } from '../../db/schema/boats';
import { catches } from '../../db/schema/catches';
import { tripRoutes, trips } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { findBoat } from '../../features/boat/boatRepository';
import { toCatchRow } from '../../features/catches/catchRepository';
import { getThumbnailPath } from '../../features/catches/photoFiles';
import { toMaintenanceRow } from '../../features/maintenance/maintenanceRepository';
import { toSpotRow } from '../../features/spots/spotRepository';
import type { ReportProgress } from '../../features/transfer/job';
import type { ZipEntry } from '../../features/transfer/zipArchive';
import { insertTrackPoints } from '../../features/trips/recording/recordingRepository';
import { toTrackPoint } from '../../features/trips/trackPages';
import { getTripSearchText } from '../../features/trips/tripText';
import type { DataSetName } from '../export/dataSets';
import type { ImportTarget } from '../import/importTarget';

type RecordTable = typeof trips | typeof waypoints | typeof catches | typeof maintenanceEntries;

export interface MergeCounts {
  newCounts: Record<DataSetName, number>;
  existingCount: number;
}

interface Merge extends MergeCounts {
  target: ImportTarget;
  /** The phone's boat if it has one, else the backup's. */
  boatId: string | null;
  newTripIds: Set<string>;
  newPhotoPaths: Set<string>;
  storePhotoFile: (path: string, bytes: Uint8Array) => Promise<void>;
}

/** Returns a function that maps each of `ids` to itself if `table` has it, and otherwise to null. */
async function createIdResolver(
  { target }: Merge,
  table: RecordTable,
  ids: (string | null)[],
): Promise<(id: string | null) => string | null> {
  const rows = await target.read((session) =>
    session
      .select({ id: table.id })
      .from(table)
      .where(
        inArray(
          table.id,
          ids.filter((id) => id !== null),
        ),
      ),
  );
  return (id) => rows.find((row) => row.id === id)?.id ?? null;
}

/** Inserts and returns the rows whose IDs the phone does not have. */
async function insertNewRows<Row extends RecordTable['$inferSelect']>(
  merge: Merge,
  name: DataSetName,
  table: RecordTable,
  rows: Row[],
): Promise<Row[]> {
  const resolveId = await createIdResolver(
    merge,
    table,
    rows.map(({ id }) => id),
  );
  const newRows = rows.filter(({ id }) => resolveId(id) === null);
  await merge.target.write((session) => insertRows(session, table, newRows));
  merge.newCounts[name] += newRows.length;
  merge.existingCount += rows.length - newRows.length;
  return newRows;
}

async function mergeTrip(merge: Merge, entry: ZipEntry): Promise<void> {
  const { route, ...trip } = parseEntry(entry, ENTRY_SCHEMAS.trips);
  const row = {
    ...trip,
    boatId: trip.boatId && merge.boatId,
    searchText: getTripSearchText(trip),
    checkpoint: null,
  };
  const newRows = await insertNewRows(merge, 'trips', trips, [row]);
  if (newRows.length === 0) return;
  merge.newTripIds.add(trip.id);
  await merge.target.write((session) =>
    session.insert(tripRoutes).values({ tripId: trip.id, route }),
  );
}

async function mergeTrack({ target, newTripIds }: Merge, entry: ZipEntry): Promise<void> {
  const { tripId, points } = parseEntry(entry, ENTRY_SCHEMAS.tracks);
  if (!newTripIds.has(tripId)) return;
  await target.write((session) => insertTrackPoints(session, tripId, points.map(toTrackPoint)));
}

// A link to a demo record or to an unfinished trip has no target in a backup, and is cleared.
async function mergeSpots(merge: Merge, entry: ZipEntry): Promise<void> {
  const spots = parseEntry(entry, ENTRY_SCHEMAS.spots);
  const resolveTripId = await createIdResolver(
    merge,
    trips,
    spots.map(({ tripId }) => tripId),
  );
  await insertNewRows(
    merge,
    'spots',
    waypoints,
    spots.map((spot) => toSpotRow({ ...spot, tripId: resolveTripId(spot.tripId) })),
  );
}

async function mergeCatches(merge: Merge, entry: ZipEntry): Promise<void> {
  const records = parseEntry(entry, ENTRY_SCHEMAS.catches);
  const resolveTripId = await createIdResolver(
    merge,
    trips,
    records.map(({ tripId }) => tripId),
  );
  const resolveSpotId = await createIdResolver(
    merge,
    waypoints,
    records.map(({ waypointId }) => waypointId),
  );
  const rows = records.map((record) =>
    toCatchRow({
      ...record,
      tripId: resolveTripId(record.tripId),
      waypointId: resolveSpotId(record.waypointId),
    }),
  );
  for (const { photoPath } of await insertNewRows(merge, 'catches', catches, rows)) {
    if (photoPath !== null) merge.newPhotoPaths.add(photoPath).add(getThumbnailPath(photoPath));
  }
}

async function mergeMaintenance(merge: Merge, entry: ZipEntry): Promise<void> {
  const rows = parseEntry(entry, ENTRY_SCHEMAS.maintenance).map((record) =>
    toMaintenanceRow({ ...record, boatId: merge.boatId, reminderId: null }),
  );
  await insertNewRows(merge, 'maintenance', maintenanceEntries, rows);
}

async function mergePhoto(
  { target, newPhotoPaths, storePhotoFile }: Merge,
  { path, readBytes }: ZipEntry,
): Promise<void> {
  if (!newPhotoPaths.has(path)) return;
  const bytes = readBytes();
  await target.write(() => storePhotoFile(path, bytes));
}

/** In an order in which each record follows those that it links to. */
const MERGE_STEPS = {
  trips: mergeTrip,
  tracks: mergeTrack,
  spots: mergeSpots,
  catches: mergeCatches,
  maintenance: mergeMaintenance,
  photos: mergePhoto,
};

export async function mergeBackup(
  { manifest, listEntries }: Backup,
  target: ImportTarget,
  storePhotoFile: Merge['storePhotoFile'],
  reportProgress: ReportProgress,
): Promise<MergeCounts> {
  await target.write((session) => mergeManifest(session, manifest));
  const merge: Merge = {
    target,
    storePhotoFile,
    boatId: (await target.read((session) => findBoat(session, false)))?.id ?? null,
    newTripIds: new Set(),
    newPhotoPaths: new Set(),
    newCounts: { trips: 0, catches: 0, spots: 0, maintenance: 0 },
    existingCount: 0,
  };
  let mergedCount = 0;
  for (const [directory, mergeEntry] of Object.entries(MERGE_STEPS)) {
    for (const entry of listEntries(directory)) {
      await mergeEntry(merge, entry);
      mergedCount += 1;
      await reportProgress(mergedCount / manifest.entryCount);
    }
  }
  return { newCounts: merge.newCounts, existingCount: merge.existingCount };
}
