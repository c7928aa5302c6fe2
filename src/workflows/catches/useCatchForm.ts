import { useEffect, useRef } from 'react';

import { CATCHES_KEY } from '../../db/queryKeys';
import { findCatch, saveCatch } from '../../features/catches/catchRepository';
import {
  type CatchDraft,
  type CatchFields,
  createCatchFormSchema,
} from '../../features/catches/form/catchDraft';
import { storeCatchDraft } from '../../features/catches/form/draftStorage';
import { deletePhotos } from '../../features/catches/photoFiles';
import { runWithBanner } from '../../features/errors/failureStore';
import { type SaveForm, useSaveForm } from '../../features/forms/useSaveForm';
import { useSetting } from '../../features/settings/settingsStore';
import { t } from '../../i18n/translate';
import { useRuntime } from '../runtime';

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
