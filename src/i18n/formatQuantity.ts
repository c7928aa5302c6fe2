import { t } from './translate';
import {
  convertFromSi,
  type DistanceUnit,
  type LengthUnit,
  type SpeedUnit,
  type Unit,
} from '../lib/units';

/** Instruments draw `value` and `unit` in different sizes; sentences and labels use `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export const UNKNOWN_VALUE = '—';
const TRAILING_ZEROS = /\.?0+$/;
const SHORT_RANGE_M = 300;

export function createQuantity(value: string, unit = ''): Quantity {
  return { value, unit, text: unit === '' ? value : `${value} ${unit}` };
}

/** Uses a true minus sign and thousands separators, and never returns negative zero. */
function formatNumber(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return sign + digits.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

function formatSiValue(siValue: number | null, unit: Unit, decimalCount: number): Quantity {
  const value =
    siValue === null ? UNKNOWN_VALUE : formatNumber(convertFromSi(siValue, unit), decimalCount);
  return createQuantity(value, t(`units.symbols.${unit}`));
}

export function formatDistance(distanceM: number, unit: DistanceUnit): Quantity {
  const distance = convertFromSi(distanceM, unit);
  if (distance < 9.995) return formatSiValue(distanceM, unit, 2);
  return formatSiValue(distanceM, unit, distance < 99.95 ? 1 : 0);
}

export function formatSpeed(speedMs: number | null, unit: SpeedUnit): Quantity {
  return formatSiValue(speedMs, unit, 1);
}

export function formatLength(lengthM: number | null, unit: LengthUnit): Quantity {
  return formatSiValue(lengthM, unit, 0);
}

/** Formats a value that the user typed, with up to two decimals and no trailing zeros. */
export function formatMeasurement(siValue: number | null, unit: Unit): Quantity {
  const { value, unit: symbol } = formatSiValue(siValue, unit, 2);
  return createQuantity(value.replace(TRAILING_ZEROS, ''), symbol);
}

export function formatEngineHours(hours: number | null): Quantity {
  return createQuantity(
    hours === null ? UNKNOWN_VALUE : formatNumber(hours, 1).replace(TRAILING_ZEROS, ''),
    t('time.hourUnit'),
  );
}

export function formatCost(cost: number): string {
  return t('units.currency') + formatNumber(cost, Number.isInteger(cost) ? 0 : 2);
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) return `${formatNumber(sizeBytes / 1e9, 1)} GB`;
  return `${formatNumber(sizeBytes / 1e6, sizeBytes < 1e7 ? 1 : 0)} MB`;
}

export function formatCount(count: number): Quantity {
  return createQuantity(formatNumber(count, 0));
}

export function formatTideHeight(heightM: number | null, unit: LengthUnit): Quantity {
  return formatSiValue(heightM, unit, unit === 'ft' ? 1 : 2);
}

/** Formats the distance to an object: in `lengthUnit` when it is close, else in `distanceUnit`. */
export function formatRange(
  distanceM: number,
  units: { distanceUnit: DistanceUnit; lengthUnit: LengthUnit },
): Quantity {
  return distanceM < SHORT_RANGE_M
    ? formatLength(distanceM, units.lengthUnit)
    : formatDistance(distanceM, units.distanceUnit);
}

export function formatBearing(bearingDeg: number | null): Quantity {
  if (bearingDeg === null) return createQuantity(UNKNOWN_VALUE);
  const degrees = String(Math.round(bearingDeg) % 360).padStart(3, '0');
  return createQuantity(`${degrees}°`, t('units.trueNorth'));
}
