import type { OpenTask } from './maintenanceRepository';
import { t } from '../../i18n/translate';
import { fromCalendarDate } from '../../lib/calendarDate';
import type { ScheduledNotification } from '../../services/notifications';

export const MAINTENANCE_NOTIFICATION_PREFIX = 'maintenance:';
const REMINDER_HOUR = 9;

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
