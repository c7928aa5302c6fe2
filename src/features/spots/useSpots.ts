import { useMutation } from '@tanstack/react-query';

import { deleteSpot, findSpot, listSpots, listTripSpots, type Spot } from './spotRepository';
import { useDatabase } from '../../db/database';
import { CATCHES_KEY, SPOTS_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { type PagedRows, usePagedRows } from '../../db/usePagedRows';
import { t } from '../../i18n/translate';

export function useSpotList(): PagedRows<Spot> {
  return usePagedRows(SPOTS_KEY, listSpots, (spot) => spot.createdAtMs);
}

export function useSpot(id: string | null): Spot | null | undefined {
  return useDatabaseQuery([SPOTS_KEY, 'detail', id], async (session) =>
    id === null ? null : findSpot(session, id),
  );
}

export function useTripSpots(tripId: string): Spot[] | undefined {
  return useDatabaseQuery([SPOTS_KEY, 'trip', tripId], (session) => listTripSpots(session, tripId));
}

export function useDeleteSpot(onDeleted?: () => void): (id: string) => void {
  const database = useDatabase();
  return useMutation({
    mutationFn: (id: string) => database.write((session) => deleteSpot(session, id)),
    meta: { failureTitle: t('spots.deleteFailed'), invalidates: [SPOTS_KEY, CATCHES_KEY] },
    onSuccess: onDeleted,
  }).mutate;
}
