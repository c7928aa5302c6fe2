import type { FakeNetwork } from './fakeNetwork';
import type { OfflineMapService, OfflinePack } from '../../src/services/offlineMaps';

const PERCENT_PER_SECOND = 12.5;

export interface FakeOfflineMaps extends OfflineMapService {
  packs: OfflinePack[];
}

/** A download takes 8 s, and stalls while the network is off. */
export function createFakeOfflineMaps(network: FakeNetwork): FakeOfflineMaps {
  let listedAtMs = Date.now();

  function advancePack(pack: OfflinePack): OfflinePack {
    if (pack.state !== 'active' || !network.isConnected) return pack;
    const elapsedSec = Math.min(1, (Date.now() - listedAtMs) / 1000);
    const percentage = Math.min(100, pack.percentage + elapsedSec * PERCENT_PER_SECOND);
    return {
      ...pack,
      percentage,
      state: percentage === 100 ? 'complete' : 'active',
      tileCount: Math.round(7 * percentage),
      sizeBytes: 380_000 * percentage,
    };
  }

  async function setPackState(id: string, state: OfflinePack['state']): Promise<void> {
    fake.packs = fake.packs.map((pack) => (pack.id === id ? { ...pack, state } : pack));
  }

  const fake: FakeOfflineMaps = {
    packs: [],
    async listPacks() {
      fake.packs = fake.packs.map(advancePack);
      listedAtMs = Date.now();
      return fake.packs;
    },
    async createPack(request) {
      fake.packs = [
        ...fake.packs,
        {
          ...request,
          id: crypto.randomUUID(),
          state: 'active',
          percentage: 0,
          tileCount: 0,
          sizeBytes: 0,
        },
      ];
    },
    pausePack: (id) => setPackState(id, 'inactive'),
    resumePack: (id) => setPackState(id, 'active'),
    async deletePack(id) {
      fake.packs = fake.packs.filter((pack) => pack.id !== id);
    },
    clearTileCache: async () => undefined,
  };
  return fake;
}
