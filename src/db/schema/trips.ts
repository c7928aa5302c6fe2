import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { boats } from './boats';
import type { Route } from '../../lib/route';

export const trips = sqliteTable(
  'trips',
  {
    id: text().primaryKey(),
    boatId: text().references(() => boats.id, { onDelete: 'set null' }),
    name: text().notNull(),
    status: text({ enum: ['active', 'paused', 'ended'] }).notNull(),
    startedAtMs: integer().notNull(),
    endedAtMs: integer(),
    distanceM: real().notNull().default(0),
    /** Excludes pauses. Set when the trip ends. */
    durationSec: integer().notNull().default(0),
    movingSec: integer().notNull().default(0),
    maxSpeedMs: real().notNull().default(0),
    isDemo: integer({ mode: 'boolean' }).notNull().default(false),
    searchText: text().notNull(),
    notes: text().notNull().default(''),
    thumbnailRoute: text({ mode: 'json' }).$type<Route>().notNull().default([]),
    /** The recorder's state, from which an unfinished trip resumes after a restart. */
    checkpoint: text({ mode: 'json' }),
  },
  (table) => [
    index('trips_by_start').on(table.status, table.startedAtMs, table.id),
    uniqueIndex('trips_one_unfinished')
      .on(sql`(status <> 'ended')`)
      .where(sql`status <> 'ended'`),
  ],
);

/** Separate from `trips`, because SQLite rewrites a whole row and each fix updates the trip's. */
export const tripRoutes = sqliteTable('trip_routes', {
  tripId: text()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  route: text({ mode: 'json' }).$type<Route>().notNull(),
  /** The trip's summary before a long gap, kept until the user ends it there or continues. */
  interruption: text({ mode: 'json' }),
});

export const trackPoints = sqliteTable(
  'track_points',
  {
    id: integer().primaryKey(),
    tripId: text()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** No distance is counted between points of different segments. */
    segmentIndex: integer().notNull(),
    timestampMs: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    accuracyM: real().notNull(),
    speedMs: real(),
    headingDeg: real(),
  },
  (table) => [index('track_points_by_trip').on(table.tripId, table.timestampMs)],
);
