import { useMutation } from '@tanstack/react-query';

import { type Runtime, useRuntime } from './runtime';
import { CATCHES_KEY, SPOTS_KEY, TRIPS_KEY } from '../db/queryKeys';
import { deleteTripCatches } from '../features/catches/catchRepository';
import { deletePhotos } from '../features/catches/photoFiles';
import { deleteTrip, type Trip } from '../features/trips/tripRepository';
import { t } from '../i18n/translate';
import { useConfirm } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';

interface TripDeletion {
  tripId: string;
  deletesCatches: boolean;
}

async function deleteTripFromLog(
  { database, failures, services }: Runtime,
  { tripId, deletesCatches }: TripDeletion,
): Promise<void> {
  const photoPaths = await database.write(async (session) => {
    const paths = deletesCatches ? await deleteTripCatches(session, tripId) : [];
    await deleteTrip(session, tripId);
    return paths;
  });
  await deletePhotos(services.files, failures, photoPaths);
}

export function useConfirmDeleteTrip(
  onDeleted: () => void,
): (trip: Trip, catchCount: number) => void {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: (deletion: TripDeletion) => deleteTripFromLog(runtime, deletion),
    meta: {
      failureTitle: t('trips.deleteFailed'),
      invalidates: [TRIPS_KEY, SPOTS_KEY, CATCHES_KEY],
    },
    onSuccess() {
      showToast(t('trips.deleted'));
      onDeleted();
    },
  });

  return ({ id: tripId, name }, count) =>
    confirm({
      title: t('common.deleteTitle', { name }),
      message: t('trips.deleteMessage'),
      isDestructive: true,
      action: {
        label: t(count > 0 ? 'trips.deleteWithCatches' : 'trips.delete', { count }),
        onPress: () => mutate({ tripId, deletesCatches: count > 0 }),
      },
      alternativeAction:
        count > 0
          ? {
              label: t('trips.deleteKeepCatches', { count }),
              onPress: () => mutate({ tripId, deletesCatches: false }),
            }
          : undefined,
    });
}
