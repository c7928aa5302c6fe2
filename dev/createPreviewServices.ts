import { setAlarmAudible } from './alarmSound';
import { BrowserMapView } from './map/BrowserMapView';
import { registerCoastlineTiles } from './map/coastlineTiles';
import type { Services } from '../src/services/services';
import { createFakeDevice, type FakeDevice } from '../test/fakes/fakeDevice';

export type PreviewServices = Services & FakeDevice;

/** Combines the phone's storage, which also works in a browser, with stand-ins for the rest. */
export function createPreviewServices({
  sqlite,
  keyValue,
}: Pick<Services, 'sqlite' | 'keyValue'>): PreviewServices {
  const device = createFakeDevice(sqlite);
  device.alarm.onSoundChange = setAlarmAudible;
  return {
    ...device,
    keyValue,
    map: {
      MapView: BrowserMapView,
      tileProvider: registerCoastlineTiles(() => device.network.isConnected),
    },
  };
}
