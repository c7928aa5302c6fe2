import { and, eq, isNull } from 'drizzle-orm';

import type { Session } from '../../db/database';
import { boats, maintenanceEntries } from '../../db/schema/boats';

export type Boat = typeof boats.$inferSelect;

/** Returns the user's boat, else the demo's, else null. */
export async function findCurrentBoat(session: Session): Promise<Boat | null> {
  return (await session.select().from(boats).orderBy(boats.isDemo).get()) ?? null;
}

export async function findBoat(session: Session, isDemo: boolean): Promise<Boat | null> {
  return (await session.select().from(boats).where(eq(boats.isDemo, isDemo)).get()) ?? null;
}

/** Also links the maintenance that was logged before the boat had a profile. */
export async function saveBoat(session: Session, boat: Boat): Promise<void> {
  await session.insert(boats).values(boat).onConflictDoUpdate({ target: boats.id, set: boat });
  await session
    .update(maintenanceEntries)
    .set({ boatId: boat.id })
    .where(and(isNull(maintenanceEntries.boatId), eq(maintenanceEntries.isDemo, boat.isDemo)));
}
