import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, runInApp } from '../renderApp';

it('check 9: Reset takes the checklist from 5/8 to 0/8', async () => {
  await renderApp();
  await pressButton(/^Launch checklist/);
  for (const checkbox of screen.getAllByRole('checkbox').slice(0, 5)) {
    await runInApp(() => fireEvent.press(checkbox));
  }
  expect(screen.getByText('5/8')).toBeOnTheScreen();

  await pressButton('Reset');
  await pressButton('Reset');

  expect(screen.getByText('0/8')).toBeOnTheScreen();
});
