import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import type { AlarmService } from '../services/alarm';

const VIBRATION_PATTERN_MS = [0, 800, 400];

export function createAlarmService(): AlarmService {
  let player: AudioPlayer | undefined;
  let isSoundRequested = false;

  return {
    async startSound() {
      isSoundRequested = true;
      if (player?.playing) return;
      // iOS refuses to activate a non-mixing audio session in the background.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      });
      player ??= createAudioPlayer(require('../../assets/sounds/anchor_alarm.wav') as number);
      player.loop = true;
      if (isSoundRequested) player.play();
    },
    stopSound() {
      isSoundRequested = false;
      player?.pause();
    },
    startVibration: () => Vibration.vibrate(VIBRATION_PATTERN_MS, true),
    stopVibration: () => Vibration.cancel(),
  };
}
