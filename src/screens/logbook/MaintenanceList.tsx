import type { ReactElement } from 'react';

import { SearchableList } from './SearchableList';
import { MaintenanceRow } from '../../features/maintenance/MaintenanceRow';
import { useDueTasks, useMaintenanceList } from '../../features/maintenance/useMaintenance';
import { t } from '../../i18n/translate';
import { useMaintenanceActions } from '../boat/useMaintenanceActions';

export function MaintenanceList(): ReactElement {
  const { logAction, editEntry, openDueTask } = useMaintenanceActions();
  const dueTasks = useDueTasks();
  return (
    <SearchableList
      list={useMaintenanceList()}
      searchLabel={t('maintenance.search')}
      renderRow={(entry) => {
        const due = dueTasks.find(({ id }) => id === entry.id);
        return (
          <MaintenanceRow
            entry={entry}
            due={due}
            onPress={() => (due ? openDueTask : editEntry)(entry)}
          />
        );
      }}
      emptyState={{
        icon: 'wrench',
        title: t('maintenance.emptyTitle'),
        message: t('maintenance.emptyMessage'),
        action: logAction,
      }}
    />
  );
}
