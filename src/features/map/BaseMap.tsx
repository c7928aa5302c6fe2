import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { forwardPresses } from './forwardPresses';
import { MapAttribution } from './MapAttribution';
import { MAP_BUTTON_SIZE } from './MapButton';
import { createMapStyle } from './mapStyle';
import { ScaleBar } from './ScaleBar';
import { t } from '../../i18n/translate';
import { SECOND_MS } from '../../lib/time';
import type { MapViewport, MapViewProps } from '../../services/map';
import { useServices } from '../../services/services';
import { useColors, usePaletteName } from '../../theme/theme';
import { MOTION_DURATION_MS, radius, spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';

/** MapLibre reports no recovery, so the notice stays this long after the last failed tile. */
const TILE_NOTICE_DURATION_MS = 10 * SECOND_MS;

type BaseMapProps = Pick<
  MapViewProps,
  'overlays' | 'markers' | 'camera' | 'onGesture' | 'onLongPress'
> & {
  onViewportChange?: (viewport: MapViewport) => void;
};

/**
 * Fills its parent with the tiles, scale and attribution. A panel with rounded corners is expected
 * to overlap the bottom edge.
 */
export function BaseMap({ markers, onViewportChange, ...mapProps }: BaseMapProps): ReactElement {
  const { MapView, tileProvider } = useServices().map;
  const paletteName = usePaletteName();
  const mapStyle = useMemo(
    () => createMapStyle(tileProvider, paletteName),
    [tileProvider, paletteName],
  );
  const cameraDurationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  // Two mounted maps are unreliable on Android.
  const isFocused = useIsFocused();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [hasTileError, setHasTileError] = useState(false);
  const clearTileError = useDebouncedCallback(
    () => setHasTileError(false),
    TILE_NOTICE_DURATION_MS,
  );
  const showTileError = useCallback(() => {
    setHasTileError(true);
    clearTileError();
  }, [clearTileError]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColors().mapWater }]}>
      {isFocused && (
        <MapView
          {...mapProps}
          markers={viewport ? forwardPresses(markers, viewport.zoom) : markers}
          initialCamera={
            mapProps.camera ?? (viewport && { center: viewport.center, zoom: viewport.zoom })
          }
          mapStyle={mapStyle}
          cameraDurationMs={cameraDurationMs}
          onTileError={showTileError}
          onViewportChange={(nextViewport) => {
            setViewport(nextViewport);
            onViewportChange?.(nextViewport);
          }}
        />
      )}
      <Column gap="xs" style={styles.footer}>
        {(tileProvider === null || hasTileError) && (
          <View style={styles.notice}>
            <Banner
              tone="warning"
              icon="map-outline"
              title={t(tileProvider ? 'map.tilesFailed' : 'map.noTileProvider')}
              message={t('map.overlaysStillWork')}
            />
          </View>
        )}
        {viewport && <ScaleBar viewport={viewport} />}
        {tileProvider && <MapAttribution attributions={tileProvider.attributions} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radius.sheet + spacing.xs,
    pointerEvents: 'box-none',
  },
  notice: { marginRight: MAP_BUTTON_SIZE + spacing.xs },
});
