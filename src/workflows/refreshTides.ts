import { useIsMutating } from '@tanstack/react-query';

import { reconcileReminders } from './reconcileReminders';
import { type Runtime } from './runtime';
import { TIDES_KEY } from '../db/queryKeys';
import { ExplainedError } from '../features/errors/describeError';
import { runWithBanner } from '../features/errors/failureStore';
import { runMutation } from '../features/errors/runMutation';
import { fetchPredictions } from '../features/tides/data/noaaClient';
import {
  findFetchedAtMs,
  findStationTides,
  listFavouriteIds,
  replacePredictions,
} from '../features/tides/data/tideRepository';
import { t } from '../i18n/translate';
import { HOUR_MS } from '../lib/time';

const MAX_CACHE_AGE_MS = 12 * HOUR_MS;
const REFRESH_KEY = ['refreshTides'];

async function refreshStation({ database, services }: Runtime, stationId: string): Promise<void> {
  const cached = await database.read((session) => findStationTides(session, stationId));
  if (!cached) throw new Error(`stationId ${stationId} is in no station list`);
  const predictions = await fetchPredictions(services.network.fetch, cached.station, Date.now());
  // NOAA answers an outage and a station without a curve with the same error body.
  if (predictions.curve.length === 0 && cached.curve.some(({ timeMs }) => timeMs > Date.now())) {
    throw new ExplainedError(
      `stationId ${stationId} has lost its curve`,
      t('tides.noaaErrors.noData'),
    );
  }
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

export function useIsRefreshingTides(): boolean {
  return useIsMutating({ mutationKey: REFRESH_KEY }) > 0;
}
