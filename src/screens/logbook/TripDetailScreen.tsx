import type { ReactElement } from 'react';

import { useTripCatches } from '../../features/catches/useCatches';
import { createCatchMarkers } from '../../features/catches/views/catchMarkers';
import { CatchRow } from '../../features/catches/views/CatchRow';
import { toSpotDraft } from '../../features/spots/spotDraft';
import { createSpotMarker } from '../../features/spots/spotMarkers';
import type { Spot } from '../../features/spots/spotRepository';
import { SpotRow } from '../../features/spots/SpotRow';
import { useTripSpots } from '../../features/spots/useSpots';
import { JobProgress } from '../../features/transfer/JobButton';
import { useJob } from '../../features/transfer/useJob';
import { RouteMap } from '../../features/trips/RouteMap';
import { TripNotes } from '../../features/trips/TripNotes';
import { TripStatistics } from '../../features/trips/TripStatistics';
import { useTrip } from '../../features/trips/useTrips';
import { formatTimeSpan } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Caption, Text } from '../../ui/Text';
import { useConfirmDeleteTrip } from '../../workflows/deleteTrip';
import { exportTripGpx } from '../../workflows/export/exportRecords';
import { useRuntime } from '../../workflows/runtime';
import { DetailScreen, PendingRecordScreen } from '../layout/DetailScreen';
import type { StackScreenProps } from '../routes';
import { useAddCatchAction } from '../useAddCatchAction';

export function TripDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const spots = useTripSpots(tripId);
  const catches = useTripCatches(tripId);
  const addCatchAction = useAddCatchAction(trip ?? undefined);
  const runtime = useRuntime();
  const exportJob = useJob(t('exports.failed'), async (reportProgress) => {
    if (trip) await exportTripGpx(runtime, trip, reportProgress);
  });
  const confirmDeleteTrip = useConfirmDeleteTrip(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  if (!trip || !spots || !catches)
    return <PendingRecordScreen title={t('trips.title')} isMissing={trip === null} />;
  const { name, startedAtMs, endedAtMs } = trip;

  function openCatch(catchId: string): void {
    navigation.navigate('CatchDetail', { catchId });
  }

  function editSpot(spot: Spot): void {
    navigation.navigate('SpotForm', { draft: toSpotDraft(spot) });
  }

  return (
    <DetailScreen
      cover={
        <RouteMap
          route={trip.route}
          markers={[
            ...spots.map((spot) => createSpotMarker(spot, () => editSpot(spot))),
            ...createCatchMarkers(catches, openCatch),
          ]}
        />
      }
      actions={
        <>
          <IconButton
            variant="floating"
            icon="export-variant"
            label={t('exports.export', { format: 'GPX' })}
            isBusy={exportJob.percentage !== null}
            onPress={exportJob.startJob}
          />
          <IconButton
            variant="floating"
            icon="pencil-outline"
            label={t('trips.edit')}
            onPress={() => navigation.navigate('TripForm', { tripId, name, startedAtMs })}
          />
        </>
      }
    >
      <JobProgress job={exportJob} />
      <Column>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Caption>{formatTimeSpan(startedAtMs, endedAtMs ?? startedAtMs)}</Caption>
      </Column>
      <TripStatistics trip={trip} />
      <TripNotes key={tripId} trip={trip} />
      <SectionHeader isProminent title={t('catches.title')} action={addCatchAction} />
      {catches.length === 0 ? (
        <Caption>{t('catches.noneOnTrip')}</Caption>
      ) : (
        <ListCard>
          {catches.map((record) => (
            <CatchRow key={record.id} record={record} onPress={() => openCatch(record.id)} />
          ))}
        </ListCard>
      )}
      <SectionHeader isProminent title={t('spots.waypoints')} />
      {spots.length === 0 ? (
        <Caption>{t('spots.noneOnTrip')}</Caption>
      ) : (
        <ListCard>
          {spots.map((spot) => (
            <SpotRow key={spot.id} spot={spot} onPress={() => editSpot(spot)} />
          ))}
        </ListCard>
      )}
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('trips.delete')}
        onPress={() => confirmDeleteTrip(trip, catches.length)}
      />
    </DetailScreen>
  );
}
