import { screen } from '@testing-library/react-native';

import { createFix } from '../factories/fixes';
import { launchRuntime, recordTrip } from '../launchRuntime';
import { emitFixes, openTab, pressButton, pressControl, renderApp } from '../renderApp';

async function switchSpeedToKmh() {
  await openTab('Boat');
  await pressButton(/^Settings/);
  await pressControl('radio', 'km/h');
  await pressButton('Back');
}

describe('check 11: switching speed to km/h', () => {
  it('converts the live speed', async () => {
    const runtime = await renderApp();
    await emitFixes(runtime, [createFix({ speedMs: 5 })]);

    await switchSpeedToKmh();
    await openTab('Map');

    expect(screen.getByLabelText('Speed 18.0 km/h')).toBeOnTheScreen();
  });

  it('converts the speeds of a stored trip', async () => {
    const runtime = await launchRuntime();
    await recordTrip(runtime, { distanceM: 600, speedMs: 5 });
    await renderApp(runtime);

    await switchSpeedToKmh();
    await openTab('Logbook');
    await pressButton(/^Morning trip/);

    expect(screen.getByLabelText('Average speed 18.0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max speed 18.0 km/h')).toBeOnTheScreen();
  });
});
