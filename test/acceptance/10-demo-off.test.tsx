import { screen } from '@testing-library/react-native';

import { setDemoMode } from '../../src/workflows/demo/demoMode';
import { launchRuntime, recordTrip } from '../launchRuntime';
import { openTab, pressButton, renderApp } from '../renderApp';

it('check 10: turning the demo off removes its trips and keeps the real one', async () => {
  const runtime = await launchRuntime();
  await setDemoMode(runtime, true);
  await recordTrip(runtime);
  await renderApp(runtime);
  await openTab('Logbook');
  expect(screen.getByText('Brenton Reef run')).toBeOnTheScreen();

  await openTab('Today');
  await pressButton('Exit demo');
  await openTab('Logbook');

  expect(screen.getByText(/^1 trip ·/)).toBeOnTheScreen();
  expect(screen.getByText('Morning trip')).toBeOnTheScreen();
});
