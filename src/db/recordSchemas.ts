import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';

import { catches, CONTEXT_PARTS } from './schema/catches';

// Validate records that were stored outside the database: in a draft or in a backup.

const timeSchema = z.number().int().min(0).max(Date.UTC(9999, 0));
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const catchSchema = createSelectSchema(catches)
  .omit({ searchText: true })
  .extend({
    caughtAtMs: timeSchema,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    photoPath: z
      .string()
      .regex(/^photos\/[\w-]+\.jpg$/)
      .nullable(),
    suggestedSpecies: z.array(z.object({ label: z.string(), confidence: z.number() })),
    editedParts: z.array(z.enum(CONTEXT_PARTS)),
  });
