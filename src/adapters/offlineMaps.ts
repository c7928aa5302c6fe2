import {
  OfflineManager,
  type OfflinePack as NativePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import style from '../../assets/map/style.json';
import type { OfflineMapService, OfflinePack } from '../services/offlineMaps';

/** The downloader accepts a style only by URL, and Android's cannot read file:// URLs. */
function prepareStyleUrl(): string {
  const hostedUrl = process.env.EXPO_PUBLIC_MAP_STYLE_URL;
  if (hostedUrl) return hostedUrl;
  if (Platform.OS === 'android') return 'local://style.json';
  const file = new File(Paths.document, 'map-style.json');
  file.write(JSON.stringify(style));
  return file.uri;
}

async function toPack(pack: NativePack): Promise<OfflinePack> {
  // Contrary to its type, the status can be null.
  const status = (await pack.status()) as OfflinePackStatus | null;
  return {
    id: pack.id,
    name: String(pack.metadata.name),
    createdAtMs: Number(pack.metadata.createdAtMs),
    bounds: pack.bounds,
    state: status?.state ?? 'inactive',
    percentage: status?.percentage ?? 0,
    tileCount: status?.completedTileCount ?? 0,
    sizeBytes: status?.completedResourceSize ?? 0,
  };
}

function ignoreEvent(): void {
  // The app polls the status, because a refused or stalled download sends no final event.
}

export const offlineMaps: OfflineMapService = {
  listPacks: async () => Promise.all((await OfflineManager.getPacks()).map(toPack)),
  async createPack({ bounds, minZoom, maxZoom, ...metadata }) {
    await OfflineManager.createPack(
      { mapStyle: prepareStyleUrl(), bounds, minZoom, maxZoom, metadata },
      ignoreEvent,
      ignoreEvent,
    );
  },
  pausePack: async (id) => (await OfflineManager.getPack(id)).pause(),
  resumePack: async (id) => (await OfflineManager.getPack(id)).resume(),
  deletePack: (id) => OfflineManager.deletePack(id),
  clearTileCache: () => OfflineManager.clearAmbientCache(),
};
