import { reconcileReminders } from './reconcileReminders';
import { refreshOutdatedStations } from './refreshTides';
import type { Runtime } from './runtime';
import { FAVOURITES_KEY } from '../db/queryKeys';
import { DEVICE_KEY } from '../features/device/useDeviceQuery';
import { saveReminder, type TideReminder } from '../features/tides/reminders/reminderRepository';
import { t } from '../i18n/translate';

export const SAVE_REMINDER_META = {
  failureTitle: t('reminders.saveFailed'),
  invalidates: [FAVOURITES_KEY, DEVICE_KEY],
};

/** Asks for notification permission, and saves the reminder switched off when it is denied. */
export async function saveTideReminder(runtime: Runtime, reminder: TideReminder): Promise<void> {
  const isEnabled =
    reminder.isEnabled && (await runtime.services.notifications.requestPermission());
  await runtime.database.write((session) => saveReminder(session, { ...reminder, isEnabled }));
  await reconcileReminders(runtime);
  void refreshOutdatedStations(runtime, [reminder.stationId]);
}
