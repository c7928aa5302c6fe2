import { z } from 'zod';

import {
  boatSchema,
  catchSchema,
  checklistCategorySchema,
  checklistItemSchema,
  favouriteStationSchema,
  maintenanceSchema,
  spotSchema,
  tideReminderSchema,
  trackPointValuesSchema,
  tripSchema,
} from '../../db/recordSchemas';
import { settingsSchema } from '../../features/settings/settings';

// docs/data-formats.md describes this format.

export const BACKUP_FORMAT = 'wakeline-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const ENTRY_PATH =
  /^(manifest\.json|(trips|tracks|spots|catches|maintenance)\/\d+\.json|photos\/[\w-]+(\.thumb)?\.jpg)$/;

export const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

const backupSettingsSchema = settingsSchema.pick({
  distanceUnit: true,
  speedUnit: true,
  lengthUnit: true,
  appearance: true,
  favouriteStationId: true,
});

export const manifestSchema = versionSchema
  .extend({
    createdAtMs: z.number(),
    /** The number of other entries, which reveals a missing one. */
    entryCount: z.number(),
    settings: backupSettingsSchema,
    boat: boatSchema.nullable(),
    checklist: z.object({
      categories: z.array(checklistCategorySchema),
      items: z.array(checklistItemSchema),
    }),
    favouriteStations: z.array(favouriteStationSchema),
    tideReminders: z.array(tideReminderSchema),
  })
  .refine(({ checklist }) =>
    checklist.items.every((item) => checklist.categories.some(({ id }) => id === item.categoryId)),
  )
  .refine(({ tideReminders, favouriteStations }) =>
    tideReminders.every((reminder) =>
      favouriteStations.some(({ stationId }) => stationId === reminder.stationId),
    ),
  );
export type Manifest = z.infer<typeof manifestSchema>;

/** The content of the numbered entries in each directory. */
export const ENTRY_SCHEMAS = {
  trips: tripSchema,
  tracks: z.object({ tripId: z.string(), points: z.array(trackPointValuesSchema) }),
  spots: z.array(spotSchema),
  catches: z.array(catchSchema),
  maintenance: z.array(maintenanceSchema),
};
export type EntryDirectory = keyof typeof ENTRY_SCHEMAS;
