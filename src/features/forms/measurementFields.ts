import { z } from 'zod';

import { t } from '../../i18n/translate';
import { parseMeasurement } from '../../lib/parseMeasurement';
import { parseNumber } from '../../lib/parseNumber';
import { convertFromSi, type Unit } from '../../lib/units';

/** Describes an optional number field. With a `unit`, the limits and the value are in SI. */
export interface NumberField {
  unit?: Unit;
  min?: number;
  max: number;
}

/** The fields without a unit hold dollars or engine hours. */
const DOLLAR_OR_HOUR_MARK = /^\$|(h|hrs?|hours?)$/i;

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

  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === toNumberText(initialValue, field)) return initialValue;
      if (text === '') return null;
      const value = unit
        ? parseMeasurement(text, unit)
        : parseNumber(text.replace(DOLLAR_OR_HOUR_MARK, ''));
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
