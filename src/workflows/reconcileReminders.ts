import type { Runtime } from './runtime';
import { FAVOURITES_KEY } from '../db/queryKeys';
import { WATCHDOG_NOTIFICATION_COUNT } from '../features/anchor/watchdog';
import { invalidateQueries } from '../features/errors/createQueryClient';
import { runWithBanner } from '../features/errors/failureStore';
import {
  listMaintenanceNotifications,
  MAINTENANCE_NOTIFICATION_PREFIX,
} from '../features/maintenance/maintenanceNotifications';
import {
  listOpenTasks,
  type OpenTask,
  updateMaintenanceEntry,
} from '../features/maintenance/maintenanceRepository';
import { findStationTides } from '../features/tides/data/tideRepository';
import {
  listReminders,
  type TideReminder,
  updateReminder,
} from '../features/tides/reminders/reminderRepository';
import {
  getNotificationStationId,
  listTideNotifications,
} from '../features/tides/reminders/tideNotifications';
import { t } from '../i18n/translate';
import { toCalendarDate } from '../lib/calendarDate';
import { SECOND_MS } from '../lib/time';
import type { NotificationService, ScheduledNotification } from '../services/notifications';

const IOS_MAX_PENDING_COUNT = 64;
/** The watchdog's series, the alarm and the battery warning. */
const ANCHOR_NOTIFICATION_COUNT = WATCHDOG_NOTIFICATION_COUNT + 2;
const MAX_REMINDER_COUNT = IOS_MAX_PENDING_COUNT - ANCHOR_NOTIFICATION_COUNT;
/** Taken first, because a week of tides would otherwise displace dates that are months away. */
const MAX_MAINTENANCE_COUNT = 15;
/** iOS rejects, and Android discards, a notification whose time has passed when it arrives. */
const MIN_LEAD_MS = 5 * SECOND_MS;

interface TidePlan {
  reminder: TideReminder;
  notifications: ScheduledNotification[];
}

function isReminderId(id: string): boolean {
  return getNotificationStationId(id) !== null || id.startsWith(MAINTENANCE_NOTIFICATION_PREFIX);
}

/** Returns the earliest `maxCount` notifications with distinct IDs. */
function selectEarliest(
  notifications: ScheduledNotification[],
  maxCount: number,
): ScheduledNotification[] {
  const notificationsById = new Map(
    notifications.map((notification) => [notification.id, notification]),
  );
  return [...notificationsById.values()]
    .sort((a, b) => a.triggerAtMs - b.triggerAtMs)
    .slice(0, maxCount);
}

function planTideReminders(
  { database, settings }: Runtime,
  isGranted: boolean,
): Promise<TidePlan[]> {
  return database.read(async (session) => {
    const plans: TidePlan[] = [];
    for (const reminder of await listReminders(session)) {
      const tides =
        isGranted && reminder.isEnabled && (await findStationTides(session, reminder.stationId));
      plans.push({
        reminder,
        notifications: tides
          ? listTideNotifications(reminder, tides, settings.getState().lengthUnit, Date.now())
          : [],
      });
    }
    return plans;
  });
}

/** Pending notifications are scheduled again too: Android drops their alarms on a force stop. */
async function syncNotifications(
  service: NotificationService,
  expectedNotifications: ScheduledNotification[],
): Promise<void> {
  const expectedIds = expectedNotifications.map(({ id }) => id);
  for (const id of await service.listPendingIds()) {
    if (isReminderId(id) && !expectedIds.includes(id)) await service.cancel(id);
  }
  // One that is due is neither cancelled nor scheduled again, because Android can deliver it late.
  for (const notification of expectedNotifications) {
    if (notification.triggerAtMs >= Date.now() + MIN_LEAD_MS) await service.schedule(notification);
  }
}

async function recordTidePlans(
  { database, failures }: Runtime,
  plans: TidePlan[],
  expectedIds: string[],
  isGranted: boolean,
): Promise<void> {
  for (const { reminder, notifications } of plans) {
    const notificationIds = notifications
      .map(({ id }) => id)
      .filter((id) => expectedIds.includes(id));
    if (reminder.isEnabled && !isGranted) {
      await database.write((session) =>
        updateReminder(session, reminder.id, { notificationIds, isEnabled: false }),
      );
      const title = t('reminders.turnedOff');
      failures.getState().addFailure({ id: title, title, reason: t('notifications.deniedReason') });
    } else if (notificationIds.join() !== reminder.notificationIds.join()) {
      await database.write((session) => updateReminder(session, reminder.id, { notificationIds }));
    }
  }
}

async function recordTaskReminders(
  { database }: Runtime,
  tasks: OpenTask[],
  expectedIds: string[],
): Promise<void> {
  for (const task of tasks) {
    const reminderId =
      expectedIds.find((id) => id === MAINTENANCE_NOTIFICATION_PREFIX + task.id) ?? null;
    if (reminderId === task.reminderId) continue;
    await database.write((session) => updateMaintenanceEntry(session, task.id, { reminderId }));
  }
}

/** Derives the expected reminders from the database and makes the scheduled ones match them. */
export function reconcileReminders(runtime: Runtime): Promise<void> {
  const { services, database, failures, queryClient, enqueueReconciliation } = runtime;
  return runWithBanner(failures, t('reminders.scheduleFailed'), () =>
    enqueueReconciliation(async () => {
      const { isGranted } = await services.notifications.getAccess();
      const tidePlans = await planTideReminders(runtime, isGranted);
      const tasks = await database.read(listOpenTasks);
      const today = toCalendarDate(Date.now());
      const taskNotifications = selectEarliest(
        isGranted ? tasks.flatMap((task) => listMaintenanceNotifications(task, today)) : [],
        MAX_MAINTENANCE_COUNT,
      );
      const tideNotifications = selectEarliest(
        tidePlans.flatMap((plan) => plan.notifications),
        MAX_REMINDER_COUNT - taskNotifications.length,
      );
      const notifications = [...taskNotifications, ...tideNotifications];

      await syncNotifications(services.notifications, notifications);
      const expectedIds = notifications.map(({ id }) => id);
      await recordTidePlans(runtime, tidePlans, expectedIds, isGranted);
      await recordTaskReminders(runtime, tasks, expectedIds);
      invalidateQueries(queryClient, [FAVOURITES_KEY]);
    }),
  );
}
