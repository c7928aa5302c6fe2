import { screen } from '@testing-library/react-native';

import { createFix, createRun, HARBOR } from '../../../test/factories/fixes';
import { createTestServices, launchRuntime, selectRows } from '../../../test/launchRuntime';
import {
  advanceClock,
  emitFixes,
  pressButton,
  renderApp,
  runInApp,
  typeText,
} from '../../../test/renderApp';
import { catches } from '../../db/schema/catches';
import { waypoints } from '../../db/schema/waypoints';
import { HOUR_MS } from '../../lib/time';

async function renderWithAccess(access) {
  const services = createTestServices();
  Object.assign(services.location.access, access);
  return renderApp(await launchRuntime(services));
}

describe('GPS chip', () => {
  it('is Ready with a good fix', async () => {
    await emitFixes(await renderApp(), [createFix()]);

    expect(screen.getByText('GPS Ready')).toBeOnTheScreen();
  });

  it('returns to Searching when the fix is over 30 s old', async () => {
    await emitFixes(await renderApp(), [createFix()]);

    await advanceClock(32_000);

    expect(screen.getByText('GPS Searching')).toBeOnTheScreen();
  });

  it.each([
    [{ permission: 'denied' }, 'GPS Denied', 'settings:app'],
    [{ isPrecise: false }, 'GPS Approximate', 'settings:app'],
    [{ areServicesEnabled: false }, 'GPS Off', 'settings:location'],
  ])('with %j reads "%s" and opens %s', async (access, label, expectedTarget) => {
    const runtime = await renderWithAccess(access);

    await pressButton(label);

    expect(runtime.services.system.openedTargets).toEqual([expectedTarget]);
  });
});

describe('trips', () => {
  it('starts no trip without location permission', async () => {
    const runtime = await renderWithAccess({ permission: 'denied' });

    await pressButton('Start trip');

    expect(screen.getByText('Location access is denied')).toBeOnTheScreen();
    expect(runtime.tripRecorder.getState().trip).toBeNull();
  });

  it('disables Start while a trip is paused', async () => {
    const runtime = await launchRuntime();
    await runtime.tripRecorder.startTrip();
    await runtime.tripRecorder.pauseTrip();

    await renderApp(runtime);

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  it('leads from the live trip card to the map', async () => {
    const runtime = await launchRuntime();
    await runtime.tripRecorder.startTrip();
    await renderApp(runtime);

    await pressButton('Show current trip on the map');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('an interrupted trip', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchRuntime();
    await runtime.tripRecorder.startTrip();
    await renderApp(runtime);
    await emitFixes(runtime, [createFix({ timestampMs: Date.now() + 7 * HOUR_MS })]);
  });

  it('can be ended at its last point', async () => {
    await pressButton('End trip there');

    expect(screen.getByLabelText('Duration 0 s')).toBeOnTheScreen();
  });

  it('asks before deleting a route recorded after the gap', async () => {
    await emitFixes(runtime, createRun({ distanceM: 926 }));

    await pressButton('End trip there');

    expect(screen.getByText(/^The 0.50 nm recorded since then/)).toBeOnTheScreen();
  });

  it('resumes from a pause on "Keep going"', async () => {
    await runInApp(runtime.tripRecorder.pauseTrip);

    await pressButton('Keep going');

    expect(runtime.tripRecorder.getState().trip.status).toBe('active');
  });
});

describe('Mark spot', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await renderApp();
    await emitFixes(runtime, [createFix(HARBOR)]);
  });

  it('saves the current position once on a double tap', async () => {
    await pressButton('Mark spot');
    await pressButton('Mark spot');

    expect(await selectRows(runtime, waypoints)).toMatchObject([
      { ...HARBOR, name: 'Spot Jun 12, 9:41 AM' },
    ]);
  });

  it('is reverted by Undo', async () => {
    await pressButton('Mark spot');
    await pressButton('Undo');

    expect(await selectRows(runtime, waypoints)).toEqual([]);
  });

  it('can be undone under a catch form that links to it', async () => {
    await pressButton('Mark spot');
    await pressButton('Add catch');
    await typeText('Species', 'Scup');

    await pressButton('Undo');
    await pressButton('Save catch');

    expect(await selectRows(runtime, catches)).toMatchObject([{ waypointId: null }]);
  });

  it('does not use a fix that is over 30 s old', async () => {
    await advanceClock(32_000);

    await pressButton('Mark spot');

    expect(screen.getByText('No GPS position yet')).toBeOnTheScreen();
  });

  it('saves every spot of failed writes on Retry', async () => {
    runtime.services.sqlite.setWriteFailure(true);
    await pressButton('Mark spot');
    await advanceClock(5000);
    await pressButton('Mark spot');
    runtime.services.sqlite.setWriteFailure(false);

    await pressButton('Retry');

    expect(await selectRows(runtime, waypoints)).toHaveLength(2);
  });
});
