import { degreesToRadians } from '@turf/helpers';

import { type Bounds, getBoundsAround, isInsideBounds, type Position } from '../../lib/geo';
import { DAY_MS } from '../../lib/time';
import type { OfflinePack } from '../../services/offlineMaps';

export const AREA_SIDE_M = 20_000;
export const AREA_ZOOMS = { minZoom: 8, maxZoom: 15 };
/** Mapbox's terms limit caching on a device to 30 days. */
const MAX_PACK_AGE_MS = 30 * DAY_MS;
const TYPICAL_TILE_BYTES = 55_000;

export type PackStatus = 'downloading' | 'incomplete' | 'outdated' | 'ready';

export function getPackStatus(
  { state, tileCount, createdAtMs }: OfflinePack,
  nowMs: number,
): PackStatus {
  if (state === 'active') return 'downloading';
  // MapLibre reports a pack whose style failed to load as complete, with no tiles.
  if (state === 'inactive' || tileCount === 0) return 'incomplete';
  return nowMs - createdAtMs > MAX_PACK_AGE_MS ? 'outdated' : 'ready';
}

export function hasBounds(pack: OfflinePack, bounds: Bounds): boolean {
  return pack.bounds.join() === bounds.join();
}

/** A download replaces its own incomplete attempt, and any outdated pack around its centre. */
export function isReplacedBy(pack: OfflinePack, bounds: Bounds, nowMs: number): boolean {
  const status = getPackStatus(pack, nowMs);
  if (status === 'incomplete') return hasBounds(pack, bounds);
  const [west, south, east, north] = bounds;
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return status === 'outdated' && isInsideBounds(center, pack.bounds);
}

export function getAreaBounds(center: Position): Bounds {
  return getBoundsAround(center, AREA_SIDE_M / 2);
}

export function estimateSizeBytes([west, south, east, north]: Bounds): number {
  const xs = [west, east].map((lon) => lon / 360);
  const ys = [south, north].map(
    (lat) => Math.asinh(Math.tan(degreesToRadians(lat))) / (2 * Math.PI),
  );
  let tileCount = 0;
  for (let zoom = AREA_ZOOMS.minZoom; zoom <= AREA_ZOOMS.maxZoom; zoom += 1) {
    tileCount += countTilesAcross(xs, zoom) * countTilesAcross(ys, zoom);
  }
  return tileCount * TYPICAL_TILE_BYTES;
}

/** `start` and `end` are Mercator coordinates, in which the world is 1 wide. */
function countTilesAcross([start = 0, end = 0]: number[], zoom: number): number {
  return Math.floor(end * 2 ** zoom) - Math.floor(start * 2 ** zoom) + 1;
}
