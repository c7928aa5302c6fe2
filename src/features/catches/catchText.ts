import type { Catch } from './catchRecord';
import { gameFish } from '../../i18n/en/gameFish';
import { formatMeasurement, formatTideHeight } from '../../i18n/formatQuantity';
import { joinDetails, t } from '../../i18n/translate';
import { toSearchText, toSearchWords } from '../../lib/searchText';
import { type LengthUnit, UNIT_FAMILIES } from '../../lib/units';

const MAX_COMPLETION_COUNT = 5;

export function getCatchTitle({ species }: Pick<Catch, 'species'>): string {
  return species === '' ? t('catches.unidentified') : species;
}

/** "31 in · 12.4 lb", or empty when the fish was not measured. */
export function describeSize(
  { lengthM, weightKg }: Pick<Catch, 'lengthM' | 'weightKg'>,
  lengthUnit: LengthUnit,
): string {
  const units = UNIT_FAMILIES[lengthUnit];
  return joinDetails(
    lengthM !== null && formatMeasurement(lengthM, units.fishLength).text,
    weightKg !== null && formatMeasurement(weightKg, units.weight).text,
  );
}

/** "Rising · 3.1 ft", or empty when the catch has no tide. */
export function describeCatchTide(
  { tideTrend, tideHeightM }: Catch,
  lengthUnit: LengthUnit,
): string {
  return joinDetails(
    tideTrend && t(`tides.trends.${tideTrend}`),
    tideHeightM !== null && formatTideHeight(tideHeightM, lengthUnit).text,
  );
}

/** Converts a label of the model, such as "striped-bass", to its name in the bundled list. */
export function getSpeciesName(label: string): string {
  return gameFish.find((name) => name.toLowerCase().replaceAll(' ', '-') === label) ?? label;
}

/** Gives a name from the bundled list its listed capitalisation, so that it has one spelling. */
export function normalizeSpecies(typedName: string): string {
  return gameFish.find((name) => name.toLowerCase() === typedName.toLowerCase()) ?? typedName;
}

/** Returns the names in which each typed word begins a word, the user's own species first. */
export function completeSpecies(text: string, loggedSpecies: string[]): string[] {
  const prefixes = toSearchWords(text).map((word) => ` ${word}`);
  const namesByKey = new Map<string, string>();
  for (const name of [...loggedSpecies, ...gameFish]) {
    const key = ` ${toSearchText(name)}`;
    if (!namesByKey.has(key) && prefixes.every((prefix) => key.includes(prefix)))
      namesByKey.set(key, name);
  }
  return [...namesByKey.values()].slice(0, MAX_COMPLETION_COUNT);
}
