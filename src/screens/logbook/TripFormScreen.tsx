import type { ReactElement } from 'react';
import { z } from 'zod';

import { useDatabase } from '../../db/database';
import { TRIPS_KEY } from '../../db/queryKeys';
import { optionalNameSchema } from '../../features/forms/fieldSchemas';
import { useSaveForm } from '../../features/forms/useSaveForm';
import { updateTripText } from '../../features/trips/tripRepository';
import { getDefaultTripName } from '../../features/trips/tripText';
import { t } from '../../i18n/translate';
import { FormTextField } from '../../ui/FormTextField';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

export function TripFormScreen({ route }: StackScreenProps<'TripForm'>): ReactElement {
  const { tripId, name, startedAtMs } = route.params;
  const database = useDatabase();
  const defaultName = getDefaultTripName(startedAtMs);
  const saveForm = useSaveForm({
    schema: z.object({ name: optionalNameSchema.transform((text) => text || defaultName) }),
    defaultValues: { name },
    saveValues: (changes) => database.write((session) => updateTripText(session, tripId, changes)),
    successMessage: t('trips.saved'),
    failureTitle: t('trips.saveFailed'),
    invalidates: [TRIPS_KEY],
  });

  return (
    <FormScreen title={t('trips.edit')} saveLabel={t('trips.save')} saveForm={saveForm}>
      <FormTextField
        control={saveForm.form.control}
        name="name"
        label={t('common.name')}
        hint={t('trips.nameHint', { name: defaultName })}
        placeholder={defaultName}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={saveForm.submitForm}
      />
    </FormScreen>
  );
}
