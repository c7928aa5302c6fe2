import { CATEGORY_STYLES } from './spotCategories';
import { listSpotPins, type SpotPin } from './spotRepository';
import { SPOTS_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { t } from '../../i18n/translate';
import type { Bounds } from '../../lib/geo';
import type { MapCamera, MapMarker, MapViewport } from '../../services/map';
import { tones } from '../../theme/theme';
import { createPinMarker } from '../map/markers';
import { useClusteredMarkers } from '../map/useClusteredMarkers';

const MIN_CAPTION_ZOOM = 11;

export function createSpotMarker(
  spot: SpotPin,
  onPress: () => void,
  hasCaption = false,
): MapMarker {
  const { icon, tone } = CATEGORY_STYLES[spot.category];
  return createPinMarker({
    id: spot.id,
    position: spot,
    label: spot.name,
    color: tones[tone].foreground,
    content: icon,
    hasCaption,
    onPress,
  });
}

/** Rounds the viewport outward to a grid, so that following the boat seldom needs a new query. */
function getQueryBounds({ bounds: [west, south, east, north], zoom }: MapViewport): Bounds {
  const cellDeg = 360 / 2 ** Math.floor(zoom);
  return [
    Math.floor(west / cellDeg) * cellDeg,
    Math.floor(south / cellDeg) * cellDeg,
    Math.ceil(east / cellDeg) * cellDeg,
    Math.ceil(north / cellDeg) * cellDeg,
  ];
}

/** Returns markers for the saved spots inside `viewport`, clustered where they would overlap. */
export function useSpotMarkers(
  viewport: MapViewport | null,
  onSelectSpot: (spot: SpotPin) => void,
  onExpandCluster: (camera: MapCamera) => void,
): MapMarker[] {
  const bounds = viewport && getQueryBounds(viewport);
  const pins = useDatabaseQuery<SpotPin[]>(
    [SPOTS_KEY, 'pins', bounds],
    async (session) => (bounds ? listSpotPins(session, bounds) : []),
    { keepsPreviousData: true },
  );
  const hasCaptions = viewport !== null && viewport.zoom >= MIN_CAPTION_ZOOM;
  return useClusteredMarkers(
    pins,
    viewport,
    (spot) => createSpotMarker(spot, () => onSelectSpot(spot), hasCaptions),
    ({ id, position, itemCount, expansionCamera }) =>
      createPinMarker({
        id,
        position,
        label: t('spots.count', { count: itemCount }),
        color: 'onSurface',
        content: itemCount,
        onPress: () => onExpandCluster(expansionCamera),
      }),
  );
}
