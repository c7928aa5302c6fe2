import { useMutation } from '@tanstack/react-query';

import {
  type Catch,
  createEmptyCatch,
  toPositionColumns,
} from '../../features/catches/catchRecord';
import { type CatchDraft, toCatchDraft } from '../../features/catches/form/catchDraft';
import { useGetCurrentPosition } from '../../features/location/useLocation';
import { findTrackPosition } from '../../features/trips/trackLookup';
import type { Trip } from '../../features/trips/tripRepository';
import { t } from '../../i18n/translate';
import { useSingleTap } from '../../ui/useSingleTap';
import { useRuntime } from '../runtime';
import { deriveSpotAndTide } from './catchContext';

/**
 * Returns a function that opens the catch form with the time and position of the call, or, given an
 * ended trip, with those of that trip's end.
 */
export function useAddCatch(openForm: (draft: CatchDraft) => void): (endedTrip?: Trip) => void {
  const runtime = useRuntime();
  const { database, services, settings, tripRecorder } = runtime;
  const getCurrentPosition = useGetCurrentPosition('boat');
  const { mutate } = useMutation({
    async mutationFn({ record, endedTripId }: { record: Catch; endedTripId?: string }) {
      const position = endedTripId
        ? await database.read((session) =>
            findTrackPosition(session, endedTripId, record.caughtAtMs),
          )
        : null;
      const positionedRecord = { ...record, ...(position && toPositionColumns(position)) };
      return { ...positionedRecord, ...(await deriveSpotAndTide(runtime, positionedRecord)) };
    },
    meta: { failureTitle: t('catches.addFailed') },
    onSuccess: (record) =>
      openForm(toCatchDraft(record, settings.getState().lengthUnit, { isNew: true })),
  });

  return useSingleTap((endedTrip?: Trip) => {
    const record = createEmptyCatch(
      services.system.createUuid(),
      endedTrip?.endedAtMs ?? Date.now(),
    );
    if (endedTrip) {
      mutate({ record: { ...record, tripId: endedTrip.id }, endedTripId: endedTrip.id });
      return;
    }
    const { trip } = tripRecorder.getState();
    mutate({
      record: {
        ...record,
        ...toPositionColumns(getCurrentPosition()),
        tripId: trip?.id ?? null,
        isDemo: trip?.isDemo ?? false,
      },
    });
  });
}
