import { createRun } from '../../../test/factories/fixes';
import { deliverFixes, flushPromises, launchRuntime } from '../../../test/launchRuntime';

let runtime;

async function getGpsUse() {
  await flushPromises();
  const { isTaskRunning, watcher } = runtime.services.location;
  return [isTaskRunning && 'task', watcher && 'watcher'].filter(Boolean);
}

beforeEach(async () => {
  runtime = await launchRuntime();
});

it('runs the watcher while a screen shows the position', async () => {
  runtime.locationTracker.addConsumer();

  expect(await getGpsUse()).toEqual(['watcher']);
});

it('turns the GPS off when the last such screen closes', async () => {
  const removeConsumer = runtime.locationTracker.addConsumer();
  await flushPromises();

  removeConsumer();

  expect(await getGpsUse()).toEqual([]);
});

it('turns the GPS off in the background without a trip', async () => {
  runtime.locationTracker.addConsumer();

  runtime.services.appState.setForeground(false);

  expect(await getGpsUse()).toEqual([]);
});

it('records through the watcher when the task cannot start', async () => {
  jest
    .spyOn(runtime.services.location, 'startTask')
    .mockRejectedValue(new Error('Service refused'));
  await runtime.tripRecorder.startTrip();

  await deliverFixes(runtime, createRun({ distanceM: 500 }));

  expect(runtime.tripRecorder.getState().trip.track.distanceM).toBeCloseTo(500, 0);
});

describe('during a trip', () => {
  beforeEach(async () => {
    await runtime.tripRecorder.startTrip();
    await flushPromises();
  });

  it('runs only the task', async () => {
    runtime.locationTracker.addConsumer();

    expect(await getGpsUse()).toEqual(['task']);
  });

  it('keeps the task in the background', async () => {
    runtime.services.appState.setForeground(false);

    expect(await getGpsUse()).toEqual(['task']);
  });

  it('restarts a task that died in the background', async () => {
    runtime.services.appState.setForeground(false);
    await flushPromises();
    runtime.services.location.isTaskRunning = false;

    runtime.services.appState.setForeground(true);

    expect(await getGpsUse()).toEqual(['task']);
  });

  it('stops the task on Pause', async () => {
    await runtime.tripRecorder.pauseTrip();

    expect(await getGpsUse()).toEqual([]);
  });

  it('stops the task on End', async () => {
    await runtime.tripRecorder.endTrip('now');

    expect(await getGpsUse()).toEqual([]);
  });
});
