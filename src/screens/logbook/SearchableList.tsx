import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedRows } from '../../db/usePagedRows';
import { PendingReadState } from '../../features/errors/PendingReadState';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import type { TimeRange } from '../../lib/time';
import { spacing } from '../../theme/tokens';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { ScreenScroll } from '../layout/Screen';

interface SearchableListProps<Row> {
  list: PagedRows<Row>;
  searchLabel: string;
  emptyState: EmptyStateProps;
  renderRow: (row: Row) => ReactElement;
  renderMonthHeader?: (month: TimeRange) => ReactElement;
}

function renderMonthName({ startMs }: TimeRange): ReactElement {
  return <SectionHeader title={formatDate(startMs, 'monthAndYear')} />;
}

/** One section of the Logbook, with its loading, empty and no-match states. */
export function SearchableList<Row extends { id: string }>({
  list,
  searchLabel,
  emptyState,
  renderRow,
  renderMonthHeader = renderMonthName,
}: SearchableListProps<Row>): ReactElement {
  const { rows, query, setQuery, hasNoRecords, getTimeMs, loadNextPage } = list;
  if (hasNoRecords) {
    return (
      <ScreenScroll>
        <EmptyState {...emptyState} />
      </ScreenScroll>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      {!rows && <PendingReadState />}
      {rows?.length === 0 && (
        <ScreenScroll>
          <EmptyState
            icon="magnify"
            title={t('logbook.noMatchesTitle')}
            message={t('logbook.noMatchesMessage', { query })}
          />
        </ScreenScroll>
      )}
      {rows && rows.length > 0 && (
        <PagedList
          getTimeMs={getTimeMs}
          renderRow={renderRow}
          rows={rows}
          renderMonthHeader={renderMonthHeader}
          onEndReached={loadNextPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
