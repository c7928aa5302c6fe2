import { sort } from 'd3-array';

import { type DueState, getDueState } from './dueRules';
import { createMaintenanceEntry, repeatTask } from './maintenanceEntry';
import {
  getMeterHours,
  listMaintenance,
  listOpenTasks,
  type MaintenanceEntry,
  type OpenTask,
} from './maintenanceRepository';
import { BOAT_KEY } from '../../db/queryKeys';
import { useDatabaseQuery } from '../../db/useDatabaseQuery';
import { type PagedRows, usePagedRows } from '../../db/usePagedRows';
import { fromCalendarDate, toCalendarDate } from '../../lib/calendarDate';
import { useServices } from '../../services/services';
import { useClock } from '../../services/useClock';

const STATUS_ORDER: DueState['status'][] = ['overdue', 'upcoming', 'later'];

export type DueTask = OpenTask & DueState;

export interface MaintenanceDraft {
  entry: MaintenanceEntry;
  isNew: boolean;
  /** The entry whose due state saving this one clears. */
  previousEntryId?: string;
}

export function useMaintenanceList(): PagedRows<MaintenanceEntry> {
  return usePagedRows(BOAT_KEY, listMaintenance, (entry) => fromCalendarDate(entry.doneOn));
}

/** Returns the open tasks, most urgent first. */
export function useDueTasks(): DueTask[] {
  const tasks = useDatabaseQuery([BOAT_KEY, 'openTasks'], listOpenTasks) ?? [];
  const today = useClock(toCalendarDate);
  return sort(
    tasks.map((task) => ({ ...task, ...getDueState(task, today) })),
    (task) => STATUS_ORDER.indexOf(task.status),
    (task) => task.nextDueOn,
  );
}

/** Returns a function that drafts an entry for today, optionally as the repeat of a due task. */
export function useCreateMaintenanceDraft(): (dueTask?: MaintenanceEntry) => MaintenanceDraft {
  const { system } = useServices();
  const engineHours =
    useDatabaseQuery([BOAT_KEY, 'meter'], (session) => getMeterHours(session, false)) ?? null;
  return (dueTask) => {
    const entry = {
      ...createMaintenanceEntry(system.createUuid(), toCalendarDate(Date.now())),
      engineHours,
    };
    return {
      entry: dueTask ? repeatTask(entry, dueTask) : entry,
      isNew: true,
      previousEntryId: dueTask?.id,
    };
  };
}
