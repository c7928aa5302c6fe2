import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const checklistCategories = sqliteTable('checklist_categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  sortOrder: integer().notNull(),
});

export const checklistItems = sqliteTable('checklist_items', {
  id: text().primaryKey(),
  categoryId: text()
    .notNull()
    .references(() => checklistCategories.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  isDone: integer({ mode: 'boolean' }).notNull(),
  sortOrder: integer().notNull(),
});
