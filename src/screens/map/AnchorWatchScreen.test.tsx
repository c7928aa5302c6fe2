import { fireEvent, screen } from '@testing-library/react-native';

import { launchWithWatch } from '../../../test/factories/anchor';
import { createFix, createFixesAt } from '../../../test/factories/fixes';
import { createTestServices, launchRuntime } from '../../../test/launchRuntime';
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

it('zooms out to keep a dragging boat in view', async () => {
  const runtime = await openWatch();
  const initialZoom = getMapProps().camera.zoom;

  await emitFixes(runtime, createFixesAt([79]));

  expect(getMapProps().camera.zoom).toBeCloseTo(initialZoom - 1);
});

it('closes when the watch is stopped', async () => {
  await openWatch();

  await pressButton('Stop anchor watch');
  await pressButton('Stop anchor watch');

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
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

it.each([
  ['isDoNotDisturbOn', 'Do Not Disturb is on'],
  ['isAlarmChannelMuted', '“Anchor alarm” notifications are silent'],
])('with %s, warns that "%s"', async (condition, expectedText) => {
  services.notifications[condition] = true;

  await openWatch();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says so when background GPS fails to start', async () => {
  services.location.startTask = () => Promise.reject(new Error('Service refused'));

  await openWatch();

  expect(screen.getByText(/background GPS didn’t start/)).toBeOnTheScreen();
});

it('ends a test of the alarm when the screen locks', async () => {
  await openWatch();
  await pressButton('Test alarm');

  await runInApp(() => services.appState.setForeground(false));

  expect(services.alarm.isSounding).toBe(false);
});

it('applies a radius that a screen reader sets without sliding', async () => {
  const runtime = await openWatch();

  await runInApp(() => fireEvent(screen.getByLabelText('Alarm radius'), 'valueChange', 55));

  expect(runtime.anchorMonitor.getState().watch.radiusM).toBe(55);
});

it.each([
  ['notifications', 'requestPermission'],
  ['location', 'requestBackgroundPermission'],
])('Set anchor calls %s.%s', async (service, method) => {
  const runtime = await renderApp();
  const requestPermission = jest.spyOn(runtime.services[service], method);
  await emitFixes(runtime, [createFix()]);
  await openTab('Map');
  await pressButton('Anchor watch');

  await pressButton('Set anchor');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('returns to a panned map where it was left', async () => {
  const viewport = { center: [-71.4, 41.4], zoom: 12 };
  const MapView = jest.fn(() => null);
  services.map.MapView = MapView;
  await renderApp(await launchRuntime(services));
  await openTab('Map');
  const [{ onGesture, onViewportChange }] = MapView.mock.lastCall;
  await runInApp(onGesture);
  await runInApp(() => onViewportChange({ ...viewport, bounds: [-72, 41, -71, 42] }));

  await pressButton('Anchor watch');
  await pressButton('Close');

  expect(MapView.mock.lastCall[0].initialCamera).toEqual(viewport);
});
