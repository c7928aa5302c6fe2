import { getTableName } from 'drizzle-orm';

import { ALL_TABLES } from '../../src/db/allTables';
import { saveBoat } from '../../src/features/boat/boatRepository';
import { createMaintenanceEntry } from '../../src/features/maintenance/maintenanceEntry';
import { saveMaintenanceEntry } from '../../src/features/maintenance/maintenanceRepository';
import { saveSpot } from '../../src/features/spots/spotRepository';
import { saveTideReminder } from '../../src/workflows/saveTideReminder';
import { flushPromises, recordTrip, selectRows } from '../launchRuntime';
import { HARBOR } from './fixes';
import { addCatchWithPhoto, createSpot } from './records';
import { createReminder, launchWithFavourite } from './tides';

export function createBoat(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    name: 'Heron',
    type: 'Skiff',
    lengthM: 5.2,
    engine: '',
    hullId: '',
    fuelCapacityL: null,
    engineHours: 221,
    notes: '',
    isDemo: false,
    ...overrides,
  };
}

export function createMaintenance(overrides = {}) {
  return {
    ...createMaintenanceEntry(crypto.randomUUID(), '2027-03-01'),
    task: 'Oil',
    ...overrides,
  };
}

/** Launches a phone that holds one real record of every kind. */
export async function launchWithLog() {
  const runtime = await launchWithFavourite();
  const { database } = runtime;
  await database.write((session) => saveBoat(session, createBoat()));
  const tripId = await recordTrip(runtime);
  const spot = createSpot({ tripId });
  await database.write((session) => saveSpot(session, spot));
  await addCatchWithPhoto(runtime, { tripId, waypointId: spot.id, lengthM: 0.508, ...HARBOR });
  await database.write((session) =>
    saveMaintenanceEntry(session, createMaintenance({ nextDueOn: '2027-09-01' })),
  );
  await saveTideReminder(runtime, createReminder());
  await flushPromises();
  return { runtime, tripId };
}

/** Returns the rows of every table, by table name. */
export async function dumpDatabase(runtime) {
  const entries = ALL_TABLES.map(async (table) => [
    getTableName(table),
    await selectRows(runtime, table),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
