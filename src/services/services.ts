import type { ComponentType } from 'react';

import type { AlarmService, BatteryService } from './alarm';
import type { DatePickerProps } from './datePicker';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { OfflineMapService } from './offlineMaps';
import type { PhotoService, SpeciesClassifier } from './photos';
import type { SharingService } from './sharing';
import type { KeyValueService, SqliteService } from './storage';
import type { AppStateService, SystemService } from './system';
import { createRequiredContext } from '../lib/requiredContext';

/** Everything that touches the device or the network. An entry point creates it. */
export interface Services {
  alarm: AlarmService;
  appState: AppStateService;
  battery: BatteryService;
  classifier: SpeciesClassifier;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  keyValue: KeyValueService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  offlineMaps: OfflineMapService;
  photos: PhotoService;
  sharing: SharingService;
  sqlite: SqliteService;
  system: SystemService;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
