import { z } from 'zod';

import { DISTANCE_UNITS, LENGTH_UNITS, SPEED_UNITS } from '../../lib/units';

export const APPEARANCES = ['system', 'light', 'dark', 'night', 'highContrast'] as const;

/** A missing or invalid field takes its default and leaves the other fields as they are. */
export const settingsSchema = z.object({
  hasCompletedFirstRun: z.boolean().catch(false),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('nm'),
  speedUnit: z.enum(SPEED_UNITS).catch('kn'),
  lengthUnit: z.enum(LENGTH_UNITS).catch('ft'),
  appearance: z.enum(APPEARANCES).catch('system'),
  /** The favourite shown on Today. */
  favouriteStationId: z.string().nullable().catch(null),
  /** True once the user has changed a preference after the first run. */
  hasCustomSettings: z.boolean().catch(false),
  lastBackupAtMs: z.number().nullable().catch(null),
  firstChangeSinceBackupMs: z.number().nullable().catch(null),
  demoMode: z.boolean().catch(false),
  isExactAlarmHintDismissed: z.boolean().catch(false),
  /** A failure from the background that the banner has not shown yet. */
  lastError: z.object({ title: z.string(), reason: z.string() }).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Pick<Settings, 'distanceUnit' | 'speedUnit' | 'lengthUnit'>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
