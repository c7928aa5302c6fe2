import { useIsMutating, useMutation } from '@tanstack/react-query';

import { reconcileReminders } from './reconcileReminders';
import { type Runtime, useRuntime } from './runtime';
import { FAVOURITES_KEY, STATIONS_KEY, TIDES_KEY } from '../db/queryKeys';
import { invalidateQueries } from '../features/errors/createQueryClient';
import { runWithBanner } from '../features/errors/failureStore';
import { runMutation } from '../features/errors/runMutation';
import { fetchPredictions, fetchStations } from '../features/tides/data/noaaClient';
import {
  addFavourite,
  findFetchedAtMs,
  findStation,
  hasDownloadedStations,
  listFavouriteIds,
  removeFavourite,
  replacePredictions,
  replaceStations,
} from '../features/tides/data/tideRepository';
import { t } from '../i18n/translate';
import { HOUR_MS } from '../lib/time';

const MAX_CACHE_AGE_MS = 12 * HOUR_MS;
const REFRESH_KEY = ['refreshTides'];

async function refreshStation({ database, services }: Runtime, stationId: string): Promise<void> {
  const station = await database.read((session) => findStation(session, stationId));
  if (!station) throw new Error(`stationId ${stationId} is in no station list`);
  const predictions = await fetchPredictions(services.network.fetch, station, Date.now());
  await database.write((session) =>
    replacePredictions(session, stationId, predictions, Date.now()),
  );
}

/** Each station has its own transaction and its own Retry, so one failure blocks no other. */
export async function refreshStations(runtime: Runtime, stationIds: string[]): Promise<void> {
  const options = {
    mutationKey: REFRESH_KEY,
    mutationFn: (stationId: string) => refreshStation(runtime, stationId),
    meta: { failureTitle: t('tides.refreshFailed'), invalidates: [TIDES_KEY] },
    onSuccess: () => reconcileReminders(runtime),
  };
  await Promise.all(
    stationIds.map((stationId) => runMutation(runtime.queryClient, options, stationId)),
  );
}

/** When online, refreshes the stations (by default the favourites) with data over 12 hours old. */
export function refreshOutdatedStations(runtime: Runtime, stationIds?: string[]): Promise<void> {
  return runWithBanner(runtime.failures, t('tides.refreshFailed'), async () => {
    if (!(await runtime.services.network.isOnline())) return;
    const outdatedIds: string[] = [];
    await runtime.database.read(async (session) => {
      for (const stationId of stationIds ?? (await listFavouriteIds(session))) {
        const fetchedAtMs = (await findFetchedAtMs(session, stationId)) ?? 0;
        if (Math.abs(Date.now() - fetchedAtMs) > MAX_CACHE_AGE_MS) outdatedIds.push(stationId);
      }
    });
    await refreshStations(runtime, outdatedIds);
  });
}

/** Downloads NOAA's station list, once. Offline it does nothing: the bundled list serves instead. */
export function downloadStationList({
  database,
  failures,
  queryClient,
  services,
}: Runtime): Promise<void> {
  return runWithBanner(failures, t('tides.stationListFailed'), async () => {
    if ((await database.read(hasDownloadedStations)) || !(await services.network.isOnline()))
      return;
    const stations = await fetchStations(services.network.fetch);
    await database.write((session) => replaceStations(session, stations));
    invalidateQueries(queryClient, [STATIONS_KEY, TIDES_KEY]);
  });
}

export function useIsRefreshingTides(): boolean {
  return useIsMutating({ mutationKey: REFRESH_KEY }) > 0;
}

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
