import fc from 'fast-check';

import { getDriftM } from './anchorWatch';
import { launchWithWatch, listDeliveredTitles } from '../../../test/factories/anchor';
import { createFix, createFixesAt, HARBOR, NOW_MS } from '../../../test/factories/fixes';
import { deliverFixes, flushPromises, restartRuntime } from '../../../test/launchRuntime';
import { movePosition } from '../../lib/geo';
import { HOUR_MS } from '../../lib/time';

let runtime;

function getWatch() {
  return runtime.anchorMonitor.getState().watch;
}

function moveBoat(distancesM, overrides?) {
  return deliverFixes(runtime, createFixesAt(distancesM, overrides));
}

async function holdBoat(northM, durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 2) await moveBoat([northM]);
}

function getActiveChannels() {
  const { isSounding, isVibrating } = runtime.services.alarm;
  return [
    listDeliveredTitles(runtime).length > 0 && 'notification',
    isSounding && 'sound',
    isVibrating && 'vibration',
  ].filter(Boolean);
}

function hangForever() {
  return new Promise(() => undefined);
}

function throwError() {
  throw new Error('Injected failure');
}

beforeEach(async () => {
  runtime = await launchWithWatch();
  runtime.services.appState.setForeground(false);
});

describe('drag alarm, with no UI mounted', () => {
  it('ignores the single outlier in 10, 900, 12', async () => {
    await moveBoat([10, 900, 12]);

    expect(getActiveChannels()).toEqual([]);
  });

  it('starts only at the last of 45, 45, 35, 45, 45, 45', async () => {
    await moveBoat([45, 45, 35, 45, 45]);
    expect(getActiveChannels()).toEqual([]);

    await moveBoat([45]);
    expect(getActiveChannels()).toEqual(['notification', 'sound', 'vibration']);
  });

  it('starts at the third consecutive usable fix outside, for any fixes and batching', async () => {
    const steps = fc.array(
      fc.record({
        northM: fc.constantFrom(0, 39.9, 40.1, 60, 900),
        accuracyM: fc.constantFrom(3, 30, 31),
        endsBatch: fc.boolean(),
      }),
      { minLength: 1, maxLength: 25, size: 'max' },
    );

    await fc.assert(
      fc.asyncProperty(steps, async (sequence) => {
        await runtime.anchorMonitor.startWatch({ anchor: HARBOR, radiusM: 40 }, null);
        const fixes = sequence.map((step, index) => ({
          ...step,
          ...createFix({ ...step, timestampMs: Date.now() + (index + 1) * 2000 }),
        }));
        const usableFixes = fixes.filter(({ accuracyM }) => accuracyM <= 30);
        const thirdOutsideFix = usableFixes.find(
          (_fix, index) =>
            index >= 2 &&
            usableFixes.slice(index - 2, index + 1).every(({ northM }) => northM > 40),
        );
        const expectedStartMs = thirdOutsideFix?.timestampMs ?? Infinity;

        const batch = [];
        for (const fix of fixes) {
          batch.push(fix);
          if (!fix.endsBatch && fix !== fixes.at(-1)) continue;
          await deliverFixes(runtime, batch.splice(0));
          expect(runtime.services.alarm.isSounding).toBe(fix.timestampMs >= expectedStartMs);
        }
        expect(getWatch().alarm?.sinceMs ?? Infinity).toBe(expectedStartMs);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('stays on when the boat returns inside', async () => {
    await moveBoat([45, 45, 45, 10, 10, 10]);

    expect(runtime.services.alarm.isSounding).toBe(true);
  });

  it('repeats its notification', async () => {
    await holdBoat(45, 30);

    expect(listDeliveredTitles(runtime)).toHaveLength(3);
  });

  it('starts across a restart between the second and third fix', async () => {
    await moveBoat([45, 45]);
    runtime = await restartRuntime(runtime);

    await moveBoat([45]);

    expect(runtime.services.alarm.isSounding).toBe(true);
  });

  it('does not count a fix that is delivered again after a restart', async () => {
    const fixes = createFixesAt([45, 45]);
    await deliverFixes(runtime, fixes);
    runtime = await restartRuntime(runtime);

    await deliverFixes(runtime, fixes);

    expect(getWatch().alarm).toBeNull();
  });

  it('sounds again after a restart while alarming', async () => {
    await moveBoat([45, 45, 45]);
    runtime.services.alarm.stopSound();

    await restartRuntime(runtime);
    await flushPromises();

    expect(runtime.services.alarm.isSounding).toBe(true);
  });

  it('works after the clock is set back', async () => {
    await moveBoat([10]);
    jest.setSystemTime(NOW_MS - HOUR_MS);

    await moveBoat([45, 45, 45]);

    expect(getWatch().alarm.kind).toBe('drag');
  });

  it('keeps watching when a trip ends', async () => {
    await runtime.tripRecorder.startTrip();
    await runtime.tripRecorder.endTrip('now');

    await moveBoat([45, 45, 45]);

    expect(getWatch().alarm.kind).toBe('drag');
  });
});

describe.each([
  ['fails', throwError],
  ['hangs', hangForever],
])('the other channels alarm', (faultName, injectFault) => {
  it.each([
    ['sqlite', 'onStatement', ['notification', 'sound', 'vibration']],
    ['alarm', 'startSound', ['notification', 'vibration']],
    ['notifications', 'schedule', ['sound', 'vibration']],
  ])(`when %s.%s ${faultName}`, async (service, member, expectedChannels) => {
    runtime.services[service][member] = injectFault;

    for (const fix of createFixesAt([45, 45, 45])) void deliverFixes(runtime, [fix]);
    // A delivery can hang, so it is not awaited. It starts after one flush and needs another.
    await flushPromises();
    await flushPromises();

    expect(getActiveChannels()).toEqual(expectedChannels);
  });
});

describe('an acknowledged drag alarm', () => {
  beforeEach(async () => {
    await moveBoat([45, 45, 45]);
    await runtime.anchorMonitor.acknowledgeAlarm();
  });

  it('sounds again after 2 minutes outside', async () => {
    await holdBoat(45, 118);
    expect(runtime.services.alarm).toMatchObject({ isSounding: false, isVibrating: false });

    await moveBoat([45]);
    expect(runtime.services.alarm.isSounding).toBe(true);
  });

  it('stays silent after the radius is widened', async () => {
    await runtime.anchorMonitor.changeCircle({ radiusM: 60 });

    await holdBoat(45, 180);

    expect(getWatch().alarm).toBeNull();
  });

  it('does not silence a later loss of GPS', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getWatch().alarm.kind).toBe('gpsLost');
  });

  it('needs one acknowledgement when GPS is lost as well', async () => {
    await jest.advanceTimersByTimeAsync(150_000);

    await runtime.anchorMonitor.acknowledgeAlarm();
    await jest.advanceTimersByTimeAsync(100_000);

    expect(getWatch().alarm).toBeNull();
  });
});

describe('when it cannot watch', () => {
  it('alarms when fixes stop for 60 s', async () => {
    await jest.advanceTimersByTimeAsync(59_000);
    expect(listDeliveredTitles(runtime)).toEqual([]);

    await jest.advanceTimersByTimeAsync(1000);
    expect(listDeliveredTitles(runtime)).toEqual(['GPS signal lost']);
  });

  it('alarms without timers after 60 s of inaccurate fixes', async () => {
    await moveBoat(Array(30).fill(0), { accuracyM: 80 });

    expect(getWatch().alarm.kind).toBe('gpsLost');
  });

  it('lets the watchdog sound when neither fixes nor timers run', () => {
    jest.setSystemTime(NOW_MS + 90_000);

    expect(listDeliveredTitles(runtime)).toEqual(['Anchor watch has no position']);
  });

  it('keeps the watchdog quiet while fixes arrive', async () => {
    await holdBoat(5, 600);

    expect(listDeliveredTitles(runtime)).toEqual([]);
  });

  it('warns once of a low battery', async () => {
    runtime.services.battery.level = 0.15;

    await holdBoat(5, 120);

    expect(listDeliveredTitles(runtime)).toEqual(['Battery is low']);
  });
});

it('reads 30 m and keeps the trail when the anchor moves 30 m north and the boat 60 m', async () => {
  await moveBoat([10, 20]);

  await runtime.anchorMonitor.changeCircle({ anchor: movePosition(HARBOR, 30, 0) });
  await moveBoat([60]);

  expect(getDriftM(getWatch())).toBeCloseTo(30);
  expect(getWatch().trail).toHaveLength(4);
});

it.each([9, 301, 40.5])('rejects a radius of %d m', async (radiusM) => {
  await expect(runtime.anchorMonitor.changeCircle({ radiusM })).rejects.toThrow(RangeError);
});

it('leaves no alarm, notification or GPS running after Stop', async () => {
  await moveBoat([45, 45, 45]);

  await runtime.anchorMonitor.stopWatch();
  await flushPromises();

  const { alarm, notifications, location } = runtime.services;
  expect(alarm.isSounding).toBe(false);
  expect(notifications.listPending()).toEqual([]);
  expect(location.isTaskRunning).toBe(false);
});
