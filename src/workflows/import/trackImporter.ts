import { addFinding, type GpxReport, toNameAndNotes } from './gpxReport';
import type { ImportTarget } from './importTarget';
import { RESUME_POINT_TYPE } from '../../features/transfer/gpxFormat';
import { type GpxElement, type GpxTexts, parseGpxTime } from '../../features/transfer/gpxParser';
import {
  finishTrip,
  insertPastTrip,
  insertTrackPoints,
} from '../../features/trips/recording/recordingRepository';
import type { TrackPoint } from '../../features/trips/recording/track';
import { createTripBuilder, type TripBuilder } from '../../features/trips/recording/tripBuilder';
import { hasTripStartingAt } from '../../features/trips/trackLookup';
import { updateTripText } from '../../features/trips/tripRepository';
import { getDefaultTripName } from '../../features/trips/tripText';

interface TrackImporter {
  addPoint: (element: GpxElement) => void;
  endSegment: () => void;
  /** Writes the points gathered so far, so that a long track is never in memory whole. */
  flushPoints: () => Promise<void>;
  endTrack: (texts: GpxTexts) => Promise<void>;
}

/** Imports one track as a trip. `seenKeys` identifies what this file has already contributed. */
export function createTrackImporter(
  target: ImportTarget,
  report: GpxReport,
  seenKeys: Set<string>,
  id: string,
): TrackImporter {
  const pendingPoints: TrackPoint[] = [];
  let builder: TripBuilder | null = null;
  let startedAtMs = 0;
  let startsSegment = false;
  let readCount = 0;
  let keptCount = 0;
  let isDuplicate = false;

  async function beginTrip(firstPoint: TrackPoint): Promise<void> {
    const key = `${firstPoint.timestampMs} ${firstPoint.lat} ${firstPoint.lon}`;
    isDuplicate =
      seenKeys.has(key) || (await target.read((session) => hasTripStartingAt(session, firstPoint)));
    seenKeys.add(key);
    if (isDuplicate) return;
    await target.write((session) =>
      insertPastTrip(session, { id, name: '', notes: '', startedAtMs, isDemo: false }),
    );
  }

  async function flushPoints(): Promise<void> {
    const points = pendingPoints.splice(0);
    if (!points[0]) return;
    if (keptCount === 0) await beginTrip(points[0]);
    keptCount += points.length;
    if (!isDuplicate) await target.write((session) => insertTrackPoints(session, id, points));
  }

  async function endTrack(texts: GpxTexts): Promise<void> {
    await flushPoints();
    if (!builder || keptCount === 0) return addFinding(report, 'untimedTracks', texts.name);
    if (isDuplicate) return addFinding(report, 'duplicateTrips', texts.name);

    const summary = builder.getSummary();
    const { name, notes, isShortened } = toNameAndNotes(texts, getDefaultTripName(startedAtMs));
    await target.write(async (session) => {
      await updateTripText(session, id, { name, notes });
      await finishTrip(session, id, summary);
    });
    report.tripCount += 1;
    report.trackPointCount += keptCount;
    addFinding(report, 'thinnedPoints', undefined, readCount - keptCount);
    if (isShortened) addFinding(report, 'longNames', name);
  }

  return {
    addPoint({ position, texts }) {
      if (!position) return addFinding(report, 'invalidCoordinates');
      readCount += 1;
      const timeMs = parseGpxTime(texts.time);
      if (timeMs === null) return;
      startedAtMs ||= timeMs;
      builder ??= createTripBuilder(timeMs);
      pendingPoints.push(
        ...builder.addPosition(position, timeMs, startsSegment || texts.type === RESUME_POINT_TYPE),
      );
      startsSegment = false;
    },
    endSegment() {
      startsSegment = true;
    },
    flushPoints,
    endTrack,
  };
}
