import { useStore } from 'zustand';

import { TIDES_KEY } from '../db/queryKeys';
import { useDatabaseQuery } from '../db/useDatabaseQuery';
import { useChecklist } from '../features/checklist/useChecklist';
import { useDeviceQuery } from '../features/device/useDeviceQuery';
import { getAccessProblem, type GpsStatus } from '../features/location/gpsStatus';
import { useLocationTracker } from '../features/location/locationTracker';
import { useCoarsePosition, useGpsStatus } from '../features/location/useLocation';
import { estimateSizeBytes, getAreaBounds, getPackStatus } from '../features/offlineMaps/mapArea';
import { useOfflinePacks } from '../features/offlineMaps/mapDownloader';
import { listCoverageEndsMs } from '../features/tides/data/tideRepository';
import { getCoverageStatus } from '../features/tides/tide';
import { useFavouriteIds } from '../features/tides/useTides';
import { formatFileSize } from '../i18n/formatQuantity';
import { formatDate } from '../i18n/formatTime';
import { t } from '../i18n/translate';
import { isInsideBounds, type Position } from '../lib/geo';
import type { LocationAccess } from '../services/location';
import type { OfflinePack } from '../services/offlineMaps';
import { useServices } from '../services/services';
import { useCurrentMinuteMs } from '../services/useClock';

const MIN_FREE_BYTES = 100e6;

export interface ReadinessCheck {
  name: 'permission' | 'gps' | 'tides' | 'map' | 'storage' | 'checklist';
  isPassing: boolean;
  detail: string;
}

type Result = Omit<ReadinessCheck, 'name'>;

interface ReadinessInputs {
  access: LocationAccess;
  gpsStatus: GpsStatus;
  position: Position | null;
  /** One for each favourite station. */
  coverageEndsMs: (number | null)[];
  /** Null when the build has no base map. */
  packs: OfflinePack[] | null;
  freeBytes: number | null;
  openItemCount: number;
}

function checkPermission(access: LocationAccess): Result {
  // Location services belong to the GPS check.
  const problem = getAccessProblem({ ...access, areServicesEnabled: true });
  return {
    isPassing: !problem,
    detail: t(problem ? `location.problems.${problem}.title` : 'readiness.allowed'),
  };
}

/** Passes without favourites, because a boater on a lake has none. */
function checkTides(coverageEndsMs: (number | null)[], nowMs: number): Result {
  if (coverageEndsMs.length === 0) return { isPassing: true, detail: t('readiness.noStations') };
  const staleCount = coverageEndsMs.filter(
    (endMs) => getCoverageStatus(endMs, nowMs) !== 'fresh',
  ).length;
  if (staleCount > 0)
    return { isPassing: false, detail: t('readiness.staleStations', { count: staleCount }) };
  const date = formatDate(Math.min(...coverageEndsMs.map(Number)), 'monthAndDay');
  return {
    isPassing: true,
    detail: t('readiness.freshStations', { count: coverageEndsMs.length, date }),
  };
}

function checkMap(packs: OfflinePack[] | null, position: Position | null, nowMs: number): Result {
  if (!packs) return { isPassing: false, detail: t('map.noTileProvider') };
  if (!position) return { isPassing: false, detail: t('location.noPosition') };
  const statuses = packs
    .filter(({ bounds }) => isInsideBounds(position, bounds))
    .map((pack) => getPackStatus(pack, nowMs));
  const status = statuses.includes('ready') ? 'ready' : statuses.at(-1);
  const size = formatFileSize(estimateSizeBytes(getAreaBounds(position)));
  return {
    isPassing: status === 'ready',
    detail: status ? t(`offlineMaps.status.${status}`) : t('offlineMaps.about', { size }),
  };
}

function checkStorage(freeBytes: number | null): Result {
  if (freeBytes === null) return { isPassing: false, detail: t('readiness.unknownSpace') };
  const isPassing = freeBytes >= MIN_FREE_BYTES;
  return {
    isPassing,
    detail: t(isPassing ? 'readiness.freeSpace' : 'readiness.lowSpace', {
      size: formatFileSize(freeBytes),
      required: formatFileSize(MIN_FREE_BYTES),
    }),
  };
}

export function evaluateReadiness(
  { access, gpsStatus, position, coverageEndsMs, packs, freeBytes, openItemCount }: ReadinessInputs,
  nowMs: number,
): ReadinessCheck[] {
  return [
    { name: 'permission', ...checkPermission(access) },
    { name: 'gps', isPassing: gpsStatus === 'ready', detail: t(`location.status.${gpsStatus}`) },
    { name: 'tides', ...checkTides(coverageEndsMs, nowMs) },
    { name: 'map', ...checkMap(packs, position, nowMs) },
    { name: 'storage', ...checkStorage(freeBytes) },
    {
      name: 'checklist',
      isPassing: openItemCount === 0,
      detail: t('readiness.openItems', { count: openItemCount }),
    },
  ];
}

/** Returns the six live checks before departure, or undefined while their inputs load. */
export function useReadiness(): ReadinessCheck[] | undefined {
  const { files, map } = useServices();
  const nowMs = useCurrentMinuteMs();
  const access = useStore(useLocationTracker(), (state) => state.access);
  const gpsStatus = useGpsStatus();
  const position = useCoarsePosition();
  const storedPacks = useOfflinePacks() ?? [];
  const favouriteIds = useFavouriteIds();
  const coverageEndsMs = useDatabaseQuery([TIDES_KEY, 'coverage', favouriteIds], (session) =>
    listCoverageEndsMs(session, favouriteIds ?? []),
  );
  const freeBytes = useDeviceQuery('freeBytes', async () => files.getFreeBytes());
  const checklist = useChecklist();
  if (!access || !favouriteIds || !coverageEndsMs || !checklist || freeBytes === undefined)
    return undefined;

  const packs = map.tileProvider ? storedPacks : null;
  const openItemCount = checklist.items.filter(({ isDone }) => !isDone).length;
  return evaluateReadiness(
    { access, gpsStatus, position, coverageEndsMs, packs, freeBytes, openItemCount },
    nowMs,
  );
}

export function countFailingChecks(checks: ReadinessCheck[]): number {
  return checks.filter(({ isPassing }) => !isPassing).length;
}
