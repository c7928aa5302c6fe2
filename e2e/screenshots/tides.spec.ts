import {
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

test('tides @main', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Tides');
  await getControl(page, 'button', 'Add Newport to favorites').waitFor();
  await captureScreen(page, 'tides-nearby');
  await pressButton(page, 'Add Newport to favorites');
  await pressButton(page, 'Newport, RI, Fresh');
  await getControl(page, 'img', /^Tide chart/).click({ position: { x: 250, y: 100 } });
  await captureScreen(page, 'station');
  await scrollToEnd(page);
  await captureScreen(page, 'station-end');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');
  await pressButton(page, 'Add reminder');
  await captureScreen(page, 'reminder-form');
  await pressButton(page, 'Save reminder');
  await getControl(page, 'switch', 'High tide reminder').waitFor();
  await hideToast(page);
  await captureScreen(page, 'reminders');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await setConditions(page, { isAirplaneModeOn: true });
  await typeText(page, 'Station name, state or ID', 'pensacola');
  await captureScreen(page, 'tides-search');
  await pressButton(page, /^Pensacola, FL/);
  await captureScreen(page, 'station-estimated');
  await pressButton(page, 'Add Pensacola to favorites');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await captureScreen(page, 'tides-offline');
  await pressButton(page, 'Dismiss');
  await openTab(page, 'Today');
  await captureScreen(page, 'today-tide');
});
