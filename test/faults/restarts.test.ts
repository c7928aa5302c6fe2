import { pairs, sum } from 'd3-array';
import fc from 'fast-check';

import { trackPoints, trips } from '../../src/db/schema/trips';
import { getDistanceM, movePosition } from '../../src/lib/geo';
import { launchWithWatch } from '../factories/anchor';
import { createRun, NOW_MS } from '../factories/fixes';
import { deliverFixes, launchRuntime, restartRuntime, selectRows } from '../launchRuntime';

const BATCH_SIZE = 3;
const BATCH_COUNT = 120;

async function recordWithRestarts(restartIndexes) {
  jest.setSystemTime(NOW_MS);
  let runtime = await launchWithWatch();
  await runtime.tripRecorder.startTrip();
  const fixes = createRun({ distanceM: 15 * BATCH_SIZE * BATCH_COUNT }).map((fix, index) => ({
    ...fix,
    ...movePosition(fix, 60 * Math.sin(index / 9), 90),
  }));
  for (let index = 0; index < BATCH_COUNT; index += 1) {
    if (restartIndexes.includes(index)) runtime = await restartRuntime(runtime);
    await deliverFixes(runtime, fixes.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
  }
  const [{ distanceM }] = await selectRows(runtime, trips);
  const points = (await selectRows(runtime, trackPoints)).map((point) => ({
    ...point,
    tripId: null,
  }));
  return { distanceM, points, watch: runtime.anchorMonitor.getState().watch };
}

it('records the same track, totals and anchor watch whenever the app restarts', async () => {
  const expected = await recordWithRestarts([]);
  expect(expected.distanceM).toBeCloseTo(sum(pairs(expected.points, getDistanceM)));

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(BATCH_COUNT - 1), { minLength: 1 }),
      async (restartIndexes) => {
        expect(await recordWithRestarts(restartIndexes)).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 8 },
  );
});

describe('a trip', () => {
  let runtime;

  async function endTrip() {
    await runtime.tripRecorder.endTrip('now');
    return (await selectRows(runtime, trips))[0];
  }

  beforeEach(async () => {
    runtime = await launchRuntime();
    await runtime.tripRecorder.startTrip();
  });

  it('resumes when a revoked permission is granted again', async () => {
    const { location, appState } = runtime.services;
    await deliverFixes(runtime, createRun());
    // Both platforms kill the app when its permission is revoked.
    Object.assign(location, {
      isTaskRunning: false,
      access: { ...location.access, permission: 'denied' },
    });
    runtime = await restartRuntime(runtime);

    location.access.permission = 'granted';
    appState.setForeground(true);
    await deliverFixes(runtime, createRun({ fromNorthM: 500 }));

    expect((await endTrip()).distanceM).toBeCloseTo(1000, 0);
  });

  it('keeps its duration when the time zone changes', async () => {
    await deliverFixes(runtime, createRun({ distanceM: 600 }));
    const zoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-780);

    await deliverFixes(runtime, createRun({ distanceM: 600, fromNorthM: 600 }));
    const { durationSec } = await endTrip();
    zoneOffset.mockRestore();

    expect(durationSec).toBe(246);
  });

  it('measures a track across 180°', async () => {
    const fixes = createRun({ distanceM: 600 }).map((fix, index) => ({
      ...fix,
      ...movePosition({ lat: 51.5, lon: 179.996 }, 15 * index, 90),
    }));

    await deliverFixes(runtime, fixes);

    expect((await endTrip()).distanceM).toBeCloseTo(600, 0);
  });
});
