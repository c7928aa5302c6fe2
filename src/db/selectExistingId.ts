import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Yields `id`, or NULL when its row was deleted while a form that links to it was open. */
export function selectExistingId(idColumn: SQLiteColumn, id: string | null): SQL {
  return sql`(select ${idColumn} from ${idColumn.table} where ${idColumn} = ${id})`;
}
