import { getBundledStations } from '../../src/features/tides/data/bundledFiles';
import { addFavourite, findStationTides } from '../../src/features/tides/data/tideRepository';
import { refreshStations } from '../../src/workflows/refreshTides';
import { createJsonResponse } from '../fakes/fakeNoaa';
import { flushPromises, launchRuntime } from '../launchRuntime';

export const NEWPORT_ID = '8452660';
export const SUBORDINATE_ID = '8533941';

export function getStation(id = NEWPORT_ID) {
  return getBundledStations().find((station) => station.id === id);
}

export function createTides({ stationId = NEWPORT_ID, ...overrides } = {}) {
  return { station: getStation(stationId), events: [], curve: [], fetchedAtMs: null, ...overrides };
}

export function createEvent(kind, time, heightM) {
  return { kind, timeMs: Date.parse(time), heightM };
}

export function createReminder(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    stationId: NEWPORT_ID,
    eventType: 'high',
    leadMin: 30,
    isEnabled: true,
    notificationIds: [],
    ...overrides,
  };
}

/** NOAA's answer with one high, on June 14, 2027 at 16:00 UTC, between two lows. */
export const FIXED_HILO_RESPONSE = createJsonResponse({
  predictions: [
    { t: '2027-06-14 09:50', v: '-0.137', type: 'L' },
    { t: '2027-06-14 16:00', v: '1.189', type: 'H' },
    { t: '2027-06-14 22:10', v: '0.030', type: 'L' },
  ],
});

export async function addFreshFavourite(runtime, stationId = NEWPORT_ID) {
  await flushPromises();
  await runtime.database.write((session) => addFavourite(session, stationId));
  await refreshStations(runtime, [stationId]);
  return runtime;
}

export async function launchWithFavourite() {
  return addFreshFavourite(await launchRuntime());
}

export function readTides(runtime, stationId = NEWPORT_ID) {
  return runtime.database.read((session) => findStationTides(session, stationId));
}
