import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingReadState } from '../../features/errors/PendingReadState';
import { useCoarsePosition, useLocationUpdates } from '../../features/location/useLocation';
import { useSetting } from '../../features/settings/settingsStore';
import { createStationSearch, sortStations } from '../../features/tides/stationSearch';
import { useFavouriteIds, useStations } from '../../features/tides/useTides';
import { FavouriteCard } from '../../features/tides/views/FavouriteCard';
import { formatDistance } from '../../i18n/formatQuantity';
import { joinDetails, t } from '../../i18n/translate';
import { getDistanceM } from '../../lib/geo';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { CardSlice } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { downloadStationList } from '../../workflows/downloadStationList';
import { useRuntime } from '../../workflows/runtime';
import { TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';
import { FavouriteButton } from './FavouriteButton';
import { useTideRefresh } from './useTideRefresh';

const NEARBY_STATION_COUNT = 8;

export function TidesScreen({ navigation }: TabScreenProps<'Tides'>): ReactElement {
  useLocationUpdates();
  const runtime = useRuntime();
  useEffect(() => void downloadStationList(runtime), [runtime]);
  const stations = useStations();
  const favouriteIds = useFavouriteIds() ?? [];
  const position = useCoarsePosition();
  const distanceUnit = useSetting('distanceUnit');
  const { refreshButton, refreshControl } = useTideRefresh(favouriteIds);
  const [query, setQuery] = useState('');

  const searchStations = useMemo(() => createStationSearch(stations ?? []), [stations]);
  const matches = useMemo(
    () => sortStations(searchStations(query), position),
    [searchStations, query, position],
  );
  const isSearching = query.trim() !== '';
  const nearbyStations = position
    ? matches.slice(0, NEARBY_STATION_COUNT).filter(({ id }) => !favouriteIds.includes(id))
    : [];
  const rows = isSearching ? matches : nearbyStations;

  function openStation(stationId: string): void {
    navigation.navigate('Station', { stationId });
  }

  const favourites = (
    <>
      <SectionHeader title={t('tides.favourites')} />
      {favouriteIds.length === 0 && (
        <Banner
          tone="primary"
          icon="star-outline"
          title={t('tides.noFavouritesTitle')}
          message={t('tides.noFavouritesMessage')}
        />
      )}
      {favouriteIds.map((id) => (
        <FavouriteCard key={id} stationId={id} onPress={() => openStation(id)} />
      ))}
    </>
  );

  return (
    <TabScreen title={t('tabs.Tides')} actions={favouriteIds.length > 0 && refreshButton}>
      <View style={styles.search}>
        <SearchField label={t('tides.search')} value={query} onChange={setQuery} />
      </View>
      {stations ? (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Column gap="sm" style={styles.header}>
              {!isSearching && favourites}
              {rows.length > 0 && (
                <SectionHeader
                  title={
                    isSearching
                      ? t('tides.stationCount', { count: rows.length })
                      : t('tides.nearby')
                  }
                />
              )}
              {isSearching && rows.length === 0 && (
                <EmptyState
                  icon="magnify"
                  title={t('tides.noMatchesTitle')}
                  message={t('tides.noMatchesMessage')}
                />
              )}
              {!isSearching && !position && (
                <EmptyState
                  icon="waves"
                  title={t('tides.findTitle')}
                  message={t('tides.findMessage')}
                />
              )}
            </Column>
          }
          renderItem={({ item, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
              <ListRow
                title={item.name}
                subtitle={joinDetails(
                  item.state,
                  position && formatDistance(getDistanceM(position, item), distanceUnit).text,
                  item.id,
                )}
                leading={<IconTile name="waves" />}
                control={<FavouriteButton station={item} />}
                onPress={() => openStation(item.id)}
              />
            </CardSlice>
          )}
        />
      ) : (
        <PendingReadState />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingVertical: spacing.sm },
});
