import type { MapMarker } from '../../../services/map';
import { createPinMarker } from '../../map/markers';
import { type Catch, getCatchPosition } from '../catchRecord';
import { getCatchTitle } from '../catchText';

/** Returns a marker for each catch that has a position. */
export function createCatchMarkers(records: Catch[], onPress?: (id: string) => void): MapMarker[] {
  return records.flatMap((record) => {
    const position = getCatchPosition(record);
    if (!position) return [];
    return createPinMarker({
      id: record.id,
      position,
      label: getCatchTitle(record),
      color: 'accent',
      content: 'fish',
      onPress: onPress && (() => onPress(record.id)),
    });
  });
}
