import { and, type Column, gte, lt, type SQL, sql } from 'drizzle-orm';

import { toSearchWords } from '../lib/searchText';
import type { TimeRange } from '../lib/time';

export const PAGE_SIZE = 30;

/** The sort key of the last row of the previous page. */
export interface PageCursor {
  timeMs: number;
  id: string;
}

/** Matches rows whose `searchTextColumn` contains every word of `query`, in any order. */
export function matchSearchQuery(searchTextColumn: Column, query: string): SQL | undefined {
  return and(...toSearchWords(query).map((word) => sql`instr(${searchTextColumn}, ${word}) > 0`));
}

/** Matches the rows that follow `cursor` in a newest-first list. */
export function matchOlderRows(
  timeColumn: Column,
  idColumn: Column,
  cursor: PageCursor | null,
  toColumnValue: (timeMs: number) => number | string = Number,
): SQL | undefined {
  return cursor
    ? sql`(${timeColumn}, ${idColumn}) < (${toColumnValue(cursor.timeMs)}, ${cursor.id})`
    : undefined;
}

/** A null `range` matches every row. */
export function matchTimeRange(timeColumn: Column, range: TimeRange | null): SQL | undefined {
  return range ? and(gte(timeColumn, range.startMs), lt(timeColumn, range.endMs)) : undefined;
}
