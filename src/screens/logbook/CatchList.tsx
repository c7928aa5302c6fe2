import type { ReactElement } from 'react';

import { useCatchList } from '../../features/catches/useCatches';
import { CatchRow } from '../../features/catches/views/CatchRow';
import { useLocationUpdates } from '../../features/location/useLocation';
import { t } from '../../i18n/translate';
import { useStackNavigation } from '../routes';
import { useAddCatchAction } from '../useAddCatchAction';
import { SearchableList } from './SearchableList';

export function CatchList(): ReactElement {
  // Add catch needs a fix at the moment of the tap.
  useLocationUpdates();
  const navigation = useStackNavigation();
  return (
    <SearchableList
      list={useCatchList()}
      searchLabel={t('catches.search')}
      renderRow={(record) => (
        <CatchRow
          record={record}
          onPress={() => navigation.navigate('CatchDetail', { catchId: record.id })}
        />
      )}
      emptyState={{
        icon: 'fish',
        tone: 'accent',
        title: t('catches.emptyTitle'),
        message: t('catches.emptyMessage'),
        action: useAddCatchAction(),
      }}
    />
  );
}
