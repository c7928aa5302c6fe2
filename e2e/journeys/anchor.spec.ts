import { expect } from '@playwright/test';

import { openTab, pressButton, startEmpty, test } from '../preview';

test.use({ viewport: { width: 900, height: 900 } });

test('a dragging anchor sounds the alarm until it is acknowledged', async ({ page }) => {
  await startEmpty(page);
  await openTab(page, 'Map');
  await pressButton(page, 'Anchor watch');
  await pressButton(page, 'Set anchor');

  await page.getByLabel('Playback').fill('10');
  await page.getByRole('button', { name: 'Drag anchor' }).click();

  await expect(page.getByRole('alertdialog', { name: 'Anchor is dragging' })).toBeVisible();
  await expect
    .poll(() => page.locator('audio').evaluate((audio) => audio.currentTime))
    .toBeGreaterThan(0);

  await pressButton(page, 'Acknowledge');
  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
});
