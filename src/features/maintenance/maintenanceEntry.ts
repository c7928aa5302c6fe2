import type { MaintenanceEntry } from './maintenanceRepository';
import { addDays, countDaysBetween } from '../../lib/calendarDate';

export function createMaintenanceEntry(id: string, doneOn: string): MaintenanceEntry {
  return {
    id,
    boatId: null,
    task: '',
    doneOn,
    engineHours: null,
    cost: null,
    notes: '',
    nextDueOn: null,
    intervalHours: null,
    isDueCleared: false,
    reminderId: null,
    isDemo: false,
  };
}

/** Fills `entry` with the task and the intervals of `previousEntry`. */
export function repeatTask(
  entry: MaintenanceEntry,
  previousEntry: MaintenanceEntry,
): MaintenanceEntry {
  const { task, doneOn, nextDueOn, intervalHours } = previousEntry;
  return {
    ...entry,
    task,
    // An interval in hours needs a reading to count from.
    intervalHours: entry.engineHours === null ? null : intervalHours,
    nextDueOn: nextDueOn && addDays(entry.doneOn, countDaysBetween(doneOn, nextDueOn)),
  };
}
