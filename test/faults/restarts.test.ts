import { pairs, sum } from 'd3-array';
import fc from 'fast-check';

import { trackPoints, trips } from '../../src/db/schema/trips';
import { getDistanceM, movePosition } from '../../src/lib/geo';
import { launchWithWatch } from '../factories/anchor';
import { createRun, NOW_MS } from '../factories/fixes';
import { deliverFixes, restartRuntime, selectRows } from '../launchRuntime';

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

it('stores a distance that matches the stored track after restarts', async () => {
  const { distanceM, points } = await recordWithRestarts([1, 40, 41, 119]);

  expect(distanceM).toBeCloseTo(sum(pairs(points, getDistanceM)));
});
