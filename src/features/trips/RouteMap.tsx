import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRouteOverlay } from './routeOverlays';
import { t } from '../../i18n/translate';
import { getBounds, toPosition } from '../../lib/geo';
import type { Route } from '../../lib/route';
import type { MapMarker } from '../../services/map';
import { useColors } from '../../theme/theme';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { BaseMap } from '../map/BaseMap';
import { createStartMarker } from '../map/markers';

/** About 100 m, which limits the zoom on a very short route. */
const BOUNDS_MARGIN_DEG = 0.001;

/** The map of an ended trip, fitted to its route. */
export function RouteMap({ route, markers }: { route: Route; markers: MapMarker[] }): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const overlay = useMemo(() => createRouteOverlay('route', route, colors), [route, colors]);
  const camera = useMemo(
    () => ({
      bounds: getBounds(route.flat(), BOUNDS_MARGIN_DEG),
      padding: { top: top + 64, right: 40, bottom: 64, left: 40 },
    }),
    [route, top],
  );

  const start = route[0]?.[0];
  if (!start) {
    return (
      <Column
        fill
        align="center"
        justify="center"
        gap="sm"
        style={{ backgroundColor: colors.primaryContainer }}
      >
        <Icon name="map-marker-off-outline" color="primary" size={40} />
        <Text variant="bodyStrong" color="primary">
          {t('trips.noRoute')}
        </Text>
      </Column>
    );
  }
  return (
    <BaseMap
      overlays={[overlay]}
      markers={[createStartMarker(toPosition(start)), ...markers]}
      camera={camera}
    />
  );
}
