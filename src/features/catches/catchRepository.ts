import { and, desc, eq, ne, type SQL } from 'drizzle-orm';

import type { Catch } from './catchRecord';
import type { Session } from '../../db/database';
import { matchOlderRows, matchSearchQuery, PAGE_SIZE, type PageCursor } from '../../db/listQuery';
import { catches } from '../../db/schema/catches';
import { trips } from '../../db/schema/trips';
import { waypoints } from '../../db/schema/waypoints';
import { selectExistingId } from '../../db/selectExistingId';
import { formatDate } from '../../i18n/formatTime';
import { toSearchText } from '../../lib/searchText';

const RECENT_CATCH_COUNT = 50;

export function toCatchRow(record: Catch): typeof catches.$inferSelect {
  return {
    ...record,
    searchText: toSearchText(
      record.species,
      record.notes,
      formatDate(record.caughtAtMs, 'monthAndYear'),
    ),
  };
}

/** Inserts `record`, or updates the catch with its ID, so that a repeated save adds no duplicate. */
export async function saveCatch(session: Session, record: Catch): Promise<void> {
  const row = {
    ...toCatchRow(record),
    tripId: selectExistingId(trips.id, record.tripId),
    waypointId: selectExistingId(waypoints.id, record.waypointId),
  };
  await session.insert(catches).values(row).onConflictDoUpdate({ target: catches.id, set: row });
}

export async function findCatch(session: Session, id: string): Promise<Catch | null> {
  return (await session.select().from(catches).where(eq(catches.id, id)).get()) ?? null;
}

export async function hasCatchAt(session: Session, caughtAtMs: number): Promise<boolean> {
  return (await session.$count(catches, eq(catches.caughtAtMs, caughtAtMs))) > 0;
}

/** Returns one page of catches, newest first. */
export function listCatches(
  session: Session,
  query: string,
  cursor: PageCursor | null,
): Promise<Catch[]> {
  return session
    .select()
    .from(catches)
    .where(
      and(
        matchSearchQuery(catches.searchText, query),
        matchOlderRows(catches.caughtAtMs, catches.id, cursor),
      ),
    )
    .orderBy(desc(catches.caughtAtMs), desc(catches.id))
    .limit(PAGE_SIZE);
}

export function listTripCatches(session: Session, tripId: string): Promise<Catch[]> {
  return session
    .select()
    .from(catches)
    .where(eq(catches.tripId, tripId))
    .orderBy(catches.caughtAtMs);
}

export function countTripCatches(session: Session, tripId: string): Promise<number> {
  return session.$count(catches, eq(catches.tripId, tripId));
}

/** Returns every species that the user has logged, the recently caught ones first. */
export async function listLoggedSpecies(session: Session): Promise<string[]> {
  const { species } = catches;
  const recentRows = await session
    .select({ species })
    .from(catches)
    .where(ne(species, ''))
    .orderBy(desc(catches.caughtAtMs))
    .limit(RECENT_CATCH_COUNT);
  const allRows = await session.selectDistinct({ species }).from(catches).where(ne(species, ''));
  return [...new Set([...recentRows, ...allRows].map((row) => row.species))];
}

/** Returns the paths of the deleted catches' photos, to be deleted after the commit. */
async function deleteCatches(session: Session, condition: SQL): Promise<string[]> {
  const rows = await session
    .delete(catches)
    .where(condition)
    .returning({ photoPath: catches.photoPath });
  return rows.flatMap(({ photoPath }) => photoPath ?? []);
}

export function deleteCatch(session: Session, id: string): Promise<string[]> {
  return deleteCatches(session, eq(catches.id, id));
}

export function deleteTripCatches(session: Session, tripId: string): Promise<string[]> {
  return deleteCatches(session, eq(catches.tripId, tripId));
}

export function deleteDemoCatches(session: Session): Promise<string[]> {
  return deleteCatches(session, eq(catches.isDemo, true));
}
