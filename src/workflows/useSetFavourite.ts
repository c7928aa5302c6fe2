import { useMutation } from '@tanstack/react-query';

import { reconcileReminders } from './reconcileReminders';
import { refreshStations } from './refreshTides';
import { useRuntime } from './runtime';
import { FAVOURITES_KEY } from '../db/queryKeys';
import { addFavourite, removeFavourite } from '../features/tides/data/tideRepository';
import { t } from '../i18n/translate';

export function useSetFavourite(): (change: { stationId: string; isFavourite: boolean }) => void {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: ({ stationId, isFavourite }: { stationId: string; isFavourite: boolean }) =>
      runtime.database.write((session) =>
        (isFavourite ? addFavourite : removeFavourite)(session, stationId),
      ),
    meta: { failureTitle: t('tides.favouriteFailed'), invalidates: [FAVOURITES_KEY] },
    onSuccess(_result, { stationId, isFavourite }) {
      runtime.services.system.playSuccessHaptic();
      void (isFavourite ? refreshStations(runtime, [stationId]) : reconcileReminders(runtime));
    },
  }).mutate;
}
