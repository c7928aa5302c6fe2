import { expect } from '@playwright/test';

import {
  chooseFile,
  getControl,
  openTab,
  pressButton,
  setConditions,
  startEmpty,
  test,
  typeText,
} from '../preview';
import { captureScreen, hideToast, preparePage, scrollToEnd } from './capture';

test.beforeEach(preparePage);

test('a catch', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Logbook');
  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Catches');
  await captureScreen(page, 'catches-empty');
  await pressButton(page, 'Add catch');
  await typeText(page, 'Length', 'big');
  await pressButton(page, 'Save catch');
  await captureScreen(page, 'catch-form-invalid');

  await pressButton(page, 'Open camera');
  await captureScreen(page, 'camera');
  await pressButton(page, 'Cancel');
  await setConditions(page, { isCameraGranted: false });
  await pressButton(page, 'Open camera');
  await captureScreen(page, 'camera-denied');
  await pressButton(page, 'Cancel');

  await chooseFile(
    page,
    'Choose from library',
    process.env.SCREENSHOT_PHOTO ?? 'assets/icons/icon.png',
  );
  await expect(page.getByText('From your photo')).toBeVisible();
  await expect(page.getByText('Looking at your photo…')).toBeHidden();
  await typeText(page, 'Species', 'str');
  await typeText(page, 'Length', '31');
  await captureScreen(page, 'catch-form-photo');
  await getControl(page, 'radio', 'Striped bass').first().click();
  await pressButton(page, /suggestions know$/);
  await captureScreen(page, 'known-species');
  await pressButton(page, 'Back');
  await pressButton(page, /, Time$/);
  await pressButton(page, /, Tide/);
  await scrollToEnd(page);
  await captureScreen(page, 'catch-form-context');
  await pressButton(page, 'Save catch');
  await hideToast(page);
  await pressButton(page, /^Striped bass/);
  await captureScreen(page, 'catch-detail-photo');
});
