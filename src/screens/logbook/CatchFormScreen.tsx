import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CameraOverlay } from '../../features/catches/form/CameraOverlay';
import { ContextRows } from '../../features/catches/form/ContextRows';
import { PhotoField } from '../../features/catches/form/PhotoField';
import { SpeciesField } from '../../features/catches/form/SpeciesField';
import { storePhoto } from '../../features/catches/photoFiles';
import { DEVICE_KEY } from '../../features/device/useDeviceQuery';
import { useSetting } from '../../features/settings/settingsStore';
import { t } from '../../i18n/translate';
import { UNIT_FAMILIES } from '../../lib/units';
import { useServices } from '../../services/services';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { FormNumberField } from '../../ui/FormNumberField';
import { FormTextField } from '../../ui/FormTextField';
import { Row, Underlay } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Toggle } from '../../ui/Toggle';
import { useCatchForm } from '../../workflows/catches/useCatchForm';
import { useContextEditor } from '../../workflows/catches/useContextEditor';
import { FormScreen } from '../layout/FormScreen';
import type { StackScreenProps } from '../routes';

const PHOTO_META = { failureTitle: t('catches.photo.addFailed') };

export function CatchFormScreen({
  navigation,
  route,
}: StackScreenProps<'CatchForm'>): ReactElement {
  const { draft, isRestored = false } = route.params;
  const services = useServices();
  const units = UNIT_FAMILIES[useSetting('lengthUnit')];
  const catchForm = useCatchForm(draft, isRestored);
  const contextEditor = useContextEditor(catchForm, draft);
  const { form, setPhoto } = catchForm;
  const { control } = form;
  const photoPath = useWatch({ control, name: 'photoPath' });
  const released = useController({ control, name: 'isReleased' }).field;
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const { mutate: addPhoto, isPending: isAddingPhoto } = useMutation({
    mutationFn: (uri: string) => storePhoto(services, uri),
    meta: PHOTO_META,
    onSuccess: (path) => setPhoto(path),
  });
  const { mutate: pickPhoto } = useMutation({
    mutationFn: (getPhotoUri: () => Promise<string | null>) => getPhotoUri(),
    meta: PHOTO_META,
    onSuccess(uri) {
      if (uri !== null) addPhoto(uri);
    },
  });
  const { mutate: openCamera } = useMutation({
    mutationFn: () => services.photos.requestCameraPermission(),
    meta: { ...PHOTO_META, invalidates: [DEVICE_KEY] },
    onSuccess: () => setIsCameraOpen(true),
  });
  useEffect(() => {
    if (isRestored) pickPhoto(services.photos.takePendingPick);
  }, [isRestored, pickPhoto, services]);

  return (
    <>
      <Underlay isCovered={isCameraOpen}>
        <FormScreen
          title={t(draft.isNew ? 'catches.add' : 'catches.edit')}
          saveLabel={t('catches.save')}
          saveForm={{ ...catchForm, isSaving: catchForm.isSaving || isAddingPhoto }}
        >
          {isRestored && <Banner tone="primary" icon="history" title={t('catches.restored')} />}
          {draft.fields.isDemo && (
            <Banner
              tone="accent"
              icon="flask-outline"
              title={t('catches.demoTitle')}
              message={t('catches.demoMessage')}
            />
          )}
          <PhotoField
            photoPath={photoPath}
            isBusy={isAddingPhoto}
            onOpenCamera={openCamera}
            onOpenLibrary={() => pickPhoto(services.photos.pickPhoto)}
            onRemove={() => setPhoto(null)}
          />
          <SpeciesField
            form={form}
            onShowKnownSpecies={() => navigation.navigate('KnownSpecies')}
          />
          <Row gap="md" align="flex-start">
            <FormNumberField
              fill
              control={control}
              name="lengthText"
              label={t('catches.length')}
              unit={t(`units.symbols.${units.fishLength}`)}
            />
            <FormNumberField
              fill
              control={control}
              name="weightText"
              label={t('catches.weight')}
              unit={t(`units.symbols.${units.weight}`)}
            />
          </Row>
          <ListCard>
            <ListRow
              title={t('catches.released')}
              control={
                <Toggle
                  label={t('catches.released')}
                  isOn={released.value}
                  onChange={released.onChange}
                />
              }
            />
          </ListCard>
          <ContextRows form={form} editor={contextEditor} />
          <FormTextField
            control={control}
            name="notes"
            label={t('common.notes')}
            placeholder={t('catches.notesPlaceholder')}
            multiline
          />
        </FormScreen>
      </Underlay>
      {isCameraOpen && (
        <CameraOverlay
          onPhoto={(uri) => {
            setIsCameraOpen(false);
            addPhoto(uri);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
