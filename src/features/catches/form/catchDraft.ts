import { z } from 'zod';

import { catchSchema } from '../../../db/recordSchemas';
import { t } from '../../../i18n/translate';
import { MINUTE_MS } from '../../../lib/time';
import { type LengthUnit, UNIT_FAMILIES } from '../../../lib/units';
import {
  createPositionSchema,
  notesSchema,
  optionalNameSchema,
  toPositionText,
} from '../../forms/fieldSchemas';
import { createNumberSchema, type NumberField, toNumberText } from '../../forms/measurementFields';
import { type Catch, getCatchPosition } from '../catchRecord';
import { normalizeSpecies } from '../catchText';

/** The record being edited, with the text of the fields that must be parsed. */
const fieldsSchema = catchSchema.extend({
  species: z.string(),
  lengthText: z.string(),
  weightText: z.string(),
  positionText: z.string(),
  tideHeightText: z.string(),
});
export const draftSchema = z.object({
  fields: fieldsSchema,
  isNew: z.boolean(),
  /** The photo of the saved catch, which is deleted if the draft replaces it. */
  savedPhotoPath: z.string().nullable(),
});

export type CatchFields = z.infer<typeof fieldsSchema>;
export type CatchDraft = z.infer<typeof draftSchema>;

export function getNumberFields(
  lengthUnit: LengthUnit,
): Record<'length' | 'weight' | 'tideHeight', NumberField> {
  const units = UNIT_FAMILIES[lengthUnit];
  return {
    length: { unit: units.fishLength, max: 10 },
    weight: { unit: units.weight, max: 1000 },
    tideHeight: { unit: lengthUnit, min: -5, max: 20 },
  };
}

export function toContextTexts(
  record: Catch,
  lengthUnit: LengthUnit,
): Pick<CatchFields, 'positionText' | 'tideHeightText'> {
  return {
    positionText: toPositionText(getCatchPosition(record)),
    tideHeightText: toNumberText(record.tideHeightM, getNumberFields(lengthUnit).tideHeight),
  };
}

export function toCatchDraft(
  record: Catch,
  lengthUnit: LengthUnit,
  { isNew }: { isNew: boolean },
): CatchDraft {
  const { length, weight } = getNumberFields(lengthUnit);
  return {
    isNew,
    savedPhotoPath: record.photoPath,
    fields: {
      ...record,
      ...toContextTexts(record, lengthUnit),
      lengthText: toNumberText(record.lengthM, length),
      weightText: toNumberText(record.weightKg, weight),
    },
  };
}

/** The position and tide texts are only validated here: the form applies them as they are typed. */
export function createCatchFormSchema(
  initialFields: CatchFields,
  lengthUnit: LengthUnit,
): z.ZodType<Catch, CatchFields> {
  const { length, weight, tideHeight } = getNumberFields(lengthUnit);
  return fieldsSchema
    .extend({
      species: optionalNameSchema.transform(normalizeSpecies),
      notes: notesSchema,
      caughtAtMs: z
        .number()
        .refine(
          (timeMs) => timeMs === initialFields.caughtAtMs || timeMs <= Date.now() + MINUTE_MS,
          t('catches.timeInFuture'),
        ),
      lengthText: createNumberSchema(length, initialFields.lengthM),
      weightText: createNumberSchema(weight, initialFields.weightKg),
      positionText: z
        .string()
        .trim()
        .transform((text) => text || null)
        .pipe(createPositionSchema(null).nullable()),
      tideHeightText: createNumberSchema(tideHeight, null),
    })
    .refine(({ species, photoPath }) => species !== '' || photoPath !== null, {
      path: ['species'],
      error: t('catches.speciesOrPhoto'),
    })
    .transform((fields) => ({
      ...fields,
      lengthM: fields.lengthText,
      weightKg: fields.weightText,
    }));
}
