import { advanceBoat, DOCKED_BOAT, getBoatFix } from '../../dev/simulator/simulatedBoat';
import {
  emitPositions,
  getControl,
  openTab,
  pressButton,
  setConditions,
  startEmpty,
  test,
  typeText,
} from '../preview';
import { captureScreen, hideToast, LONG_NAME, preparePage, scrollToEnd } from './capture';

test.beforeEach(preparePage);

function createPassage(durationSec) {
  let boat = { ...DOCKED_BOAT, mode: 'underway' };
  return Array.from({ length: durationSec }, () => {
    boat = advanceBoat(boat);
    return getBoatFix(boat, 0);
  });
}

test('a trip @main', async ({ page }) => {
  const passage = createPassage(420);
  await page.goto('/');
  await getControl(page, 'button', 'Start empty').waitFor();
  await captureScreen(page, 'first-run');
  await pressButton(page, 'Start empty');
  await captureScreen(page, 'today-empty');
  await openTab(page, 'Logbook');
  await captureScreen(page, 'trips-empty');
  await openTab(page, 'Map');
  await captureScreen(page, 'map-idle');

  await setConditions(page, { hasGpsSignal: false });
  await pressButton(page, 'Start trip');
  await getControl(page, 'button', 'Pause').waitFor();
  await emitPositions(page, passage.slice(0, 340), 1000);
  await pressButton(page, 'Add waypoint');
  await captureScreen(page, 'map-category-sheet');
  await pressButton(page, 'Hazard');
  await captureScreen(page, 'map-toast');
  await hideToast(page);
  await emitPositions(page, passage.slice(340), 1000);
  await captureScreen(page, 'map-underway');
  await getControl(page, 'img', /^Hazard/).dispatchEvent('click');
  await captureScreen(page, 'map-spot-sheet');
  await pressButton(page, 'Edit spot');
  await typeText(page, 'Name', LONG_NAME);
  await captureScreen(page, 'spot-form');
  await pressButton(page, 'Save spot');
  await openTab(page, 'Today');
  await hideToast(page);
  await captureScreen(page, 'today-underway');

  await openTab(page, 'Map');
  await pressButton(page, 'End trip');
  await captureScreen(page, 'map-end-dialog');
  await pressButton(page, 'End trip');
  await typeText(
    page,
    'Notes',
    'Birds working off the reef at the top of the flood. Fog lifted by ten.',
  );
  await captureScreen(page, 'trip-detail');
  await scrollToEnd(page);
  await captureScreen(page, 'trip-detail-end');
  await pressButton(page, 'Edit trip');
  await typeText(page, 'Name', LONG_NAME);
  await captureScreen(page, 'trip-form');
  await pressButton(page, 'Save trip');
  await pressButton(page, 'Back');
  await openTab(page, 'Logbook');
  await hideToast(page);
  await captureScreen(page, 'trips-long-name');
  await openTab(page, 'Spots');
  await captureScreen(page, 'spots-long-name');
});

test('location, form and storage problems', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Logbook');
  await openTab(page, 'Spots');
  await captureScreen(page, 'spots-empty');
  await pressButton(page, 'Add spot');
  await pressButton(page, 'Save spot');
  await captureScreen(page, 'spot-form-invalid');
  await typeText(page, 'Name', 'The ledge');
  await pressButton(page, 'Use current position');
  await setConditions(page, { areWritesFailing: true });
  await pressButton(page, 'Save spot');
  await captureScreen(page, 'spot-form-failed');
  await pressButton(page, 'Close');
  await captureScreen(page, 'spot-form-discard');
  await pressButton(page, 'Discard');

  await setConditions(page, { areWritesFailing: false });
  await openTab(page, 'Map');
  await pressButton(page, 'Start trip');
  await pressButton(page, 'Pause');
  await setConditions(page, { isLocationGranted: false });
  await page.clock.fastForward('07:00:00');
  await captureScreen(page, 'map-paused-denied');
  await page.reload();
  await page.getByText('GPS Denied').waitFor();
  await captureScreen(page, 'today-interrupted-denied');
});
