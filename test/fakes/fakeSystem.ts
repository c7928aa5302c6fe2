import { version } from '../../package.json';
import type { SystemService } from '../../src/services/system';

export interface FakeSystem extends SystemService {
  keepAwakeCount: number;
  /** Settings pages and URLs, in the order opened. */
  openedTargets: string[];
}

export function createFakeSystem(): FakeSystem {
  const fake: FakeSystem = {
    keepAwakeCount: 0,
    openedTargets: [],
    appVersion: version,
    uses24HourClock: false,
    createUuid: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    playSuccessHaptic: () => undefined,
    captureBackButton: () => () => undefined,
    keepScreenAwake() {
      fake.keepAwakeCount += 1;
      return () => {
        fake.keepAwakeCount -= 1;
      };
    },
    openAppSettings: () => fake.openUrl('settings:app'),
    openLocationSettings: () => fake.openUrl('settings:location'),
    openStorageSettings: () => fake.openUrl('settings:storage'),
    async openUrl(url) {
      fake.openedTargets.push(url);
    },
  };
  return fake;
}
