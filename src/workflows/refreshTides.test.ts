import { downloadStationList } from './downloadStationList';
import { refreshStations } from './refreshTides';
import {
  addFreshFavourite,
  launchWithFavourite,
  NEWPORT_ID,
  readTides,
  SUBORDINATE_ID,
} from '../../test/factories/tides';
import { createJsonResponse, NO_PREDICTIONS_RESPONSE } from '../../test/fakes/fakeNoaa';
import { flushPromises, selectRows } from '../../test/launchRuntime';
import { tideStations } from '../db/schema/tides';
import { getCacheStatus, getTide } from '../features/tides/tide';
import { HOUR_MS } from '../lib/time';

let runtime;
let network;

function getFailureReasons() {
  return runtime.failures.getState().failures.map(({ reason }) => reason);
}

beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-06-12T13:41Z'));
  runtime = await launchWithFavourite();
  network = runtime.services.network;
});

it('requests UTC predictions from the day before the station’s midnight', () => {
  expect(Object.fromEntries(network.requestedUrls[0].searchParams)).toEqual({
    product: 'predictions',
    application: 'Wakeline',
    station: NEWPORT_ID,
    begin_date: '20270611 04:00',
    range: '226',
    datum: 'MLLW',
    time_zone: 'gmt',
    units: 'metric',
    format: 'json',
    interval: 'hilo',
  });
});

it.each([
  ['hilo', 'an error body under HTTP 200', NO_PREDICTIONS_RESPONSE, 'no predictions'],
  ['hilo', 'throttling', createJsonResponse({ message: 'Forbidden' }, 403), 'limiting requests'],
  ['hilo', 'a plain-text refusal', { status: 400, body: 'Wrong Product' }, 'refused'],
  ['hilo', 'a captive portal', { status: 200, body: '<html>Sign in</html>' }, 'sign-in'],
  ['hilo', 'an empty list', createJsonResponse({ predictions: [] }), 'empty'],
  [
    'hilo',
    'a blank height',
    createJsonResponse({ predictions: [{ t: '2027-06-12 10:00', v: '', type: 'H' }] }),
    'incomplete',
  ],
  ['curve', 'an error body under HTTP 200', NO_PREDICTIONS_RESPONSE, 'no predictions'],
  ['curve', 'truncated JSON', { status: 200, body: '{"predictions":[{"t":"2027-' }, 'incomplete'],
  ['curve', 'a gateway timeout', { status: 504, body: '<html></html>' }, 'down'],
])(
  'keeps the cache and gives the reason when the %s request gets %s',
  async (kind, _description, response, expectedReason) => {
    const tidesBefore = await readTides(runtime);
    jest.setSystemTime(Date.now() + HOUR_MS);
    network.noaaOverrides[kind] = response;

    await refreshStations(runtime, [NEWPORT_ID]);

    expect(getFailureReasons()).toEqual([expect.stringContaining(expectedReason)]);
    expect(await readTides(runtime)).toEqual(tidesBefore);
  },
);

it('times out after 15 s', async () => {
  network.noaaOverrides.hilo = 'timeout';
  void refreshStations(runtime, [NEWPORT_ID]);
  await flushPromises();

  await jest.advanceTimersByTimeAsync(14_999);
  expect(getFailureReasons()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(getFailureReasons()).toEqual(['NOAA didn’t answer within 15 seconds.']);
});

describe('a refreshed subordinate station', () => {
  let tides;

  beforeEach(async () => {
    network.requestedUrls = [];
    await addFreshFavourite(runtime, SUBORDINATE_ID);
    tides = await readTides(runtime, SUBORDINATE_ID);
  });

  it('is Fresh', () => {
    expect(getCacheStatus(tides, Date.now())).toBe('fresh');
  });

  it('has an estimated curve', () => {
    expect(getTide(tides, Date.now()).isEstimated).toBe(true);
  });

  it('takes one request', () => {
    expect(network.requestedUrls).toHaveLength(1);
  });
});

it('accepts a reference station that has no curve', async () => {
  network.noaaOverrides.curve = NO_PREDICTIONS_RESPONSE;

  await addFreshFavourite(runtime, '9415052');

  expect(getCacheStatus(await readTides(runtime, '9415052'), Date.now())).toBe('fresh');
});

it('refreshes the other stations when one fails', async () => {
  network.noaaOverrides.curve = { status: 504, body: '' };

  await refreshStations(runtime, [NEWPORT_ID, SUBORDINATE_ID]);

  expect((await readTides(runtime, SUBORDINATE_ID)).fetchedAtMs).toBe(Date.now());
});

it.each([
  [13, true, true],
  [11, true, false],
  [13, false, false],
])(
  'on entering the foreground after %d h with online=%s, refreshed is %s',
  async (hours, isConnected, isRefreshed) => {
    jest.setSystemTime(Date.now() + hours * HOUR_MS);
    network.isConnected = isConnected;

    runtime.services.appState.setForeground(true);
    await flushPromises();

    expect((await readTides(runtime)).fetchedAtMs === Date.now()).toBe(isRefreshed);
    expect(getFailureReasons()).toEqual([]);
  },
);

describe('station list', () => {
  it('is downloaded once', async () => {
    network.requestedUrls = [];

    await downloadStationList(runtime);
    await downloadStationList(runtime);

    expect(network.requestedUrls).toHaveLength(1);
  });

  it('gives a new station the time zone and state of its nearest neighbour', async () => {
    network.noaaOverrides.stations = createJsonResponse({
      stations: [{ id: '1', name: 'NEW PIER', state: '', lat: 21.3, lng: -157.87, type: 'S' }],
    });

    await downloadStationList(runtime);

    expect(await selectRows(runtime, tideStations)).toMatchObject([
      { name: 'New Pier', state: 'HI', timeZone: 'Pacific/Honolulu', isSubordinate: true },
    ]);
  });
});
