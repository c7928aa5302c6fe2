import { getBundledStations } from '../../src/features/tides/data/bundledFiles';
import { estimateEvents } from '../../src/features/tides/data/estimates';
import { getTide } from '../../src/features/tides/tide';
import type { Station, TidePoint } from '../../src/features/tides/tideTypes';
import { HOUR_MS, MINUTE_MS, type TimeRange } from '../../src/lib/time';

const CURVE_INTERVAL_MS = 6 * MINUTE_MS;

export type NoaaRequestKind = 'stations' | 'hilo' | 'curve';

export interface NoaaResponse {
  status: number;
  body: string;
}

export function createJsonResponse(body: unknown, status = 200): NoaaResponse {
  return { status, body: JSON.stringify(body) };
}

export const NO_PREDICTIONS_RESPONSE = createJsonResponse({
  error: { message: 'No Predictions data was found.' },
});

export function getRequestKind({ pathname, searchParams }: URL): NoaaRequestKind {
  if (pathname.endsWith('/stations.json')) return 'stations';
  return searchParams.get('interval') === 'hilo' ? 'hilo' : 'curve';
}

function toRow({ timeMs, heightM }: TidePoint): { t: string; v: string } {
  return {
    t: new Date(timeMs).toISOString().slice(0, 16).replace('T', ' '),
    v: heightM.toFixed(3),
  };
}

function listCurveRows(station: Station, { startMs, endMs }: TimeRange): object[] {
  const rows = [];
  for (
    let timeMs = startMs;
    timeMs <= endMs && !station.isSubordinate;
    timeMs += CURVE_INTERVAL_MS
  ) {
    const tide = getTide({ station, events: [], curve: [], fetchedAtMs: null }, timeMs);
    if (tide) rows.push(toRow({ timeMs, heightM: tide.heightM }));
  }
  return rows;
}

/** Answers as NOAA does, for any station and date, from the app's own harmonic predictor. */
export function answerNoaaRequest(url: URL): NoaaResponse {
  const kind = getRequestKind(url);
  const stations = getBundledStations();
  if (kind === 'stations') {
    return createJsonResponse({
      stations: stations.map(({ id, name, state, lat, lon, isSubordinate }) => ({
        id,
        name,
        state,
        lat,
        lng: lon,
        type: isSubordinate ? 'S' : 'R',
      })),
    });
  }

  const {
    station: stationId,
    begin_date: beginDate = '',
    range: rangeHours,
  } = Object.fromEntries(url.searchParams);
  const station = stations.find(({ id }) => id === stationId);
  const startMs = Date.parse(
    beginDate.replace(/^(\d{4})(\d\d)(\d\d) (\d\d:\d\d)$/, '$1-$2-$3T$4Z'),
  );
  if (!station || Number.isNaN(startMs))
    return createJsonResponse({ error: { message: 'Invalid station or date.' } }, 400);

  const range = { startMs, endMs: startMs + Number(rangeHours) * HOUR_MS };
  const predictions =
    kind === 'curve'
      ? listCurveRows(station, range)
      : estimateEvents(station.id, range).map((event) => ({
          ...toRow(event),
          type: event.kind === 'high' ? 'H' : 'L',
        }));
  return predictions.length > 0 ? createJsonResponse({ predictions }) : NO_PREDICTIONS_RESPONSE;
}
