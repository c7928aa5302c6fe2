import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** NOAA's station list. Until it is downloaded, the bundled list takes its place. */
export const tideStations = sqliteTable('tide_stations', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** A US state code or a country; empty when unknown. */
  state: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  timeZone: text().notNull(),
  /** NOAA publishes only highs and lows for a subordinate station. */
  isSubordinate: integer({ mode: 'boolean' }).notNull(),
});

export const favouriteStations = sqliteTable('favourite_stations', {
  stationId: text().primaryKey(),
  addedAtMs: integer().notNull(),
  isDemo: integer({ mode: 'boolean' }).notNull().default(false),
});

export const tideCaches = sqliteTable('tide_caches', {
  stationId: text().primaryKey(),
  fetchedAtMs: integer().notNull(),
});

export const tidePredictions = sqliteTable(
  'tide_predictions',
  {
    stationId: text()
      .notNull()
      .references(() => tideCaches.stationId, { onDelete: 'cascade' }),
    timeMs: integer().notNull(),
    /** Above mean lower low water. */
    heightM: real().notNull(),
    kind: text({ enum: ['high', 'low', 'curve'] }).notNull(),
  },
  (table) => [index('tide_predictions_by_station').on(table.stationId, table.timeMs)],
);

export const tideReminders = sqliteTable('tide_reminders', {
  id: text().primaryKey(),
  stationId: text()
    .notNull()
    .references(() => favouriteStations.stationId, { onDelete: 'cascade' }),
  eventType: text({ enum: ['high', 'low', 'any'] }).notNull(),
  leadMin: integer().notNull(),
  isEnabled: integer({ mode: 'boolean' }).notNull(),
  /** What the last reconciliation scheduled. */
  notificationIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
});
