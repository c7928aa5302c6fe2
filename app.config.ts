import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palettes from './src/theme/palettes.json';

const APP_ID = 'app.wakeline';
const BRAND_COLOR = palettes.light.heroStart;
const CAMERA_TEXT = 'Wakeline uses the camera to photograph your catch. Photos stay on this phone.';
const BACKGROUND_LOCATION_TEXT =
  'Wakeline records your trip and watches your anchor while the screen is off. Your position stays on this phone.';

const config: ExpoConfig = {
  name: 'Wakeline',
  slug: 'wakeline',
  scheme: 'wakeline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // Local networking is for the development server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // modules/backup-exclusion excludes the database in the same way.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // expo-task-manager delivers fixes through persisted jobs, which require this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it Android delays scheduled notifications by up to an hour.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    './plugins/withOfflineMapStyle',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-status-bar',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_TEXT,
        microphonePermission: false,
        photosPermission: 'Wakeline adds the photo you choose to your catch.',
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wakeline uses your position to draw your route and mark your spots. It stays on this phone.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icons/notification.png',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: palettes.light.primary,
        sounds: ['./assets/sounds/anchor_alarm.wav'],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
