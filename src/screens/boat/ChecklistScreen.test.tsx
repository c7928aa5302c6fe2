import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';

async function finishEditing() {
  await pressButton('Done');
  return screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Launch checklist, 0 of 8 done');
  await pressButton('Edit');
});

it('adds an item to a new category', async () => {
  await pressButton('Add category');
  await typeText('Name', 'Trailer');
  await pressButton('Save category');
  await runInApp(() => fireEvent.press(screen.getAllByRole('button', { name: 'Add item' }).at(-1)));
  await typeText('Name', 'Straps off');
  await pressButton('Save item');

  expect((await finishEditing()).at(-1)).toBe('Straps off');
});

it('renames an item', async () => {
  await pressButton('Life jackets for everyone');
  await typeText('Name', 'PFDs');
  await pressButton('Save item');

  expect((await finishEditing())[0]).toBe('PFDs');
});

it.each([
  ['Move Flares and extinguisher up', 'Flares and extinguisher'],
  ['Move Safety down', 'Drain plug in'],
])('"%s" puts "%s" first', async (button, expectedName) => {
  await pressButton(button);

  expect((await finishEditing())[0]).toBe(expectedName);
});

it('deletes a category with its items', async () => {
  await pressButton('Safety, Category');
  await pressButton('Delete category');
  await pressButton('Delete category');

  expect(await finishEditing()).toHaveLength(5);
});
