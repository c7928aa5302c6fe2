import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../../i18n/translate';
import { type Position, toLonLat, toPosition } from '../../../lib/geo';
import type { MapCamera } from '../../../services/map';
import { useColors } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { Column } from '../../../ui/Layout';
import { useFreshFix } from '../../location/useLocation';
import { BaseMap } from '../../map/BaseMap';
import { MapButton } from '../../map/MapButton';
import { getZoomForScale } from '../../map/mapScale';
import { createBoatMarker, createPinMarker } from '../../map/markers';
import { useAnchorWatch } from '../anchorMonitor';
import { getDriftM, isBoatOutside } from '../anchorWatch';
import { createCircleOverlay, createLineOverlay } from './anchorOverlays';

/** The circle's diameter as a fraction of the map's shorter side. */
const CIRCLE_SIZE_FRACTION = 0.6;

interface AnchorMapProps {
  anchor: Position | null;
  radiusM: number;
  /** While set, the anchor stays at the centre of the map and follows the user's panning. */
  onAnchorMove?: (anchor: Position) => void;
}

export function AnchorMap({ anchor, radiusM, onAnchorMove }: AnchorMapProps): ReactElement {
  const colors = useColors();
  const fix = useFreshFix('phone');
  const watch = useAnchorWatch((state) => state);
  const [sideLength, setSideLength] = useState(300);
  const [isPanned, setIsPanned] = useState(false);
  const driftM = watch && !onAnchorMove ? getDriftM(watch) : 0;
  // Widens in steps of half a radius, so that a dragging boat stays in view at a steady zoom.
  const viewRadiusM = Math.max(radiusM, (Math.ceil((2 * driftM) / radiusM) * radiusM) / 2);
  const camera = useMemo((): MapCamera | null => {
    if (!anchor || isPanned) return null;
    return {
      center: toLonLat(anchor),
      zoom: getZoomForScale((2 * viewRadiusM) / (CIRCLE_SIZE_FRACTION * sideLength), anchor.lat),
    };
  }, [anchor, viewRadiusM, sideLength, isPanned]);
  const color = watch && anchor && isBoatOutside({ ...watch, anchor }) ? 'error' : 'success';
  const anchorMarker =
    anchor &&
    createPinMarker({
      id: 'anchor',
      position: anchor,
      label: t('anchor.anchor'),
      color,
      content: 'anchor',
    });

  return (
    <Column
      fill
      onLayout={({ nativeEvent: { layout } }) =>
        setSideLength(Math.max(1, Math.min(layout.width, layout.height)))
      }
    >
      <BaseMap
        camera={camera}
        overlays={[
          createCircleOverlay(anchor, radiusM, colors[color]),
          createLineOverlay('trail', watch ? [...watch.trail, watch.boat] : [], colors.track),
          createLineOverlay(
            'rode',
            watch && anchor ? [anchor, watch.boat] : [],
            colors.onSurface,
            [2, 2],
          ),
        ]}
        markers={[fix && createBoatMarker(fix), onAnchorMove ? null : anchorMarker].filter(
          (marker) => marker !== null,
        )}
        onGesture={() => setIsPanned(true)}
        onViewportChange={({ center }) => {
          if (isPanned) onAnchorMove?.(toPosition(center));
        }}
      />
      {onAnchorMove && (
        <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.crosshair]}>
          {anchorMarker?.view}
        </Column>
      )}
      {isPanned && !onAnchorMove && (
        <Column style={styles.centerButton}>
          <MapButton
            icon="crosshairs"
            label={t('anchor.center')}
            caption={t('map.center')}
            onPress={() => setIsPanned(false)}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  crosshair: { pointerEvents: 'none' },
  centerButton: { position: 'absolute', right: spacing.md, bottom: radius.sheet + spacing.xxl },
});
