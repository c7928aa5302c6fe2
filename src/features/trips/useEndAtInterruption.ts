import { useTripRecorder } from './recording/tripRecorder';
import { useEndTrip } from './useTrips';
import { formatDistance } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import { useConfirm } from '../../ui/ConfirmDialog';
import { useSetting } from '../settings/settingsStore';

/** Returns a function that ends the trip before its gap, asking first if a later route is lost. */
export function useEndAtInterruption(onEnded: (tripId: string) => void): () => void {
  const tripRecorder = useTripRecorder();
  const distanceUnit = useSetting('distanceUnit');
  const endTrip = useEndTrip(onEnded);
  const confirm = useConfirm();
  return () => {
    const { trip } = tripRecorder.getState();
    if (!trip?.interruption) return;
    const laterDistanceM = trip.track.distanceM - trip.interruption.distanceM;
    if (laterDistanceM === 0) return endTrip('interruption');
    confirm({
      title: t('trips.interrupted.discardTitle'),
      message: t('trips.interrupted.discardMessage', {
        distance: formatDistance(laterDistanceM, distanceUnit).text,
      }),
      action: { label: t('trips.interrupted.discard'), onPress: () => endTrip('interruption') },
      isDestructive: true,
    });
  };
}
