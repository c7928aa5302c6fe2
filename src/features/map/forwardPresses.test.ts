import { forwardPresses } from './forwardPresses';
import { createFix, HARBOR } from '../../../test/factories/fixes';

it.each([
  [50, 1],
  [200, 0],
])('at zoom 14, a press on the boat reaches a pin %d m away %d times', (northM, expectedCount) => {
  const pin = { position: createFix({ northM }), onPress: jest.fn() };
  const [boat] = forwardPresses([{ position: HARBOR }, pin], 14);

  boat.onPress();

  expect(pin.onPress).toHaveBeenCalledTimes(expectedCount);
});
