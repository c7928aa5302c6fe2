import { degreesToRadians } from '@turf/helpers';

import { getBounds, type LonLat } from '../../lib/geo';
import type { Route } from '../../lib/route';

const MARGIN_FRACTION = 0.16;
/** About 50 m. A shorter route is not enlarged to fill the drawing. */
const MIN_SPAN_DEG = 0.0005;

interface RouteDrawing {
  path: string;
  start: { x: number; y: number };
}

/** Fits `route` into a square of side `size`, as SVG path data. Returns null for an empty route. */
export function drawRoute(route: Route, size: number): RouteDrawing | null {
  const start = route[0]?.[0];
  if (!start) return null;
  const [west, south, east, north] = getBounds(route.flat());
  const lonScale = Math.cos(degreesToRadians((south + north) / 2));
  const spanDeg = Math.max((east - west) * lonScale, north - south, MIN_SPAN_DEG);
  const scale = (size * (1 - 2 * MARGIN_FRACTION)) / spanDeg;

  function projectPoint([lon, lat]: LonLat): { x: number; y: number } {
    return {
      x: size / 2 + (lon - (west + east) / 2) * lonScale * scale,
      y: size / 2 - (lat - (south + north) / 2) * scale,
    };
  }

  const subpaths = route.map((line) =>
    line
      .map(projectPoint)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L'),
  );
  return { path: `M${subpaths.join('M')}`, start: projectPoint(start) };
}
