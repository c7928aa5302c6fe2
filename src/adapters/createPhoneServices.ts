import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAlarmService } from './alarm';
import { appState } from './appState';
import { battery } from './battery';
import { createClassifier } from './classifier';
import { files } from './files';
import { location } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { offlineMaps } from './offlineMaps';
import { photos } from './photos';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { createSystemService } from './system';
import { configureTileProvider } from './tileProvider';
import type { Services } from '../services/services';

export function createPhoneServices(): Services {
  return {
    alarm: createAlarmService(),
    appState,
    battery,
    classifier: createClassifier(),
    DatePicker: NativeDatePicker,
    files,
    keyValue: AsyncStorage,
    location,
    map: {
      MapView: NativeMapView,
      tileProvider: configureTileProvider(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    },
    network: createNetworkService(),
    notifications: createNotificationService(),
    offlineMaps,
    photos,
    sharing,
    sqlite,
    system: createSystemService(),
  };
}
