import { and, desc, eq, isNotNull, isNull, lt, max, or } from 'drizzle-orm';

import type { Session } from '../../db/database';
import { matchOlderRows, matchSearchQuery, PAGE_SIZE, type PageCursor } from '../../db/listQuery';
import { boats, maintenanceEntries as entries } from '../../db/schema/boats';
import { toCalendarDate } from '../../lib/calendarDate';
import { toSearchText } from '../../lib/searchText';
import { findBoat } from '../boat/boatRepository';

export type MaintenanceEntry = Omit<typeof entries.$inferSelect, 'searchText'>;

/** An entry whose task will fall due again, with the hour meter of its own boat. */
export interface OpenTask extends MaintenanceEntry {
  meterHours: number | null;
}

export function toMaintenanceRow(entry: MaintenanceEntry): typeof entries.$inferSelect {
  return { ...entry, searchText: toSearchText(entry.task, entry.notes) };
}

export async function saveMaintenanceEntry(
  session: Session,
  entry: MaintenanceEntry,
): Promise<void> {
  const boat = await findBoat(session, entry.isDemo);
  const row = toMaintenanceRow({ ...entry, boatId: boat?.id ?? null });
  await session.insert(entries).values(row).onConflictDoUpdate({ target: entries.id, set: row });
}

/** Raises the boat's hour meter to the reading of `entry`. */
export async function advanceHourMeter(
  session: Session,
  { engineHours, isDemo }: MaintenanceEntry,
): Promise<void> {
  if (engineHours === null) return;
  await session
    .update(boats)
    .set({ engineHours })
    .where(
      and(
        eq(boats.isDemo, isDemo),
        or(isNull(boats.engineHours), lt(boats.engineHours, engineHours)),
      ),
    );
}

export async function updateMaintenanceEntry(
  session: Session,
  id: string,
  changes: Partial<Pick<MaintenanceEntry, 'isDueCleared' | 'reminderId'>>,
): Promise<void> {
  await session.update(entries).set(changes).where(eq(entries.id, id));
}

export async function deleteMaintenanceEntry(session: Session, id: string): Promise<void> {
  await session.delete(entries).where(eq(entries.id, id));
}

/** Returns one page of entries, newest first. */
export function listMaintenance(
  session: Session,
  query: string,
  cursor: PageCursor | null,
): Promise<MaintenanceEntry[]> {
  return session
    .select()
    .from(entries)
    .where(
      and(
        matchSearchQuery(entries.searchText, query),
        matchOlderRows(entries.doneOn, entries.id, cursor, toCalendarDate),
      ),
    )
    .orderBy(desc(entries.doneOn), desc(entries.id))
    .limit(PAGE_SIZE);
}

/** Without a reading in the boat's profile, the highest logged reading stands in. */
export async function getMeterHours(session: Session, isDemo: boolean): Promise<number | null> {
  const boat = await findBoat(session, isDemo);
  const logged = await session
    .select({ hours: max(entries.engineHours) })
    .from(entries)
    .where(eq(entries.isDemo, isDemo))
    .get();
  return boat?.engineHours ?? logged?.hours ?? null;
}

export async function listOpenTasks(session: Session): Promise<OpenTask[]> {
  const rows = await session
    .select()
    .from(entries)
    .where(
      and(
        eq(entries.isDueCleared, false),
        or(isNotNull(entries.nextDueOn), isNotNull(entries.intervalHours)),
      ),
    );
  if (rows.length === 0) return [];
  const [realHours, demoHours] = [
    await getMeterHours(session, false),
    await getMeterHours(session, true),
  ];
  return rows.map((row) => ({ ...row, meterHours: row.isDemo ? demoHours : realHours }));
}
