import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineLocationTask, location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

afterEach(() => jest.restoreAllMocks());

async function translateCoordinates(overrides) {
  const onFixes = jest.fn();
  defineLocationTask(onFixes);
  const coords = { latitude: 41, longitude: -71, accuracy: 5, speed: 3, heading: 90, ...overrides };
  await defineTask.mock.lastCall[1]({ data: { locations: [{ timestamp: 1000.4, coords }] } });
  return onFixes.mock.lastCall[0];
}

it('translates a location into a fix', async () => {
  expect(await translateCoordinates({})).toEqual([
    { timestampMs: 1000, lat: 41, lon: -71, accuracyM: 5, speedMs: 3, headingDeg: 90 },
  ]);
});

it.each([
  ['ios', -1],
  ['android', 0],
])('on %s treats a speed and heading of %d as unknown', async (platform, sentinel) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await translateCoordinates({ speed: sentinel, heading: sentinel })).toMatchObject([
    { speedMs: null, headingDeg: null },
  ]);
});

it.each([null, 0, -1])('drops a location whose accuracy is %s', async (accuracy) => {
  expect(await translateCoordinates({ accuracy })).toEqual([]);
});

it('starts a task that keeps delivering at rest and after a swipe-away', async () => {
  await location.startTask();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

it('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stopTask();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('reports an approximate permission as not precise', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    android: { accuracy: 'coarse' },
  });

  expect(await location.getAccess()).toMatchObject({ permission: 'granted', isPrecise: false });
});
