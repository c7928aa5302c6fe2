import { useEffect, useRef } from 'react';

import { CATCHES_KEY } from '../../db/queryKeys';
import {
  type Catch,
  type ContextPart,
  toPositionColumns,
  toTimeColumns,
} from '../../features/catches/catchRecord';
import { findCatch, saveCatch } from '../../features/catches/catchRepository';
import {
  type CatchDraft,
  type CatchFields,
  createCatchFormSchema,
  getNumberFields,
  storeCatchDraft,
  toContextTexts,
} from '../../features/catches/form/catchDraft';
import type { ContextEditor } from '../../features/catches/form/ContextRows';
import { deletePhotos } from '../../features/catches/photoFiles';
import { runWithBanner } from '../../features/errors/failureStore';
import { createNumberSchema } from '../../features/forms/measurementFields';
import { type SaveForm, useSaveForm } from '../../features/forms/useSaveForm';
import { useSetting } from '../../features/settings/settingsStore';
import { t } from '../../i18n/translate';
import { parsePosition } from '../../lib/coordinates';
import { useRuntime } from '../runtime';
import { deriveContextFromTime, deriveSpotAndTide } from './catchContext';

interface CatchForm extends SaveForm<CatchFields> {
  /** Sets a stored photo, and deletes the one that it replaces unless the saved catch has it. */
  setPhoto: (photoPath: string | null) => void;
}

/** Runs the catch form. Its draft is stored on each change, so that it survives an app kill. */
export function useCatchForm(draft: CatchDraft, isRestored: boolean): CatchForm {
  const { database, failures, services } = useRuntime();
  const hasLeft = useRef(false);
  const saveForm = useSaveForm({
    schema: createCatchFormSchema(draft.fields, useSetting('lengthUnit')),
    defaultValues: draft.fields,
    hasOtherChanges: isRestored,
    saveValues: (record) => database.write((session) => saveCatch(session, record)),
    successMessage: t(draft.fields.isDemo ? 'catches.savedDemo' : 'catches.saved'),
    failureTitle: t('catches.saveFailed'),
    invalidates: [CATCHES_KEY],
    onLeave({ id, photoPath }) {
      hasLeft.current = true;
      void runWithBanner(failures, t('catches.draftFailed'), async () => {
        await storeCatchDraft(services.keyValue, null);
        const keptPath = (await database.read((session) => findCatch(session, id)))?.photoPath;
        const unusedPaths = [draft.savedPhotoPath, photoPath]
          .filter((path) => path !== null)
          .filter((path) => path !== keptPath);
        await deletePhotos(services.files, failures, unusedPaths);
      });
    },
  });
  const { form } = saveForm;

  useEffect(() => {
    function storeDraft(): void {
      void runWithBanner(failures, t('catches.draftFailed'), () =>
        storeCatchDraft(
          services.keyValue,
          hasLeft.current ? null : { ...draft, fields: form.getValues() },
        ),
      );
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [draft, failures, form, services]);

  function setPhoto(photoPath: string | null): void {
    // A photo can finish resizing after the form has closed.
    const unusedPath = hasLeft.current ? photoPath : form.getValues('photoPath');
    form.setValue('photoPath', photoPath, { shouldDirty: true });
    form.setValue('suggestedSpecies', []);
    form.clearErrors('species');
    if (unusedPath !== null && unusedPath !== draft.savedPhotoPath)
      void deletePhotos(services.files, failures, [unusedPath]);
  }

  return { ...saveForm, setPhoto };
}

/** Applies edits of the catch's context, and then derives the parts that the user has not edited. */
export function useContextEditor({ form }: SaveForm<CatchFields>): ContextEditor {
  const runtime = useRuntime();
  const lengthUnit = useSetting('lengthUnit');

  function setFields(changes: Partial<CatchFields>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof CatchFields, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  function editPart(part: ContextPart, changes: Partial<CatchFields>): void {
    setFields({ ...changes, editedParts: [...new Set([...form.getValues('editedParts'), part])] });
  }

  function applyDerivation(deriveChanges: typeof deriveSpotAndTide): void {
    void runWithBanner(runtime.failures, t('catches.contextFailed'), async () => {
      const changes: Partial<Catch> = await deriveChanges(runtime, form.getValues());
      const { positionText, tideHeightText } = toContextTexts(
        { ...form.getValues(), ...changes },
        lengthUnit,
      );
      setFields({
        ...changes,
        ...('lat' in changes && { positionText }),
        ...('tideHeightM' in changes && { tideHeightText }),
      });
    });
  }

  return {
    setTime(caughtAtMs) {
      setFields(toTimeColumns(caughtAtMs));
      applyDerivation(deriveContextFromTime);
    },
    setTrip(tripId) {
      editPart('trip', { tripId });
    },
    setSpot(waypointId) {
      editPart('spot', { waypointId });
    },
    setPositionText(positionText) {
      const result = parsePosition(positionText);
      editPart('position', {
        positionText,
        ...toPositionColumns('position' in result ? result.position : null),
      });
      applyDerivation(deriveSpotAndTide);
    },
    setTide(tideTrend, tideHeightText) {
      const { data } = createNumberSchema(
        getNumberFields(lengthUnit).tideHeight,
        form.getValues('tideHeightM'),
      ).safeParse(tideHeightText);
      editPart('tide', {
        tideTrend,
        tideHeightText,
        tideHeightM: data ?? null,
        tideStationId: null,
        isTideEstimated: false,
      });
    },
  };
}
