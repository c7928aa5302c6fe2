import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, typeText } from '../renderApp';

describe('check 4: searching a station and making it a favourite', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Tides');
    await typeText('Station name, state or ID', 'st petersburg');
    await pressButton('Add St. Petersburg to favorites');
  });

  it('shows the graph, the next high and low, and seven days', async () => {
    await pressButton(/^St. Petersburg, FL/);

    expect(screen.getByRole('img', { name: /^Tide chart\. (High|Low)/ })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Next high \d/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Next low \d/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Today$|day, June \d+$/)).toHaveLength(7);
  });

  it('makes the cache Fresh', async () => {
    await openTab('Today');

    expect(screen.getByText('Tides Fresh')).toBeOnTheScreen();
  });
});
