import { circle as createCirclePolygon } from '@turf/circle';
import { featureCollection, lineString } from '@turf/helpers';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../../i18n/translate';
import { type Position, toLonLat, toPosition, unwrapLongitude } from '../../../lib/geo';
import type { MapCamera, MapOverlay } from '../../../services/map';
import { useColors } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { Column } from '../../../ui/Layout';
import { useFreshFix } from '../../location/useLocation';
import { BaseMap } from '../../map/BaseMap';
import { MapButton } from '../../map/MapButton';
import { getZoomForScale } from '../../map/mapScale';
import { createBoatMarker, createPinMarker } from '../../map/markers';
import { useAnchorWatch } from '../anchorMonitor';
import { isBoatOutside } from '../anchorWatch';

/** The circle's diameter as a fraction of the map's shorter side. */
const CIRCLE_SIZE_FRACTION = 0.6;

function createCircleOverlay(anchor: Position | null, radiusM: number, color: string): MapOverlay {
  return {
    id: 'circle',
    data: featureCollection(
      anchor ? [createCirclePolygon(toLonLat(anchor), radiusM, { units: 'meters' })] : [],
    ),
    layers: [
      {
        id: 'circle-fill',
        source: 'circle',
        type: 'fill',
        paint: { 'fill-color': color, 'fill-opacity': 0.12 },
      },
      {
        id: 'circle-line',
        source: 'circle',
        type: 'line',
        paint: { 'line-color': color, 'line-width': 2.5 },
      },
    ],
  };
}

/** The circle of the active watch, for the main map. */
export function useAnchorCircleOverlay(): MapOverlay {
  const anchor = useAnchorWatch((watch) => watch.anchor);
  const radiusM = useAnchorWatch((watch) => watch.radiusM) ?? 0;
  const color = useColors()[useAnchorWatch(isBoatOutside) ? 'error' : 'success'];
  return useMemo(() => createCircleOverlay(anchor, radiusM, color), [anchor, radiusM, color]);
}

function createLineOverlay(
  id: string,
  positions: Position[],
  color: string,
  dashes = [1, 0],
): MapOverlay {
  const coordinates = positions.map(({ lat, lon }) => [
    unwrapLongitude(lon, positions[0]?.lon ?? 0),
    lat,
  ]);
  return {
    id,
    data: featureCollection(coordinates.length > 1 ? [lineString(coordinates)] : []),
    layers: [
      {
        id: `${id}-line`,
        source: id,
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': 1.5, 'line-dasharray': dashes },
      },
    ],
  };
}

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
  const camera = useMemo((): MapCamera | null => {
    if (!anchor || isPanned) return null;
    return {
      center: toLonLat(anchor),
      zoom: getZoomForScale((2 * radiusM) / (CIRCLE_SIZE_FRACTION * sideLength), anchor.lat),
    };
  }, [anchor, radiusM, sideLength, isPanned]);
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
