import { fireEvent, screen } from '@testing-library/react-native';

import { createFix, createRun, HARBOR, NOW_MS } from '../../../test/factories/fixes';
import { addCatch } from '../../../test/factories/records';
import { launchWithFavourite, readTides } from '../../../test/factories/tides';
import { listFiles, recordTrip, restartRuntime, selectRows } from '../../../test/launchRuntime';
import {
  emitFixes,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
  typeText,
} from '../../../test/renderApp';
import { catches } from '../../db/schema/catches';
import { getThumbnailPath } from '../../features/catches/photoFiles';
import { getTide } from '../../features/tides/tide';
import { DAY_MS } from '../../lib/time';

let runtime;

async function listNewCatches() {
  return (await selectRows(runtime, catches)).slice(1);
}

async function saveAsTautog() {
  await pressControl('radio', 'Tautog');
  await pressButton('Save catch');
  return (await listNewCatches())[0];
}

beforeEach(async () => {
  runtime = await launchWithFavourite();
  await addCatch(runtime, { species: 'Tautog' });
  await emitFixes(await renderApp(runtime), [createFix(HARBOR)]);
  await pressButton('Add catch');
});

it('keeps the time and position of the tap while the boat drifts', async () => {
  await emitFixes(runtime, createRun({ distanceM: 200 }));

  expect(await saveAsTautog()).toMatchObject({ ...HARBOR, caughtAtMs: NOW_MS, species: 'Tautog' });
});

it('takes the tide of yesterday 06:30 when the time is changed to it', async () => {
  const yesterdayMs = new Date(2027, 5, 11, 6, 30).getTime();
  await pressButton(/, Time$/);

  await pickDate('Date', yesterdayMs);

  expect((await saveAsTautog()).tideHeightM).toBe(
    getTide(await readTides(runtime), yesterdayMs).heightM,
  );
});

it('takes the time and position of the end of an earlier trip that is picked', async () => {
  jest.setSystemTime(NOW_MS - DAY_MS);
  await runInApp(() => recordTrip(runtime, { distanceM: 600 }));
  const endedAtMs = Date.now();
  jest.setSystemTime(NOW_MS);
  await runInApp(() => runtime.queryClient.invalidateQueries());

  await pressButton(/, Trip$/);
  await pressControl('radio', /^Morning trip/);

  expect(await saveAsTautog()).toMatchObject({
    caughtAtMs: endedAtMs,
    lat: createFix({ northM: 600 }).lat,
  });
});

it('saves a listed species in its listed spelling', async () => {
  await typeText('Species', 'striped BASS ');

  await pressButton('Save catch');

  expect(await listNewCatches()).toMatchObject([{ species: 'Striped bass' }]);
});

it('saves a typed position', async () => {
  await pressButton(/, Position$/);
  await typeText('Position', '41.44, -71.36');

  expect(await saveAsTautog()).toMatchObject({ lat: 41.44, lon: -71.36 });
});

it('saves an edited tide', async () => {
  await pressButton(/Tide · Newport, RI$/);
  await pressControl('radio', 'Slack');
  await typeText('Tide height', '-1');

  expect(await saveAsTautog()).toMatchObject({ tideTrend: 'slack', tideHeightM: -0.3048 });
});

it('needs a species or a photo', async () => {
  await pressButton('Save catch');

  expect(screen.getByText('Enter a species or add a photo.')).toBeOnTheScreen();
});

it('states the length limit in the user’s unit', async () => {
  await typeText('Length', '400');
  await saveAsTautog();

  expect(screen.getByText('Enter 0 to 393 in.')).toBeOnTheScreen();
});

it('completes the species from the history first, then from the bundled list', async () => {
  await typeText('Species', 'ta');

  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Tautog',
    'Tarpon',
  ]);
});

it('saves once on a double tap', async () => {
  await pressControl('radio', 'Tautog');
  const button = screen.getByRole('button', { name: 'Save catch' });

  await runInApp(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect(await listNewCatches()).toHaveLength(1);
});

describe('after an app kill', () => {
  async function restartApp() {
    screen.unmount();
    await renderApp(await restartRuntime(runtime));
  }

  it('reopens an unfinished catch', async () => {
    await typeText('Length', '27 1/');

    await restartApp();

    expect(screen.getByDisplayValue('27 1/')).toBeOnTheScreen();
  });

  it('does not reopen a saved catch', async () => {
    await saveAsTautog();

    await restartApp();

    expect(screen.queryByRole('button', { name: 'Save catch' })).toBeNull();
  });
});

describe('photos', () => {
  it('keeps only the last photo and its thumbnail', async () => {
    await pressButton('Choose from library');
    await pressButton('Choose from library');
    await pressButton('Save catch');

    const [{ photoPath }] = await listNewCatches();
    expect(listFiles(runtime)).toEqual([photoPath, getThumbnailPath(photoPath)]);
  });

  it('leaves no file when the form is discarded', async () => {
    await pressButton('Choose from library');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listFiles(runtime)).toEqual([]);
  });

  it('shows "No suggestion" when the model fails', async () => {
    runtime.services.classifier.suggest = () => Promise.reject(new Error('Injected failure'));

    await pressButton('Choose from library');

    expect(screen.getByText('No suggestion')).toBeOnTheScreen();
  });

  it('saves without waiting for the model', async () => {
    runtime.services.classifier.suggest = () => new Promise(() => undefined);
    await pressButton('Choose from library');

    await pressButton('Save catch');

    expect(await listNewCatches()).toHaveLength(1);
  });

  it('explains a denied camera', async () => {
    runtime.services.photos.isCameraGranted = false;

    await pressButton('Open camera');

    expect(screen.getByText('Camera access is denied')).toBeOnTheScreen();
  });
});
