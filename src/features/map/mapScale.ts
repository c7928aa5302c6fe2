import { degreesToRadians } from '@turf/helpers';

import { convertFromSi, convertToSi, type DistanceUnit, type LengthUnit } from '../../lib/units';
import type { MapViewport } from '../../services/map';
import type { Units } from '../settings/settings';

/** At zoom 0 the equator spans one tile of 512 points. */
const METERS_PER_POINT_AT_ZOOM_0 = 40_075_017 / 512;
const MAX_BAR_WIDTH = 90;

interface MapScale {
  width: number;
  length: number;
  unit: DistanceUnit | LengthUnit;
}

export function getMetersPerPoint(zoom: number, lat: number): number {
  return (METERS_PER_POINT_AT_ZOOM_0 * Math.cos(degreesToRadians(lat))) / 2 ** zoom;
}

export function getZoomForScale(metersPerPoint: number, lat: number): number {
  return Math.log2(getMetersPerPoint(0, lat) / metersPerPoint);
}

/** Returns the longest scale bar of 1, 2 or 5 × 10ⁿ units that fits. */
export function getMapScale({ center, zoom }: MapViewport, units: Units): MapScale {
  const metersPerPoint = getMetersPerPoint(zoom, center[1]);
  const maxLengthM = metersPerPoint * MAX_BAR_WIDTH;
  const unit =
    convertFromSi(maxLengthM, units.distanceUnit) >= 0.5 ? units.distanceUnit : units.lengthUnit;
  const maxLength = convertFromSi(maxLengthM, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return { width: convertToSi(length, unit) / metersPerPoint, length, unit };
}
