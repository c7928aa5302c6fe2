import { expect } from '@playwright/test';

import { createRun } from '../../test/factories/fixes';
import {
  emitPositions,
  getControl,
  openTab,
  pressButton,
  setConditions,
  startEmpty,
  test,
} from '../preview';

test('records a trip across an app restart and finds it in the logbook', async ({ page }) => {
  await page.clock.install();
  await startEmpty(page);
  await setConditions(page, { hasGpsSignal: false });

  await pressButton(page, 'Start trip');
  await expect(getControl(page, 'button', 'Pause')).toBeVisible();
  await emitPositions(page, createRun({ distanceM: 926 }), 3000);
  await expect(getControl(page, 'group', 'Distance 0.50 nm')).toBeVisible();
  await pressButton(page, 'Mark spot');
  await expect(page.getByText('Spot marked')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Show current trip on the map');
  await emitPositions(page, createRun({ distanceM: 926, fromNorthM: 926 }), 3000);
  await pressButton(page, 'End trip');
  await page.getByRole('dialog').getByRole('button', { name: 'End trip' }).click();

  await expect(getControl(page, 'button', /^Spot /)).toBeVisible();
  await expect(getControl(page, 'group', 'Distance 1.00 nm')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Logbook');
  await expect(page.getByText('1 trip · 1.00 nm')).toBeVisible();
});
