import { ANCHOR_NOTIFICATION_PREFIX } from './alarmChannels';
import { type AnchorWatch, GPS_TIMEOUT_MS, SILENCE_DURATION_MS } from './anchorWatch';
import { t } from '../../i18n/translate';
import { createSerialQueue } from '../../lib/serialQueue';
import { SECOND_MS } from '../../lib/time';
import type { NotificationService } from '../../services/notifications';

const POSTPONE_INTERVAL_MS = 30 * SECOND_MS;
const DELAYS_SEC = [90, 105, 120, 150, 180, 300, 600];
export const WATCHDOG_NOTIFICATION_COUNT = DELAYS_SEC.length;

function getNotificationId(index: number): string {
  return `${ANCHOR_NOTIFICATION_PREFIX}watchdog:${index}`;
}

/** An acknowledged loss of GPS postpones the series until the silence is over. */
function getCountdownStartMs({ fixReceivedAtMs, acknowledgedAtMs }: AnchorWatch): number {
  if (acknowledgedAtMs.gpsLost === null) return fixReceivedAtMs;
  return acknowledgedAtMs.gpsLost + SILENCE_DURATION_MS - GPS_TIMEOUT_MS;
}

/**
 * Keeps a series of alarm notifications scheduled ahead of the last usable fix. The system delivers
 * them without JavaScript, so they sound when the app is killed or gets neither fixes nor timers.
 */
export function createWatchdog(
  notifications: NotificationService,
): (watch: AnchorWatch | null) => Promise<void> {
  const enqueueTask = createSerialQueue();
  let scheduledStartMs = 0;

  async function cancelSeries(): Promise<void> {
    scheduledStartMs = 0;
    await Promise.all(
      DELAYS_SEC.map((_delaySec, index) => notifications.cancel(getNotificationId(index))),
    );
  }

  async function postponeSeries(watch: AnchorWatch): Promise<void> {
    const startMs = getCountdownStartMs(watch);
    if (Math.abs(startMs - scheduledStartMs) < POSTPONE_INTERVAL_MS) return;
    // iOS refuses to schedule without the permission, which the user may be about to grant.
    if (!(await notifications.getAccess()).isGranted) return;
    // After a restart the last fix can be old, and a time in the past cannot be scheduled.
    const baseMs = Math.max(startMs, Date.now() - GPS_TIMEOUT_MS);
    await Promise.all(
      DELAYS_SEC.map((delaySec, index) =>
        notifications.schedule({
          id: getNotificationId(index),
          channel: 'alarm',
          title: t('anchor.watchdogTitle'),
          body: t('anchor.watchdogBody'),
          triggerAtMs: baseMs + delaySec * SECOND_MS,
        }),
      ),
    );
    scheduledStartMs = startMs;
  }

  return (watch) => enqueueTask(() => (watch ? postponeSeries(watch) : cancelSeries()));
}
