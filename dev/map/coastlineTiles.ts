import { addProtocol, MercatorCoordinate } from 'maplibre-gl';

import { LAND_RINGS } from './landRings';
import type { LonLat } from '../../src/lib/geo';
import type { TileProvider } from '../../src/services/map';
import palettes from '../../src/theme/palettes.json';

const TILE_SIZE_PX = 1024;

const PROJECTED_RINGS = LAND_RINGS.map((ring) =>
  ring.map((lonLat: LonLat) => MercatorCoordinate.fromLngLat(lonLat)),
);

/** Draws in the light palette only, so that the preview dims its tiles as the phone does. */
function drawTile(zoom: number, column: number, row: number): ImageBitmap {
  const canvas = new OffscreenCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.fillStyle = palettes.light.mapWater;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.fillStyle = palettes.light.mapLand;
  context.strokeStyle = palettes.light.mapCoast;
  context.lineWidth = 2;
  for (const ring of PROJECTED_RINGS) {
    context.beginPath();
    for (const { x, y } of ring) {
      context.lineTo((x * 2 ** zoom - column) * TILE_SIZE_PX, (y * 2 ** zoom - row) * TILE_SIZE_PX);
    }
    context.fill();
    context.stroke();
  }
  return canvas.transferToImageBitmap();
}

/** Serves raster tiles of Narragansett Bay from memory. They fail while `isAvailable` is false. */
export function registerCoastlineTiles(isAvailable: () => boolean): TileProvider {
  addProtocol('coastline', async ({ url }) => {
    if (!isAvailable()) throw new Error(`Failed to load tile ${url}`);
    const [zoom = 0, column = 0, row = 0] = url.split('/').slice(-3).map(Number);
    return { data: drawTile(zoom, column, row) };
  });
  return {
    urlTemplate: 'coastline://{z}/{x}/{y}',
    maxZoom: 18,
    attributions: [
      { label: 'Coastline: GSHHG', url: 'https://www.soest.hawaii.edu/pwessel/gshhg/' },
    ],
  };
}
