import type { MaintenanceEntry, OpenTask } from './maintenanceRepository';
import { formatEngineHours } from '../../i18n/formatQuantity';
import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { countDaysBetween, fromCalendarDate } from '../../lib/calendarDate';

const UPCOMING_DAY_COUNT = 30;
const UPCOMING_HOURS = 10;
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
