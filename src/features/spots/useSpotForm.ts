import { z } from 'zod';

import { SPOT_CATEGORIES, type SpotCategory } from './spotCategories';
import type { SpotDraft } from './spotDraft';
import { saveSpot } from './spotRepository';
import { useDatabase } from '../../db/database';
import { SPOTS_KEY } from '../../db/queryKeys';
import { t } from '../../i18n/translate';
import {
  createPositionSchema,
  nameSchema,
  notesSchema,
  toPositionText,
} from '../forms/fieldSchemas';
import { type SaveForm, useSaveForm } from '../forms/useSaveForm';

interface SpotFields {
  name: string;
  category: SpotCategory;
  position: string;
  notes: string;
}

export function useSpotForm(draft: SpotDraft): SaveForm<SpotFields> {
  const database = useDatabase();
  return useSaveForm({
    schema: z.object({
      name: nameSchema,
      category: z.enum(SPOT_CATEGORIES),
      position: createPositionSchema(draft.position),
      notes: notesSchema,
    }),
    defaultValues: {
      name: draft.name,
      category: draft.category,
      position: toPositionText(draft.position),
      notes: draft.notes,
    },
    saveValues: ({ position, ...fields }) =>
      database.write((session) => saveSpot(session, { ...draft, ...fields, ...position })),
    successMessage: t('spots.saved'),
    failureTitle: t('spots.saveFailed'),
    invalidates: [SPOTS_KEY],
  });
}
