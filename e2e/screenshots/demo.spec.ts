import { getControl, openTab, pressButton, test } from '../preview';
import { captureScreen, preparePage, scrollToEnd } from './capture';

test.beforeEach(preparePage);

test('the demo log @main', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Try demo');
  await page.getByText('Tides Fresh').waitFor();
  await captureScreen(page, 'today-demo');
  await openTab(page, 'Boat');
  await captureScreen(page, 'boat');
  await pressButton(page, /^Replace impeller/);
  await captureScreen(page, 'maintenance-due-dialog');
  await pressButton(page, 'Log as done');
  await captureScreen(page, 'maintenance-form');
  await pressButton(page, 'Close');

  await openTab(page, 'Logbook');
  await captureScreen(page, 'trips');
  await pressButton(page, /^Brenton Reef run/);
  await captureScreen(page, 'trip-detail-demo');
  await pressButton(page, /^Striped bass/);
  await captureScreen(page, 'catch-detail');
  await pressButton(page, 'Edit catch');
  await captureScreen(page, 'catch-form');
  await pressButton(page, /, Trip$/);
  await captureScreen(page, 'catch-trip-sheet');
  await getControl(page, 'radio', /^Brenton Reef run/).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete trip');
  await captureScreen(page, 'trip-delete-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  for (const section of ['Catches', 'Spots', 'Maintenance']) {
    await openTab(page, section);
    await captureScreen(page, section.toLowerCase());
  }
  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights');
  await scrollToEnd(page);
  await captureScreen(page, 'insights-end');
  await pressButton(page, 'Back');

  await openTab(page, 'Map');
  await captureScreen(page, 'map-demo');
  await pressButton(page, 'Sample trip');
  await getControl(page, 'button', 'Pause').waitFor();
  for (let stepIndex = 0; stepIndex < 20; stepIndex += 1) await page.clock.fastForward(6000);
  await captureScreen(page, 'map-sample-trip');
});
