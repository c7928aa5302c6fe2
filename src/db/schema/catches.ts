import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { trips } from './trips';
import { waypoints } from './waypoints';
import type { Suggestion } from '../../lib/speciesModel';

export const CONTEXT_PARTS = ['position', 'spot', 'tide', 'trip'] as const;

export const catches = sqliteTable(
  'catches',
  {
    id: text().primaryKey(),
    tripId: text().references(() => trips.id, { onDelete: 'set null' }),
    waypointId: text().references(() => waypoints.id, { onDelete: 'set null' }),
    /** Empty for a catch that has only a photo. */
    species: text().notNull(),
    suggestedSpecies: text({ mode: 'json' }).$type<Suggestion[]>().notNull(),
    /** Relative to the document directory. */
    photoPath: text(),
    lengthM: real(),
    weightKg: real(),
    isReleased: integer({ mode: 'boolean' }).notNull(),
    lat: real(),
    lon: real(),
    caughtAtMs: integer().notNull(),
    /** The hour on the angler's clock, which a later change of time zone must not shift. */
    localHour: integer().notNull(),
    tideStationId: text(),
    tideHeightM: real(),
    tideTrend: text({ enum: ['rising', 'slack', 'falling'] }),
    isTideEstimated: integer({ mode: 'boolean' }).notNull(),
    /** The parts that the user has set, and that a change of time therefore leaves alone. */
    editedParts: text({ mode: 'json' }).$type<(typeof CONTEXT_PARTS)[number][]>().notNull(),
    isDemo: integer({ mode: 'boolean' }).notNull().default(false),
    searchText: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index('catches_by_time').on(table.caughtAtMs, table.id),
    index('catches_by_species').on(table.species),
    index('catches_by_trip').on(table.tripId),
    index('catches_by_waypoint').on(table.waypointId),
  ],
);
