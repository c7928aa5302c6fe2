import { createFakeAlarm, createFakeBattery, type FakeAlarm, type FakeBattery } from './fakeAlarm';
import { createFakeAppState, type FakeAppState } from './fakeAppState';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFaultySqlite, type FaultySqlite } from './faultySqlite';
import type { SqliteService } from '../../src/services/storage';

/** The controllable services that the tests and the browser preview share. */
export interface FakeDevice {
  alarm: FakeAlarm;
  appState: FakeAppState;
  battery: FakeBattery;
  location: FakeLocation;
  network: FakeNetwork;
  notifications: FakeNotifications;
  sqlite: FaultySqlite;
  system: FakeSystem;
}

export function createFakeDevice(sqlite: SqliteService): FakeDevice {
  return {
    alarm: createFakeAlarm(),
    appState: createFakeAppState(),
    battery: createFakeBattery(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    sqlite: createFaultySqlite(sqlite),
    system: createFakeSystem(),
  };
}
