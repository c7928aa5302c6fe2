import { createFakeAlarm, createFakeBattery, type FakeAlarm, type FakeBattery } from './fakeAlarm';
import { createFakeAppState, type FakeAppState } from './fakeAppState';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeOfflineMaps, type FakeOfflineMaps } from './fakeOfflineMaps';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFaultySqlite, type FaultySqlite } from './faultySqlite';
import type { SqliteService } from '../../src/services/storage';

/** The controllable services that the tests and the browser preview share. */
export interface FakeDevice {
  alarm: FakeAlarm;
  appState: FakeAppState;
  battery: FakeBattery;
  files: FakeFiles;
  location: FakeLocation;
  network: FakeNetwork;
  notifications: FakeNotifications;
  offlineMaps: FakeOfflineMaps;
  photos: FakePhotos;
  sharing: FakeSharing;
  sqlite: FaultySqlite;
  system: FakeSystem;
}

export function createFakeDevice(sqlite: SqliteService): FakeDevice {
  const files = createFakeFiles();
  const network = createFakeNetwork();
  return {
    alarm: createFakeAlarm(),
    appState: createFakeAppState(),
    battery: createFakeBattery(),
    files,
    location: createFakeLocation(),
    network,
    notifications: createFakeNotifications(),
    offlineMaps: createFakeOfflineMaps(network),
    photos: createFakePhotos(files),
    sharing: createFakeSharing(files),
    sqlite: createFaultySqlite(sqlite),
    system: createFakeSystem(),
  };
}
