import { parseNumber } from './parseNumber';
import { convertToSi, type Unit } from './units';

/** What users type after a number, in groups of units that convert into each other. */
const UNIT_MARK_GROUPS: Partial<Record<Unit, RegExp>>[] = [
  {
    in: /(in|inch|inches|["”]|'')\.?$/,
    ft: /(ft|foot|feet|['’])\.?$/,
    cm: /cm$/,
    m: /m$/,
  },
  { lb: /(lbs?|pounds?|#)\.?$/, kg: /kgs?$/ },
  { gal: /(gal|gallons?)\.?$/, l: /(l|liters?|litres?)$/ },
];

/** A whole number of `unit` and a remainder in its subunit, such as 8 lb 4 oz or 21' 6". */
const COMPOUND_FORMS = [
  {
    unit: 'lb',
    subunitCount: 16,
    pattern: /^(\d+)\s*(?:lbs?|pounds?|#)\.?,?\s*(\d.*?)\s*(?:oz\.?|ounces?)?$/,
  },
  {
    unit: 'ft',
    subunitCount: 12,
    pattern: /^(\d+)\s*(?:ft|foot|feet|['’])\.?,?\s*(\d.*?)\s*(?:in\.?|inch(?:es)?|["”]|'')?$/,
  },
] as const;

/** Returns the SI value of a typed number, which is in `defaultUnit` unless it names another. */
export function parseMeasurement(typedText: string, defaultUnit: Unit): number | null {
  const text = typedText.trim().toLowerCase();
  const marks = UNIT_MARK_GROUPS.find((group) => defaultUnit in group) ?? {};

  const plainValue = parseNumber(text);
  if (plainValue !== null) return convertToSi(plainValue, defaultUnit);

  for (const [unit, mark] of Object.entries(marks)) {
    const value = parseNumber(text.replace(mark, ''));
    if (value !== null) return convertToSi(value, unit as Unit);
  }
  for (const { unit, subunitCount, pattern } of COMPOUND_FORMS) {
    const [, wholeText, remainderText = ''] = pattern.exec(text) ?? [];
    const remainder = parseNumber(remainderText);
    if (unit in marks && remainder !== null && remainder < subunitCount) {
      return convertToSi(Number(wholeText) + remainder / subunitCount, unit);
    }
  }
  return null;
}
