import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFix } from './factories/fixes';
import { launchRuntime } from './launchRuntime';
import { emitFixes, openTab, pressButton, renderApp } from './renderApp';
import { setDemoMode } from '../src/workflows/demo/demoMode';

function isNamedAndLarge({ props }) {
  const { minHeight, minWidth } = StyleSheet.flatten(props.style);
  return props.accessibilityLabel?.length > 0 && minHeight >= 48 && minWidth >= 48;
}

it.each([
  ['Today', []],
  ['Today', ['Add catch', /, Time$/]],
  ['Today', [/^Newport/]],
  ['Today', [/^Newport/, 'Reminders', 'Add reminder']],
  ['Map', ['Sample trip']],
  ['Map', ['Anchor watch', 'Set anchor']],
  ['Tides', []],
  ['Logbook', []],
  ['Logbook', [/^Brenton Reef run/]],
  ['Logbook', ['Export']],
  ['Logbook', ['Insights']],
  ['Boat', []],
  ['Boat', ['Settings']],
  ['Boat', ['Log maintenance']],
  ['Boat', [/^Launch checklist/]],
  ['Boat', [/^Launch checklist/, 'Edit']],
  ['Boat', [/^Offline readiness/]],
  ['Boat', [/^Offline maps/]],
])('every control of %s, after %p, has a name and a 48-point target', async (tab, buttonNames) => {
  const runtime = await launchRuntime();
  await setDemoMode(runtime, true);
  await emitFixes(await renderApp(runtime), [createFix()]);
  await openTab(tab);
  for (const name of buttonNames) await pressButton(name);

  const controls = screen.getAllByRole(/^(button|tab|radio|checkbox|switch)$/);

  expect(
    controls
      .filter((control) => !isNamedAndLarge(control))
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual([]);
});
