import { screen } from '@testing-library/react-native';

import { launchRuntime } from '../launchRuntime';
import { mountApp, openTab, pressButton } from '../renderApp';

describe('check 1: Start empty on a fresh install', () => {
  beforeEach(async () => {
    await mountApp(await launchRuntime());
    await pressButton('Start empty');
  });

  it('shows "Pick a station" on Today', () => {
    expect(screen.getByText('Pick a station')).toBeOnTheScreen();
  });

  it.each([
    ['Trips', 'No trips yet — start one from Today'],
    ['Catches', /^No catches yet/],
    ['Spots', /^No spots yet/],
    ['Maintenance', /^No maintenance yet/],
  ])('shows the empty state of %s', async (section, expectedTitle) => {
    await openTab('Logbook');
    await openTab(section);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
