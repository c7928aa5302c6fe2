import type { Session } from '../../db/database';
import {
  type Catch,
  getCatchPosition,
  NO_TIDE,
  toPositionColumns,
  toTimeColumns,
} from '../../features/catches/catchRecord';
import { listNearbySpots } from '../../features/spots/spotRepository';
import { getBundledStations } from '../../features/tides/data/bundledFiles';
import {
  findStation,
  findStationTides,
  listFavouriteIds,
} from '../../features/tides/data/tideRepository';
import { findNearestStation } from '../../features/tides/stationSearch';
import { getTide } from '../../features/tides/tide';
import { getTodayStationId } from '../../features/tides/useTides';
import { findTrackPosition, findTripIdAt } from '../../features/trips/trackLookup';
import { findTrip } from '../../features/trips/tripRepository';
import { getDistanceM } from '../../lib/geo';
import type { Runtime } from '../runtime';

const MAX_SPOT_DISTANCE_M = 100;
const MAX_STATION_DISTANCE_M = 50_000;

/** Prefers the favourite, then the nearest station, as long as either is within 50 km. */
async function chooseStationId(
  session: Session,
  record: Catch,
  chosenFavouriteId: string | null,
): Promise<string | null> {
  const favouriteId = getTodayStationId(await listFavouriteIds(session), chosenFavouriteId);
  const position = getCatchPosition(record);
  if (!position) return record.tideStationId ?? favouriteId;

  const favourite = favouriteId === null ? null : await findStation(session, favouriteId);
  if (favourite && getDistanceM(position, favourite) <= MAX_STATION_DISTANCE_M) return favourite.id;
  const nearest = findNearestStation(getBundledStations(), position);
  return nearest && getDistanceM(position, nearest) <= MAX_STATION_DISTANCE_M ? nearest.id : null;
}

export async function findTideColumns(
  session: Session,
  tideStationId: string | null,
  timeMs: number,
): Promise<Partial<Catch>> {
  const tides = tideStationId === null ? null : await findStationTides(session, tideStationId);
  const tide = tides && getTide(tides, timeMs);
  return tide
    ? {
        tideStationId,
        tideHeightM: tide.heightM,
        tideTrend: tide.trend,
        isTideEstimated: tide.isEstimated,
      }
    : NO_TIDE;
}

/** Returns the spot and tide that follow from the time and position, except edited parts. */
export function deriveSpotAndTide(
  { database, settings }: Runtime,
  record: Catch,
): Promise<Partial<Catch>> {
  return database.read(async (session) => {
    const position = getCatchPosition(record);
    const [spot] = position ? await listNearbySpots(session, position, MAX_SPOT_DISTANCE_M) : [];
    const stationId = await chooseStationId(
      session,
      record,
      settings.getState().favouriteStationId,
    );
    return {
      ...(!record.editedParts.includes('spot') && { waypointId: spot?.id ?? null }),
      ...(!record.editedParts.includes('tide') &&
        (await findTideColumns(session, stationId, record.caughtAtMs))),
    };
  });
}

/** Also derives the trip, and the position from its track. Without a track the position stays. */
export async function deriveContextFromTime(
  runtime: Runtime,
  record: Catch,
): Promise<Partial<Catch>> {
  const { caughtAtMs, editedParts } = record;
  const changes = await runtime.database.read(async (session) => {
    const tripIdAtTime = await findTripIdAt(session, caughtAtMs, record);
    const tripId = editedParts.includes('trip') ? record.tripId : tripIdAtTime;
    const hasTrack =
      tripId !== null && tripId === tripIdAtTime && !editedParts.includes('position');
    const position = hasTrack ? await findTrackPosition(session, tripId, caughtAtMs) : null;
    return { tripId, ...(position && toPositionColumns(position)) };
  });
  return { ...changes, ...(await deriveSpotAndTide(runtime, { ...record, ...changes })) };
}

/** Moves a catch that is later than its trip to that trip's end, and off the phone's position. */
export async function deriveContextFromTrip(
  runtime: Runtime,
  record: Catch,
): Promise<Partial<Catch>> {
  const { tripId, caughtAtMs, editedParts } = record;
  if (tripId === null) return {};
  const endedAtMs = (await runtime.database.read((session) => findTrip(session, tripId)))
    ?.endedAtMs;
  if (!endedAtMs || caughtAtMs <= endedAtMs) return {};
  const changes = {
    ...toTimeColumns(endedAtMs),
    ...(!editedParts.includes('position') && toPositionColumns(null)),
  };
  return { ...changes, ...(await deriveContextFromTime(runtime, { ...record, ...changes })) };
}
