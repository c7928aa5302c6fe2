import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking, Platform } from 'react-native';

import type { SystemService } from '../services/system';

/** iOS has a public link only to the app's own page. */
async function openSettingsPage(androidAction: ActivityAction): Promise<void> {
  if (Platform.OS === 'ios') await Linking.openSettings();
  else await startActivityAsync(androidAction);
}

export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: nativeApplicationVersion ?? '',
    uses24HourClock: getCalendars()[0].uses24hourClock === true,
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
    openLocationSettings: () => openSettingsPage(ActivityAction.LOCATION_SOURCE_SETTINGS),
    openStorageSettings: () => openSettingsPage(ActivityAction.INTERNAL_STORAGE_SETTINGS),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
