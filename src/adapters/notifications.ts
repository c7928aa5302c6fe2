import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../i18n/translate';
import type { LocalNotification, NotificationService } from '../services/notifications';

const ALARM_SOUND = 'anchor_alarm.wav';
const EXACT_ALARM_ANDROID_VERSION = 31;

// Android freezes a channel's settings when it is created: change the ID to change them.
const CHANNELS: Record<
  LocalNotification['channel'],
  { id: string; settings: Notifications.NotificationChannelInput }
> = {
  reminder: {
    id: 'reminders-v1',
    settings: {
      name: t('notifications.reminderChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    },
  },
  alarm: {
    id: 'anchor-alarm-v1',
    settings: {
      name: t('notifications.alarmChannel'),
      importance: Notifications.AndroidImportance.MAX,
      sound: ALARM_SOUND,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: [0, 800, 400, 800, 400, 800],
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    },
  },
};

async function ensureChannel(channel: LocalNotification['channel']): Promise<string> {
  const { id, settings } = CHANNELS[channel];
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(id, settings);
  return id;
}

async function isAlarmChannelMuted(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS.alarm.id);
  if (!channel) return false;
  return channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null;
}

async function scheduleNotification({
  id,
  channel,
  title,
  body,
  triggerAtMs,
}: LocalNotification): Promise<void> {
  const channelId = await ensureChannel(channel);
  const isAlarm = channel === 'alarm';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: isAlarm ? ALARM_SOUND : true,
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    },
    // A null trigger would use Android's fallback channel.
    trigger:
      triggerAtMs === null
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId },
  });
}

function addTapListener(listener: (id: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getAccess() {
      const { granted, android } = await Notifications.getPermissionsAsync();
      return {
        isGranted: granted,
        // Android's interruption filter is 0 when unknown and 1 when it lets everything through.
        isDoNotDisturbOn: (android?.interruptionFilter ?? 0) > 1,
        isAlarmChannelMuted: await isAlarmChannelMuted(),
      };
    },
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await ensureChannel('reminder');
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    schedule: scheduleNotification,
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    addTapListener,
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_ANDROID_VERSION
        ? openExactAlarmSettings
        : null,
  };
}
