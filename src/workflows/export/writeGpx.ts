import { type Catch, getCatchPosition } from '../../features/catches/catchRecord';
import { listTripCatches } from '../../features/catches/catchRepository';
import { describeSize, getCatchTitle } from '../../features/catches/catchText';
import { GPX_SYMBOLS } from '../../features/spots/gpxSymbols';
import { listTripSpots, type Spot } from '../../features/spots/spotRepository';
import type { WriteText } from '../../features/transfer/fileStreams';
import {
  formatTrackPoint,
  formatTrackStart,
  formatWaypoint,
  GPX_END,
  GPX_START,
  TRACK_END,
} from '../../features/transfer/gpxFormat';
import { type ReportProgress, scaleProgress } from '../../features/transfer/job';
import { forEachTrackPage } from '../../features/trips/trackPages';
import { joinDetails } from '../../i18n/translate';
import type { LengthUnit } from '../../lib/units';
import type { Runtime } from '../runtime';
import { forEachRecordPage, forEachTrip, type Selection } from './dataSets';

function formatSpots(spots: Spot[]): string {
  return spots
    .map((spot) =>
      formatWaypoint({
        ...spot,
        timeMs: spot.createdAtMs,
        description: spot.notes,
        symbol: GPX_SYMBOLS[spot.category],
        type: spot.category,
      }),
    )
    .join('');
}

function formatCatches(records: Catch[], lengthUnit: LengthUnit): string {
  return records
    .map((record) => {
      const position = getCatchPosition(record);
      if (!position) return '';
      const description = joinDetails(describeSize(record, lengthUnit), record.notes);
      return formatWaypoint({
        ...position,
        timeMs: record.caughtAtMs,
        name: getCatchTitle(record),
        description,
        symbol: GPX_SYMBOLS.spot,
        type: 'catch',
      });
    })
    .join('');
}

/** Takes two passes, because the schema puts every waypoint before the first track. */
async function writeTrips(
  { database, settings }: Runtime,
  selection: Selection,
  writeText: WriteText,
  reportProgress: ReportProgress,
): Promise<void> {
  await forEachTrip(database, selection, scaleProgress(reportProgress, 0, 0.05), ({ id }) =>
    database.read(async (session) => {
      const spots = (await listTripSpots(session, id)).filter(
        ({ isDemo }) => isDemo === selection.isDemo,
      );
      const records = (await listTripCatches(session, id)).filter(
        ({ isDemo }) => isDemo === selection.isDemo,
      );
      writeText(formatSpots(spots) + formatCatches(records, settings.getState().lengthUnit));
    }),
  );

  await forEachTrip(
    database,
    selection,
    scaleProgress(reportProgress, 0.05, 1),
    async (trip, reportTripProgress) => {
      writeText(formatTrackStart(trip.name, trip.notes));
      let previousSegmentIndex: number | undefined;
      await forEachTrackPage(database, trip.id, (points, fraction) => {
        let text = '';
        for (const [segmentIndex, timestampMs, lat, lon] of points) {
          text += formatTrackPoint(
            lat,
            lon,
            timestampMs,
            segmentIndex !== (previousSegmentIndex ?? segmentIndex),
          );
          previousSegmentIndex = segmentIndex;
        }
        writeText(text);
        return reportTripProgress(fraction);
      });
      writeText(TRACK_END);
    },
  );
}

export async function writeGpx(
  runtime: Runtime,
  selection: Selection,
  writeText: WriteText,
  reportProgress: ReportProgress,
): Promise<void> {
  const { database, settings } = runtime;
  const { dataSet } = selection;
  writeText(GPX_START);
  if (dataSet === 'trips') {
    await writeTrips(runtime, selection, writeText, reportProgress);
  } else if (dataSet === 'spots') {
    await forEachRecordPage(database, { ...selection, dataSet }, reportProgress, (page) =>
      writeText(formatSpots(page)),
    );
  } else if (dataSet === 'catches') {
    await forEachRecordPage(database, { ...selection, dataSet }, reportProgress, (page) =>
      writeText(formatCatches(page, settings.getState().lengthUnit)),
    );
  }
  writeText(GPX_END);
}
