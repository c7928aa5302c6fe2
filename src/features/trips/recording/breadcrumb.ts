import { type LonLat, type Position, unwrapLongitude } from '../../../lib/geo';
import { countRoutePoints, type Route, simplifyLine, simplifyRoute } from '../../../lib/route';

const MAX_TAIL_POINT_COUNT = 100;
const MAX_HISTORY_POINT_COUNT = 1500;
const COMPACTED_HISTORY_POINT_COUNT = 1000;

/** The whole route in bounded memory. A fix changes only the tail, until the tail is full. */
export interface Breadcrumb {
  /** Simplified. The tail continues its last line. */
  history: Route;
  /** The latest track points. The first is also the end of the history's last line, if any. */
  tail: LonLat[];
  segmentIndex: number;
}

export const EMPTY_BREADCRUMB: Breadcrumb = { history: [[]], tail: [], segmentIndex: 0 };

export function extendBreadcrumb(
  previousBreadcrumb: Breadcrumb,
  point: Position & { segmentIndex: number },
): Breadcrumb {
  let { history, tail } = previousBreadcrumb;
  // Longitudes continue past ±180°, so that a line across the antimeridian stays short.
  const lon = unwrapLongitude(point.lon, tail.at(-1)?.[0] ?? point.lon);
  if (point.segmentIndex !== previousBreadcrumb.segmentIndex) {
    history = [...getBreadcrumbRoute(previousBreadcrumb).filter(hasLength), []];
    tail = [];
  } else if (tail.length >= MAX_TAIL_POINT_COUNT) {
    history = getBreadcrumbRoute(previousBreadcrumb);
    tail = tail.slice(-1);
  }
  const lonLat: LonLat = [roundDegrees(lon), roundDegrees(point.lat)];
  return { history, tail: [...tail, lonLat], segmentIndex: point.segmentIndex };
}

/** Returns the history with the tail simplified and appended. */
export function getBreadcrumbRoute({ history, tail }: Breadcrumb): Route {
  const lastLine = [...(history.at(-1) ?? []).slice(0, -1), ...simplifyLine(tail)];
  const route = [...history.slice(0, -1), lastLine].filter((line) => line.length > 0);
  const isTooLong = countRoutePoints(route) > MAX_HISTORY_POINT_COUNT;
  return isTooLong ? simplifyRoute(route, COMPACTED_HISTORY_POINT_COUNT) : route;
}

function hasLength(line: LonLat[]): boolean {
  return line.some(([lon, lat]) => lon !== line[0]?.[0] || lat !== line[0][1]);
}

/** Six decimals resolve 0.1 m and halve the stored JSON. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
