import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/lib/time';
import { launchWithFavourite, readTides } from '../factories/tides';
import { openTab, pressButton, renderApp } from '../renderApp';

describe('check 6: Refresh while offline', () => {
  let runtime;
  let tidesBefore;

  beforeEach(async () => {
    runtime = await launchWithFavourite();
    tidesBefore = await readTides(runtime);
    runtime.services.network.isConnected = false;
    jest.setSystemTime(Date.now() + HOUR_MS);
    await renderApp(runtime);
    await openTab('Tides');
    await pressButton('Refresh');
  });

  it('shows a banner with the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t refresh tides.*No connection/);
  });

  it('leaves the cache unchanged', async () => {
    expect(await readTides(runtime)).toEqual(tidesBefore);
  });

  it('refreshes on Retry once online', async () => {
    runtime.services.network.isConnected = true;

    await pressButton('Retry');

    expect(screen.getByText(/Updated just now/)).toBeOnTheScreen();
  });
});
