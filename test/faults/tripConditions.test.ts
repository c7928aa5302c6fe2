import { trips } from '../../src/db/schema/trips';
import { movePosition } from '../../src/lib/geo';
import { createRun } from '../factories/fixes';
import { deliverFixes, launchRuntime, restartRuntime, selectRows } from '../launchRuntime';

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
