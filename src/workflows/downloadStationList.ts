import type { Runtime } from './runtime';
import { STATIONS_KEY, TIDES_KEY } from '../db/queryKeys';
import { invalidateQueries } from '../features/errors/createQueryClient';
import { runWithBanner } from '../features/errors/failureStore';
import { fetchStations } from '../features/tides/data/noaaClient';
import { hasDownloadedStations, replaceStations } from '../features/tides/data/tideRepository';
import { t } from '../i18n/translate';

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
