import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { TileProvider } from '../../services/map';
import { mapPaints } from '../../theme/mapPaint';
import palettes from '../../theme/palettes.json';
import type { PaletteName } from '../../theme/theme';

/** Builds the base style. It omits `glyphs` and `sprite`, which would need the network. */
export function createMapStyle(
  tileProvider: TileProvider | null,
  paletteName: PaletteName,
): StyleSpecification {
  const { raster, tintColor } = mapPaints[paletteName];
  const waterLayer = {
    id: 'water',
    type: 'background',
    paint: { 'background-color': palettes[paletteName].mapWater },
  } as const;
  if (tileProvider === null) return { version: 8, sources: {}, layers: [waterLayer] };

  return {
    version: 8,
    sources: {
      tiles: {
        type: 'raster',
        tiles: [tileProvider.urlTemplate],
        tileSize: 512,
        maxzoom: tileProvider.maxZoom,
      },
    },
    layers: [
      waterLayer,
      { id: 'tiles', type: 'raster', source: 'tiles', paint: raster },
      { id: 'tint', type: 'background', paint: { 'background-color': tintColor } },
    ],
  };
}
