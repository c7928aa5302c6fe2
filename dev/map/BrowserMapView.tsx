import 'maplibre-gl/dist/maplibre-gl.css';

import { Layer, type LayerProps, Map, type MapRef, Marker, Source } from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';

import { toPosition } from '../../src/lib/geo';
import type { MapCamera, MapOverlay, MapViewport, MapViewProps } from '../../src/services/map';

const LONG_PRESS_MS = 500;

const Overlay = memo(function Overlay({ overlay }: { overlay: MapOverlay }): ReactElement {
  return (
    <Source id={overlay.id} type="geojson" data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </Source>
  );
});

function getViewport(map: maplibre.Map): MapViewport {
  const [southWest, northEast] = map.getBounds().toArray();
  return {
    center: map.getCenter().toArray(),
    bounds: [...southWest, ...northEast],
    zoom: map.getZoom(),
  };
}

function moveCamera(map: MapRef, camera: MapCamera, duration: number): void {
  if ('bounds' in camera)
    map.fitBounds(camera.bounds, { padding: camera.padding, linear: true, duration });
  else map.easeTo({ ...camera, duration });
}

/** Renders the app's map description with maplibre-gl. */
export function BrowserMapView({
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
  const [map, setMap] = useState<MapRef | null>(null);
  const hasCamera = useRef(false);
  const longPressTimeoutId = useRef<number>(undefined);

  useEffect(() => {
    if (!map || !camera) return;
    moveCamera(map, camera, hasCamera.current ? cameraDurationMs : 0);
    hasCamera.current = true;
  }, [map, camera, cameraDurationMs]);

  function cancelLongPress(): void {
    clearTimeout(longPressTimeoutId.current);
  }

  function startLongPress({ lngLat }: { lngLat: maplibre.LngLat }): void {
    cancelLongPress();
    longPressTimeoutId.current = window.setTimeout(
      () => onLongPress?.(toPosition(lngLat.toArray())),
      LONG_PRESS_MS,
    );
  }

  return (
    <Map
      ref={setMap}
      mapLib={maplibre}
      initialViewState={
        initialCamera && 'center' in initialCamera
          ? {
              longitude: initialCamera.center[0],
              latitude: initialCamera.center[1],
              zoom: initialCamera.zoom,
            }
          : undefined
      }
      mapStyle={mapStyle as maplibre.StyleSpecification}
      attributionControl={false}
      dragRotate={false}
      onError={onTileError}
      onMouseDown={startLongPress}
      onMouseUp={cancelLongPress}
      onTouchStart={startLongPress}
      onTouchEnd={cancelLongPress}
      onMoveStart={({ originalEvent }) => {
        if (!originalEvent) return;
        cancelLongPress();
        onGesture?.();
      }}
      onMoveEnd={({ target }) => onViewportChange(getViewport(target))}
    >
      {overlays.map((overlay) => (
        <Overlay key={overlay.id} overlay={overlay} />
      ))}
      {markers.map(({ id, position, view, onPress }, index) => (
        <Marker
          key={id}
          longitude={position.lon}
          latitude={position.lat}
          onClick={() => onPress?.()}
          style={{ zIndex: index }}
        >
          {view}
        </Marker>
      ))}
    </Map>
  );
}
