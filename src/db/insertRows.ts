import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './database';

/**
 * Inserts any number of rows through one JSON parameter; Drizzle's `values` is slow without a JIT
 * and is bound by SQLite's parameter limit. A missing field becomes NULL, not the column default.
 */
export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
  await session
    .insert(table)
    .select(sql`select ${sql.join(fields, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}
