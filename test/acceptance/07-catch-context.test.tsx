import { screen } from '@testing-library/react-native';

import { catches } from '../../src/db/schema/catches';
import { getTide } from '../../src/features/tides/tide';
import { createFix, HARBOR } from '../factories/fixes';
import { launchWithFavourite, NEWPORT_ID, readTides } from '../factories/tides';
import { selectRows } from '../launchRuntime';
import { emitFixes, pressButton, renderApp } from '../renderApp';

describe('check 7: a catch with a photo during a trip', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await renderApp(await launchWithFavourite());
    await pressButton('Start trip');
    await emitFixes(runtime, [createFix(HARBOR)]);
    await pressButton('Add catch');
    await pressButton('Open camera');
    await pressButton('Take photo');
  });

  it('shows suggestion chips and the disclaimer', () => {
    expect(screen.getByRole('radio', { name: 'Striped bass' })).not.toBeChecked();
    expect(screen.getByText(/hints only, not an official identification/)).toBeOnTheScreen();
  });

  it('is saved with the position, the tide and the trip', async () => {
    await pressButton('Save catch');

    const [record] = await selectRows(runtime, catches);
    const tide = getTide(await readTides(runtime), record.caughtAtMs);
    expect(record).toMatchObject({
      ...HARBOR,
      tripId: runtime.tripRecorder.getState().trip.id,
      tideStationId: NEWPORT_ID,
      tideHeightM: tide.heightM,
      tideTrend: tide.trend,
    });
  });
});
