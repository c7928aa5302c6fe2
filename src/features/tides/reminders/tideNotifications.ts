import { formatTideHeight } from '../../../i18n/formatQuantity';
import { formatDuration, formatTime, formatZoneName } from '../../../i18n/formatTime';
import { t } from '../../../i18n/translate';
import { MINUTE_MS } from '../../../lib/time';
import type { LengthUnit } from '../../../lib/units';
import type { ScheduledNotification } from '../../../services/notifications';
import { getStationTitle } from '../stationName';
import type { StationTides } from '../tideTypes';
import type { TideReminder } from './reminderRepository';

/** Returns the station ID in the ID of a tide notification, or null for any other notification. */
export function getNotificationStationId(notificationId: string): string | null {
  return /^tide:([^:]+):/.exec(notificationId)?.[1] ?? null;
}

/**
 * Returns a notification for each cached event after `nowMs` that `reminder` applies to. Two
 * reminders that would announce one event at the same time produce the same ID.
 */
export function listTideNotifications(
  { eventType, leadMin }: TideReminder,
  { station, events }: StationTides,
  lengthUnit: LengthUnit,
  nowMs: number,
): ScheduledNotification[] {
  return events
    .filter(({ kind, timeMs }) => timeMs > nowMs && (eventType === 'any' || eventType === kind))
    .map(({ kind, timeMs, heightM }) => ({
      id: `tide:${station.id}:${timeMs}:${leadMin}`,
      channel: 'reminder',
      triggerAtMs: timeMs - leadMin * MINUTE_MS,
      title: t(leadMin === 0 ? 'reminders.titleNow' : 'reminders.titleAhead', {
        event: t(`reminders.events.${kind}`),
        lead: formatDuration(leadMin * 60).text,
      }),
      body: t('reminders.body', {
        station: getStationTitle(station),
        height: formatTideHeight(heightM, lengthUnit).text,
        time: `${formatTime(timeMs, station.timeZone).text} ${formatZoneName(timeMs, station.timeZone) ?? ''}`.trim(),
      }),
    }));
}
