import { useCreateSpotDraft } from '../../features/spots/spotDraft';
import { t } from '../../i18n/translate';
import type { Action } from '../../ui/Button';
import { useStackNavigation } from '../routes';

/** Opens an empty spot form. A typed position belongs to no trip, not even the sample trip. */
export function useAddSpot(): Action {
  const navigation = useStackNavigation();
  const createSpotDraft = useCreateSpotDraft();
  return {
    label: t('spots.add'),
    onPress: () =>
      navigation.navigate('SpotForm', {
        draft: { ...createSpotDraft(null), name: '', tripId: null, isDemo: false },
      }),
  };
}
