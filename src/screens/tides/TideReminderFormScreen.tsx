import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FAVOURITES_KEY } from '../../db/queryKeys';
import { useSaveForm } from '../../features/forms/useSaveForm';
import {
  deleteReminder,
  REMINDER_EVENT_TYPES,
} from '../../features/tides/reminders/reminderRepository';
import { reminderSchema } from '../../features/tides/reminders/reminderSchema';
import { formatDuration } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { ChoiceChip } from '../../ui/ChoiceChip';
import { SegmentedField } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Layout';
import { reconcileReminders } from '../../workflows/reconcileReminders';
import { useRuntime } from '../../workflows/runtime';
import { SAVE_REMINDER_META, saveTideReminder } from '../../workflows/saveTideReminder';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

const LEAD_PRESETS_MIN = [0, 15, 30, 60, 120, 180];
export function TideReminderFormScreen({
  route,
}: StackScreenProps<'TideReminderForm'>): ReactElement {
  const { reminder, isNew } = route.params;
  const runtime = useRuntime();
  const saveForm = useSaveForm({
    schema: reminderSchema,
    defaultValues: { eventType: reminder.eventType, leadMin: String(reminder.leadMin) },
    saveValues: (changes) => saveTideReminder(runtime, { ...reminder, ...changes }),
    successMessage: t('reminders.saved'),
    ...SAVE_REMINDER_META,
  });
  const { control } = saveForm.form;
  const eventType = useController({ control, name: 'eventType' }).field;
  const leadMin = useController({ control, name: 'leadMin' }).field;
  const { mutate: removeReminder } = useMutation({
    mutationFn: (id: string) => runtime.database.write((session) => deleteReminder(session, id)),
    meta: { failureTitle: t('reminders.deleteFailed'), invalidates: [FAVOURITES_KEY] },
    onSuccess() {
      saveForm.closeForm();
      void reconcileReminders(runtime);
    },
  });

  return (
    <FormScreen
      title={t(isNew ? 'reminders.add' : 'reminders.edit')}
      saveLabel={t('reminders.save')}
      saveForm={saveForm}
      deletion={
        !isNew && {
          label: t('reminders.delete'),
          recordName: t(`reminders.events.${reminder.eventType}`),
          message: t('reminders.deleteMessage'),
          onConfirm: () => removeReminder(reminder.id),
        }
      }
    >
      <SegmentedField
        label={t('reminders.eventLabel')}
        options={REMINDER_EVENT_TYPES}
        getOptionLabel={(option) => t(`reminders.events.${option}`)}
        value={eventType.value}
        onChange={eventType.onChange}
      />
      <FormTextField
        control={control}
        name="leadMin"
        label={t('reminders.leadLabel')}
        unit={t('time.minuteUnit')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Row gap="sm" wrap>
        {LEAD_PRESETS_MIN.map((presetMin) => (
          <ChoiceChip
            key={presetMin}
            label={presetMin === 0 ? t('reminders.atTheTurn') : formatDuration(presetMin * 60).text}
            isSelected={leadMin.value === String(presetMin)}
            onPress={() => leadMin.onChange(String(presetMin))}
          />
        ))}
      </Row>
    </FormScreen>
  );
}
