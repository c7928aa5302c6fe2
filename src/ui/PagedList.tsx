import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from './Card';
import { getMonthRange, type TimeRange } from '../lib/time';
import { spacing } from '../theme/tokens';

interface PagedListProps<Row> {
  /** Newest first. */
  rows: Row[];
  getTimeMs: (row: Row) => number;
  renderRow: (row: Row) => ReactElement;
  renderMonthHeader: (month: TimeRange) => ReactElement;
  onEndReached: () => void;
}

/** A virtualised list that groups its rows into one card for each month. */
export function PagedList<Row extends { id: string }>({
  rows,
  getTimeMs,
  renderRow,
  renderMonthHeader,
  onEndReached,
}: PagedListProps<Row>): ReactElement {
  const items = useMemo(
    () =>
      rows
        .map((row) => ({ row, month: getMonthRange(getTimeMs(row)) }))
        .map(({ row, month }, index, entries) => ({
          row,
          month,
          isFirst: entries[index - 1]?.month.startMs !== month.startMs,
          isLast: entries[index + 1]?.month.startMs !== month.startMs,
        })),
    [rows, getTimeMs],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ row }) => row.id}
      getItemType={({ isFirst }) => (isFirst ? 'headerAndRow' : 'row')}
      renderItem={({ item }) => (
        <>
          {item.isFirst && <View style={styles.header}>{renderMonthHeader(item.month)}</View>}
          <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.row)}
          </CardSlice>
        </>
      )}
      onEndReached={onEndReached}
      // New rows are added at the top and must be visible there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
