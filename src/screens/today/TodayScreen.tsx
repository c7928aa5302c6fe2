import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnchorWatchCard } from '../../features/anchor/views/AnchorWatchCard';
import { GpsChip } from '../../features/location/GpsChip';
import { LocationAccessBanner } from '../../features/location/LocationAccessBanner';
import { useLocationUpdates } from '../../features/location/useLocation';
import { useDueTasks } from '../../features/maintenance/useMaintenance';
import { useSetting } from '../../features/settings/settingsStore';
import { useMarkSpot } from '../../features/spots/useMarkSpot';
import { useStationTides, useTodayStationId } from '../../features/tides/useTides';
import { NextTideCard } from '../../features/tides/views/NextTideCard';
import { TideCacheChip } from '../../features/tides/views/TideChips';
import { TidePromptCard } from '../../features/tides/views/TidePromptCard';
import { InterruptedTripCard } from '../../features/trips/InterruptedTripCard';
import { LiveTripCard } from '../../features/trips/LiveTripCard';
import { useHasTrip } from '../../features/trips/recording/tripRecorder';
import { SampleTripButton } from '../../features/trips/SampleTripButton';
import { useStartTrip } from '../../features/trips/useTrips';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { useClock } from '../../services/useClock';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { ActionTile } from '../../ui/ActionTile';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Column, Row, useIsCompactLayout } from '../../ui/Layout';
import { useDemoSwitch } from '../../workflows/demo/demoMode';
import { ChecklistRow, ReadinessRow } from '../boat/DepartureRows';
import { DueTasksCard } from '../boat/DueTasksCard';
import { ScreenScroll, TabScreen } from '../layout/Screen';
import type { TabScreenProps } from '../routes';
import { useAddCatchAction } from '../useAddCatchAction';

type SectionProps = Pick<TabScreenProps<'Today'>, 'navigation'>;

function DemoBanner(): ReactElement | null {
  const { setDemoMode } = useDemoSwitch();
  if (!useSetting('demoMode')) return null;
  return (
    <Banner
      tone="accent"
      icon="flask-outline"
      title={t('demo.banner')}
      action={{ label: t('demo.exit'), onPress: () => setDemoMode(false) }}
    />
  );
}

function TideSection({ navigation }: SectionProps): ReactElement | null {
  const stationId = useTodayStationId();
  const tides = useStationTides(stationId);
  if (stationId === null) {
    return (
      <TidePromptCard
        title={t('tides.pickStation')}
        message={t('tides.pickStationMessage')}
        onPress={() => navigation.navigate('Tides')}
      />
    );
  }
  return tides ? (
    <NextTideCard
      tides={tides}
      onPress={() => navigation.navigate('Station', { stationId: tides.station.id })}
    />
  ) : null;
}

function QuickActions({ navigation }: SectionProps): ReactElement {
  const hasTrip = useHasTrip();
  const startTrip = useStartTrip(openMap);
  const markSpot = useMarkSpot((draft) => navigation.push('SpotForm', { draft }));

  function openMap(): void {
    navigation.navigate('Map');
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <Button
          fill
          isLarge
          icon="play"
          label={t('trips.start')}
          isDisabled={hasTrip}
          onPress={startTrip}
        />
        <SampleTripButton onStarted={openMap} />
      </Row>
      <Row gap="sm" align="stretch">
        <ActionTile icon="fish" tone="accent" {...useAddCatchAction()} />
        <ActionTile icon="map-marker-plus" label={t('spots.mark')} onPress={markSpot} />
        <ActionTile icon="map-outline" label={t('today.openMap')} onPress={openMap} />
      </Row>
    </Column>
  );
}

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  useLocationUpdates();
  const { outline } = useColors();
  const date = useClock((nowMs) => formatDate(nowMs, 'long'));
  const hasTrip = useHasTrip();
  const overdueTasks = useDueTasks().filter(({ status }) => status === 'overdue');
  // The actions stay under the thumb, except where they would take up most of the screen.
  const areActionsPinned = !useIsCompactLayout();

  return (
    <TabScreen title={t('tabs.Today')} overline={date}>
      <ScreenScroll>
        <Row gap="sm" wrap>
          <GpsChip />
          <TideCacheChip onPress={() => navigation.navigate('Tides')} />
        </Row>
        <DemoBanner />
        <LocationAccessBanner isQuietInDemo />
        <AnchorWatchCard onPress={() => navigation.navigate('AnchorWatch')} />
        <InterruptedTripCard onEnded={(tripId) => navigation.navigate('TripDetail', { tripId })} />
        {hasTrip && <LiveTripCard onPress={() => navigation.navigate('Map')} />}
        {!areActionsPinned && <QuickActions navigation={navigation} />}
        <TideSection navigation={navigation} />
        <ListCard>
          <ChecklistRow />
          <ReadinessRow />
        </ListCard>
        <DueTasksCard tasks={overdueTasks} />
      </ScreenScroll>
      {areActionsPinned && (
        <Column style={[styles.pinned, { borderColor: outline }]}>
          <QuickActions navigation={navigation} />
        </Column>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderTopWidth: 1 },
});
