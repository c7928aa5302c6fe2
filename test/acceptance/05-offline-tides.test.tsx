import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/lib/time';
import { launchWithFavourite } from '../factories/tides';
import { restartRuntime } from '../launchRuntime';
import { openTab, pressButton, renderApp } from '../renderApp';

it('check 5: shows the saved tides with their age in airplane mode', async () => {
  const runtime = await launchWithFavourite();
  runtime.services.network.isConnected = false;
  jest.setSystemTime(Date.now() + 14 * HOUR_MS);

  await renderApp(await restartRuntime(runtime));
  await openTab('Tides');
  await pressButton('Newport, RI, Fresh');

  expect(screen.getByText('Updated 14 h ago')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Next high \d/)).toBeOnTheScreen();
  expect(screen.queryByText('Estimated')).toBeNull();
});
