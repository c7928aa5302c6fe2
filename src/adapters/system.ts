import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking, Platform } from 'react-native';

import type { SystemService } from '../services/system';

export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();

  return {
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
    keepScreenAwake() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    captureBackButton(onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    async openLocationSettings() {
      // iOS has no public link to the Location Services switch.
      if (Platform.OS === 'ios') await Linking.openSettings();
      else await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
