import type { Manifest } from './backupFormat';
import type { Session } from '../../db/database';
import { checklistCategories, checklistItems } from '../../db/schema/checklist';
import { favouriteStations, tideReminders } from '../../db/schema/tides';
import { findBoat, saveBoat } from '../../features/boat/boatRepository';
import { hasInitialChecklist } from '../../features/checklist/checklistRepository';

/** Adds the boat, checklist, favourites and reminders that the phone lacks. */
export async function mergeManifest(session: Session, manifest: Manifest): Promise<void> {
  const { boat, checklist } = manifest;
  if (boat && !(await findBoat(session, false)))
    await saveBoat(session, { ...boat, isDemo: false });

  if (await hasInitialChecklist(session)) await session.delete(checklistCategories);
  for (const category of checklist.categories)
    await session.insert(checklistCategories).values(category).onConflictDoNothing();
  for (const item of checklist.items)
    await session.insert(checklistItems).values(item).onConflictDoNothing();

  for (const favourite of manifest.favouriteStations) {
    // The demo's favourite becomes the user's own.
    await session
      .insert(favouriteStations)
      .values(favourite)
      .onConflictDoUpdate({ target: favouriteStations.stationId, set: { isDemo: false } });
  }
  for (const reminder of manifest.tideReminders)
    await session.insert(tideReminders).values(reminder).onConflictDoNothing();
}
