import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { type Session, useDatabase } from './database';
import { PAGE_SIZE, type PageCursor } from './listQuery';

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  /** True when the table is empty, as opposed to a search without matches. */
  hasNoRecords: boolean;
  query: string;
  setQuery: (query: string) => void;
  getTimeMs: (row: Row) => number;
  loadNextPage: () => void;
}

/** Pages through a searchable list that is sorted by `getTimeMs` and ID, newest first. */
export function usePagedRows<Row extends { id: string }>(
  tableKey: string,
  listPage: (session: Session, query: string, cursor: PageCursor | null) => Promise<Row[]>,
  getTimeMs: (row: Row) => number,
): PagedRows<Row> {
  const database = useDatabase();
  const [query, setQuery] = useState('');
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [tableKey, 'list', query],
    queryFn: ({ pageParam }) => database.read((session) => listPage(session, query, pageParam)),
    initialPageParam: null as PageCursor | null,
    getNextPageParam(page) {
      const lastRow = page[PAGE_SIZE - 1];
      return lastRow ? { timeMs: getTimeMs(lastRow), id: lastRow.id } : null;
    },
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  return {
    rows,
    hasNoRecords: rows?.length === 0 && query === '' && !isPlaceholderData,
    query,
    setQuery,
    getTimeMs,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
