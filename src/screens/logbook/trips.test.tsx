import { screen } from '@testing-library/react-native';

import { launchRuntime, recordTrip, selectRows } from '../../../test/launchRuntime';
import { advanceClock, openTab, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { trips } from '../../db/schema/trips';

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
  await recordTrip(runtime, { distanceM: 1852 });
  await renderApp(runtime);
  await openTab('Logbook');
});

describe('trip list', () => {
  it('shows the totals of each month', async () => {
    expect(screen.getByText('June 2027')).toBeOnTheScreen();
    expect(await screen.findByText('1 trip · 1.00 nm')).toBeOnTheScreen();
  });

  it('says when a search has no matches', async () => {
    await typeText('Search trips', 'tuna');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('Trip detail', () => {
  beforeEach(() => pressButton(/^Morning trip/));

  it('saves notes when typing pauses', async () => {
    await typeText('Notes', 'Fog lifted by ten');
    await advanceClock(1000);

    expect(await selectRows(runtime, trips)).toMatchObject([{ notes: 'Fog lifted by ten' }]);
  });

  it('saves notes when the user leaves at once', async () => {
    await typeText('Notes', 'Fog');
    await pressButton('Back');

    expect(await selectRows(runtime, trips)).toMatchObject([{ notes: 'Fog' }]);
  });

  it('shows a new name in the list', async () => {
    await pressButton('Edit trip');
    await typeText('Name', 'Brenton Reef run');
    await pressButton('Save trip');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Brenton Reef run/ })).toBeOnTheScreen();
  });

  it('deletes the trip after confirmation', async () => {
    await pressButton('Delete trip');
    await pressButton('Delete trip');

    expect(screen.getByText('No trips yet — start one from Today')).toBeOnTheScreen();
  });
});
