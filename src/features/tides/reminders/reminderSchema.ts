import { z } from 'zod';

import { REMINDER_EVENT_TYPES } from './reminderRepository';
import { t } from '../../../i18n/translate';

const MAX_LEAD_MIN = 180;
const LEAD_ERROR = t('reminders.leadError', { max: MAX_LEAD_MIN });

export const reminderSchema = z.object({
  eventType: z.enum(REMINDER_EVENT_TYPES),
  leadMin: z
    .string()
    .trim()
    .regex(/^\d+$/, LEAD_ERROR)
    .transform(Number)
    .pipe(z.number(LEAD_ERROR).max(MAX_LEAD_MIN, LEAD_ERROR)),
});
