import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAlarmService } from './alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;

beforeEach(() => {
  player = { play: jest.fn(), pause: jest.fn(), playing: false };
  createAudioPlayer.mockReturnValue(player);
});

it('loops in silent mode and in the background', async () => {
  await createAlarmService().startSound();

  expect(player.loop).toBe(true);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('stays silent when stopped while it is starting', async () => {
  const alarm = createAlarmService();

  const start = alarm.startSound();
  alarm.stopSound();
  await start;

  expect(player.play).not.toHaveBeenCalled();
});
