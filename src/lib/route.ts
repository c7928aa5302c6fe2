import { degreesToRadians } from '@turf/helpers';
import simplify from 'simplify-js';

import type { LonLat } from './geo';

/** One line for each stretch recorded without a pause. */
export type Route = LonLat[][];

const METERS_PER_DEGREE = 111_195;
const MIN_TOLERANCE_M = 2;
const MAX_TOLERANCE_M = 1_000_000;

export function simplifyLine(line: LonLat[], toleranceM = MIN_TOLERANCE_M): LonLat[] {
  const lonScale = Math.cos(degreesToRadians(line[0]?.[1] ?? 0));
  const points = line.map((lonLat) => ({ x: lonLat[0] * lonScale, y: lonLat[1], lonLat }));
  // simplify returns a subset of the objects that it receives.
  const keptPoints = simplify(points, toleranceM / METERS_PER_DEGREE, true) as typeof points;
  return keptPoints.map((point) => point.lonLat);
}

/** Doubles the tolerance until the route fits `maxPointCount`. Every line keeps both its ends. */
export function simplifyRoute(route: Route, maxPointCount: number): Route {
  let simplifiedRoute = route;
  let toleranceM = MIN_TOLERANCE_M;
  while (countRoutePoints(simplifiedRoute) > maxPointCount && toleranceM < MAX_TOLERANCE_M) {
    simplifiedRoute = simplifiedRoute.map((line) => simplifyLine(line, toleranceM));
    toleranceM *= 2;
  }
  return simplifiedRoute;
}

export function countRoutePoints(route: Route): number {
  return route.reduce((pointCount, line) => pointCount + line.length, 0);
}
