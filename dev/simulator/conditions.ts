import type { PreviewServices } from '../createPreviewServices';

export const DEFAULT_CONDITIONS = {
  hasGpsSignal: true,
  areLocationServicesOn: true,
  isLocationGranted: true,
  isLocationPrecise: true,
  isBackgroundLocationGranted: true,
  areNotificationsGranted: true,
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
  isBatteryLow: 'Low battery',
  isBatteryOptimized: 'Battery optimization',
  isAirplaneModeOn: 'Airplane mode',
  areWritesFailing: 'Failing writes',
};

export const PERMISSION_CONDITIONS = {
  location: 'isLocationGranted',
  backgroundLocation: 'isBackgroundLocationGranted',
  notifications: 'areNotificationsGranted',
} satisfies Record<string, keyof Conditions>;

function toStatus(isGranted: boolean): 'granted' | 'denied' {
  return isGranted ? 'granted' : 'denied';
}

function serializePermissions({ battery, location, notifications }: PreviewServices): string {
  return JSON.stringify([location.access, notifications.isGranted, battery.isOptimized]);
}

export function applyConditions(services: PreviewServices, conditions: Conditions): void {
  const previousPermissions = serializePermissions(services);
  services.location.access = {
    permission: toStatus(conditions.isLocationGranted),
    isPrecise: conditions.isLocationPrecise,
    isBackgroundGranted: conditions.isBackgroundLocationGranted,
    areServicesEnabled: conditions.areLocationServicesOn,
  };
  services.notifications.isGranted = conditions.areNotificationsGranted;
  services.battery.level = conditions.isBatteryLow ? 0.1 : 0.9;
  services.battery.isOptimized = conditions.isBatteryOptimized;
  services.network.isConnected = !conditions.isAirplaneModeOn;
  services.sqlite.setWriteFailure(conditions.areWritesFailing);
  // On a phone, the user changes a permission in Settings and then returns to the app.
  if (serializePermissions(services) !== previousPermissions) services.appState.setForeground(true);
}
