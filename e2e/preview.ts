import { test as base, expect } from '@playwright/test';

/** Fails a test whose page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function getControl(page, role, name) {
  return page.getByRole('main').getByRole(role, { name, exact: true });
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).first().click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function typeText(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

export function setConditions(page, conditions) {
  return page.evaluate((changes) => window.simulator.setConditions(changes), conditions);
}

export async function startEmpty(page) {
  await page.goto('/');
  await pressButton(page, 'Start empty');
  await expect(page.getByText('GPS Ready')).toBeVisible();
}

/** Delivers one fix every `intervalMs` at each of `positions`. Needs `page.clock.install`. */
export async function emitPositions(page, positions, intervalMs = 2000) {
  const startMs = await page.evaluate(async () => {
    await window.simulator.emitFixes([]);
    return Date.now();
  });
  const fixes = positions.map((position, index) => ({
    accuracyM: 4,
    speedMs: null,
    headingDeg: null,
    ...position,
    timestampMs: startMs + (index + 1) * intervalMs,
  }));
  await page.clock.setSystemTime(fixes.at(-1).timestampMs);
  await page.evaluate((batch) => window.simulator.emitFixes(batch), fixes);
}

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}
