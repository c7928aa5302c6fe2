import {
  Camera,
  GeoJSONSource,
  Layer,
  LogManager,
  Map,
  Marker,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { toLonLat, toPosition } from '../lib/geo';
import type { MapOverlay, MapViewProps } from '../services/map';

// Memoised because GeoJSONSource serialises its data on every render.
const Overlay = memo(function Overlay({ overlay }: { overlay: MapOverlay }): ReactElement {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

/** Android also sets `userInteraction` for an animation that the app starts. */
function isGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

export function NativeMapView({
  mapStyle,
  overlays,
  markers,
  camera,
  initialCamera,
  cameraDurationMs,
  onViewportChange,
  onTileError,
  onGesture,
  onLongPress,
}: MapViewProps): ReactElement {
  const [initialViewState] = useState(initialCamera ?? undefined);

  useEffect(() => {
    // A tile failure has no event. Returning true keeps its URL, with the token, out of the log.
    LogManager.onLog(({ message }) => {
      const isTileError = message.includes('Failed to load tile');
      if (isTileError) onTileError();
      return isTileError;
    });
  }, [onTileError]);

  return (
    <Map
      mapStyle={mapStyle}
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) onGesture?.();
      }}
      onRegionDidChange={({ nativeEvent: { center, bounds, zoom } }) =>
        onViewportChange({ center, bounds, zoom })
      }
    >
      <Camera
        initialViewState={initialViewState}
        {...(camera && { ...camera, duration: cameraDurationMs, easing: 'ease' })}
      />
      {overlays.map((overlay) => (
        <Overlay key={overlay.id} overlay={overlay} />
      ))}
      {markers.map(({ id, position, view, onPress }) => (
        <Marker key={id} id={id} lngLat={toLonLat(position)} onPress={onPress}>
          {view}
        </Marker>
      ))}
    </Map>
  );
}
