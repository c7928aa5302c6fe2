import type { ReactElement } from 'react';

import { useMaintenanceActions } from './useMaintenanceActions';
import { MaintenanceRow } from '../../features/maintenance/MaintenanceRow';
import type { DueTask } from '../../features/maintenance/useMaintenance';
import { ListCard } from '../../ui/Card';

export function DueTasksCard({ tasks }: { tasks: DueTask[] }): ReactElement | null {
  const { openDueTask } = useMaintenanceActions();
  if (tasks.length === 0) return null;
  return (
    <ListCard>
      {tasks.map((task) => (
        <MaintenanceRow
          key={task.id}
          showsOnlyDue
          entry={task}
          due={task}
          onPress={() => openDueTask(task)}
        />
      ))}
    </ListCard>
  );
}
