import { describeDue } from '../../features/maintenance/dueRules';
import type { MaintenanceEntry } from '../../features/maintenance/maintenanceRepository';
import { useCreateMaintenanceDraft } from '../../features/maintenance/useMaintenance';
import { t } from '../../i18n/translate';
import type { Action } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmDialog';
import { useStackNavigation } from '../routes';

interface MaintenanceActions {
  logAction: Action;
  editEntry: (entry: MaintenanceEntry) => void;
  /** Offers to log the task as done or to edit its entry. */
  openDueTask: (entry: MaintenanceEntry) => void;
}

export function useMaintenanceActions(): MaintenanceActions {
  const navigation = useStackNavigation();
  const createDraft = useCreateMaintenanceDraft();
  const confirm = useConfirm();

  function editEntry(entry: MaintenanceEntry): void {
    navigation.navigate('MaintenanceForm', { entry, isNew: false });
  }

  return {
    logAction: {
      label: t('maintenance.log'),
      onPress: () => navigation.navigate('MaintenanceForm', createDraft()),
    },
    editEntry,
    openDueTask: (entry) =>
      confirm({
        title: entry.task,
        message: describeDue(entry),
        action: {
          label: t('maintenance.logAsDone'),
          onPress: () => navigation.navigate('MaintenanceForm', createDraft(entry)),
        },
        alternativeAction: { label: t('maintenance.edit'), onPress: () => editEntry(entry) },
      }),
  };
}
