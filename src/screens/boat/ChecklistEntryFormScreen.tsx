import type { ReactElement } from 'react';
import { z } from 'zod';

import { useDatabase } from '../../db/database';
import {
  deleteChecklistEntry,
  isChecklistItem,
  saveChecklistEntry,
} from '../../features/checklist/checklistRepository';
import { CHECKLIST_META, useChecklistWrite } from '../../features/checklist/useChecklist';
import { nameSchema } from '../../features/forms/fieldSchemas';
import { useSaveForm } from '../../features/forms/useSaveForm';
import { t } from '../../i18n/translate';
import { FormTextField } from '../../ui/FormTextField';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

export function ChecklistEntryFormScreen({
  route,
}: StackScreenProps<'ChecklistEntryForm'>): ReactElement {
  const { entry } = route.params;
  const kind = isChecklistItem(entry) ? 'item' : 'category';
  const isNew = entry.name === '';
  const database = useDatabase();
  const saveForm = useSaveForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name: entry.name },
    saveValues: ({ name }) =>
      database.write((session) => saveChecklistEntry(session, { ...entry, name })),
    successMessage: t('checklist.saved'),
    ...CHECKLIST_META,
  });
  const deleteEntry = useChecklistWrite(deleteChecklistEntry, saveForm.closeForm);

  return (
    <FormScreen
      title={t(`checklist.${kind}.${isNew ? 'add' : 'edit'}`)}
      saveLabel={t(`checklist.${kind}.save`)}
      saveForm={saveForm}
      deletion={
        !isNew && {
          label: t(`checklist.${kind}.delete`),
          recordName: entry.name,
          message: t(`checklist.${kind}.deleteMessage`),
          onConfirm: () => deleteEntry(entry),
        }
      }
    >
      <FormTextField
        control={saveForm.form.control}
        name="name"
        label={t('common.name')}
        autoFocus
        onSubmitEditing={saveForm.submitForm}
      />
    </FormScreen>
  );
}
