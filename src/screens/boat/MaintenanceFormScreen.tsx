import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { t } from '../../i18n/translate';
import { CalendarDateField } from '../../ui/DateField';
import { FormNumberField } from '../../ui/FormNumberField';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { useMaintenanceForm } from '../../workflows/useMaintenanceForm';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

export function MaintenanceFormScreen({
  route,
}: StackScreenProps<'MaintenanceForm'>): ReactElement {
  const { entry, isNew } = route.params;
  const saveForm = useMaintenanceForm(route.params);
  const { control } = saveForm.form;
  const doneOn = useController({ control, name: 'doneOn' });
  const nextDueOn = useController({ control, name: 'nextDueOn' });

  return (
    <FormScreen
      title={t(isNew ? 'maintenance.log' : 'maintenance.edit')}
      saveLabel={t('maintenance.save')}
      saveForm={saveForm}
      deletion={
        !isNew && {
          label: t('maintenance.delete'),
          recordName: entry.task,
          message: t('maintenance.deleteMessage'),
          onConfirm: saveForm.deleteEntry,
        }
      }
    >
      <FormTextField
        control={control}
        name="task"
        label={t('maintenance.task')}
        placeholder={t('maintenance.taskPlaceholder')}
      />
      <CalendarDateField
        label={t('maintenance.doneOn')}
        value={doneOn.field.value}
        error={doneOn.fieldState.error?.message}
        onChange={doneOn.field.onChange}
      />
      <Row gap="md" align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="engineHours"
          label={t('boat.engineHours')}
          unit={t('time.hourUnit')}
        />
        <FormNumberField
          fill
          control={control}
          name="cost"
          label={t('maintenance.cost')}
          unit={t('units.currency')}
        />
      </Row>
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('maintenance.notesPlaceholder')}
        multiline
      />
      <SectionHeader isProminent title={t('maintenance.nextDue')} />
      <CalendarDateField
        isOptional
        label={t('maintenance.dueDate')}
        hint={t('maintenance.dueDateHint')}
        value={nextDueOn.field.value}
        error={nextDueOn.fieldState.error?.message}
        onChange={nextDueOn.field.onChange}
      />
      <FormNumberField
        control={control}
        name="intervalHours"
        label={t('maintenance.interval')}
        hint={t('maintenance.intervalHint')}
        unit={t('time.hourUnit')}
      />
    </FormScreen>
  );
}
