export const DISTANCE_UNITS = ['nm', 'mi', 'km'] as const;
export const SPEED_UNITS = ['kn', 'mph', 'kmh'] as const;
export const LENGTH_UNITS = ['ft', 'm'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type Unit = DistanceUnit | SpeedUnit | LengthUnit | 'in' | 'cm' | 'lb' | 'kg' | 'gal' | 'l';

/** The length unit selects the units of all smaller quantities. */
export const UNIT_FAMILIES = {
  ft: { fishLength: 'in', weight: 'lb', volume: 'gal' },
  m: { fishLength: 'cm', weight: 'kg', volume: 'l' },
} as const;

export const SPEED_UNIT_BY_DISTANCE_UNIT: Record<DistanceUnit, SpeedUnit> = {
  nm: 'kn',
  mi: 'mph',
  km: 'kmh',
};

/** Metres, metres per second, kilograms or litres in one of each unit. */
const SI_FACTORS: Record<Unit, number> = {
  nm: 1852,
  mi: 1609.344,
  km: 1000,
  kn: 0.514444,
  mph: 0.44704,
  kmh: 1 / 3.6,
  ft: 0.3048,
  m: 1,
  in: 0.0254,
  cm: 0.01,
  lb: 0.45359237,
  kg: 1,
  gal: 3.785411784,
  l: 1,
};

export function convertFromSi(siValue: number, unit: Unit): number {
  return siValue / SI_FACTORS[unit];
}

export function convertToSi(value: number, unit: Unit): number {
  return value * SI_FACTORS[unit];
}
