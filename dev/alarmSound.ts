import { Asset } from 'expo-asset';

const audio = new Audio(
  Asset.fromModule(require('../assets/sounds/anchor_alarm.wav') as number).uri,
);
audio.loop = true;
document.body.append(audio);

export function setAlarmAudible(isAudible: boolean): void {
  // A browser refuses to play before the first click; the app asks again every second.
  if (isAudible) void Promise.allSettled([audio.play()]);
  else audio.pause();
}
