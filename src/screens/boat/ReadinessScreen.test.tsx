import { screen } from '@testing-library/react-native';

import { createFix, HARBOR, NOW_MS } from '../../../test/factories/fixes';
import { launchWithFavourite, NEWPORT_ID, SUBORDINATE_ID } from '../../../test/factories/tides';
import { restartRuntime } from '../../../test/launchRuntime';
import { emitFixes, pressButton, renderApp } from '../../../test/renderApp';
import { checklistItems } from '../../db/schema/checklist';
import { setItemDone } from '../../features/checklist/checklistRepository';
import { getAreaBounds } from '../../features/offlineMaps/mapArea';
import { addFavourite, removeFavourite } from '../../features/tides/data/tideRepository';
import { evaluateReadiness } from '../../workflows/readiness';

/** Prepares a phone that passes every check, applies `changePhone`, and opens the screen. */
async function openReadiness(changePhone) {
  const readyRuntime = await launchWithFavourite();
  const { services, database } = readyRuntime;
  const pack = {
    id: '1',
    name: 'Newport',
    bounds: getAreaBounds(HARBOR),
    createdAtMs: NOW_MS,
    state: 'complete',
    tileCount: 700,
  };
  const fix = createFix();
  services.offlineMaps.packs = [pack];
  services.network.isConnected = false;
  await database.write((session) => session.update(checklistItems).set({ isDone: true }));
  await changePhone({ ...services, database, pack, fix });

  await emitFixes(await renderApp(await restartRuntime(readyRuntime)), [fix]);
  await pressButton(/^Offline readiness/);
}

it('is ready when all six checks pass', async () => {
  await openReadiness(() => undefined);

  expect(screen.getByText('Ready to go')).toBeOnTheScreen();
});

it.each([
  ['Searching', ({ fix }) => (fix.accuracyM = 25)],
  [
    '1 station needs a refresh',
    ({ database }) => database.write((session) => addFavourite(session, SUBORDINATE_ID)),
  ],
  ['Incomplete', ({ pack }) => (pack.state = 'inactive')],
  [/^About \d+ MB$/, ({ pack }) => (pack.bounds = getAreaBounds({ lat: 27, lon: -82 }))],
  ['99 MB free, 100 MB needed', ({ files }) => (files.freeBytes = 99e6)],
  [
    '1 item left',
    ({ database }) => database.write((session) => setItemDone(session, 'initial-0-0', false)),
  ],
])('fails one check alone with "%s"', async (expectedDetail, changePhone) => {
  await openReadiness(changePhone);

  expect(screen.getByText('5/6')).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

// On the screen a missing permission also fails the GPS check.
it('fails the permission check alone', () => {
  const checks = evaluateReadiness(
    {
      access: { permission: 'denied' },
      gpsStatus: 'ready',
      position: HARBOR,
      coverageEndsMs: [],
      freeBytes: 1e9,
      openItemCount: 0,
      packs: [
        { bounds: getAreaBounds(HARBOR), createdAtMs: NOW_MS, state: 'complete', tileCount: 700 },
      ],
    },
    NOW_MS,
  );

  expect(checks.filter(({ isPassing }) => !isPassing)).toMatchObject([{ name: 'permission' }]);
});

it('is ready without favourite stations', async () => {
  await openReadiness(({ database }) =>
    database.write((session) => removeFavourite(session, NEWPORT_ID)),
  );

  expect(screen.getByText('6/6')).toBeOnTheScreen();
  expect(screen.getByText(/^No favorite stations/)).toBeOnTheScreen();
});
