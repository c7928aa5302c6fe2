import { least } from 'd3-array';

import { getMetersPerPoint } from './mapScale';
import { getDistanceM, type Position } from '../../lib/geo';
import type { MapMarker } from '../../services/map';
import { touchSize } from '../../theme/tokens';

/** A marker without a handler, such as the boat, passes its presses to the pin that it covers. */
export function forwardPresses(markers: MapMarker[], zoom: number): MapMarker[] {
  function pressNearestMarker(position: Position): void {
    const maxDistanceM = (touchSize.standard / 2) * getMetersPerPoint(zoom, position.lat);
    const nearest = least(
      markers.filter(({ onPress }) => onPress),
      (marker) => getDistanceM(position, marker.position),
    );
    if (nearest && getDistanceM(position, nearest.position) <= maxDistanceM) nearest.onPress?.();
  }

  return markers.map((marker) =>
    marker.onPress ? marker : { ...marker, onPress: () => pressNearestMarker(marker.position) },
  );
}
