import { getAverageSpeedMs, summarizeTrip } from './activeTrip';
import { createFix, createFixesAt, createRun, NOW_MS } from '../../../../test/factories/fixes';
import {
  deliverFixes,
  flushPromises,
  launchRuntime,
  selectRows,
} from '../../../../test/launchRuntime';
import { trackPoints } from '../../../db/schema/trips';
import { HOUR_MS } from '../../../lib/time';
import { convertFromSi, convertToSi } from '../../../lib/units';

let runtime;

function getSummary() {
  return summarizeTrip(runtime.tripRecorder.getState().trip, Date.now());
}

beforeEach(async () => {
  runtime = await launchRuntime();
  await runtime.tripRecorder.startTrip();
  await flushPromises();
});

describe('keeping points', () => {
  it('skips a fix within 10 m and 15 s of the last point', async () => {
    await deliverFixes(runtime, createFixesAt([0, 9, 11], { speedMs: 3 }));

    expect(await selectRows(runtime, trackPoints)).toHaveLength(2);
  });

  it('keeps a point after 15 s without movement', async () => {
    await deliverFixes(
      runtime,
      [0, 14_000, 15_000].map((offsetMs) => createFix({ timestampMs: NOW_MS + offsetMs })),
    );

    const points = await selectRows(runtime, trackPoints);
    expect(points.map((point) => point.timestampMs - NOW_MS)).toEqual([0, 15_000]);
  });

  it.each([
    [30, 2],
    [31, 0],
  ])('with an accuracy of %d m keeps %d points', async (accuracyM, expectedCount) => {
    await deliverFixes(runtime, createFixesAt([0, 20], { speedMs: 10, accuracyM }));

    expect(await selectRows(runtime, trackPoints)).toHaveLength(expectedCount);
  });

  it('adds no distance for jitter at rest', async () => {
    const jitterM = Array.from({ length: 200 }, (_, index) => 12 * Math.sin(index));

    await deliverFixes(runtime, createFixesAt(jitterM, { speedMs: 0.3 }));

    expect(getSummary().distanceM).toBe(0);
  });

  it('counts the 600 m of a 60 s signal gap at 10 m/s', async () => {
    await deliverFixes(runtime, createRun({ distanceM: 300, speedMs: 10 }));
    await deliverFixes(
      runtime,
      createRun({ distanceM: 300, speedMs: 10, fromNorthM: 900, afterMs: Date.now() + 57_000 }),
    );

    expect(getSummary().distanceM).toBeCloseTo(1200, 0);
  });
});

describe('statistics', () => {
  it('measures a one-hour drift at 0.5 kn', async () => {
    await deliverFixes(runtime, createRun({ distanceM: 926, speedMs: convertToSi(0.5, 'kn') }));

    expect(convertFromSi(getSummary().distanceM, 'nm')).toBeCloseTo(0.5, 1);
    expect(convertFromSi(getAverageSpeedMs(getSummary()), 'kn')).toBeCloseTo(0.5, 1);
  });

  it('leaves most of a long stop out of the moving time', async () => {
    await deliverFixes(runtime, createFixesAt(Array(1800).fill(0)));
    await deliverFixes(runtime, createRun({ distanceM: 3000, speedMs: 5 }));

    expect(getSummary().movingSec).toBeLessThan(850);
  });

  it('ignores a single speed spike in the maximum', async () => {
    const fixes = createRun({ speedMs: 5 });
    fixes[10].speedMs = 45;

    await deliverFixes(runtime, fixes);

    expect(getSummary().maxSpeedMs).toBeCloseTo(5, 0);
  });
});

describe('implausible fixes', () => {
  it.each([
    ['at 0, 0', { lat: 0, lon: 0 }],
    ['5 km away', { lon: -71.38 }],
    ['dated a day ahead', { timestampMs: NOW_MS + 24 * HOUR_MS }],
    ['without a number for its latitude', { lat: NaN }],
  ])('a fix %s changes neither distance nor maximum speed', async (_description, fault) => {
    const fixes = createRun({ distanceM: 1005, speedMs: 5 });
    Object.assign(fixes[30], fault);

    await deliverFixes(runtime, fixes);

    expect(getSummary()).toMatchObject({
      distanceM: expect.closeTo(1005, 0),
      maxSpeedMs: expect.closeTo(5, 1),
    });
  });

  it('drops a bad first fix and keeps the fixes after it', async () => {
    await deliverFixes(runtime, [
      createFix({ lat: 10, lon: 10 }),
      ...createRun({ distanceM: 500 }),
    ]);

    expect(getSummary().distanceM).toBeCloseTo(500, 0);
    expect(getSummary().route.flat()).not.toContainEqual([10, 10]);
  });

  it('recovers when a trip starts with several fixes at a wrong position', async () => {
    await deliverFixes(runtime, createFixesAt([0, 0, 0], { lat: 10, lon: 10 }));
    await deliverFixes(runtime, createRun({ distanceM: 500 }));

    expect(getSummary().distanceM).toBeCloseTo(500, 0);
    expect(getSummary().route).toHaveLength(1);
  });

  it('drops fixes that are older than the trip', async () => {
    const cachedFixes = createRun({ fromNorthM: -900, afterMs: NOW_MS - HOUR_MS });

    await deliverFixes(runtime, [...cachedFixes, ...createRun({ distanceM: 500 })]);

    expect(getSummary().distanceM).toBeCloseTo(500, 0);
  });

  it('counts overlapping batches once', async () => {
    const fixes = createRun({ distanceM: 500 });

    await deliverFixes(runtime, fixes.slice(0, 20));
    await deliverFixes(runtime, fixes.slice(10));

    expect(getSummary().distanceM).toBeCloseTo(500, 0);
  });

  it('keeps distance and duration when the clock is set back an hour', async () => {
    await deliverFixes(runtime, createRun({ distanceM: 600 }));
    await deliverFixes(
      runtime,
      createRun({ distanceM: 600, fromNorthM: 600, afterMs: NOW_MS - HOUR_MS }),
    );

    expect(getSummary()).toMatchObject({ distanceM: expect.closeTo(1200, 0), durationSec: 243 });
  });

  it('records when the clock of the phone is ten minutes slow', async () => {
    await runtime.services.location.emitFixes(
      createRun({ distanceM: 600, afterMs: NOW_MS + 600_000 }),
    );

    expect(getSummary().distanceM).toBeGreaterThan(580);
  });
});

describe('500 m, a pause over 2 km, and 500 m', () => {
  beforeEach(async () => {
    await deliverFixes(runtime, createRun({ distanceM: 500, intervalSec: 4 }));
    await runtime.tripRecorder.pauseTrip();
    runtime.locationTracker.addConsumer();
    await deliverFixes(runtime, createRun({ distanceM: 2000, fromNorthM: 500 }));
    await runtime.tripRecorder.resumeTrip();
    await deliverFixes(runtime, createRun({ distanceM: 500, intervalSec: 4, fromNorthM: 2500 }));
  });

  it('measures 1 km', () => {
    expect(getSummary().distanceM).toBeCloseTo(1000, 0);
  });

  it('leaves the pause out of the duration', () => {
    expect(getSummary().durationSec).toBe(2 * 104);
  });

  it('has two separate lines', () => {
    expect(getSummary().route).toHaveLength(2);
  });
});
