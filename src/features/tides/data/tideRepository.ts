import { and, eq, inArray, lt, max, ne, notInArray } from 'drizzle-orm';

import type { Session } from '../../../db/database';
import { insertRows } from '../../../db/insertRows';
import {
  favouriteStations,
  tideCaches,
  tidePredictions,
  tideStations,
} from '../../../db/schema/tides';
import { DAY_MS } from '../../../lib/time';
import type { Predictions, Station, StationTides } from '../tideTypes';
import { getBundledStations } from './bundledFiles';

const BROWSED_CACHE_LIFETIME_MS = 14 * DAY_MS;

export async function hasDownloadedStations(session: Session): Promise<boolean> {
  return (await session.select({ id: tideStations.id }).from(tideStations).limit(1)).length > 0;
}

export async function replaceStations(session: Session, stations: Station[]): Promise<void> {
  await session.delete(tideStations);
  await insertRows(session, tideStations, stations);
}

export async function listStations(session: Session): Promise<Station[]> {
  const stations = await session.select().from(tideStations);
  return stations.length > 0 ? stations : getBundledStations();
}

export async function findStation(session: Session, id: string): Promise<Station | null> {
  const station = await session.select().from(tideStations).where(eq(tideStations.id, id)).get();
  return station ?? getBundledStations().find((bundled) => bundled.id === id) ?? null;
}

export async function findFetchedAtMs(session: Session, stationId: string): Promise<number | null> {
  const cache = await session
    .select()
    .from(tideCaches)
    .where(eq(tideCaches.stationId, stationId))
    .get();
  return cache?.fetchedAtMs ?? null;
}

export async function findStationTides(
  session: Session,
  stationId: string,
): Promise<StationTides | null> {
  const station = await findStation(session, stationId);
  if (!station) return null;
  const rows = await session
    .select({
      timeMs: tidePredictions.timeMs,
      heightM: tidePredictions.heightM,
      kind: tidePredictions.kind,
    })
    .from(tidePredictions)
    .where(eq(tidePredictions.stationId, stationId))
    .orderBy(tidePredictions.timeMs);
  return {
    station,
    fetchedAtMs: await findFetchedAtMs(session, stationId),
    events: rows.flatMap(({ timeMs, heightM, kind }) =>
      kind === 'curve' ? [] : { timeMs, heightM, kind },
    ),
    curve: rows.filter(({ kind }) => kind === 'curve'),
  };
}

/** Returns the time of each station's last cached high or low. */
export async function listCoverageEndsMs(
  session: Session,
  stationIds: string[],
): Promise<(number | null)[]> {
  const rows = await session
    .select({ stationId: tidePredictions.stationId, endMs: max(tidePredictions.timeMs) })
    .from(tidePredictions)
    .where(and(inArray(tidePredictions.stationId, stationIds), ne(tidePredictions.kind, 'curve')))
    .groupBy(tidePredictions.stationId);
  return stationIds.map((id) => rows.find(({ stationId }) => stationId === id)?.endMs ?? null);
}

/** Replaces one station's cache, and drops expired caches of stations that were only browsed. */
export async function replacePredictions(
  session: Session,
  stationId: string,
  { events, curve }: Predictions,
  fetchedAtMs: number,
): Promise<void> {
  const favouriteIds = session.select({ id: favouriteStations.stationId }).from(favouriteStations);
  await session
    .delete(tideCaches)
    .where(
      and(
        lt(tideCaches.fetchedAtMs, fetchedAtMs - BROWSED_CACHE_LIFETIME_MS),
        notInArray(tideCaches.stationId, favouriteIds),
      ),
    );
  await session.delete(tideCaches).where(eq(tideCaches.stationId, stationId));
  await session.insert(tideCaches).values({ stationId, fetchedAtMs });
  await insertRows(session, tidePredictions, [
    ...events.map((event) => ({ ...event, stationId })),
    ...curve.map(({ timeMs, heightM }) => ({ timeMs, heightM, stationId, kind: 'curve' as const })),
  ]);
}

/** Returns the user's own favourites, oldest first, and then the demo's. */
export async function listFavouriteIds(session: Session): Promise<string[]> {
  const rows = await session
    .select()
    .from(favouriteStations)
    .orderBy(favouriteStations.isDemo, favouriteStations.addedAtMs);
  return rows.map(({ stationId }) => stationId);
}

/** A demo favourite becomes the user's own. */
export async function addFavourite(session: Session, stationId: string): Promise<void> {
  await session
    .insert(favouriteStations)
    .values({ stationId, addedAtMs: Date.now() })
    .onConflictDoUpdate({ target: favouriteStations.stationId, set: { isDemo: false } });
}

/** Also deletes the station's reminders. */
export async function removeFavourite(session: Session, stationId: string): Promise<void> {
  await session.delete(favouriteStations).where(eq(favouriteStations.stationId, stationId));
}
