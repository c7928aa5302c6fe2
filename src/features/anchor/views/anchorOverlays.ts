import { circle as createCirclePolygon } from '@turf/circle';
import { featureCollection, lineString } from '@turf/helpers';
import { useMemo } from 'react';

import { type Position, toLonLat, unwrapLongitude } from '../../../lib/geo';
import type { MapOverlay } from '../../../services/map';
import { useColors } from '../../../theme/theme';
import { useAnchorWatch } from '../anchorMonitor';
import { isBoatOutside } from '../anchorWatch';

export function createCircleOverlay(
  anchor: Position | null,
  radiusM: number,
  color: string,
): MapOverlay {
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

export function createLineOverlay(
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
