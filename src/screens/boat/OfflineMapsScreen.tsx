import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { LocationAccessBanner } from '../../features/location/LocationAccessBanner';
import { useCoarsePosition, useLocationUpdates } from '../../features/location/useLocation';
import { AREA_SIDE_M, estimateSizeBytes, getAreaBounds } from '../../features/offlineMaps/mapArea';
import { useMapDownloader, useOfflinePacks } from '../../features/offlineMaps/mapDownloader';
import { PackCard } from '../../features/offlineMaps/PackCard';
import { useSetting } from '../../features/settings/settingsStore';
import { CATEGORY_STYLES } from '../../features/spots/spotCategories';
import { useSpotList } from '../../features/spots/useSpots';
import { getBundledStations } from '../../features/tides/data/bundledFiles';
import { findNearestStation } from '../../features/tides/stationSearch';
import { formatDistance, formatFileSize } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import { isInsideBounds, type Position } from '../../lib/geo';
import { useServices } from '../../services/services';
import { ListCard } from '../../ui/Card';
import { useConfirm } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { Icon, type IconName, IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { Caption } from '../../ui/Text';
import { ScreenScroll, StackScreen } from '../layout/Screen';

/** The tide stations double as an offline gazetteer of the coast. */
function getAreaName(center: Position): string {
  const station = findNearestStation(getBundledStations(), center);
  return station && isInsideBounds(station, getAreaBounds(center))
    ? station.name
    : formatPosition(center);
}

function AreaChoices({ onDownload }: { onDownload: () => void }): ReactElement {
  useLocationUpdates();
  const { downloadArea } = useMapDownloader();
  const confirm = useConfirm();
  const position = useCoarsePosition();
  const spots = useSpotList();
  const side = formatDistance(AREA_SIDE_M, useSetting('distanceUnit')).text;

  function renderChoice(
    key: string,
    title: string,
    icon: IconName,
    center: Position,
    spotName?: string,
  ): ReactElement {
    const bounds = getAreaBounds(center);
    const size = formatFileSize(estimateSizeBytes(bounds));

    function startDownload(): void {
      void downloadArea({
        name: t('offlineMaps.around', { name: spotName ?? getAreaName(center) }),
        bounds,
      });
      onDownload();
    }

    return (
      <ListRow
        key={key}
        title={title}
        subtitle={t('offlineMaps.about', { size })}
        leading={<IconTile name={icon} />}
        trailing={<Icon name="download" color="primary" size={24} />}
        onPress={() =>
          confirm({
            title: t('offlineMaps.confirmTitle'),
            message: t('offlineMaps.confirmMessage', { side, size }),
            action: { label: t('offlineMaps.download'), onPress: startDownload },
          })
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('offlineMaps.downloadAround')} />
      <LocationAccessBanner />
      {!spots.hasNoRecords && (
        <SearchField label={t('spots.search')} value={spots.query} onChange={spots.setQuery} />
      )}
      <ListCard>
        {position ? (
          renderChoice('position', t('offlineMaps.myPosition'), 'crosshairs-gps', position)
        ) : (
          <ListRow
            title={t('offlineMaps.myPosition')}
            subtitle={t('location.noPosition')}
            leading={<IconTile name="crosshairs-question" tone="neutral" />}
          />
        )}
        {spots.rows?.map((spot) =>
          renderChoice(spot.id, spot.name, CATEGORY_STYLES[spot.category].icon, spot, spot.name),
        )}
      </ListCard>
      <Caption>{t('offlineMaps.footnote')}</Caption>
    </>
  );
}

export function OfflineMapsScreen(): ReactElement {
  const { tileProvider } = useServices().map;
  const packs = useOfflinePacks();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <StackScreen title={t('offlineMaps.title')}>
      <ScreenScroll ref={scrollRef}>
        {packs?.map((pack) => <PackCard key={pack.id} pack={pack} />).reverse()}
        {tileProvider ? (
          <AreaChoices onDownload={() => scrollRef.current?.scrollTo({ y: 0 })} />
        ) : (
          <EmptyState
            icon="map-outline"
            tone="warning"
            title={t('map.noTileProvider')}
            message={t('offlineMaps.noProviderMessage')}
          />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
