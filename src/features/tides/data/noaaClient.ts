import { z } from 'zod';

import { DAY_MS, HOUR_MS } from '../../../lib/time';
import { getDayRange } from '../../../lib/timeZone';
import type { Fetch } from '../../../services/network';
import { toDisplayName } from '../stationName';
import { findNearestStation } from '../stationSearch';
import type { Predictions, Station, TidePoint } from '../tideTypes';
import { getBundledStations } from './bundledFiles';
import { NoaaError, requestNoaa } from './noaaRequest';

const ORIGIN = 'https://api.tidesandcurrents.noaa.gov';
const STATIONS_URL = `${ORIGIN}/mdapi/prod/webapi/stations.json?type=tidepredictions`;
/** Seven full days, and one more so that the last of them has a next event. */
const FORECAST_MS = 8 * DAY_MS;

const pointSchema = z.object({
  t: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01]) ([01]\d|2[0-3]):[0-5]\d$/),
  v: z.string().regex(/^-?\d{1,3}(\.\d+)?$/),
});
const curveSchema = z.object({ predictions: z.array(pointSchema).min(1) });
const eventsSchema = z.object({
  predictions: z.array(pointSchema.extend({ type: z.enum(['H', 'L']) })).min(1),
});
const stationsSchema = z.object({
  stations: z
    .array(
      z.object({
        id: z.string(),
        name: z.string(),
        state: z.string().nullish(),
        lat: z.number(),
        lng: z.number(),
        type: z.string(),
      }),
    )
    .min(1),
});

function toPoint({ t: time, v: height }: z.infer<typeof pointSchema>): TidePoint {
  return { timeMs: Date.parse(`${time.replace(' ', 'T')}:00Z`), heightM: Number(height) };
}

function compareTimes(a: TidePoint, b: TidePoint): number {
  return a.timeMs - b.timeMs;
}

function getPredictionsUrl(station: Station, interval: 'hilo' | '6', nowMs: number): string {
  // Today's chart, and the trend just after midnight, need yesterday's last event.
  const beginMs = getDayRange(nowMs, station.timeZone, -1).startMs;
  const parameters = new URLSearchParams({
    product: 'predictions',
    application: 'Wakeline',
    station: station.id,
    begin_date: new Date(beginMs).toISOString().slice(0, 16).replaceAll('-', '').replace('T', ' '),
    range: String(Math.ceil((nowMs + FORECAST_MS - beginMs) / HOUR_MS)),
    datum: 'MLLW',
    // Station-local times carry no offset, and lose an hour each autumn.
    time_zone: 'gmt',
    units: 'metric',
    format: 'json',
    interval,
  });
  return `${ORIGIN}/api/prod/datagetter?${parameters.toString()}`;
}

async function fetchCurve(fetch: Fetch, station: Station, nowMs: number): Promise<TidePoint[]> {
  if (station.isSubordinate) return [];
  try {
    const { predictions } = await requestNoaa(
      fetch,
      getPredictionsUrl(station, '6', nowMs),
      curveSchema,
    );
    return predictions.map(toPoint).sort(compareTimes);
  } catch (error) {
    // A few reference stations have no curve either.
    if (error instanceof NoaaError && error.kind === 'noData') return [];
    throw error;
  }
}

export async function fetchPredictions(
  fetch: Fetch,
  station: Station,
  nowMs: number,
): Promise<Predictions> {
  const [{ predictions }, curve] = await Promise.all([
    requestNoaa(fetch, getPredictionsUrl(station, 'hilo', nowMs), eventsSchema),
    fetchCurve(fetch, station, nowMs),
  ]);
  const events = predictions.map((row) => ({
    ...toPoint(row),
    kind: row.type === 'H' ? ('high' as const) : ('low' as const),
  }));
  return { events: events.sort(compareTimes), curve };
}

/** NOAA's own time zones are unreliable, so each comes from the bundled list. */
export async function fetchStations(fetch: Fetch): Promise<Station[]> {
  const { stations } = await requestNoaa(fetch, STATIONS_URL, stationsSchema);
  const bundledStations = getBundledStations();
  const bundledById = new Map(bundledStations.map((station) => [station.id, station]));
  return stations.map(({ id, name, state, lat, lng: lon, type }) => {
    const bundled = bundledById.get(id) ?? findNearestStation(bundledStations, { lat, lon });
    return {
      id,
      name: toDisplayName(name),
      state: state || (bundled?.state ?? ''),
      lat,
      lon,
      timeZone: bundled?.timeZone ?? 'UTC',
      isSubordinate: type === 'S',
    };
  });
}
