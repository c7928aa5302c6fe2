import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewport, MapViewProps } from '../../src/services/map';

const NEWPORT_VIEWPORT: MapViewport = {
  center: [-71.32, 41.48],
  bounds: [-71.4, 41.4, -71.25, 41.55],
  zoom: 13,
};

/** Renders the markers. Tests read the overlays and the camera from its props. */
export function FakeMapView({ markers, onViewportChange }: MapViewProps): ReactElement {
  const reportViewport = useEffectEvent(() => onViewportChange(NEWPORT_VIEWPORT));
  useEffect(() => reportViewport(), []);
  return (
    <View>
      {markers.map(({ id, view, onPress }) => (
        <Pressable key={id} accessible={false} onPress={onPress}>
          {view}
        </Pressable>
      ))}
    </View>
  );
}
