import { createRun, NOW_MS } from '../../../../test/factories/fixes';
import {
  captureStatements,
  deliverFixes,
  flushPromises,
  launchRuntime,
  restartRuntime,
  selectRows,
} from '../../../../test/launchRuntime';
import { trackPoints, trips } from '../../../db/schema/trips';
import { HOUR_MS } from '../../../lib/time';

async function launchWithTrip() {
  const runtime = await launchRuntime();
  await runtime.tripRecorder.startTrip();
  return runtime;
}

function getTrip(runtime) {
  return runtime.tripRecorder.getState().trip;
}

it('starts one trip when Start is tapped twice', async () => {
  const runtime = await launchRuntime();

  await Promise.all([runtime.tripRecorder.startTrip(), runtime.tripRecorder.startTrip()]);

  expect(await selectRows(runtime, trips)).toHaveLength(1);
});

it('gives 120 fixes in one batch the same result as one at a time', async () => {
  const [batched, oneByOne] = [await launchWithTrip(), await launchWithTrip()];
  const fixes = createRun({ distanceM: 119 * 6, speedMs: 2 });

  await deliverFixes(batched, fixes);
  for (const fix of fixes) await deliverFixes(oneByOne, [fix]);

  expect(getTrip(batched).track).toEqual(getTrip(oneByOne).track);
});

it('covers a trip of more than 2,000 points in the live distance and breadcrumb', async () => {
  const runtime = await launchWithTrip();
  const fixes = createRun({ distanceM: 45_000 });

  await deliverFixes(runtime, fixes);

  const { track, breadcrumb } = getTrip(runtime);
  expect(track.distanceM).toBeCloseTo(45_000, 0);
  expect(breadcrumb.history[0][0][1]).toBeCloseTo(fixes[0].lat, 5);
  expect(breadcrumb.tail.at(-1)[1]).toBeCloseTo(fixes.at(-1).lat, 5);
});

it('reads nothing from the database to record a fix', async () => {
  const runtime = await launchWithTrip();

  const statements = await captureStatements(runtime, () => deliverFixes(runtime, createRun()));

  expect(statements.map((source) => source.split(' ')[0])).toEqual([
    'BEGIN',
    'update',
    'insert',
    'COMMIT',
  ]);
});

describe('after an app kill', () => {
  it('resumes the trip exactly as it was', async () => {
    const runtime = await launchWithTrip();
    await deliverFixes(runtime, createRun({ distanceM: 4000 }));

    expect(getTrip(await restartRuntime(runtime))).toEqual(getTrip(runtime));
  });

  it('keeps a paused trip paused', async () => {
    const runtime = await launchWithTrip();
    await runtime.tripRecorder.pauseTrip();

    expect(getTrip(await restartRuntime(runtime)).status).toBe('paused');
  });

  it('records in the background when the process restarts for every fix', async () => {
    let runtime = await launchWithTrip();
    await flushPromises();
    runtime.services.appState.setForeground(false);

    for (const fix of createRun({ distanceM: 150 })) {
      runtime = await restartRuntime(runtime);
      await deliverFixes(runtime, [fix]);
    }

    expect(getTrip(runtime).track.distanceM).toBeCloseTo(150, 0);
  });
});

describe('a gap in the recording', () => {
  async function restartAfterGap(gapMs) {
    const runtime = await launchWithTrip();
    await deliverFixes(runtime, createRun({ distanceM: 600 }));
    jest.setSystemTime(Date.now() + gapMs);
    return restartRuntime(runtime);
  }

  it('is no interruption at 6 hours', async () => {
    expect(getTrip(await restartAfterGap(6 * HOUR_MS)).interruption).toBeNull();
  });

  it('over 6 hours lets the trip end at its last point, despite later fixes and restarts', async () => {
    let runtime = await restartAfterGap(7 * HOUR_MS);
    await deliverFixes(runtime, createRun({ fromNorthM: 20_000 }));
    runtime = await restartRuntime(runtime);

    await runtime.tripRecorder.endTrip('interruption');

    expect(await selectRows(runtime, trips)).toMatchObject([
      { distanceM: expect.closeTo(600, 0), endedAtMs: NOW_MS + 123_000, durationSec: 123 },
    ]);
    expect(await selectRows(runtime, trackPoints)).toHaveLength(41);
  });

  it('is not offered again after the user continues', async () => {
    const runtime = await restartAfterGap(7 * HOUR_MS);

    await runtime.tripRecorder.continueTrip();
    await deliverFixes(runtime, createRun({ fromNorthM: 600 }));

    expect(getTrip(runtime).interruption).toBeNull();
  });
});

describe('a failed write', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchWithTrip();
    runtime.services.sqlite.setWriteFailure(true);
    await deliverFixes(runtime, createRun({ distanceM: 600 }));
    runtime.services.sqlite.setWriteFailure(false);
  });

  it('is reported with its reason', () => {
    expect(runtime.failures.getState().failures).toMatchObject([
      { title: 'Couldn’t save your route', reason: expect.stringContaining('out of storage') },
    ]);
  });

  it('keeps its fixes for Retry', async () => {
    await runtime.failures.getState().failures[0].retry();

    expect(await selectRows(runtime, trackPoints)).toHaveLength(41);
  });

  it('keeps its fixes for End trip', async () => {
    await runtime.tripRecorder.endTrip('now');

    expect(await selectRows(runtime, trackPoints)).toHaveLength(41);
  });

  it('leaves the banner when the next write succeeds', async () => {
    await deliverFixes(runtime, createRun({ fromNorthM: 600 }));

    expect(runtime.failures.getState().failures).toEqual([]);
  });
});
