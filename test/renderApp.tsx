import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FakeMapView } from './fakes/FakeMapView';
import { deliverFixes, flushPromises, launchRuntime } from './launchRuntime';
import { App } from '../src/shell/App';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `action`, then lets the database, the query cache and React catch up. */
export async function runInApp(action = () => undefined) {
  await act(async () => {
    await action();
  });
  for (let passIndex = 0; passIndex < 3; passIndex += 1) {
    await act(async () => {
      await flushPromises();
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}

export async function mountApp(runtime, onProfilerCommit = () => undefined) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <Profiler id="app" onRender={onProfilerCommit}>
        <App runtime={runtime} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await runInApp();
  return runtime;
}

/** Renders the whole app, past the first run, on `runtime` or on a new phone. */
export async function renderApp(runtime?) {
  const startedRuntime = runtime ?? (await launchRuntime());
  await startedRuntime.settings.updateSettings({ hasCompletedFirstRun: true });
  return mountApp(startedRuntime);
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await runInApp(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await runInApp(() => fireEvent.changeText(input, text));
}

export async function pickDate(label, timeMs) {
  await pressButton(new RegExp(`^${label}`));
  await typeText('Date picker', String(timeMs));
}

export function emitFixes(runtime, fixes) {
  return runInApp(() => deliverFixes(runtime, fixes));
}

/** Jumps the clock and then runs one second of timers, so that long waits stay fast. */
export function advanceClock(durationMs) {
  return runInApp(() => {
    jest.setSystemTime(Date.now() + durationMs - 1000);
    jest.advanceTimersByTime(1000);
  });
}

export function getMapProps() {
  return within(screen.root).UNSAFE_getByType(FakeMapView).props;
}
