import type { PreviewServices } from '../createPreviewServices';

export const DEFAULT_CONDITIONS = {
  hasGpsSignal: true,
  areLocationServicesOn: true,
  isLocationGranted: true,
  isLocationPrecise: true,
  areNotificationsGranted: true,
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
  areNotificationsGranted: 'Notifications',
  isAirplaneModeOn: 'Airplane mode',
  areWritesFailing: 'Failing writes',
};

export const PERMISSION_CONDITIONS = {
  location: 'isLocationGranted',
  notifications: 'areNotificationsGranted',
} satisfies Record<string, keyof Conditions>;

function toStatus(isGranted: boolean): 'granted' | 'denied' {
  return isGranted ? 'granted' : 'denied';
}

function serializePermissions({ location, notifications }: PreviewServices): string {
  return JSON.stringify([location.access, notifications.isGranted]);
}

export function applyConditions(services: PreviewServices, conditions: Conditions): void {
  const previousPermissions = serializePermissions(services);
  services.location.access = {
    permission: toStatus(conditions.isLocationGranted),
    isPrecise: conditions.isLocationPrecise,
    areServicesEnabled: conditions.areLocationServicesOn,
  };
  services.notifications.isGranted = conditions.areNotificationsGranted;
  services.network.isConnected = !conditions.isAirplaneModeOn;
  services.sqlite.setWriteFailure(conditions.areWritesFailing);
  // On a phone, the user changes a permission in Settings and then returns to the app.
  if (serializePermissions(services) !== previousPermissions) services.appState.setForeground(true);
}
