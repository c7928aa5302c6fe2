import { createStore, type StoreApi, useStore } from 'zustand';

import { AREA_ZOOMS, estimateSizeBytes, hasBounds, isReplacedBy } from './mapArea';
import { t } from '../../i18n/translate';
import { createRequiredContext } from '../../lib/requiredContext';
import { createSerialQueue } from '../../lib/serialQueue';
import { SECOND_MS } from '../../lib/time';
import type { OfflinePack } from '../../services/offlineMaps';
import type { Services } from '../../services/services';
import { assertFreeSpace } from '../device/freeSpace';
import { ExplainedError } from '../errors/describeError';
import { type FailureStore, runWithBanner } from '../errors/failureStore';

const POLL_INTERVAL_MS = SECOND_MS;
/** Counted in polls and not in time, because timers stop while the app is in the background. */
const STALL_POLL_COUNT = 45;

type Area = Pick<OfflinePack, 'name' | 'bounds'>;

interface DownloaderState {
  /** Null until first listed. */
  packs: OfflinePack[] | null;
}

/** None of these rejects: a failure goes to the banner. */
export interface MapDownloader extends StoreApi<DownloaderState> {
  /** Does nothing when the same area is ready or downloading. */
  downloadArea: (area: Area) => Promise<void>;
  /** Lists the packs and, when online, resumes those that were interrupted. */
  resumeDownloads: () => Promise<void>;
  resumePack: (id: string) => Promise<void>;
  /** Also cancels a download. */
  deletePack: (id: string) => Promise<void>;
}

export function createMapDownloader(
  { offlineMaps, network, files }: Services,
  failures: FailureStore,
): MapDownloader {
  const store = createStore<DownloaderState>(() => ({ packs: null }));
  const enqueueTask = createSerialQueue();
  const stalledPollCounts = new Map<string, number>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Also schedules the next poll while a download is active. */
  async function reloadPacks(): Promise<void> {
    const packs = await offlineMaps.listPacks();
    store.setState({ packs });
    clearTimeout(timeoutId);
    if (!packs.some(({ state }) => state === 'active')) return;
    timeoutId = setTimeout(
      () => void changePacks(t('offlineMaps.listFailed'), pauseStalledPacks),
      POLL_INTERVAL_MS,
    );
  }

  function changePacks(failureTitle: string, operation: () => Promise<void>): Promise<void> {
    return runWithBanner(failures, failureTitle, () =>
      enqueueTask(() => operation().finally(reloadPacks)),
    );
  }

  /** MapLibre retries a lost connection forever, and gives up silently on a refused token. */
  async function pauseStalledPacks(): Promise<void> {
    for (const { id, state, tileCount } of store.getState().packs ?? []) {
      if (state !== 'active') continue;
      const progressKey = `${id}:${tileCount}`;
      const pollCount = (stalledPollCounts.get(progressKey) ?? 0) + 1;
      stalledPollCounts.set(progressKey, pollCount);
      if (pollCount < STALL_POLL_COUNT) continue;
      stalledPollCounts.delete(progressKey);
      await offlineMaps.pausePack(id);
      failures.getState().addFailure({
        id,
        title: t('offlineMaps.downloadFailed'),
        reason: t('offlineMaps.stalled'),
        retry: () => resumePack(id),
      });
    }
  }

  async function assertOnline(): Promise<void> {
    if (!(await network.isOnline()))
      throw new ExplainedError('isOnline is false', t('errors.offline'));
  }

  function resumePack(id: string): Promise<void> {
    return changePacks(t('offlineMaps.downloadFailed'), async () => {
      failures.getState().removeFailure(id);
      await assertOnline();
      await offlineMaps.resumePack(id);
    });
  }

  async function startDownload({ name, bounds }: Area): Promise<void> {
    const packs = await offlineMaps.listPacks();
    const replacedPacks = packs.filter((pack) => isReplacedBy(pack, bounds, Date.now()));
    const keptPacks = packs.filter((pack) => !replacedPacks.includes(pack));
    if (keptPacks.some((pack) => hasBounds(pack, bounds))) return;

    await assertOnline();
    assertFreeSpace(files, estimateSizeBytes(bounds));
    // MapLibre would reuse the old tiles instead of downloading them again.
    for (const { id } of replacedPacks) await offlineMaps.deletePack(id);
    if (replacedPacks.length > 0) await offlineMaps.clearTileCache();
    await offlineMaps.createPack({ name, bounds, ...AREA_ZOOMS, createdAtMs: Date.now() });
  }

  return {
    ...store,
    resumePack,
    downloadArea: (area) => changePacks(t('offlineMaps.downloadFailed'), () => startDownload(area)),
    resumeDownloads: () =>
      changePacks(t('offlineMaps.listFailed'), async () => {
        for (const { id, state } of await offlineMaps.listPacks()) {
          if (state === 'inactive' && (await network.isOnline())) void resumePack(id);
        }
      }),
    deletePack(id) {
      failures.getState().removeFailure(id);
      return changePacks(t('offlineMaps.deleteFailed'), () => offlineMaps.deletePack(id));
    },
  };
}

export const [MapDownloaderContext, useMapDownloader] =
  createRequiredContext<MapDownloader>('MapDownloaderContext');

export function useOfflinePacks(): OfflinePack[] | null {
  return useStore(useMapDownloader(), (state) => state.packs);
}
