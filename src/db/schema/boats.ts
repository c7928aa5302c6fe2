import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most the user's boat and the demo's. */
export const boats = sqliteTable('boats', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text().notNull(),
  lengthM: real(),
  engine: text().notNull(),
  hullId: text().notNull(),
  fuelCapacityL: real(),
  /** The hour meter's latest reading. */
  engineHours: real(),
  isDemo: integer({ mode: 'boolean' }).notNull().unique('boats_one_of_each_kind'),
  notes: text().notNull(),
});

export const maintenanceEntries = sqliteTable(
  'maintenance_entries',
  {
    id: text().primaryKey(),
    boatId: text().references(() => boats.id, { onDelete: 'set null' }),
    task: text().notNull(),
    doneOn: text().notNull(),
    engineHours: real(),
    cost: real(),
    nextDueOn: text(),
    /** The task falls due this many engine hours after `engineHours`. */
    intervalHours: real(),
    /** True once a later entry has recorded the task as done. */
    isDueCleared: integer({ mode: 'boolean' }).notNull(),
    /** What the last reconciliation scheduled. */
    reminderId: text(),
    isDemo: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index('maintenance_by_date').on(table.doneOn, table.id)],
);
