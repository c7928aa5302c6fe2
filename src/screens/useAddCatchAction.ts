import { useStackNavigation } from './routes';
import type { Trip } from '../features/trips/tripRepository';
import { t } from '../i18n/translate';
import type { Action } from '../ui/Button';
import { useAddCatch } from '../workflows/catches/useAddCatch';

export function useAddCatchAction(endedTrip?: Trip): Action {
  const navigation = useStackNavigation();
  const addCatch = useAddCatch((draft) => navigation.navigate('CatchForm', { draft }));
  return { label: t('catches.add'), onPress: () => addCatch(endedTrip) };
}
