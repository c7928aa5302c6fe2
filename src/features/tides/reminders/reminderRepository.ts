import { eq } from 'drizzle-orm';

import type { Session } from '../../../db/database';
import { tideReminders } from '../../../db/schema/tides';
import { addFavourite } from '../data/tideRepository';

export type TideReminder = typeof tideReminders.$inferSelect;
export const REMINDER_EVENT_TYPES = tideReminders.eventType.enumValues;

export function listReminders(session: Session): Promise<TideReminder[]> {
  return session.select().from(tideReminders);
}

/** Makes the station a favourite, because only the predictions of favourites are kept fresh. */
export async function saveReminder(session: Session, reminder: TideReminder): Promise<void> {
  await addFavourite(session, reminder.stationId);
  await session
    .insert(tideReminders)
    .values(reminder)
    .onConflictDoUpdate({ target: tideReminders.id, set: reminder });
}

export async function updateReminder(
  session: Session,
  id: string,
  changes: Partial<TideReminder>,
): Promise<void> {
  await session.update(tideReminders).set(changes).where(eq(tideReminders.id, id));
}

export async function deleteReminder(session: Session, id: string): Promise<void> {
  await session.delete(tideReminders).where(eq(tideReminders.id, id));
}
