import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTripCatchCount } from '../../features/catches/useCatches';
import { HeadingInstrument, SpeedInstrument } from '../../features/location/MotionInstruments';
import { useFreshFix } from '../../features/location/useLocation';
import { MapPanel } from '../../features/map/MapPanel';
import { useSetting } from '../../features/settings/settingsStore';
import { useActiveTrip } from '../../features/trips/recording/tripRecorder';
import { SampleTripButton } from '../../features/trips/SampleTripButton';
import { TripControls } from '../../features/trips/TripControls';
import { TripDistanceInstrument, TripTimerInstrument } from '../../features/trips/TripInstruments';
import { useStartTrip } from '../../features/trips/useTrips';
import { formatCount } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import { useColors } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { Instrument } from '../../ui/Instrument';
import { Column, Row, useIsCompactLayout } from '../../ui/Layout';
import { Caption, Text } from '../../ui/Text';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { useStackNavigation } from '../routes';
import { useAddCatchAction } from '../useAddCatchAction';

function PositionReadout(): ReactElement {
  const fix = useFreshFix('boat');
  return (
    <Column>
      <Caption variant="overline">{t('forms.position')}</Caption>
      <Text variant="captionStrong" style={styles.position}>
        {fix ? formatPosition(fix).replace(', ', '\n') : t('location.noPosition')}
      </Text>
    </Column>
  );
}

export function InstrumentPanel({ onMarkSpot }: { onMarkSpot: () => void }): ReactElement {
  const navigation = useStackNavigation();
  const status = useActiveTrip((trip) => trip.status);
  const catchCount = useTripCatchCount(useActiveTrip((trip) => trip.id) ?? '');
  const addCatchAction = useAddCatchAction();
  const startTrip = useStartTrip();
  const isDemoOn = useSetting('demoMode');
  const isCompact = useIsCompactLayout();
  useKeepAwake(useIsFocused() && status === 'active');
  const hasTrip = status !== null;

  return (
    <MapPanel>
      <Row gap={isCompact ? 'sm' : 'md'}>
        <View
          style={[
            styles.speed,
            isCompact && styles.compactSpeed,
            { borderColor: useColors().outline },
          ]}
        >
          <SpeedInstrument size={isCompact ? 'figureLarge' : 'figureHero'} hasUnitInLabel />
        </View>
        <Row fill justify="space-between" gap="xs">
          <Column gap="xs">
            <HeadingInstrument />
            {hasTrip ? <TripTimerInstrument /> : <PositionReadout />}
          </Column>
          {hasTrip && (
            <Column gap="xs">
              <TripDistanceInstrument />
              <Instrument label={t('catches.title')} quantity={formatCount(catchCount)} />
            </Column>
          )}
        </Row>
      </Row>
      <Column gap="sm">
        <Row gap="sm" align="stretch">
          {hasTrip && <Button fill isLarge icon="fish" {...addCatchAction} />}
          {!hasTrip && (
            <Button fill isLarge icon="play" label={t('trips.start')} onPress={startTrip} />
          )}
          <Button
            fill
            isLarge
            variant="tonal"
            icon="map-marker-plus"
            label={t('spots.mark')}
            onPress={onMarkSpot}
          />
        </Row>
        {!hasTrip && isDemoOn && (
          <Row>
            <SampleTripButton />
          </Row>
        )}
        {hasTrip && (
          <TripControls onEnded={(tripId) => navigation.navigate('TripDetail', { tripId })} />
        )}
      </Column>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  speed: { width: 140, alignSelf: 'stretch', justifyContent: 'center', borderRightWidth: 1 },
  compactSpeed: { width: 104 },
  position: { minHeight: 36, fontVariant: ['tabular-nums'] },
});
