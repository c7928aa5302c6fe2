import type { MaintenanceEntry, OpenTask } from './maintenanceRepository';
import { formatEngineHours } from '../../i18n/formatQuantity';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { addDays, countDaysBetween, fromCalendarDate } from '../../lib/calendarDate';
import type { ScheduledNotification } from '../../services/notifications';

export const MAINTENANCE_NOTIFICATION_PREFIX = 'maintenance:';
const UPCOMING_DAY_COUNT = 30;
const UPCOMING_HOURS = 10;
const REMINDER_HOUR = 9;

export interface DueState {
  status: 'overdue' | 'upcoming' | 'later';
  label: string;
}

function getDueHours({ engineHours, intervalHours }: MaintenanceEntry): number | null {
  return engineHours === null || intervalHours === null ? null : engineHours + intervalHours;
}

/** A task is due by its date or by its engine hours, whichever comes first. */
export function getDueState(task: OpenTask, today: string): DueState {
  const dueHours = getDueHours(task);
  const dayCount = task.nextDueOn === null ? Infinity : countDaysBetween(today, task.nextDueOn);
  const hours =
    dueHours === null || task.meterHours === null ? Infinity : dueHours - task.meterHours;
  if (dayCount < 0 || hours < 0) return { status: 'overdue', label: t('maintenance.overdue') };
  if (dayCount === 0 || hours === 0) return { status: 'upcoming', label: t('maintenance.dueNow') };
  if (dayCount <= UPCOMING_DAY_COUNT)
    return { status: 'upcoming', label: t('maintenance.inDays', { count: dayCount }) };
  if (hours <= UPCOMING_HOURS)
    return {
      status: 'upcoming',
      label: t('maintenance.inHours', { hours: formatEngineHours(hours).text }),
    };
  return { status: 'later', label: t('maintenance.scheduled') };
}

/** Due Jun 24, 2027 or at 220 h */
export function describeDue(entry: MaintenanceEntry): string {
  const dueHours = getDueHours(entry);
  const hours = formatEngineHours(dueHours).text;
  if (entry.nextDueOn === null) return t('maintenance.dueAt', { hours });
  const date = formatDate(fromCalendarDate(entry.nextDueOn), 'date');
  return t(dueHours === null ? 'maintenance.dueOn' : 'maintenance.dueOnOrAt', { date, hours });
}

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
    intervalHours,
    nextDueOn: nextDueOn && addDays(entry.doneOn, countDaysBetween(doneOn, nextDueOn)),
  };
}

/** Returns a notification for the morning of the due date, until that day is over. */
export function listMaintenanceNotifications(
  { id, task, nextDueOn }: OpenTask,
  today: string,
): ScheduledNotification[] {
  if (nextDueOn === null || nextDueOn < today) return [];
  return [
    {
      id: MAINTENANCE_NOTIFICATION_PREFIX + id,
      channel: 'reminder',
      title: t('maintenance.notificationTitle'),
      body: task,
      triggerAtMs: fromCalendarDate(nextDueOn, REMINDER_HOUR),
    },
  ];
}
