import {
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

test('preparing the boat', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Boat');
  await captureScreen(page, 'boat-empty');
  await pressButton(page, 'See all');
  await captureScreen(page, 'maintenance-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add your boat');
  await captureScreen(page, 'boat-form');
  await typeText(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save boat');
  await getControl(page, 'button', 'Edit boat').waitFor();
  await hideToast(page);
  await captureScreen(page, 'boat-long-name');

  await pressButton(page, /^Launch checklist/);
  for (let index = 0; index < 5; index += 1)
    await page.getByRole('main').getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'checklist');
  await pressButton(page, 'Reset');
  await captureScreen(page, 'checklist-reset-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'checklist-edit');
  await pressButton(page, 'VHF radio check');
  await captureScreen(page, 'checklist-item-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Offline readiness/);
  await captureScreen(page, 'readiness');
  await pressButton(page, 'Download');
  await pressButton(page, /^My position/);
  await captureScreen(page, 'offline-maps-dialog');
  await pressButton(page, 'Download');
  await captureScreen(page, 'offline-maps-downloading');
  await setConditions(page, { isAirplaneModeOn: true });
  await page.clock.runFor(50_000);
  await captureScreen(page, 'offline-maps-stalled');
  await setConditions(page, { isAirplaneModeOn: false });
  await pressButton(page, 'Retry');
  await page.clock.runFor(10_000);
  await captureScreen(page, 'offline-maps-ready');
  await pressButton(page, 'Back');
  await setConditions(page, { isLocationGranted: false, isStorageLow: true });
  await captureScreen(page, 'readiness-denied');
  await pressButton(page, 'Back');

  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-end');
  await pressButton(page, 'Erase all data');
  await captureScreen(page, 'erase-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^About/);
  await captureScreen(page, 'about');
});
