import type { ReactElement } from 'react';

import { toSpotDraft } from '../../features/spots/spotDraft';
import { SpotRow } from '../../features/spots/SpotRow';
import { useSpotList } from '../../features/spots/useSpots';
import { t } from '../../i18n/translate';
import { useStackNavigation } from '../routes';
import { SearchableList } from './SearchableList';
import { useAddSpot } from './useAddSpot';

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
