import { setAlarmAudible } from './alarmSound';
import { BrowserDatePicker } from './BrowserDatePicker';
import { chooseFile, downloadFile } from './browserFiles';
import { BrowserMapView } from './map/BrowserMapView';
import { registerCoastlineTiles } from './map/coastlineTiles';
import { persistOfflinePacks } from './map/persistOfflinePacks';
import { createBrowserClassifier, createBrowserPhotos } from './photos/browserPhotos';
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
  device.sharing.pickFile = () => chooseFile(device.files);
  device.sharing.onShare = downloadFile;
  Object.assign(device.photos, createBrowserPhotos(device.files));
  persistOfflinePacks(device.offlineMaps);

  function areTilesAvailable(): boolean {
    return (
      device.network.isConnected ||
      device.offlineMaps.packs.some(({ state }) => state === 'complete')
    );
  }

  return {
    ...device,
    classifier: createBrowserClassifier(),
    DatePicker: BrowserDatePicker,
    keyValue,
    map: {
      MapView: BrowserMapView,
      tileProvider: registerCoastlineTiles(areTilesAvailable),
    },
  };
}
