import type { ReactElement } from 'react';

import { useBoatForm } from '../../features/boat/useBoat';
import { useSetting } from '../../features/settings/settingsStore';
import { t } from '../../i18n/translate';
import { UNIT_FAMILIES } from '../../lib/units';
import { FormNumberField } from '../../ui/FormNumberField';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Layout';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

export function BoatFormScreen({ route }: StackScreenProps<'BoatForm'>): ReactElement {
  const saveForm = useBoatForm(route.params.boat);
  const { control } = saveForm.form;
  const lengthUnit = useSetting('lengthUnit');
  return (
    <FormScreen title={t('boat.profile')} saveLabel={t('boat.save')} saveForm={saveForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="type"
        label={t('boat.type')}
        placeholder={t('boat.typePlaceholder')}
      />
      <Row gap="md" align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="lengthM"
          label={t('boat.length')}
          unit={t(`units.symbols.${lengthUnit}`)}
        />
        <FormNumberField
          fill
          control={control}
          name="fuelCapacityL"
          label={t('boat.fuelCapacity')}
          unit={t(`units.symbols.${UNIT_FAMILIES[lengthUnit].volume}`)}
        />
      </Row>
      <FormTextField
        control={control}
        name="engine"
        label={t('boat.engine')}
        placeholder={t('common.optional')}
      />
      <FormNumberField
        control={control}
        name="engineHours"
        label={t('boat.engineHours')}
        unit={t('time.hourUnit')}
        hint={t('boat.engineHoursHint')}
      />
      <FormTextField
        control={control}
        name="hullId"
        label={t('boat.hullId')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormScreen>
  );
}
