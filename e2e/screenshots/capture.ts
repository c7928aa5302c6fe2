import { test } from '../preview';

export const LONG_NAME = 'The long ledge southwest of Brenton Reef, past the red buoy!';

/** Starts the clock on a June morning and selects the project's palette. */
export async function preparePage({ page }) {
  await page.clock.install({ time: new Date('2027-06-12T09:41:00-04:00') });
  await page.addInitScript((appearance) => {
    localStorage['wakeline.settings'] ??= JSON.stringify({ appearance });
  }, test.info().project.metadata.appearance);
}

export async function captureScreen(page, name) {
  // Animations and map tiles have no completion event that covers them all.
  await page.waitForTimeout(900);
  await page.getByRole('main').screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '.wide .phone { border-radius: 0 }',
  });
}

export async function scrollToEnd(page) {
  const { x, y, width, height } = await page.getByRole('main').boundingBox();
  await page.mouse.move(x + width - 8, y + height * 0.7);
  await page.mouse.wheel(0, 5000);
}

export function hideToast(page) {
  return page.clock.fastForward(8000);
}
