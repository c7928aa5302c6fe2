import { TransformRequestManager } from '@maplibre/maplibre-react-native';

import type { TileProvider } from '../services/map';

const MAPBOX: TileProvider = {
  urlTemplate: 'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}@2x',
  maxZoom: 15,
  attributions: [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
  ],
};

/** Adds `accessToken` in MapLibre's HTTP layer, so that cached tiles survive a change of token. */
export function configureTileProvider(accessToken: string | undefined): TileProvider | null {
  if (!accessToken) return null;
  TransformRequestManager.addUrlSearchParam({
    id: 'mapbox-access-token',
    match: /^https:\/\/api\.mapbox\.com\//,
    name: 'access_token',
    value: accessToken,
  });
  return MAPBOX;
}
