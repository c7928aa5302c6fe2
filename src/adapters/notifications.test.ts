import * as Notifications from 'expo-notifications';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidAudioUsage: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { identifier: 'tide:1:2:3' } } }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const service = createNotificationService();

it('sends an immediate alarm on the alarm channel, with the alarm sound', async () => {
  await service.schedule({ id: 'a', channel: 'alarm', title: 'T', body: 'B', triggerAtMs: null });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'a',
    content: {
      title: 'T',
      body: 'B',
      sound: 'anchor_alarm.wav',
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: 'anchor-alarm-v1' },
  });
});

it('schedules a reminder for an instant', async () => {
  await service.schedule({
    id: 'r',
    channel: 'reminder',
    title: 'T',
    body: 'B',
    triggerAtMs: 5000,
  });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: 5000,
    channelId: 'reminders-v1',
  });
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();

  service.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith('tide:1:2:3');
});
