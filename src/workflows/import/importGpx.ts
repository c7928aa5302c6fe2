import { hasCatchAt } from '../../features/catches/catchRepository';
import { getGpxCategory } from '../../features/spots/gpxSymbols';
import { hasSimilarSpot, saveSpot } from '../../features/spots/spotRepository';
import { readFile } from '../../features/transfer/fileStreams';
import { type GpxElement, parseGpxTime } from '../../features/transfer/gpxParser';
import type { ReportProgress } from '../../features/transfer/job';
import { readGpx } from '../../features/transfer/readGpx';
import { t } from '../../i18n/translate';
import type { FileReader } from '../../services/files';
import { recordLogChange } from '../backup/backupReminder';
import type { Runtime } from '../runtime';
import { addFinding, type GpxReport, toNameAndNotes } from './gpxReport';
import { type ImportMode, type ImportTarget, runImport } from './importTarget';
import { createTrackImporter } from './trackImporter';

async function importElements(
  reader: FileReader,
  target: ImportTarget,
  createUuid: () => string,
  reportProgress: ReportProgress,
): Promise<GpxReport> {
  const report: GpxReport = { spotCount: 0, tripCount: 0, trackPointCount: 0, findings: [] };
  const seenKeys = new Set<string>();
  let track = createTrackImporter(target, report, seenKeys, createUuid());

  async function importWaypoint({ position, texts }: GpxElement): Promise<void> {
    if (!position) return addFinding(report, 'invalidCoordinates', texts.name);
    const { name, notes, isShortened } = toNameAndNotes(texts, t('spots.waypoint'));
    const createdAtMs = parseGpxTime(texts.time) ?? Date.now();
    // Wakeline's own export writes each catch as a waypoint.
    if (
      texts.type === 'catch' &&
      (await target.read((session) => hasCatchAt(session, createdAtMs)))
    ) {
      return addFinding(report, 'loggedCatches', name);
    }
    const key = `${name} ${position.lat} ${position.lon}`;
    if (
      seenKeys.has(key) ||
      (await target.read((session) => hasSimilarSpot(session, name, position)))
    ) {
      return addFinding(report, 'duplicateSpots', name);
    }
    seenKeys.add(key);
    const category = getGpxCategory(texts.sym, texts.type);
    await target.write((session) =>
      saveSpot(session, {
        ...position,
        id: createUuid(),
        tripId: null,
        name,
        notes,
        category,
        createdAtMs,
        isDemo: false,
      }),
    );
    report.spotCount += 1;
    if (isShortened) addFinding(report, 'longNames', name);
  }

  await readGpx(reader, async (elements, fraction) => {
    for (const element of elements) {
      switch (element.name) {
        case 'trkpt':
          track.addPoint(element);
          break;
        case 'trkseg':
          track.endSegment();
          break;
        case 'trk':
          await track.endTrack(element.texts);
          track = createTrackImporter(target, report, seenKeys, createUuid());
          break;
        case 'wpt':
          await importWaypoint(element);
          await reportProgress(fraction);
          break;
        case 'rte':
          addFinding(report, 'plannedRoutes', element.texts.name);
      }
    }
    await track.flushPoints();
    await reportProgress(fraction);
  });
  return report;
}

/** Turns the waypoints of a GPX file into spots, and its timed tracks into trips. */
export async function importGpx(
  runtime: Runtime,
  uri: string,
  mode: ImportMode,
  reportProgress: ReportProgress,
): Promise<GpxReport> {
  const { files, system } = runtime.services;
  const report = await readFile(files, uri, (reader) =>
    runImport(runtime, mode, (target) =>
      importElements(reader, target, system.createUuid, reportProgress),
    ),
  );
  if (mode === 'commit') await recordLogChange(runtime);
  return report;
}
