import { featureCollection, multiLineString } from '@turf/helpers';
import { useMemo } from 'react';

import { EMPTY_BREADCRUMB } from './recording/breadcrumb';
import { useActiveTrip } from './recording/tripRecorder';
import type { LonLat } from '../../lib/geo';
import type { Route } from '../../lib/route';
import type { MapOverlay } from '../../services/map';
import { type Palette, useColors } from '../../theme/theme';

/** Returns the straight connections from the end of each line to the start of the next. */
function getPauseLines(route: Route): Route {
  return route
    .slice(1)
    .map((line, index) => [...(route[index] ?? []).slice(-1), ...line.slice(0, 1)]);
}

function isDrawable(line: LonLat[]): boolean {
  return line.length > 1;
}

/** Describes `route` as solid lines with a casing, joined by dotted lines across pauses. */
export function createRouteOverlay(id: string, route: Route, colors: Palette): MapOverlay {
  const lineLayer = {
    type: 'line',
    source: id,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return {
    id,
    data: featureCollection(
      [
        multiLineString(route.filter(isDrawable), { isPause: false }),
        multiLineString(getPauseLines(route).filter(isDrawable), { isPause: true }),
      ].filter(({ geometry }) => geometry.coordinates.length > 0),
    ),
    layers: [
      {
        ...lineLayer,
        id: `${id}-pause`,
        filter: ['==', ['get', 'isPause'], true],
        paint: {
          'line-color': colors.onSurfaceVariant,
          'line-width': 2,
          'line-dasharray': [0.1, 3],
        },
      },
      {
        ...lineLayer,
        id: `${id}-casing`,
        filter: ['==', ['get', 'isPause'], false],
        // A round cap on the tail's casing would cut into the end of the history.
        layout: { 'line-cap': 'butt', 'line-join': 'round' },
        paint: { 'line-color': colors.surface, 'line-width': 7 },
      },
      {
        ...lineLayer,
        id: `${id}-line`,
        filter: ['==', ['get', 'isPause'], false],
        paint: { 'line-color': colors.track, 'line-width': 4 },
      },
    ],
  };
}

/** Describes the unfinished trip. The history overlay keeps its identity while the tail grows. */
export function useBreadcrumb(): { overlays: MapOverlay[]; start: LonLat | undefined } {
  const colors = useColors();
  const { history, tail } = useActiveTrip((trip) => trip.breadcrumb) ?? EMPTY_BREADCRUMB;
  const tailStart = tail[0];
  const historyOverlay = useMemo(() => {
    // After a pause the last line is still empty; the dotted line leads to the tail's first point.
    const route = history.map((line) => (line.length === 0 && tailStart ? [tailStart] : line));
    return createRouteOverlay('history', route, colors);
  }, [history, tailStart, colors]);
  const tailOverlay = useMemo(() => createRouteOverlay('tail', [tail], colors), [tail, colors]);
  return { overlays: [historyOverlay, tailOverlay], start: history[0]?.[0] ?? tailStart };
}
