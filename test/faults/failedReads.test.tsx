import { screen } from '@testing-library/react-native';

import { launchRuntime, recordTrip } from '../launchRuntime';
import { openTab, pressButton, renderApp } from '../renderApp';

describe('a list whose read fails', () => {
  beforeEach(async () => {
    const runtime = await launchRuntime();
    await recordTrip(runtime);
    await renderApp(runtime);
    runtime.services.sqlite.onStatement = () => Promise.reject(new Error('database is locked'));
    await openTab('Logbook');
    runtime.services.sqlite.onStatement = null;
  });

  it('says that it did not load', () => {
    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Morning trip')).toBeOnTheScreen();
  });
});
