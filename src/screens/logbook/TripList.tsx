import type { ReactElement } from 'react';

import { useTripCatchCount } from '../../features/catches/useCatches';
import { useSetting } from '../../features/settings/settingsStore';
import { useHasTrip } from '../../features/trips/recording/tripRecorder';
import { TripRow } from '../../features/trips/TripRow';
import { useTripList, useTripTotals } from '../../features/trips/useTrips';
import { formatDistance } from '../../i18n/formatQuantity';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import type { TimeRange } from '../../lib/time';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatusChip } from '../../ui/StatusChip';
import { useStackNavigation } from '../routes';
import { SearchableList } from './SearchableList';

function MonthHeader({ month, query }: { month: TimeRange; query: string }): ReactElement {
  const totals = useTripTotals(month, query);
  const distanceUnit = useSetting('distanceUnit');
  return (
    <SectionHeader
      title={formatDate(month.startMs, 'monthAndYear')}
      detail={
        totals &&
        `${t('trips.count', { count: totals.tripCount })} · ${formatDistance(totals.distanceM, distanceUnit).text}`
      }
    />
  );
}

function CatchCountChip({ tripId }: { tripId: string }): ReactElement | null {
  const catchCount = useTripCatchCount(tripId);
  return catchCount > 0 ? (
    <StatusChip icon="fish" tone="accent" label={String(catchCount)} />
  ) : null;
}

export function TripList(): ReactElement {
  const navigation = useStackNavigation();
  const list = useTripList();
  const hasTrip = useHasTrip();
  return (
    <SearchableList
      list={list}
      searchLabel={t('trips.search')}
      renderMonthHeader={(month) => <MonthHeader month={month} query={list.query} />}
      renderRow={(trip) => (
        <TripRow
          trip={trip}
          trailing={<CatchCountChip tripId={trip.id} />}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
      emptyState={{
        title: t(hasTrip ? 'trips.underwayTitle' : 'trips.emptyTitle'),
        message: t('trips.emptyMessage'),
        action: {
          label: t('logbook.goToToday'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
        },
      }}
    />
  );
}
