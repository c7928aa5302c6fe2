import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { bearingToAzimuth } from '@turf/helpers';

export interface Position {
  lat: number;
  lon: number;
}

export type LonLat = [lon: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

/** Rejects NaN, and exactly 0, 0, which devices report when they have no position. */
export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !(lat === 0 && lon === 0);
}

export function toLonLat({ lat, lon }: Position): LonLat {
  return [lon, lat];
}

/** Wraps the longitude into ±180°; maps and routes continue past the antimeridian. */
export function toPosition([lon, lat]: LonLat): Position {
  return { lat, lon: unwrapLongitude(lon, 0) };
}

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns the haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}

/** Returns the initial true bearing, from 0 to 360. */
export function getBearingDeg(from: Position, to: Position): number {
  return bearingToAzimuth(bearing(toLonLat(from), toLonLat(to)));
}

export function movePosition(from: Position, distanceM: number, bearingDeg: number): Position {
  const { geometry } = destination(toLonLat(from), distanceM, bearingDeg, { units: 'meters' });
  return toPosition(geometry.coordinates as LonLat);
}

export function getBounds(coordinates: LonLat[], marginDeg = 0): Bounds {
  const longitudes = coordinates.map(([lon]) => lon);
  const latitudes = coordinates.map(([, lat]) => lat);
  return [
    Math.min(...longitudes) - marginDeg,
    Math.min(...latitudes) - marginDeg,
    Math.max(...longitudes) + marginDeg,
    Math.max(...latitudes) + marginDeg,
  ];
}

export function isInsideBounds(
  { lat, lon }: Position,
  [west, south, east, north]: Bounds,
): boolean {
  const nearestLon = unwrapLongitude(lon, (west + east) / 2);
  return lat >= south && lat <= north && nearestLon >= west && nearestLon <= east;
}

/** The longitudes continue past ±180° when the square crosses the antimeridian. */
export function getBoundsAround(center: Position, radiusM: number): Bounds {
  const edges = [0, 90, 180, 270].map((bearingDeg) => movePosition(center, radiusM, bearingDeg));
  return getBounds(edges.map(({ lat, lon }) => [unwrapLongitude(lon, center.lon), lat]));
}
