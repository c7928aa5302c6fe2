import type { ReactElement } from 'react';

import { AnchorWatchCard } from '../../features/anchor/views/AnchorWatchCard';
import { GpsChip } from '../../features/location/GpsChip';
import { LocationAccessBanner } from '../../features/location/LocationAccessBanner';
import { useLocationUpdates } from '../../features/location/useLocation';
import { useMarkSpot } from '../../features/spots/useMarkSpot';
import { useStationTides, useTodayStationId } from '../../features/tides/useTides';
import { NextTideCard } from '../../features/tides/views/NextTideCard';
import { TideCacheChip } from '../../features/tides/views/TideChips';
import { TidePromptCard } from '../../features/tides/views/TidePromptCard';
import { InterruptedTripCard } from '../../features/trips/InterruptedTripCard';
import { LiveTripCard } from '../../features/trips/LiveTripCard';
import { useActiveTrip } from '../../features/trips/recording/tripRecorder';
import { useStartTrip } from '../../features/trips/useTrips';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { useClock } from '../../lib/clock';
import { ActionTile } from '../../ui/ActionTile';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { ScreenScroll, TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';
import { useAddCatchAction } from '../useAddCatchAction';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  useLocationUpdates();
  const date = useClock((nowMs) => formatDate(nowMs, 'long'));
  const hasTrip = useActiveTrip((trip) => trip.id) !== null;
  const stationId = useTodayStationId();
  const tides = useStationTides(stationId);
  const startTrip = useStartTrip(() => navigation.navigate('Map'));
  const addCatchAction = useAddCatchAction();
  const markSpot = useMarkSpot((draft) => navigation.navigate('SpotForm', { draft }));

  return (
    <TabScreen title={t('tabs.Today')} overline={date}>
      <ScreenScroll>
        <Row gap="sm" wrap>
          <GpsChip />
          <TideCacheChip onPress={() => navigation.navigate('Tides')} />
        </Row>
        <LocationAccessBanner />
        <AnchorWatchCard onPress={() => navigation.navigate('AnchorWatch')} />
        <InterruptedTripCard onEnded={(tripId) => navigation.navigate('TripDetail', { tripId })} />
        {hasTrip && <LiveTripCard onPress={() => navigation.navigate('Map')} />}
        {stationId === null && (
          <TidePromptCard
            title={t('tides.pickStation')}
            message={t('tides.pickStationMessage')}
            onPress={() => navigation.navigate('Tides')}
          />
        )}
        {tides && (
          <NextTideCard
            tides={tides}
            onPress={() => navigation.navigate('Station', { stationId: tides.station.id })}
          />
        )}
        <Button
          isLarge
          icon="play"
          label={t('trips.start')}
          isDisabled={hasTrip}
          onPress={startTrip}
        />
        <Row gap="md" align="stretch">
          <ActionTile icon="fish" tone="accent" {...addCatchAction} />
          <ActionTile icon="map-marker-plus" label={t('spots.mark')} onPress={markSpot} />
          <ActionTile
            icon="map-outline"
            label={t('today.openMap')}
            onPress={() => navigation.navigate('Map')}
          />
        </Row>
      </ScreenScroll>
    </TabScreen>
  );
}
