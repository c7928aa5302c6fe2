import { screen } from '@testing-library/react-native';

import { createFixesAt } from './factories/fixes';
import { launchWithLog } from './factories/log';
import { emitFixes, getMapProps, mountApp, openTab, pressButton, runInApp } from './renderApp';
import * as buttonModule from '../src/ui/Button';
import * as instrumentModule from '../src/ui/Instrument';

const onProfilerCommit = jest.fn();
const renderButton = jest.spyOn(buttonModule, 'Button');
const renderInstrument = jest.spyOn(instrumentModule, 'Instrument');
let runtime;

async function emitMeasuredFix() {
  await emitFixes(runtime, createFixesAt([15, 30], { speedMs: 7 }));
  jest.clearAllMocks();
  await emitFixes(runtime, createFixesAt([45], { speedMs: 8 }));
}

beforeEach(async () => {
  ({ runtime } = await launchWithLog());
  await runtime.settings.updateSettings({ hasCompletedFirstRun: true });
  await mountApp(runtime, onProfilerCommit);
});

it.each(['Today', 'Tides'])('a fix commits nothing on %s', async (tab) => {
  await openTab(tab);

  await emitMeasuredFix();

  expect(runtime.locationTracker.getState().latestFix.speedMs).toBe(8);
  expect(onProfilerCommit).not.toHaveBeenCalled();
});

describe('on the map during a trip, a fix', () => {
  beforeEach(() => pressButton('Start trip'));

  it('commits once', async () => {
    await emitMeasuredFix();

    expect(screen.getByLabelText('Speed 15.6 kn')).toBeOnTheScreen();
    expect(onProfilerCommit).toHaveBeenCalledTimes(1);
  });

  it('commits nothing in the background', async () => {
    await runInApp(() => runtime.services.appState.setForeground(false));

    await emitMeasuredFix();

    expect(onProfilerCommit).not.toHaveBeenCalled();
  });

  it('shows when the app returns to the foreground', async () => {
    await runInApp(() => runtime.services.appState.setForeground(false));
    await emitMeasuredFix();

    await runInApp(() => runtime.services.appState.setForeground(true));

    expect(screen.getByLabelText('Speed 15.6 kn')).toBeOnTheScreen();
  });

  it('re-renders the instruments that show it, and no button', async () => {
    await emitMeasuredFix();

    expect(new Set(renderInstrument.mock.calls.map(([{ label }]) => label))).toEqual(
      new Set(['Speed', 'Heading', 'Distance']),
    );
    expect(renderButton).not.toHaveBeenCalled();
  });

  it('changes only the tail of the breadcrumb', async () => {
    await emitMeasuredFix();
    const previousOverlays = getMapProps().overlays;

    await emitFixes(runtime, createFixesAt([60], { speedMs: 8 }));

    expect(
      getMapProps().overlays.filter((overlay) => !previousOverlays.includes(overlay)),
    ).toMatchObject([{ id: 'tail' }]);
  });
});
