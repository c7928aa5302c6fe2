import { and, count, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { getTripSearchText } from './tripText';
import type { Session } from '../../db/database';
import {
  matchOlderRows,
  matchSearchQuery,
  matchTimeRange,
  PAGE_SIZE,
  type PageCursor,
} from '../../db/listQuery';
import { tripRoutes, trips } from '../../db/schema/trips';
import type { Route } from '../../lib/route';
import type { TimeRange } from '../../lib/time';

export type Trip = typeof trips.$inferSelect;
export type TripWithRoute = Trip & { route: Route };

export interface TripTotals {
  tripCount: number;
  distanceM: number;
  durationSec: number;
}

const isEnded = eq(trips.status, 'ended');

/** Returns one page of ended trips, newest first. */
export function listTrips(
  session: Session,
  query: string,
  cursor: PageCursor | null,
): Promise<Trip[]> {
  return session
    .select()
    .from(trips)
    .where(
      and(
        isEnded,
        matchSearchQuery(trips.searchText, query),
        matchOlderRows(trips.startedAtMs, trips.id, cursor),
      ),
    )
    .orderBy(desc(trips.startedAtMs), desc(trips.id))
    .limit(PAGE_SIZE);
}

export async function getTripTotals(
  session: Session,
  range: TimeRange | null,
  query = '',
): Promise<TripTotals> {
  const [totals] = await session
    .select({
      tripCount: count(),
      distanceM: sql<number>`total(${trips.distanceM})`,
      durationSec: sql<number>`total(${trips.durationSec})`,
    })
    .from(trips)
    .where(
      and(
        isEnded,
        matchTimeRange(trips.startedAtMs, range),
        matchSearchQuery(trips.searchText, query),
      ),
    );
  return totals ?? { tripCount: 0, distanceM: 0, durationSec: 0 };
}

export async function findTrip(session: Session, id: string): Promise<TripWithRoute | null> {
  const trip = await session
    .select({ ...getTableColumns(trips), route: tripRoutes.route })
    .from(trips)
    .innerJoin(tripRoutes, eq(tripRoutes.tripId, trips.id))
    .where(eq(trips.id, id))
    .get();
  return trip ?? null;
}

export async function getTripNames(
  session: Session,
  ids: string[],
): Promise<Map<string | null, string>> {
  const rows = await session
    .select({ id: trips.id, name: trips.name })
    .from(trips)
    .where(inArray(trips.id, ids));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Does nothing when the trip no longer exists: a pending autosave can follow its deletion. */
export async function updateTripText(
  session: Session,
  id: string,
  changes: Partial<Pick<Trip, 'name' | 'notes'>>,
): Promise<void> {
  const trip = await session.select().from(trips).where(eq(trips.id, id)).get();
  if (!trip) return;
  const searchText = getTripSearchText({ ...trip, ...changes });
  await session
    .update(trips)
    .set({ ...changes, searchText })
    .where(eq(trips.id, id));
}

/** Deletes the trip with its route and points. Its waypoints stay, unlinked. */
export async function deleteTrip(session: Session, id: string): Promise<void> {
  await session.delete(trips).where(eq(trips.id, id));
}
