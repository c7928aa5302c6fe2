import type { Bounds } from '../lib/geo';

export interface PackRequest {
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  createdAtMs: number;
}

export interface OfflinePack extends Pick<PackRequest, 'name' | 'bounds' | 'createdAtMs'> {
  id: string;
  state: 'inactive' | 'active' | 'complete';
  percentage: number;
  tileCount: number;
  sizeBytes: number;
}

export interface OfflineMapService {
  listPacks: () => Promise<OfflinePack[]>;
  /** Resolves when the download has started. */
  createPack: (request: PackRequest) => Promise<void>;
  pausePack: (id: string) => Promise<void>;
  resumePack: (id: string) => Promise<void>;
  deletePack: (id: string) => Promise<void>;
  /** Deletes the tiles that belong to no pack. */
  clearTileCache: () => Promise<void>;
}
