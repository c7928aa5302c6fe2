import type { ReactElement } from 'react';

import { useMaintenanceActions } from './useMaintenanceActions';
import { t } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { StackScreen } from '../layout/Screen';
import { MaintenanceList } from '../logbook/MaintenanceList';

export function MaintenanceScreen(): ReactElement {
  const { logAction } = useMaintenanceActions();
  return (
    <StackScreen
      title={t('maintenance.title')}
      actions={<IconButton icon="plus" color="primary" {...logAction} />}
    >
      <MaintenanceList />
    </StackScreen>
  );
}
