import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InstrumentPanel } from './InstrumentPanel';
import { UnderwayMap } from './UnderwayMap';
import { WatchStatusChip } from '../../features/anchor/views/WatchStatusChip';
import { ErrorBanner } from '../../features/errors/ErrorBanner';
import { GpsChip } from '../../features/location/GpsChip';
import { LocationAccessBanner } from '../../features/location/LocationAccessBanner';
import { useGetCurrentPosition, useLocationUpdates } from '../../features/location/useLocation';
import { MapButton } from '../../features/map/MapButton';
import { CategorySheet } from '../../features/spots/CategorySheet';
import { toSpotDraft } from '../../features/spots/spotDraft';
import { SpotSheet } from '../../features/spots/SpotSheet';
import { useMarkSpot } from '../../features/spots/useMarkSpot';
import { TideHeightChip } from '../../features/tides/views/TideChips';
import { useActiveTrip } from '../../features/trips/recording/tripRecorder';
import { TripStatusChip } from '../../features/trips/TripInstruments';
import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo';
import { spacing } from '../../theme/tokens';
import { Column, Row } from '../../ui/Layout';
import { StatusChip } from '../../ui/StatusChip';
import type { TabScreenProps } from '../routes';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
  useLocationUpdates();
  const insets = useSafeAreaInsets();
  const getCurrentPosition = useGetCurrentPosition('boat');
  const markSpot = useMarkSpot((draft) => navigation.push('SpotForm', { draft }));
  // The position is taken when the picker opens, because the boat moves on while the user chooses.
  const [newWaypoint, setNewWaypoint] = useState<{ position: Position | null } | null>(null);
  const isSampleTrip = useActiveTrip((trip) => trip.isDemo);
  const selectedSpot = route.params?.spot;
  // A sheet is drawn above the navigator, so it would cover a screen pushed by a notification.
  const isFocused = useIsFocused();

  return (
    <Column fill>
      <UnderwayMap
        selectedSpot={selectedSpot}
        onSelectSpot={(spot) => navigation.setParams({ spot })}
        onLongPress={(position) => setNewWaypoint({ position })}
      >
        <MapButton
          icon="flag-plus"
          label={t('spots.addWaypoint')}
          caption={t('spots.waypoint')}
          onPress={() => setNewWaypoint({ position: getCurrentPosition() })}
        />
        <MapButton
          icon="anchor"
          label={t('anchor.title')}
          caption={t('anchor.anchor')}
          onPress={() => navigation.navigate('AnchorWatch')}
        />
      </UnderwayMap>
      <InstrumentPanel onMarkSpot={markSpot} />

      <Column gap="sm" style={[styles.status, { top: insets.top + spacing.sm }]}>
        <Row gap="sm" wrap style={styles.chips}>
          <TripStatusChip />
          <WatchStatusChip onPress={() => navigation.navigate('AnchorWatch')} />
          {isSampleTrip ? (
            <StatusChip label={t('demo.simulated')} tone="accent" />
          ) : (
            <GpsChip showsAccuracy />
          )}
          <TideHeightChip onPress={(stationId) => navigation.navigate('Station', { stationId })} />
        </Row>
        <ErrorBanner />
        {!isSampleTrip && <LocationAccessBanner isQuietInDemo />}
      </Column>

      {isFocused && newWaypoint && (
        <CategorySheet
          position={newWaypoint.position}
          onSelect={(category) => {
            setNewWaypoint(null);
            markSpot(category, newWaypoint.position);
          }}
          onClose={() => setNewWaypoint(null)}
        />
      )}
      {isFocused && selectedSpot && (
        <SpotSheet
          spotId={selectedSpot.id}
          onEdit={(spot) => {
            navigation.setParams({ spot: undefined });
            navigation.navigate('SpotForm', { draft: toSpotDraft(spot) });
          }}
          onClose={() => navigation.setParams({ spot: undefined })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  chips: { pointerEvents: 'box-none' },
});
