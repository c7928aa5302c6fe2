import { screen } from '@testing-library/react-native';

import { addCatch } from '../../../test/factories/records';
import { launchRuntime } from '../../../test/launchRuntime';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  const runtime = await launchRuntime();
  await addCatch(runtime, { species: 'Tautog', tideTrend: 'rising', lengthM: 0.381 });
  await addCatch(runtime, { species: 'tautog', tideTrend: 'rising', lengthM: 0.508 });
  await addCatch(runtime, { species: 'Scup', caughtAtMs: new Date(2027, 0, 1, 0, 0).getTime() });
  await addCatch(runtime, {
    species: 'Fluke',
    caughtAtMs: new Date(2026, 11, 31, 23, 59).getTime(),
  });
  await renderApp(runtime);
  await openTab('Logbook');
  await pressButton('Insights');
});

it.each([
  ['This year', 3],
  ['Last year', 1],
  ['All time', 4],
])('%s has %d catches', async (period, expectedCount) => {
  await openTab(period);

  expect(screen.getByLabelText(`Catches ${expectedCount}`)).toBeOnTheScreen();
});

it('counts by tide, and says how many have none', () => {
  expect(screen.getByLabelText('Rising: 2')).toBeOnTheScreen();
  expect(screen.getByText('1 more catch has no tide.')).toBeOnTheScreen();
});

it('counts by local time of day', () => {
  expect(screen.getByLabelText('1 from 0:00 to 2:00, 2 from 8:00 to 10:00')).toBeOnTheScreen();
});

it('counts a species whatever its case', () => {
  expect(screen.getByLabelText(/^tautog: 2$/i)).toBeOnTheScreen();
});

it('lists the longest fish of a species as its personal best', () => {
  expect(screen.getByRole('button', { name: /Longest/ })).toHaveTextContent(/20 in/);
});
