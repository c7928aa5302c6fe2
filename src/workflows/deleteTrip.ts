import { useMutation } from '@tanstack/react-query';

import { useDatabase } from '../db/database';
import { SPOTS_KEY } from '../features/spots/useSpots';
import { deleteTrip, type Trip } from '../features/trips/tripRepository';
import { TRIPS_KEY } from '../features/trips/useTrips';
import { t } from '../i18n/translate';
import { useConfirm } from '../ui/ConfirmDialog';
import { useToast } from '../ui/Toast';

export function useConfirmDeleteTrip(onDeleted: () => void): (trip: Trip) => void {
  const database = useDatabase();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: (tripId: string) => database.write((session) => deleteTrip(session, tripId)),
    meta: { failureTitle: t('trips.deleteFailed'), invalidates: [TRIPS_KEY, SPOTS_KEY] },
    onSuccess() {
      showToast(t('trips.deleted'));
      onDeleted();
    },
  });

  return ({ id, name }) =>
    confirm({
      title: t('common.deleteTitle', { name }),
      message: t('trips.deleteMessage'),
      action: { label: t('trips.delete'), onPress: () => mutate(id) },
      isDestructive: true,
    });
}
