import type { PreviewServices } from '../createPreviewServices';

export const DEFAULT_CONDITIONS = {
  hasGpsSignal: true,
  areLocationServicesOn: true,
  isLocationGranted: true,
  isLocationPrecise: true,
  isBackgroundLocationGranted: true,
  areNotificationsGranted: true,
  isCameraGranted: true,
  isStorageLow: false,
  isBatteryLow: false,
  isBatteryOptimized: false,
  isAirplaneModeOn: false,
  areWritesFailing: false,
};

/** The switches of the simulated phone. */
export type Conditions = typeof DEFAULT_CONDITIONS;

export const CONDITION_LABELS: Record<keyof Conditions, string> = {
  hasGpsSignal: 'GPS signal',
  areLocationServicesOn: 'Location services',
  isLocationGranted: 'Location permission',
  isLocationPrecise: 'Precise location',
  isBackgroundLocationGranted: 'Background location',
  areNotificationsGranted: 'Notifications',
  isCameraGranted: 'Camera permission',
  isStorageLow: 'Low storage',
  isBatteryLow: 'Low battery',
  isBatteryOptimized: 'Battery optimization',
  isAirplaneModeOn: 'Airplane mode',
  areWritesFailing: 'Failing writes',
};

export const PERMISSION_CONDITIONS = {
  location: 'isLocationGranted',
  backgroundLocation: 'isBackgroundLocationGranted',
  notifications: 'areNotificationsGranted',
  camera: 'isCameraGranted',
} satisfies Record<string, keyof Conditions>;

function toStatus(isGranted: boolean): 'granted' | 'denied' {
  return isGranted ? 'granted' : 'denied';
}

function serializePhoneSettings({
  battery,
  files,
  location,
  notifications,
  photos,
}: PreviewServices): string {
  return JSON.stringify([
    location.access,
    notifications.isGranted,
    photos.isCameraGranted,
    battery.isOptimized,
    files.freeBytes,
  ]);
}

export function applyConditions(services: PreviewServices, conditions: Conditions): void {
  const previousSettings = serializePhoneSettings(services);
  services.location.access = {
    permission: toStatus(conditions.isLocationGranted),
    isPrecise: conditions.isLocationPrecise,
    isBackgroundGranted: conditions.isBackgroundLocationGranted,
    areServicesEnabled: conditions.areLocationServicesOn,
  };
  services.notifications.isGranted = conditions.areNotificationsGranted;
  services.battery.level = conditions.isBatteryLow ? 0.1 : 0.9;
  services.battery.isOptimized = conditions.isBatteryOptimized;
  services.photos.isCameraGranted = conditions.isCameraGranted;
  services.files.freeBytes = conditions.isStorageLow ? 40e6 : 12.4e9;
  services.network.isConnected = !conditions.isAirplaneModeOn;
  services.sqlite.setWriteFailure(conditions.areWritesFailing);
  // On a phone, the user changes these in Settings and then returns to the app.
  if (serializePhoneSettings(services) !== previousSettings) services.appState.setForeground(true);
}
