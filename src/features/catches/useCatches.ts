import { useMutation } from '@tanstack/react-query';

import type { Catch } from './catchRecord';
import {
  countTripCatches,
  deleteCatch,
  findCatch,
  listCatches,
  listLoggedSpecies,
  listTripCatches,
} from './catchRepository';
import { deletePhotos } from './photoFiles';
import { useDatabase } from '../../db/database';
import { CATCHES_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { type PagedRows, usePagedRows } from '../../db/usePagedRows';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { useFailureStore } from '../errors/failureStore';

export function useCatchList(): PagedRows<Catch> {
  return usePagedRows(CATCHES_KEY, listCatches, (record) => record.caughtAtMs);
}

export function useCatch(id: string): Catch | null | undefined {
  return useDatabaseQuery([CATCHES_KEY, 'detail', id], (session) => findCatch(session, id));
}

export function useTripCatches(tripId: string | null): Catch[] | undefined {
  return useDatabaseQuery<Catch[]>([CATCHES_KEY, 'trip', tripId], async (session) =>
    tripId === null ? [] : listTripCatches(session, tripId),
  );
}

export function useTripCatchCount(tripId: string): number {
  return (
    useDatabaseQuery([CATCHES_KEY, 'count', tripId], (session) =>
      countTripCatches(session, tripId),
    ) ?? 0
  );
}

export function useLoggedSpecies(): string[] {
  return useDatabaseQuery([CATCHES_KEY, 'species'], listLoggedSpecies) ?? [];
}

export function useDeleteCatch(onDeleted: () => void): (id: string) => void {
  const database = useDatabase();
  const failures = useFailureStore();
  const { files } = useServices();
  return useMutation({
    mutationFn: (id: string) => database.write((session) => deleteCatch(session, id)),
    meta: { failureTitle: t('catches.deleteFailed'), invalidates: [CATCHES_KEY] },
    async onSuccess(photoPaths) {
      onDeleted();
      await deletePhotos(files, failures, photoPaths);
    },
  }).mutate;
}
