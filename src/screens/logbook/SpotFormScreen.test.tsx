import { screen } from '@testing-library/react-native';

import { createSpot } from '../../../test/factories/records';
import { launchRuntime, selectRows } from '../../../test/launchRuntime';
import { openTab, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { waypoints } from '../../db/schema/waypoints';
import { saveSpot } from '../../features/spots/spotRepository';

const PRECISE_POSITION = { lat: 41.44123456, lon: -71.36345678 };
let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
  await runtime.database.write((session) => saveSpot(session, createSpot(PRECISE_POSITION)));
  await renderApp(runtime);
  await openTab('Logbook');
  await openTab('Spots');
  await pressButton(/^The ledge/);
});

it('keeps the exact position when only the name is edited', async () => {
  await typeText('Name', 'Reef & <Bar>');
  await pressButton('Save spot');

  expect(await selectRows(runtime, waypoints)).toMatchObject([
    { name: 'Reef & <Bar>', ...PRECISE_POSITION },
  ]);
});

it('shows a typed position in the list', async () => {
  await typeText('Position', '27.9999999, -82.5');
  await pressButton('Save spot');

  expect(screen.getByText('28° 00.000′ N, 82° 30.000′ W')).toBeOnTheScreen();
});

it.each([
  ['Name', '  ', 'Enter a name.'],
  ['Name', 'x'.repeat(61), 'Use 60 characters or fewer.'],
  ['Position', '41 75 N 71 21 W', 'Minutes and seconds must be less than 60.'],
])('rejects the %s %j', async (label, text, expectedMessage) => {
  await typeText(label, text);
  await pressButton('Save spot');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  await typeText('Notes', 'Best on the ebb');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Best on the ebb')).toBeOnTheScreen();
});

it('deletes the spot after confirmation', async () => {
  await pressButton('Delete spot');
  await pressButton('Delete spot');

  expect(screen.getByText('No spots yet — mark one from Today')).toBeOnTheScreen();
});

describe('after a failed save', () => {
  beforeEach(async () => {
    runtime.services.sqlite.setWriteFailure(true);
    await typeText('Name', 'First attempt');
    await pressButton('Save spot');
    runtime.services.sqlite.setWriteFailure(false);
  });

  it('Retry saves what the form holds by then', async () => {
    await typeText('Name', 'Second attempt');
    await pressButton('Retry');

    expect(await selectRows(runtime, waypoints)).toMatchObject([{ name: 'Second attempt' }]);
  });

  it('discarding the form removes Retry', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
