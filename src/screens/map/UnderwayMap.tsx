import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { useAnchorCircleOverlay } from '../../features/anchor/views/anchorOverlays';
import { useTripCatches } from '../../features/catches/useCatches';
import { createCatchMarkers } from '../../features/catches/views/catchMarkers';
import { useFreshFix, useLatestFix } from '../../features/location/useLocation';
import { BaseMap } from '../../features/map/BaseMap';
import { MapButton } from '../../features/map/MapButton';
import { createBoatMarker, createStartMarker } from '../../features/map/markers';
import { useFollowCamera } from '../../features/map/useFollowCamera';
import { useSpotMarkers } from '../../features/spots/spotMarkers';
import type { SpotPin } from '../../features/spots/spotRepository';
import { useSpotList } from '../../features/spots/useSpots';
import { useActiveTrip } from '../../features/trips/recording/tripRecorder';
import { useBreadcrumb } from '../../features/trips/routeOverlays';
import { t } from '../../i18n/translate';
import { type Position, toPosition } from '../../lib/geo';
import { radius, spacing } from '../../theme/tokens';
import { Column } from '../../ui/Layout';
import { useStackNavigation } from '../routes';

interface UnderwayMapProps extends PropsWithChildren {
  selectedSpot: SpotPin | undefined;
  onSelectSpot: (spot: SpotPin) => void;
  onLongPress: (position: Position) => void;
}

/** The map with the boat, its breadcrumb and the saved spots. `children` are more map buttons. */
export function UnderwayMap({
  selectedSpot,
  onSelectSpot,
  onLongPress,
  children,
}: UnderwayMapProps): ReactElement {
  const navigation = useStackNavigation();
  const catches = useTripCatches(useActiveTrip((trip) => trip.id));
  const anchorOverlay = useAnchorCircleOverlay();
  const freshFix = useFreshFix('boat');
  const latestFix = useLatestFix('boat');
  // Until there is a fix, the map opens on the newest spot.
  const newestSpot = useSpotList().rows?.[0];
  const follow = useFollowCamera(latestFix ?? newestSpot ?? null);
  const { overlays, start } = useBreadcrumb();
  const spotMarkers = useSpotMarkers(follow.viewport, onSelectSpot, follow.stopFollowing);

  const showPosition = useEffectEvent(follow.showPosition);
  useEffect(() => {
    if (selectedSpot) showPosition(selectedSpot);
  }, [selectedSpot]);

  return (
    <Column fill>
      <BaseMap
        overlays={[anchorOverlay, ...overlays]}
        markers={[
          ...(start ? [createStartMarker(toPosition(start))] : []),
          ...spotMarkers,
          ...createCatchMarkers(catches ?? [], (catchId) =>
            navigation.navigate('CatchDetail', { catchId }),
          ),
          ...(freshFix ? [createBoatMarker(freshFix)] : []),
        ]}
        camera={follow.camera}
        onViewportChange={follow.setViewport}
        onGesture={() => follow.stopFollowing()}
        onLongPress={onLongPress}
      />
      <Column gap="sm" style={styles.buttons}>
        <MapButton
          icon={follow.isFollowing ? 'crosshairs-gps' : 'crosshairs'}
          color={follow.isFollowing ? 'primary' : 'onSurface'}
          label={t('map.centerOnBoat')}
          caption={t('map.center')}
          onPress={follow.startFollowing}
        />
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: spacing.md, bottom: radius.sheet + spacing.xxl },
});
