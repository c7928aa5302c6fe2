import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';

import { launchWithWatch } from './factories/anchor';
import { createFixesAt } from './factories/fixes';
import { dumpDatabase, launchWithLog } from './factories/log';
import { addCatch } from './factories/records';
import {
  createTestServices,
  deliverFixes,
  flushPromises,
  launchRuntime,
  listFiles,
  selectRows,
} from './launchRuntime';
import { LAND_RINGS } from '../dev/map/landRings';
import { catches } from '../src/db/schema/catches';
import { trackPoints } from '../src/db/schema/trips';
import { waypoints } from '../src/db/schema/waypoints';
import { findTrackPosition } from '../src/features/trips/trackLookup';
import { getDistanceM, toLonLat } from '../src/lib/geo';
import { setDemoMode } from '../src/workflows/demo/demoMode';

const ROSE_ISLAND = { lat: 41.496, lon: -71.341 };
const LAND = LAND_RINGS.map((ring) => polygon([ring]));

function isOnLand(position) {
  return (
    getDistanceM(position, ROSE_ISLAND) < 400 ||
    LAND.some((land) => booleanPointInPolygon(toLonLat(position), land))
  );
}

describe('with no network and no permission', () => {
  let runtime;

  beforeEach(async () => {
    const services = createTestServices();
    services.network.isConnected = false;
    services.location.access.permission = 'denied';
    services.notifications.isGranted = false;
    runtime = await launchRuntime(services);
    await setDemoMode(runtime, true);
  });

  it('turns on without a failure', async () => {
    await flushPromises();

    expect(runtime.failures.getState().failures).toEqual([]);
  });

  it('keeps its routes and spots on the water', async () => {
    const positions = [
      ...(await selectRows(runtime, trackPoints)),
      ...(await selectRows(runtime, waypoints)),
    ];

    expect(positions.length).toBeGreaterThan(1000);
    expect(positions.filter(isOnLand).map(toLonLat)).toEqual([]);
  });

  it('places each catch where its trip was at the time', async () => {
    const distancesM = [];
    for (const record of await selectRows(runtime, catches)) {
      distancesM.push(
        getDistanceM(
          record,
          await runtime.database.read((session) =>
            findTrackPosition(session, record.tripId, record.caughtAtMs),
          ),
        ),
      );
    }

    expect(distancesM.filter((distanceM) => distanceM < 30)).toHaveLength(18);
  });

  it('keeps a real catch of a demo trip, unlinked', async () => {
    await addCatch(runtime, { tripId: 'demo-trip-1' });

    await setDemoMode(runtime, false);

    expect(await selectRows(runtime, catches)).toMatchObject([{ species: 'Tautog', tripId: null }]);
  });

  it('plays the sample trip', async () => {
    await runtime.tripRecorder.startTrip({ isDemo: true });

    await jest.advanceTimersByTimeAsync(30_000);

    expect(runtime.tripRecorder.getState().trip.track.distanceM).toBeGreaterThan(250);
  });
});

it('leaves real data, files and notifications exactly as they were after on and off', async () => {
  const { runtime } = await launchWithLog();
  const readPhone = async () => [
    await dumpDatabase(runtime),
    listFiles(runtime),
    runtime.services.notifications.listPending(),
  ];
  const phoneBefore = await readPhone();

  await setDemoMode(runtime, true);
  await runtime.tripRecorder.startTrip({ isDemo: true });
  await setDemoMode(runtime, false);

  expect(await readPhone()).toEqual(phoneBefore);
});

describe('the sample trip beside a real anchor watch', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchWithWatch();
    await runtime.tripRecorder.startTrip({ isDemo: true });
  });

  it('sends no fix to the watch', async () => {
    await jest.advanceTimersByTimeAsync(30_000);

    expect(runtime.anchorMonitor.getState().watch).toMatchObject({
      alarm: null,
      outsideFixCount: 0,
    });
  });

  it('receives no real fix', async () => {
    await deliverFixes(runtime, createFixesAt([0, 15, 30], { speedMs: 7 }));

    expect(runtime.tripRecorder.getState().trip.track.distanceM).toBe(0);
  });
});
