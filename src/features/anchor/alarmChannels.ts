import type { AlarmMessage } from './anchorText';
import { t } from '../../i18n/translate';
import { createSerialQueue } from '../../lib/serialQueue';
import { SECOND_MS } from '../../lib/time';
import type { Services } from '../../services/services';
import { type FailureStore, runWithBanner } from '../errors/failureStore';

export const ANCHOR_NOTIFICATION_PREFIX = 'anchor:';
const NOTIFICATION_ID = `${ANCHOR_NOTIFICATION_PREFIX}alarm`;
const REPEAT_INTERVAL_MS = 10 * SECOND_MS;

/** Raises the alarm with a message, or ends it with null. Call it on every fix and timer tick. */
type SetAlarm = (message: AlarmMessage | null) => Promise<void>;

interface Channel {
  failureTitle: string;
  /** A sounding channel is started again this often, which also recovers it from interruptions. */
  repeatIntervalMs: number;
  startChannel: (message: AlarmMessage) => void | Promise<void>;
  stopChannel: () => void | Promise<void>;
}

function createChannelController(
  failures: FailureStore,
  { failureTitle, repeatIntervalMs, startChannel, stopChannel }: Channel,
): SetAlarm {
  const enqueueTask = createSerialQueue();
  let startedAtMs: number | null = null;

  async function applyMessage(message: AlarmMessage | null): Promise<void> {
    if (message === null) {
      if (startedAtMs !== null) await stopChannel();
      startedAtMs = null;
    } else if (startedAtMs === null || Math.abs(Date.now() - startedAtMs) >= repeatIntervalMs) {
      await startChannel(message);
      startedAtMs = Date.now();
    }
  }

  return (message) =>
    runWithBanner(failures, failureTitle, () => enqueueTask(() => applyMessage(message)));
}

/** The channels are independent: one that fails or hangs does not delay the others. */
export function createAlarmChannels(
  { alarm, notifications }: Services,
  failures: FailureStore,
): SetAlarm {
  const channels = [
    createChannelController(failures, {
      failureTitle: t('anchor.failures.notification'),
      repeatIntervalMs: REPEAT_INTERVAL_MS,
      startChannel: (message) =>
        notifications.schedule({
          ...message,
          id: NOTIFICATION_ID,
          channel: 'alarm',
          triggerAtMs: null,
        }),
      stopChannel: () => notifications.cancel(NOTIFICATION_ID),
    }),
    createChannelController(failures, {
      failureTitle: t('anchor.failures.sound'),
      repeatIntervalMs: 0,
      startChannel: () => alarm.startSound(),
      stopChannel: () => alarm.stopSound(),
    }),
    createChannelController(failures, {
      failureTitle: t('anchor.failures.vibration'),
      repeatIntervalMs: REPEAT_INTERVAL_MS,
      startChannel: () => alarm.startVibration(),
      stopChannel: () => alarm.stopVibration(),
    }),
  ];
  return async (message) => {
    await Promise.all(channels.map((setAlarm) => setAlarm(message)));
  };
}
