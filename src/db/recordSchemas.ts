import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';

import { boats, maintenanceEntries } from './schema/boats';
import { catches, CONTEXT_PARTS } from './schema/catches';
import { checklistCategories, checklistItems } from './schema/checklist';
import { favouriteStations, tideReminders } from './schema/tides';
import { trips } from './schema/trips';
import { waypoints } from './schema/waypoints';

// Validate records that were stored outside the database: in a draft or in a backup.

const timeSchema = z.number().min(Date.UTC(1900, 0)).max(Date.UTC(10_001, 0));
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const routeSchema = z.array(z.array(z.tuple([z.number(), latitudeSchema])));

export const tripSchema = createSelectSchema(trips)
  .omit({ searchText: true, checkpoint: true })
  .extend({
    status: z.literal('ended'),
    startedAtMs: timeSchema,
    endedAtMs: timeSchema,
    thumbnailRoute: routeSchema,
    route: routeSchema,
  });

export const trackPointValuesSchema = z.tuple([
  z.number(),
  timeSchema,
  latitudeSchema,
  longitudeSchema,
  z.number(),
  z.number().nullable(),
  z.number().nullable(),
]);

export const spotSchema = createSelectSchema(waypoints)
  .omit({ searchText: true })
  .extend({ createdAtMs: timeSchema, lat: latitudeSchema, lon: longitudeSchema });

export const maintenanceSchema = createSelectSchema(maintenanceEntries)
  .omit({ searchText: true, reminderId: true })
  .extend({ doneOn: z.iso.date(), nextDueOn: z.iso.date().nullable() });

export const boatSchema = createSelectSchema(boats);
export const checklistCategorySchema = createSelectSchema(checklistCategories);
export const checklistItemSchema = createSelectSchema(checklistItems);
export const favouriteStationSchema = createSelectSchema(favouriteStations);
export const tideReminderSchema = createSelectSchema(tideReminders).omit({ notificationIds: true });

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
