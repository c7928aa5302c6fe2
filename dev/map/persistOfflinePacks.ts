import type { OfflinePack } from '../../src/services/offlineMaps';
import type { FakeOfflineMaps } from '../../test/fakes/fakeOfflineMaps';

const STORAGE_KEY = 'simulator.offlinePacks';

/** Keeps the packs across a reload. As on a phone, a running download comes back inactive. */
export function persistOfflinePacks(offlineMaps: FakeOfflineMaps): void {
  const storedPacks = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as OfflinePack[];
  offlineMaps.packs = storedPacks.map((pack) =>
    pack.state === 'active' ? { ...pack, state: 'inactive' } : pack,
  );
  window.addEventListener('pagehide', () =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(offlineMaps.packs)),
  );
}
