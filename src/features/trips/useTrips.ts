import { useMutation } from '@tanstack/react-query';

import { TRIPS_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { type PagedRows, usePagedRows } from '../../db/usePagedRows';
import { t } from '../../i18n/translate';
import type { TimeRange } from '../../lib/time';
import { useServices } from '../../services/services';
import { useRequireLocationAccess } from '../location/useLocationAccess';
import { useTripRecorder } from './recording/tripRecorder';
import {
  findTrip,
  getTripTotals,
  listTrips,
  type Trip,
  type TripTotals,
  type TripWithRoute,
} from './tripRepository';

export function useTripList(): PagedRows<Trip> {
  return usePagedRows(TRIPS_KEY, listTrips, (trip) => trip.startedAtMs);
}

export function useTripTotals(range: TimeRange | null, query = ''): TripTotals | undefined {
  return useDatabaseQuery([TRIPS_KEY, 'totals', range, query], (session) =>
    getTripTotals(session, range, query),
  );
}

export function useTrip(id: string | null): TripWithRoute | null | undefined {
  return useDatabaseQuery([TRIPS_KEY, 'detail', id], async (session) =>
    id === null ? null : findTrip(session, id),
  );
}

/** Returns a function that obtains location access and then starts a trip. */
export function useStartTrip(onStarted?: () => void): () => void {
  const { system } = useServices();
  const recorder = useTripRecorder();
  const requireLocationAccess = useRequireLocationAccess();
  const { mutate } = useMutation({
    mutationFn: () => recorder.startTrip(),
    meta: { failureTitle: t('trips.startFailed') },
    onSuccess() {
      system.playSuccessHaptic();
      onStarted?.();
    },
  });
  return () => void requireLocationAccess(mutate);
}

export function useEndTrip(
  onEnded: (tripId: string) => void,
): (endPoint: 'now' | 'interruption') => void {
  const { system } = useServices();
  return useMutation({
    mutationFn: useTripRecorder().endTrip,
    meta: { failureTitle: t('trips.endFailed'), invalidates: [TRIPS_KEY] },
    onSuccess(tripId) {
      if (tripId === null) return;
      system.playSuccessHaptic();
      onEnded(tripId);
    },
  }).mutate;
}
