import { z } from 'zod';

import { t } from '../../i18n/translate';
import { formatPosition, parsePosition } from '../../lib/coordinates';
import type { Position } from '../../lib/geo';

export const MAX_NAME_LENGTH = 60;

/** Up to 60 characters, counted as code points so that an emoji is one. */
export const optionalNameSchema = z
  .string()
  .trim()
  .refine(
    (name) => Array.from(name).length <= MAX_NAME_LENGTH,
    t('forms.nameTooLong', { max: MAX_NAME_LENGTH }),
  );

export const nameSchema = optionalNameSchema.min(1, t('forms.nameRequired'));

export const notesSchema = z.string().trim();

export function toPositionText(position: Position | null): string {
  return position ? formatPosition(position) : '';
}

/** Unedited text gives `initialPosition` itself, which is more precise than its text. */
export function createPositionSchema(
  initialPosition: Position | null,
): z.ZodType<Position, string> {
  return z.string().transform((text, context) => {
    if (initialPosition && text === formatPosition(initialPosition)) return initialPosition;
    const result = parsePosition(text);
    if ('position' in result) return result.position;
    context.addIssue(t(`forms.positionErrors.${result.error}`));
    return z.NEVER;
  });
}
