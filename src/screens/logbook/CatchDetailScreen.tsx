import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Catch, getCatchPosition } from '../../features/catches/catchRecord';
import { describeCatchTide, getCatchTitle } from '../../features/catches/catchText';
import { toCatchDraft } from '../../features/catches/form/catchDraft';
import { useCatch, useDeleteCatch } from '../../features/catches/useCatches';
import { useTideSource } from '../../features/catches/useTideSource';
import { createCatchMarkers } from '../../features/catches/views/catchMarkers';
import { CatchPhoto } from '../../features/catches/views/CatchPhoto';
import { BaseMap } from '../../features/map/BaseMap';
import { useSetting } from '../../features/settings/settingsStore';
import { useSpot } from '../../features/spots/useSpots';
import { useTrip } from '../../features/trips/useTrips';
import { formatMeasurement } from '../../i18n/formatQuantity';
import { formatDateTime } from '../../i18n/formatTime';
import { joinDetails, t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import { UNIT_FAMILIES } from '../../lib/units';
import type { MapCamera } from '../../services/map';
import { radius } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { useConfirmDeletion } from '../../ui/ConfirmDialog';
import { HeroBackground } from '../../ui/HeroCard';
import { Icon, IconTile } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Instrument } from '../../ui/Instrument';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { StatusChip } from '../../ui/StatusChip';
import { Caption, Text } from '../../ui/Text';
import { DetailScreen, PendingRecordScreen } from '../layout/DetailScreen';
import { HeroStatusBar } from '../layout/HeroStatusBar';
import { type StackScreenProps, useStackNavigation } from '../routes';

const MAP_ZOOM = 12.5;

function CatchMap({ record }: { record: Catch }): ReactElement {
  const { lat, lon } = record;
  const camera = useMemo(
    (): MapCamera => ({ center: [lon ?? 0, lat ?? 0], zoom: MAP_ZOOM }),
    [lat, lon],
  );
  return <BaseMap camera={camera} overlays={[]} markers={createCatchMarkers([record])} />;
}

function CatchCover({ record }: { record: Catch }): ReactElement {
  if (record.photoPath === null && getCatchPosition(record)) return <CatchMap record={record} />;
  return (
    <Column fill align="center" justify="center">
      <HeroStatusBar />
      <HeroBackground />
      {record.photoPath === null ? (
        <Icon name="fish" color="onHeroVariant" size={96} />
      ) : (
        <CatchPhoto path={record.photoPath} fit="contain" />
      )}
    </Column>
  );
}

function ContextCard({ record }: { record: Catch }): ReactElement {
  const navigation = useStackNavigation();
  const tide = describeCatchTide(record, useSetting('lengthUnit'));
  const position = getCatchPosition(record);
  const spot = useSpot(record.waypointId);
  const trip = useTrip(record.tripId);
  return (
    <ListCard>
      {position && record.photoPath !== null && (
        <View style={styles.mapFrame}>
          <View style={styles.map}>
            <CatchMap record={record} />
          </View>
        </View>
      )}
      <ListRow
        leading={<IconTile name="crosshairs-gps" />}
        title={position ? formatPosition(position) : t('catches.noPosition')}
        subtitle={joinDetails(t('forms.position'), spot?.name)}
      />
      <ListRow
        leading={<IconTile name="waves" />}
        title={tide || t('catches.noTide')}
        subtitle={useTideSource(record)}
      />
      {trip && (
        <ListRow
          leading={<IconTile name="map-marker-path" />}
          title={trip.name}
          subtitle={t(trip.status === 'ended' ? 'trips.title' : 'trips.current')}
          onPress={() =>
            trip.status === 'ended'
              ? navigation.navigate('TripDetail', { tripId: trip.id }, { pop: true })
              : navigation.popTo('Tabs', { screen: 'Map' })
          }
        />
      )}
    </ListCard>
  );
}

export function CatchDetailScreen({
  navigation,
  route,
}: StackScreenProps<'CatchDetail'>): ReactElement {
  const record = useCatch(route.params.catchId);
  const lengthUnit = useSetting('lengthUnit');
  const confirmDeletion = useConfirmDeletion();
  const deleteCatch = useDeleteCatch(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  if (!record)
    return <PendingRecordScreen title={t('catches.title')} isMissing={record === null} />;
  const units = UNIT_FAMILIES[lengthUnit];
  const title = getCatchTitle(record);

  return (
    <DetailScreen
      cover={<CatchCover record={record} />}
      actions={
        <IconButton
          variant="floating"
          icon="pencil-outline"
          label={t('catches.edit')}
          onPress={() =>
            navigation.navigate('CatchForm', {
              draft: toCatchDraft(record, lengthUnit, { isNew: false }),
            })
          }
        />
      }
    >
      <Row gap="sm">
        <Column fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Caption>{formatDateTime(record.caughtAtMs, 'shortWithYear')}</Caption>
        </Column>
        <StatusChip
          label={t(record.isReleased ? 'catches.released' : 'catches.kept')}
          tone={record.isReleased ? 'success' : 'accent'}
        />
      </Row>
      <Card>
        <Row gap="md">
          <Instrument
            fill
            label={t('catches.length')}
            quantity={formatMeasurement(record.lengthM, units.fishLength)}
          />
          <Instrument
            fill
            label={t('catches.weight')}
            quantity={formatMeasurement(record.weightKg, units.weight)}
          />
        </Row>
        {record.notes !== '' && <Text>{record.notes}</Text>}
      </Card>
      <ContextCard record={record} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('catches.delete')}
        onPress={() =>
          confirmDeletion({
            label: t('catches.delete'),
            recordName: title,
            message: t('catches.deleteMessage'),
            onConfirm: () => deleteCatch(record.id),
          })
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  mapFrame: { height: 160, overflow: 'hidden' },
  // BaseMap expects its bottom edge to be covered.
  map: { flex: 1, marginBottom: -radius.sheet },
});
