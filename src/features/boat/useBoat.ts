import { useState } from 'react';
import { z } from 'zod';

import { type Boat, findCurrentBoat, saveBoat } from './boatRepository';
import { useDatabase } from '../../db/database';
import { BOAT_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { t } from '../../i18n/translate';
import { UNIT_FAMILIES } from '../../lib/units';
import { useServices } from '../../services/services';
import { nameSchema, notesSchema, optionalNameSchema } from '../forms/fieldSchemas';
import { createNumberSchema, type NumberField, toNumberText } from '../forms/measurementFields';
import { type SaveForm, useSaveForm } from '../forms/useSaveForm';
import { useSetting } from '../settings/settingsStore';

export const ENGINE_HOURS_FIELD: NumberField = { max: 99_999 };

const EMPTY_BOAT = {
  name: '',
  type: '',
  lengthM: null,
  engine: '',
  hullId: '',
  fuelCapacityL: null,
  engineHours: null,
  notes: '',
};

type BoatFields = Record<keyof typeof EMPTY_BOAT, string>;

export function useCurrentBoat(): Boat | null | undefined {
  return useDatabaseQuery([BOAT_KEY, 'current'], findCurrentBoat);
}

/** Always writes the user's own boat. `savedBoat` is null when there is none yet. */
export function useBoatForm(savedBoat: Boat | null): SaveForm<BoatFields> {
  const database = useDatabase();
  const { system } = useServices();
  const [id] = useState(() => savedBoat?.id ?? system.createUuid());
  const lengthUnit = useSetting('lengthUnit');
  const lengthField = { unit: lengthUnit, max: 200 };
  const fuelField = { unit: UNIT_FAMILIES[lengthUnit].volume, max: 100_000 };
  const { name, type, engine, hullId, notes, lengthM, fuelCapacityL, engineHours } =
    savedBoat ?? EMPTY_BOAT;

  return useSaveForm({
    schema: z.object({
      name: nameSchema,
      type: optionalNameSchema,
      engine: optionalNameSchema,
      hullId: optionalNameSchema,
      notes: notesSchema,
      lengthM: createNumberSchema(lengthField, lengthM),
      fuelCapacityL: createNumberSchema(fuelField, fuelCapacityL),
      engineHours: createNumberSchema(ENGINE_HOURS_FIELD, engineHours),
    }),
    defaultValues: {
      name,
      type,
      engine,
      hullId,
      notes,
      lengthM: toNumberText(lengthM, lengthField),
      fuelCapacityL: toNumberText(fuelCapacityL, fuelField),
      engineHours: toNumberText(engineHours, ENGINE_HOURS_FIELD),
    },
    saveValues: (values) =>
      database.write((session) => saveBoat(session, { ...values, id, isDemo: false })),
    successMessage: t('boat.saved'),
    failureTitle: t('boat.saveFailed'),
    invalidates: [BOAT_KEY],
  });
}
