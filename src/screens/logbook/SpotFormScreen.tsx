import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { getPositionInputProps } from '../../features/location/positionInput';
import { CATEGORY_STYLES, SPOT_CATEGORIES } from '../../features/spots/spotCategories';
import { useSpotForm } from '../../features/spots/useSpotForm';
import { useDeleteSpot } from '../../features/spots/useSpots';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/coordinates';
import { Button } from '../../ui/Button';
import { ChoiceChip } from '../../ui/ChoiceChip';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Layout';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

export function SpotFormScreen({ navigation, route }: StackScreenProps<'SpotForm'>): ReactElement {
  const { draft } = route.params;
  const saveForm = useSpotForm(draft);
  const { control, setValue } = saveForm.form;
  const deleteSpot = useDeleteSpot(saveForm.closeForm);
  const savedSpot = !draft.isNew && draft.position && { ...draft, ...draft.position };

  return (
    <FormScreen
      title={t(draft.isNew ? 'spots.add' : 'spots.edit')}
      saveLabel={t('spots.save')}
      saveForm={saveForm}
      deletion={
        !draft.isNew && {
          label: t('spots.delete'),
          recordName: draft.name,
          message: t('spots.deleteMessage'),
          onConfirm: () => deleteSpot(draft.id),
        }
      }
    >
      <FormTextField control={control} name="name" label={t('common.name')} selectTextOnFocus />
      <Field label={t('common.category')}>
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <Row role="radiogroup" gap="sm" wrap>
              {SPOT_CATEGORIES.map((category) => (
                <ChoiceChip
                  key={category}
                  label={t(`spots.categories.${category}`)}
                  icon={CATEGORY_STYLES[category].icon}
                  isSelected={field.value === category}
                  onPress={() => field.onChange(category)}
                />
              ))}
            </Row>
          )}
        />
      </Field>
      <FormTextField
        control={control}
        name="position"
        {...getPositionInputProps((position) =>
          setValue('position', formatPosition(position), {
            shouldDirty: true,
            shouldValidate: true,
          }),
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
      />
      {savedSpot && (
        <Button
          variant="tonal"
          icon="map-outline"
          label={t('spots.showOnMap')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { spot: savedSpot } })}
        />
      )}
    </FormScreen>
  );
}
