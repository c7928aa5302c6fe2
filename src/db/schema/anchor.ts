import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Has one row while a watch is active, and none otherwise. */
export const anchorWatches = sqliteTable('anchor_watches', {
  id: integer().primaryKey(),
  state: text({ mode: 'json' }).notNull(),
});
