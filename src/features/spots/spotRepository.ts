import { sort } from 'd3-array';
import { and, between, desc, eq, gte, lte, or, type SQL } from 'drizzle-orm';

import type { Session } from '../../db/database';
import { matchOlderRows, matchSearchQuery, PAGE_SIZE, type PageCursor } from '../../db/listQuery';
import { trips } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { selectExistingId } from '../../db/selectExistingId';
import { t } from '../../i18n/translate';
import {
  type Bounds,
  getBoundsAround,
  getDistanceM,
  type Position,
  unwrapLongitude,
} from '../../lib/geo';
import { toSearchText } from '../../lib/searchText';

type WaypointRow = typeof waypoints.$inferSelect;
/** The data model's Waypoint. Users know every category of it as a spot. */
export type Spot = Omit<WaypointRow, 'searchText'>;
export type SpotPin = Pick<Spot, 'id' | 'name' | 'category' | 'lat' | 'lon' | 'isDemo'>;

export function toSpotRow(spot: Spot): WaypointRow {
  return {
    ...spot,
    searchText: toSearchText(spot.name, spot.notes, t(`spots.categories.${spot.category}`)),
  };
}

/** Inserts `spot`, or updates the spot with its ID, so that a repeated save adds no duplicate. */
export async function saveSpot(session: Session, spot: Spot): Promise<void> {
  const row = { ...toSpotRow(spot), tripId: selectExistingId(trips.id, spot.tripId) };
  await session
    .insert(waypoints)
    .values(row)
    .onConflictDoUpdate({ target: waypoints.id, set: row });
}

export async function deleteSpot(session: Session, id: string): Promise<void> {
  await session.delete(waypoints).where(eq(waypoints.id, id));
}

export async function findSpot(session: Session, id: string): Promise<Spot | null> {
  return (await session.select().from(waypoints).where(eq(waypoints.id, id)).get()) ?? null;
}

/** Returns one page of spots, newest first. */
export function listSpots(
  session: Session,
  query: string,
  cursor: PageCursor | null,
): Promise<Spot[]> {
  return session
    .select()
    .from(waypoints)
    .where(
      and(
        matchSearchQuery(waypoints.searchText, query),
        matchOlderRows(waypoints.createdAtMs, waypoints.id, cursor),
      ),
    )
    .orderBy(desc(waypoints.createdAtMs), desc(waypoints.id))
    .limit(PAGE_SIZE);
}

export function listTripSpots(session: Session, tripId: string): Promise<Spot[]> {
  return session
    .select()
    .from(waypoints)
    .where(eq(waypoints.tripId, tripId))
    .orderBy(waypoints.createdAtMs);
}

export function listSpotPins(
  session: Session,
  [west, south, east, north]: Bounds,
): Promise<SpotPin[]> {
  const { id, name, category, lat, lon, isDemo } = waypoints;
  return session
    .select({ id, name, category, lat, lon, isDemo })
    .from(waypoints)
    .where(and(between(lat, south, north), matchLongitudes(west, east)));
}

/** Returns the spots within `radiusM` of `center`, nearest first. */
export async function listNearbySpots(
  session: Session,
  center: Position,
  radiusM: number,
): Promise<SpotPin[]> {
  const pins = await listSpotPins(session, getBoundsAround(center, radiusM));
  return sort(
    pins.filter((pin) => getDistanceM(center, pin) <= radiusM),
    (pin) => getDistanceM(center, pin),
  );
}

/** True when a real spot of this name lies within a metre, which allows for rounding in a file. */
export async function hasSimilarSpot(
  session: Session,
  name: string,
  position: Position,
): Promise<boolean> {
  return (await listNearbySpots(session, position, 1)).some(
    (spot) => !spot.isDemo && toSearchText(spot.name) === toSearchText(name),
  );
}

/** `west` and `east` can lie beyond ±180° when the range crosses the antimeridian. */
function matchLongitudes(west: number, east: number): SQL | undefined {
  if (east - west >= 360) return undefined;
  const [minLon, maxLon] = [unwrapLongitude(west, 0), unwrapLongitude(east, 0)];
  const combineLimits = minLon <= maxLon ? and : or;
  return combineLimits(gte(waypoints.lon, minLon), lte(waypoints.lon, maxLon));
}
