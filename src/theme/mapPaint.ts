import type { RasterLayerSpecification } from '@maplibre/maplibre-react-native';

import type { PaletteName } from './theme';

interface MapPaint {
  raster: NonNullable<RasterLayerSpecification['paint']>;
  /** A translucent colour drawn over the tiles. */
  tintColor: string;
}

// All palettes share one set of light tiles. A minimum brightness above the maximum inverts them,
// which darkens land and water while labels stay legible; the hue rotation keeps water blue.
export const mapPaints: Record<PaletteName, MapPaint> = {
  light: { raster: {}, tintColor: 'rgba(0, 0, 0, 0)' },
  dark: {
    raster: {
      'raster-hue-rotate': 180,
      'raster-brightness-min': 0.9,
      'raster-brightness-max': 0.06,
    },
    tintColor: 'rgba(14, 42, 84, 0.3)',
  },
  night: {
    raster: { 'raster-saturation': -1, 'raster-brightness-min': 1, 'raster-brightness-max': 0 },
    tintColor: 'rgba(70, 0, 0, 0.5)',
  },
  highContrast: {
    raster: { 'raster-hue-rotate': 180, 'raster-brightness-min': 1, 'raster-brightness-max': 0 },
    tintColor: 'rgba(0, 0, 0, 0)',
  },
};
