import { screen } from '@testing-library/react-native';

import { launchWithWatch } from '../../test/factories/anchor';
import { createFixesAt, createRun } from '../../test/factories/fixes';
import {
  connectRuntime,
  createTestServices,
  deliverFixes,
  flushPromises,
  launchRuntime,
  recordTrip,
  restartRuntime,
} from '../../test/launchRuntime';
import {
  emitFixes,
  mountApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('first run', () => {
  it('saves the chosen units', async () => {
    const runtime = await mountApp(await launchRuntime());

    await pressControl('radio', 'km · km/h');
    await pressControl('radio', 'Meters');
    await pressButton('Start empty');

    expect(runtime.settings.getState()).toMatchObject({
      distanceUnit: 'km',
      speedUnit: 'kmh',
      lengthUnit: 'm',
    });
  });

  it('leads to Today when location is refused', async () => {
    const services = createTestServices();
    services.location.access.permission = 'undetermined';
    services.location.permissionAnswer = 'denied';
    await mountApp(connectRuntime(services));

    await pressButton('Start empty');

    expect(screen.getByText('GPS Denied')).toBeOnTheScreen();
  });

  it('asks for location only after the explainer', async () => {
    const services = createTestServices();
    services.location.access.permission = 'undetermined';
    await mountApp(connectRuntime(services));
    expect(services.location.access.permission).toBe('undetermined');

    await pressButton('Start empty');

    expect(services.location.access.permission).toBe('granted');
  });
});

describe('a database that fails to open', () => {
  beforeEach(async () => {
    const runtime = await launchRuntime();
    await runtime.settings.updateSettings({ hasCompletedFirstRun: true });
    await recordTrip(runtime);
    jest
      .spyOn(runtime.services.sqlite, 'openConnection')
      .mockRejectedValueOnce(new Error('database is locked'));
    await mountApp(connectRuntime(runtime.services));
  });

  it('shows the reason', () => {
    expect(screen.getByText(/database is locked/)).toBeOnTheScreen();
  });

  it('opens whole on Retry', async () => {
    await pressButton('Retry');
    await openTab('Logbook');

    expect(screen.getByText('Morning trip')).toBeOnTheScreen();
  });
});

it('keeps an anchor watch working when the trip cannot be restored', async () => {
  const runtime = connectRuntime((await launchWithWatch()).services);
  runtime.tripRecorder.restoreTrip = () => Promise.reject(new Error('malformed JSON'));
  await mountApp(runtime);

  await emitFixes(runtime, createFixesAt([50, 50, 50]));

  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
});

describe('a failure in the background', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await launchRuntime();
    await runtime.tripRecorder.startTrip();
    await flushPromises();
    runtime.services.appState.setForeground(false);
    runtime.services.sqlite.setWriteFailure(true);
    await deliverFixes(runtime, createRun());
    runtime.services.sqlite.setWriteFailure(false);
  });

  it('does not show once a later write has succeeded', async () => {
    await deliverFixes(runtime, createRun({ fromNorthM: 500 }));

    runtime.services.appState.setForeground(true);

    expect(runtime.failures.getState().failures).toEqual([]);
  });

  it('shows after a restart', async () => {
    const restartedRuntime = await restartRuntime(runtime);

    runtime.services.appState.setForeground(true);
    await renderApp(restartedRuntime);

    expect(screen.getByText('Couldn’t save your route')).toBeOnTheScreen();
  });
});

it('shows the reason when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  services.map.MapView = () => {
    throw new Error('Renderer lost');
  };
  await renderApp(await launchRuntime(services));

  await openTab('Map');

  expect(screen.getByText(/Renderer lost/)).toBeOnTheScreen();
});
