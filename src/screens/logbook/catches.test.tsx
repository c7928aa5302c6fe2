import { fireEvent, screen } from '@testing-library/react-native';

import { createFix } from '../../../test/factories/fixes';
import { addCatchWithPhoto } from '../../../test/factories/records';
import { launchRuntime, listFiles, recordTrip, selectRows } from '../../../test/launchRuntime';
import {
  emitFixes,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
  typeText,
} from '../../../test/renderApp';
import { catches } from '../../db/schema/catches';
import { DAY_MS } from '../../lib/time';

let runtime;
let record;

beforeEach(async () => {
  runtime = await launchRuntime();
  record = await addCatchWithPhoto(runtime, {
    tripId: await recordTrip(runtime, { distanceM: 600 }),
  });
  await renderApp(runtime);
});

describe('catch detail', () => {
  async function openCatch() {
    await openTab('Logbook');
    await openTab('Catches');
    await pressButton(/^Tautog/);
  }

  it('still shows 0.75 lb after two more edits', async () => {
    await openCatch();

    for (const [label, text] of [
      ['Weight', '0.75'],
      ['Notes', 'First'],
      ['Notes', 'Second'],
    ]) {
      await pressButton('Edit catch');
      await typeText(label, text);
      await pressButton('Save catch');
    }

    expect(screen.getByLabelText('Weight 0.75 lb')).toBeOnTheScreen();
  });

  it('opens the photo after the document directory has moved', async () => {
    runtime.services.files.createUri = (path) => `file:///moved/${path}`;

    await openCatch();

    expect(screen.getByLabelText('Photo of the catch').props.source).toEqual([
      { uri: `file:///moved/${record.photoPath}` },
    ]);
  });

  it('says when the photo file is missing', async () => {
    await openCatch();

    await runInApp(() =>
      fireEvent(screen.getByLabelText('Photo of the catch'), 'error', { nativeEvent: {} }),
    );

    expect(screen.getByLabelText('The photo file is missing')).toBeOnTheScreen();
  });

  it('keeps the saved photo when its replacement is discarded', async () => {
    const filesBefore = listFiles(runtime);
    await openCatch();
    await pressButton('Edit catch');
    await pressButton('Choose from library');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listFiles(runtime)).toEqual(filesBefore);
  });

  it('deletes the photo with the catch', async () => {
    await openCatch();

    await pressButton('Delete catch');
    await pressButton('Delete catch');

    expect(listFiles(runtime)).toEqual([]);
  });
});

describe('Trip detail', () => {
  beforeEach(async () => {
    await emitFixes(runtime, [createFix({ lat: 30, lon: -80, timestampMs: Date.now() + DAY_MS })]);
    await openTab('Logbook');
    await pressButton(/^Morning trip/);
  });

  it('gives an added catch the time and position of the trip, not of the current fix', async () => {
    await pressButton('Add catch');
    await pressControl('radio', 'Tautog');
    await pressButton('Save catch');

    expect((await selectRows(runtime, catches))[1]).toMatchObject({
      tripId: record.tripId,
      caughtAtMs: record.caughtAtMs,
      lat: expect.closeTo(createFix({ northM: 600 }).lat, 6),
    });
  });

  it('can keep the catches of a deleted trip, unlinked', async () => {
    await pressButton('Delete trip');
    await pressButton('Delete trip, keep the catch');

    expect(await selectRows(runtime, catches)).toMatchObject([{ tripId: null }]);
  });

  it('can delete the catches and their photos with the trip', async () => {
    await pressButton('Delete trip');
    await pressButton('Delete trip and its catch');

    expect(await selectRows(runtime, catches)).toEqual([]);
    expect(listFiles(runtime)).toEqual([]);
  });
});
