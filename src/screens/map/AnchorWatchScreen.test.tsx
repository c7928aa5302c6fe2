import { screen } from '@testing-library/react-native';

import { launchWithWatch } from '../../../test/factories/anchor';
import { createFix, createFixesAt } from '../../../test/factories/fixes';
import { createTestServices } from '../../../test/launchRuntime';
import {
  emitFixes,
  getMapProps,
  openTab,
  pressButton,
  renderApp,
  runInApp,
} from '../../../test/renderApp';
import { toLonLat } from '../../lib/geo';

let services;

async function openWatch() {
  const runtime = await renderApp(await launchWithWatch(services));
  await pressButton(/^Anchor watch is on/);
  return runtime;
}

beforeEach(() => {
  services = createTestServices();
});

it('waits for a usable fix, and says so', async () => {
  await emitFixes(await renderApp(), [createFix({ accuracyM: 45 })]);

  await openTab('Map');
  await pressButton('Anchor watch');

  expect(screen.getByText('Waiting for a good GPS fix')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set anchor' })).toBeDisabled();
});

it('shows the distance and the bearing to the anchor', async () => {
  await emitFixes(await openWatch(), createFixesAt([22]));

  expect(screen.getByLabelText('From anchor 72 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bearing 180° T')).toBeOnTheScreen();
});

it('moves the anchor to the centre of the panned map', async () => {
  await openWatch();
  await pressButton('Move anchor');

  await runInApp(getMapProps().onGesture);
  await runInApp(() =>
    getMapProps().onViewportChange({ center: toLonLat(createFix({ northM: 30 })), zoom: 17 }),
  );
  await pressButton('Set anchor here');

  expect(screen.getByLabelText('From anchor 98 ft')).toBeOnTheScreen();
});

it('offers to widen the radius after an alarm is acknowledged on another screen', async () => {
  await emitFixes(await renderApp(await launchWithWatch()), createFixesAt([50, 50, 50]));

  await pressButton('Acknowledge');
  await pressButton('Widen radius');

  expect(screen.getByText('Holding')).toBeOnTheScreen();
});

it('plays the real sound for a test until the sheet closes', async () => {
  await openWatch();

  await pressButton('Test alarm');
  expect(services.alarm.isSounding).toBe(true);

  await pressButton('Close');
  expect(services.alarm.isSounding).toBe(false);
});

it('without background location, says so and keeps the screen awake', async () => {
  services.location.access.isBackgroundGranted = false;

  await openWatch();

  expect(screen.getByText('Anchor watch works only while the app is open')).toBeOnTheScreen();
  expect(services.system.keepAwakeCount).toBe(1);
});

it('links to the settings when notifications are denied', async () => {
  services.notifications.isGranted = false;
  await openWatch();

  await pressButton('Open settings');

  expect(services.system.openedTargets).toEqual(['settings:app']);
});

it('links to the exemption from battery optimisation', async () => {
  services.battery.isOptimized = true;
  await openWatch();

  await pressButton('Open settings');

  expect(services.battery.isOptimized).toBe(false);
});
