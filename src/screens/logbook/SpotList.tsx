import type { ReactElement } from 'react';

import { SpotRow } from '../../features/spots/SpotRow';
import { toSpotDraft, useCreateSpotDraft } from '../../features/spots/useMarkSpot';
import { useSpotList } from '../../features/spots/useSpots';
import { t } from '../../i18n/translate';
import type { Action } from '../../ui/Button';
import { useStackNavigation } from '../routes';
import { SearchableList } from './SearchableList';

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

export function SpotList(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <SearchableList
      list={useSpotList()}
      searchLabel={t('spots.search')}
      renderRow={(spot) => (
        <SpotRow
          spot={spot}
          onPress={() => navigation.navigate('SpotForm', { draft: toSpotDraft(spot) })}
        />
      )}
      emptyState={{
        icon: 'map-marker-star',
        title: t('spots.emptyTitle'),
        message: t('spots.emptyMessage'),
        action: useAddSpot(),
      }}
    />
  );
}
