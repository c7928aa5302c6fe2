import { screen } from '@testing-library/react-native';

import { createFix, createRun, HARBOR } from '../../../test/factories/fixes';
import { createSpot } from '../../../test/factories/records';
import { createTestServices, launchRuntime, selectRows } from '../../../test/launchRuntime';
import {
  advanceClock,
  emitFixes,
  getMapProps,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../../../test/renderApp';
import { waypoints } from '../../db/schema/waypoints';
import { saveSpot } from '../../features/spots/spotRepository';
import { movePosition } from '../../lib/geo';

async function renderMap({ spots = [], services = createTestServices() } = {}) {
  const runtime = await launchRuntime(services);
  for (const spot of spots) await runtime.database.write((session) => saveSpot(session, spot));
  await renderApp(runtime);
  await openTab('Map');
  await emitFixes(runtime, [createFix({ ...HARBOR, speedMs: 5.14, headingDeg: 199 })]);
  return runtime;
}

describe('instruments', () => {
  it('show the live speed and heading', async () => {
    await renderMap();

    expect(screen.getByLabelText('Speed 10.0 kn')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heading 199° T')).toBeOnTheScreen();
  });

  it('show dashes when the fix is over 30 s old', async () => {
    await renderMap();

    await advanceClock(32_000);

    expect(screen.getByLabelText('Speed — kn')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('stops following when the user pans', async () => {
    const runtime = await renderMap();

    await runInApp(getMapProps().onGesture);
    await emitFixes(runtime, createRun());

    expect(getMapProps().camera).toBeNull();
  });

  it('follows the boat again after Center', async () => {
    await renderMap();
    await runInApp(getMapProps().onGesture);

    await pressButton('Center on boat');

    expect(getMapProps().camera.center).toEqual([HARBOR.lon, HARBOR.lat]);
  });
});

describe('an active trip', () => {
  it('keeps the screen awake only while the map shows it', async () => {
    const { services } = await renderMap();

    await pressButton('Start trip');
    expect(services.system.keepAwakeCount).toBe(1);

    await openTab('Logbook');
    expect(services.system.keepAwakeCount).toBe(0);
  });

  it('continues when End trip is not confirmed', async () => {
    await renderMap();
    await pressButton('Start trip');

    await pressButton('End trip');
    await pressButton('Keep going');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  it('without a provider, explains it and still shows the markers', async () => {
    const services = createTestServices();
    services.map.tileProvider = null;

    await renderMap({ services, spots: [createSpot()] });

    expect(screen.getByText('This build has no base map')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'The ledge' })).toBeOnTheScreen();
  });

  it('reports failing tiles', async () => {
    await renderMap();

    await runInApp(getMapProps().onTileError);

    expect(screen.getByText('Couldn’t load part of the map')).toBeOnTheScreen();
  });

  it('links the attribution', async () => {
    const { services } = await renderMap();

    await pressControl('link', '© Tiles');

    expect(services.system.openedTargets).toEqual(['https://tiles.test/about']);
  });
});

describe('spots', () => {
  it('saves a waypoint where the boat was when the picker opened', async () => {
    const runtime = await renderMap();
    await pressButton('Add waypoint');
    await emitFixes(runtime, createRun());

    await pressButton('Hazard');

    expect(await selectRows(runtime, waypoints)).toMatchObject([{ ...HARBOR, category: 'hazard' }]);
  });

  it('saves a waypoint at a long press', async () => {
    const runtime = await renderMap();

    await runInApp(() => getMapProps().onLongPress({ lat: 41.45, lon: -71.36 }));
    await pressButton('Ramp');

    expect(await selectRows(runtime, waypoints)).toMatchObject([
      { lat: 41.45, lon: -71.36, category: 'ramp' },
    ]);
  });

  it('shows the distance and bearing of a tapped spot', async () => {
    await renderMap({ spots: [createSpot(movePosition(HARBOR, 1852, 225))] });

    await pressControl('img', 'The ledge');

    expect(await screen.findByLabelText('Distance 1.00 nm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing 225° T')).toBeOnTheScreen();
  });

  it('clusters spots when zoomed out', async () => {
    await renderMap({ spots: [createSpot(), createSpot(movePosition(HARBOR, 2000, 180))] });

    await runInApp(() =>
      getMapProps().onViewportChange({ center: [-71, 41], bounds: [-75, 38, -68, 44], zoom: 6 }),
    );

    expect(screen.getByRole('img', { name: '2 spots' })).toBeOnTheScreen();
  });
});
