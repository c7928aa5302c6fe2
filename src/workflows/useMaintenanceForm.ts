import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { reconcileReminders } from './reconcileReminders';
import { useRuntime } from './runtime';
import { BOAT_KEY } from '../db/queryKeys';
import { ENGINE_HOURS_FIELD } from '../features/boat/useBoat';
import { DEVICE_KEY } from '../features/device/useDeviceQuery';
import { nameSchema, notesSchema } from '../features/forms/fieldSchemas';
import { createNumberSchema, toNumberText } from '../features/forms/measurementFields';
import { type SaveForm, useSaveForm } from '../features/forms/useSaveForm';
import {
  advanceHourMeter,
  deleteMaintenanceEntry,
  type MaintenanceEntry,
  saveMaintenanceEntry,
  updateMaintenanceEntry,
} from '../features/maintenance/maintenanceRepository';
import type { MaintenanceDraft } from '../features/maintenance/useMaintenance';
import { t } from '../i18n/translate';
import { toCalendarDate } from '../lib/calendarDate';

const COST_FIELD = { max: 1_000_000 };
const INTERVAL_FIELD = { ...ENGINE_HOURS_FIELD, min: 1 };

type MaintenanceFields = Pick<MaintenanceEntry, 'task' | 'doneOn' | 'nextDueOn' | 'notes'> &
  Record<'engineHours' | 'intervalHours' | 'cost', string>;

function createEntrySchema(
  entry: MaintenanceEntry,
): z.ZodType<MaintenanceEntry, MaintenanceFields> {
  return z
    .object({
      task: nameSchema,
      doneOn: z
        .string()
        .refine(
          (date) => date === entry.doneOn || date <= toCalendarDate(Date.now()),
          t('maintenance.doneInFuture'),
        ),
      nextDueOn: z.string().nullable(),
      notes: notesSchema,
      engineHours: createNumberSchema(ENGINE_HOURS_FIELD, entry.engineHours),
      intervalHours: createNumberSchema(INTERVAL_FIELD, entry.intervalHours),
      cost: createNumberSchema(COST_FIELD, entry.cost),
    })
    .refine(({ doneOn, nextDueOn }) => nextDueOn === null || nextDueOn > doneOn, {
      path: ['nextDueOn'],
      error: t('maintenance.dueBeforeDone'),
    })
    .refine(({ engineHours, intervalHours }) => intervalHours === null || engineHours !== null, {
      path: ['engineHours'],
      error: t('maintenance.hoursRequired'),
    })
    .transform((values) => {
      const isDueUnchanged =
        values.nextDueOn === entry.nextDueOn && values.intervalHours === entry.intervalHours;
      return {
        ...entry,
        ...values,
        isDueCleared: entry.isDueCleared && isDueUnchanged,
        reminderId: null,
      };
    });
}

export function useMaintenanceForm({
  entry,
  previousEntryId,
}: MaintenanceDraft): SaveForm<MaintenanceFields> & { deleteEntry: () => void } {
  const runtime = useRuntime();
  const { database, services } = runtime;
  const { task, doneOn, nextDueOn, notes } = entry;

  async function saveEntry(savedEntry: MaintenanceEntry): Promise<void> {
    await database.write(async (session) => {
      await saveMaintenanceEntry(session, savedEntry);
      if (savedEntry.engineHours !== entry.engineHours) await advanceHourMeter(session, savedEntry);
      if (previousEntryId)
        await updateMaintenanceEntry(session, previousEntryId, {
          isDueCleared: true,
          reminderId: null,
        });
    });
    if (savedEntry.nextDueOn !== null) await services.notifications.requestPermission();
    await reconcileReminders(runtime);
  }

  const saveForm = useSaveForm({
    schema: createEntrySchema(entry),
    defaultValues: {
      task,
      doneOn,
      nextDueOn,
      notes,
      engineHours: toNumberText(entry.engineHours, ENGINE_HOURS_FIELD),
      intervalHours: toNumberText(entry.intervalHours, INTERVAL_FIELD),
      cost: toNumberText(entry.cost, COST_FIELD),
    },
    saveValues: saveEntry,
    successMessage: t('maintenance.saved'),
    failureTitle: t('maintenance.saveFailed'),
    invalidates: [BOAT_KEY, DEVICE_KEY],
  });
  const { mutate } = useMutation({
    mutationFn: (id: string) => database.write((session) => deleteMaintenanceEntry(session, id)),
    meta: { failureTitle: t('maintenance.deleteFailed'), invalidates: [BOAT_KEY] },
    onSuccess() {
      saveForm.closeForm();
      void reconcileReminders(runtime);
    },
  });
  return { ...saveForm, deleteEntry: () => mutate(entry.id) };
}
