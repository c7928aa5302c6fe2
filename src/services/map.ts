import type {
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { GeoJSON } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

import type { Bounds, LonLat, Position } from '../lib/geo';

export interface TileProvider {
  /** The URL of 512 px raster tiles, without credentials. */
  urlTemplate: string;
  maxZoom: number;
  attributions: { label: string; url: string }[];
}

/** A GeoJSON source and its layers. A renderer uploads it again when its identity changes. */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: (LineLayerSpecification | FillLayerSpecification)[];
}

/** A view centred on a position. */
export interface MapMarker {
  id: string;
  position: Position;
  view: ReactElement;
  onPress?: () => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera = { center: LonLat; zoom: number } | { bounds: Bounds; padding: MapPadding };

export interface MapViewport {
  center: LonLat;
  bounds: Bounds;
  zoom: number;
}

export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** In drawing order. A mounted map must always receive the same overlay IDs. */
  overlays: MapOverlay[];
  markers: MapMarker[];
  /** The map moves when this changes. `null` leaves the camera to the user. */
  camera: MapCamera | null;
  /** Read only when the map mounts. */
  initialCamera: MapCamera | null;
  cameraDurationMs: number;
  onViewportChange: (viewport: MapViewport) => void;
  onTileError: () => void;
  /** Called when the user starts to pan or zoom. */
  onGesture?: () => void;
  onLongPress?: (position: Position) => void;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /** `null` when the build has no access token. */
  tileProvider: TileProvider | null;
}
