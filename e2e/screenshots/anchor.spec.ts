import { movePosition } from '../../src/lib/geo';
import { HARBOR } from '../../test/factories/fixes';
import { emitPositions, openTab, pressButton, setConditions, startEmpty, test } from '../preview';
import { captureScreen, preparePage } from './capture';

test.beforeEach(preparePage);

const SWING = Array.from({ length: 90 }, (_, index) =>
  movePosition(HARBOR, 22 + 5 * Math.sin(index / 3.1), 140 + 30 * Math.sin(index / 5)),
);
const DRAG = [30, 36, 42, 47, 51].map((distanceM) =>
  movePosition(HARBOR, distanceM, 140 - distanceM / 2),
);

test('anchor watch @main', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Map');
  await pressButton(page, 'Anchor watch');
  await captureScreen(page, 'anchor-set');
  await pressButton(page, 'Set anchor');
  await emitPositions(page, SWING, 500);
  await captureScreen(page, 'anchor-holding');
  await pressButton(page, 'Move anchor');
  await captureScreen(page, 'anchor-move');
  await pressButton(page, 'Cancel');
  await emitPositions(page, DRAG);
  await captureScreen(page, 'anchor-alarm');
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'anchor-silenced');
  await pressButton(page, 'Widen radius');
  await setConditions(page, { isBackgroundLocationGranted: false, areNotificationsGranted: false });
  await captureScreen(page, 'anchor-limited');
  await pressButton(page, 'Close');
  await openTab(page, 'Today');
  await captureScreen(page, 'today-anchor');
  await page.clock.fastForward(61_000);
  await captureScreen(page, 'anchor-gps-lost');
});
