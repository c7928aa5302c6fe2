export interface AppStateService {
  isForeground: () => boolean;
  /** Returns the function that removes the listener. */
  addChangeListener: (listener: () => void) => () => void;
}

export interface SystemService {
  appVersion: string;
  uses24HourClock: boolean;
  createUuid: () => string;
  hideSplashScreen: () => void;
  playSuccessHaptic: () => void;
  /** Returns the function that releases this request. */
  keepScreenAwake: () => () => void;
  /** Takes over Android's back button. Returns the function that releases it. */
  captureBackButton: (onPress: () => void) => () => void;
  openAppSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
  openStorageSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
}
