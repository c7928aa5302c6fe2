import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createFix } from '../factories/fixes';
import { createGpx, createWaypointXml } from '../factories/gpx';
import { dumpDatabase } from '../factories/log';
import { launchWithFavourite } from '../factories/tides';
import { emitFixes, openTab, pressButton, renderApp, runInApp, typeText } from '../renderApp';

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
  ['Import', 'waypoints', 'Logbook', ['Import GPX'], {}],
])('a double tap on "%s" adds one row to %s', async (name, table, tab, earlierButtons, fields) => {
  const runtime = await renderApp(await launchWithFavourite());
  runtime.services.sharing.pickedBytes = strToU8(createGpx(createWaypointXml('A')));
  await emitFixes(runtime, [createFix()]);
  await openTab(tab);
  for (const earlierButton of earlierButtons) await pressButton(earlierButton);
  for (const [label, text] of Object.entries(fields)) await typeText(label, text);
  const rowCountBefore = (await dumpDatabase(runtime))[table].length;
  const button = await screen.findByRole('button', { name });

  await runInApp(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect((await dumpDatabase(runtime))[table]).toHaveLength(rowCountBefore + 1);
  expect(runtime.failures.getState().failures).toEqual([]);
});
