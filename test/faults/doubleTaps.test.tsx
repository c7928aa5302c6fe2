import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createFix } from '../factories/fixes';
import { createGpx, createWaypointXml } from '../factories/gpx';
import { dumpDatabase, launchWithLog } from '../factories/log';
import { launchWithFavourite } from '../factories/tides';
import { createBackupBytes } from '../factories/transfer';
import { launchRuntime } from '../launchRuntime';
import {
  emitFixes,
  mountApp,
  openTab,
  pressButton,
  renderApp,
  runInApp,
  typeText,
} from '../renderApp';

function pressFirstButton(name) {
  return runInApp(() => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}

async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  await runInApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

it.each([
  ['Start trip', 'trips', 'Today', [], {}],
  ['Mark spot', 'waypoints', 'Map', [], {}],
  ['Hazard', 'waypoints', 'Map', ['Add waypoint'], {}],
  ['Save catch', 'catches', 'Today', ['Add catch'], { Species: 'Scup' }],
  ['Save reminder', 'tide_reminders', 'Today', [/^Newport/, 'Reminders', 'Add reminder'], {}],
  ['Add Castle Hill to favorites', 'favourite_stations', 'Tides', [], {}],
  ['Save boat', 'boats', 'Boat', ['Add your boat'], { Name: 'Heron' }],
  ['Save entry', 'maintenance_entries', 'Boat', ['Log maintenance'], { Task: 'Oil' }],
  [
    'Save category',
    'checklist_categories',
    'Boat',
    [/^Launch checklist/, 'Edit', 'Add category'],
    { Name: 'Trailer' },
  ],

  ['Set anchor', 'anchor_watches', 'Map', ['Anchor watch'], {}],
  ['Import', 'waypoints', 'Logbook', ['Import GPX'], {}],
])('a double tap on "%s" adds one row to %s', async (name, table, tab, earlierButtons, fields) => {
  const runtime = await renderApp(await launchWithFavourite());
  runtime.services.sharing.pickedBytes = strToU8(createGpx(createWaypointXml('A')));
  await emitFixes(runtime, [createFix()]);
  await openTab(tab);
  for (const earlierButton of earlierButtons) await pressButton(earlierButton);
  for (const [label, text] of Object.entries(fields)) await typeText(label, text);
  const rowCountBefore = (await dumpDatabase(runtime))[table].length;
  await doubleTapButton(name);

  expect((await dumpDatabase(runtime))[table]).toHaveLength(rowCountBefore + 1);
  expect(runtime.failures.getState().failures).toEqual([]);
});

it('a double tap on "Save spot" adds one spot', async () => {
  const runtime = await renderApp();
  await emitFixes(runtime, [createFix()]);
  await openTab('Logbook');
  await openTab('Spots');
  await pressFirstButton('Add spot');
  await typeText('Name', 'The ledge');
  await typeText('Position', '41.44, -71.36');

  await doubleTapButton('Save spot');

  expect((await dumpDatabase(runtime)).waypoints).toHaveLength(1);
});

it('a double tap on "Save item" adds one item', async () => {
  await renderApp();
  await pressButton(/^Launch checklist/);
  await pressButton('Edit');
  await pressFirstButton(/^Add item/);
  await typeText('Name', 'Spare prop');

  await doubleTapButton('Save item');

  expect(screen.getAllByText('Spare prop')).toHaveLength(1);
});

it('a double tap on "Try demo" adds the demo trips once', async () => {
  const runtime = await mountApp(await launchRuntime());

  await doubleTapButton('Try demo');

  expect((await dumpDatabase(runtime)).trips).toHaveLength(10);
});

it('a double tap on "Restore" adds the trip once', async () => {
  const runtime = await launchRuntime();
  runtime.services.sharing.pickedBytes = await createBackupBytes((await launchWithLog()).runtime);
  await mountApp(runtime);
  await pressButton('Restore from a backup');

  await doubleTapButton('Restore');

  expect((await dumpDatabase(runtime)).trips).toHaveLength(1);
});

it('a double tap on "Download" adds one area', async () => {
  const runtime = await renderApp();
  await emitFixes(runtime, [createFix()]);
  await openTab('Boat');
  await pressButton(/^Offline maps/);
  await pressButton(/^My position/);

  await doubleTapButton('Download');

  expect(runtime.services.offlineMaps.packs).toHaveLength(1);
});
