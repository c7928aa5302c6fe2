import { TransformRequestManager } from '@maplibre/maplibre-react-native';

import style from '../../assets/map/style.json';
import type { TileProvider } from '../services/map';

/**
 * Returns the provider that assets/map/style.json defines. `accessToken` is added in MapLibre's
 * HTTP layer, so that it covers offline packs and stored tiles survive a change of token.
 */
export function configureTileProvider(accessToken: string | undefined): TileProvider | null {
  const [urlTemplate] = style.sources.tiles.tiles;
  if (!accessToken || !urlTemplate) return null;
  TransformRequestManager.addUrlSearchParam({
    id: 'tile-access-token',
    match: new RegExp(`^${new URL(urlTemplate).origin.replaceAll('.', '\\.')}/`),
    name: 'access_token',
    value: accessToken,
  });
  return {
    urlTemplate,
    maxZoom: style.sources.tiles.maxzoom,
    attributions: style.metadata.attributions,
  };
}
