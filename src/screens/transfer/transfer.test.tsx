import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createFix } from '../../../test/factories/fixes';
import { createGpx, createWaypointXml } from '../../../test/factories/gpx';
import { launchWithLog } from '../../../test/factories/log';
import { createBackupBytes } from '../../../test/factories/transfer';
import { launchRuntime } from '../../../test/launchRuntime';
import {
  advanceClock,
  emitFixes,
  mountApp,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  runInApp,
} from '../../../test/renderApp';
import { DAY_MS } from '../../lib/time';

async function chooseGpx(text) {
  const runtime = await renderApp();
  runtime.services.sharing.pickedBytes = strToU8(text);
  await openTab('Logbook');
  await pressButton('Import GPX');
}

it('previews a GPX file', async () => {
  await chooseGpx(createGpx(createWaypointXml('Coconut Grove')));

  expect(screen.getByLabelText('Spots 1')).toBeOnTheScreen();
});

it('shows imported spots in the Logbook', async () => {
  await chooseGpx(createGpx(createWaypointXml('Coconut Grove')));

  await pressButton('Import');

  expect(screen.getByText('Coconut Grove')).toBeOnTheScreen();
});

it('gives the reason for refusing a file', async () => {
  await chooseGpx('<kml/>');

  expect(screen.getByText(/It isn’t a GPX file.*Nothing was changed/)).toBeOnTheScreen();
});

it('restores on the first run', async () => {
  const runtime = await launchRuntime();
  runtime.services.sharing.pickedBytes = await createBackupBytes((await launchWithLog()).runtime);
  await mountApp(runtime);

  await pressButton('Restore from a backup');
  await pressButton('Restore');
  await openTab('Boat');

  expect(screen.getByText('Heron')).toBeOnTheScreen();
});

describe('Export', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await renderApp((await launchWithLog()).runtime);
    await openTab('Logbook');
    await pressButton('Export');
  });

  it('counts the records in the date range', async () => {
    expect(screen.getByText('1 trip matches')).toBeOnTheScreen();

    await pickDate('Last day', Date.now() - DAY_MS);

    expect(screen.getByText('No trips match')).toBeOnTheScreen();
  });

  it('keeps an empty date empty until one is picked', async () => {
    await pressButton('First day');

    expect(screen.getAllByText('No limit')).toHaveLength(2);
  });

  it('shares nothing and reports no failure after Cancel', async () => {
    let releaseDatabase;
    const databaseLock = new Promise((resolve) => (releaseDatabase = resolve));
    runtime.services.sqlite.onStatement = () => databaseLock;
    await pressButton('Export GPX');

    await pressButton('Cancel');
    await runInApp(releaseDatabase);

    expect(runtime.services.sharing.lastSharedFile).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a record that has gone 30 days without a backup', () => {
  beforeEach(async () => {
    await emitFixes(await renderApp(), [createFix()]);
    await pressButton('Mark spot');
    await openTab('Boat');
    await advanceClock(30 * DAY_MS);
  });

  it('makes Boat suggest one', () => {
    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, it’s saved', 'Last backup Jul 12, 2027'],
    ['Not yet', 'No backup yet'],
  ])('after the share sheet and "%s", shows "%s"', async (answer, expectedText) => {
    await pressButton('Back up');
    await pressButton('Back up now');

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is covered by a saved backup', async () => {
    await pressButton('Back up');
    await pressButton('Back up now');
    await pressButton('Yes, it’s saved');

    await pressButton('Back');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

it('suggests no backup after only the sample trip', async () => {
  await mountApp(await launchRuntime());
  for (const name of ['Try demo', 'Sample trip', 'End trip', 'End trip', 'Back']) {
    await pressButton(name);
  }
  await openTab('Boat');

  await advanceClock(30 * DAY_MS);

  expect(screen.queryByText('Time for a backup')).toBeNull();
});
