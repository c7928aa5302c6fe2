import { z } from 'zod';

import { t } from '../../i18n/translate';
import { parseNumber } from '../../lib/parseNumber';
import { convertFromSi, convertToSi, type Unit } from '../../lib/units';

/** Describes an optional number field. With a `unit`, the limits and the value are in SI. */
export interface NumberField {
  unit?: Unit;
  min?: number;
  max: number;
}

const UNIT_MARKS: Partial<Record<Unit, RegExp>> = {
  in: /(in|inch|inches|["”])\.?$/i,
  ft: /(ft|feet|['’])\.?$/i,
  lb: /(lbs?|pounds?)\.?$/i,
};

function toDisplayValue(value: number, { unit }: NumberField): number {
  return unit ? convertFromSi(value, unit) : value;
}

export function toNumberText(value: number | null, field: NumberField): string {
  return value === null ? '' : String(Number(toDisplayValue(value, field).toFixed(2)));
}

/** Empty text gives null. Unedited text gives `initialValue` itself, free of rounding. */
export function createNumberSchema(
  field: NumberField,
  initialValue: number | null,
): z.ZodType<number | null, string> {
  const { unit, min = 0, max } = field;
  const unitMark = unit ? (UNIT_MARKS[unit] ?? new RegExp(`${unit}$`, 'i')) : /^\$|h$/;
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === toNumberText(initialValue, field)) return initialValue;
      if (text === '') return null;
      const typedValue = parseNumber(text.replace(unitMark, ''));
      const value = typedValue !== null && unit ? convertToSi(typedValue, unit) : typedValue;
      if (value !== null && value >= min && value <= max) return value;
      context.addIssue(
        value === null
          ? t('forms.notANumber')
          : t('forms.outOfRange', {
              min: Math.ceil(toDisplayValue(min, field)),
              max: `${Math.floor(toDisplayValue(max, field))} ${unit ? t(`units.symbols.${unit}`) : ''}`.trim(),
            }),
      );
      return z.NEVER;
    });
}
