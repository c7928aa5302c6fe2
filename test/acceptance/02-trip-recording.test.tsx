import { screen } from '@testing-library/react-native';

import { createRun } from '../factories/fixes';
import { launchRuntime } from '../launchRuntime';
import { emitFixes, getMapProps, pressButton, renderApp } from '../renderApp';

describe('check 2: a trip of 500 m', () => {
  beforeEach(async () => {
    const runtime = await launchRuntime();
    await runtime.settings.updateSettings({ distanceUnit: 'km' });
    await renderApp(runtime);
    await pressButton('Start trip');
    await emitFixes(runtime, createRun({ distanceM: 500 }));
    await pressButton('End trip');
    await pressButton('End trip');
  });

  it('shows its distance on Trip detail', () => {
    expect(screen.getByText('Morning trip')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 0.50 km')).toBeOnTheScreen();
  });

  it('shows its route line', () => {
    const [[start, end]] = getMapProps().overlays[0].data.features[0].geometry.coordinates;

    expect(end[1] - start[1]).toBeCloseTo(0.0045, 4);
  });
});
