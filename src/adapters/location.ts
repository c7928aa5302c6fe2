import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { t } from '../i18n/translate';
import type { FixHandler, LocationFix, LocationService } from '../services/location';

const TASK_NAME = 'wakeline-location';

const WATCHER_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 2000,
  // Otherwise Android demands Google Location Accuracy, and gives no fixes if the user declines.
  mayShowUserSettingsDialog: false,
};

// Constant, because Android rejects a reconfiguration from the background.
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCHER_OPTIONS,
  activityType: Location.ActivityType.OtherNavigation,
  // The native default is true, which stops the fixes of a boat at rest.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: t('location.serviceTitle'),
    notificationBody: t('location.serviceBody'),
    killServiceOnDestroy: false,
  },
};

/** An unknown speed or heading is negative on iOS and 0 on Android. */
function toKnownValue(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return Platform.OS === 'android' && value === 0 ? null : value;
}

function toFixes(locations: Location.LocationObject[]): LocationFix[] {
  return locations.flatMap(({ timestamp, coords }) => {
    if (coords.accuracy === null || coords.accuracy <= 0) return [];
    return {
      timestampMs: Math.round(timestamp),
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      speedMs: toKnownValue(coords.speed),
      headingDeg: toKnownValue(coords.heading),
    };
  });
}

export function defineLocationTask(onFixes: FixHandler): void {
  // iOS reports transient errors as events without locations. Fix age reveals a lasting failure.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
    onFixes(toFixes(data?.locations ?? [])),
  );
}

export const location: LocationService = {
  async getAccess() {
    const { status, android, ios } = await Location.getForegroundPermissionsAsync();
    return {
      permission: status,
      isPrecise: android?.accuracy === 'fine' || ios?.accuracy === 'full',
      isBackgroundGranted: (await Location.getBackgroundPermissionsAsync()).granted,
      areServicesEnabled: await Location.hasServicesEnabledAsync(),
    };
  },
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async startWatcher(onFixes) {
    const subscription = await Location.watchPositionAsync(WATCHER_OPTIONS, (position) =>
      onFixes(toFixes([position])),
    );
    return () => subscription.remove();
  },
  startTask: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),
  async stopTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
