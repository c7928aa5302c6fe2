import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { trips } from './trips';

export const waypoints = sqliteTable(
  'waypoints',
  {
    id: text().primaryKey(),
    tripId: text().references(() => trips.id, { onDelete: 'set null' }),
    category: text({ enum: ['spot', 'ramp', 'hazard', 'fuel', 'marina', 'other'] }).notNull(),
    name: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    createdAtMs: integer().notNull(),
    isDemo: integer({ mode: 'boolean' }).notNull().default(false),
    searchText: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('waypoints_by_creation').on(table.createdAtMs, table.id),
    index('waypoints_by_position').on(table.lat, table.lon),
    index('waypoints_by_trip').on(table.tripId),
  ],
);
