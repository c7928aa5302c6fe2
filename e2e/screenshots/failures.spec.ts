import { openTab, startEmpty, test } from '../preview';
import { captureScreen, preparePage } from './capture';

test.beforeEach(preparePage);

test('a slow and then failing database', async ({ page }) => {
  await startEmpty(page);
  await page.evaluate(() => {
    const { promise, reject } = Promise.withResolvers();
    window.simulator.services.sqlite.onStatement = () => promise;
    window.failStatements = () => reject(new Error('database is locked'));
  });
  await openTab(page, 'Logbook');
  await captureScreen(page, 'trips-loading');
  await page.evaluate(() => window.failStatements());
  await captureScreen(page, 'trips-failed');
});

test('a failed startup', async ({ page }) => {
  // Runs when the preview publishes its simulator, which is before the database opens.
  await page.addInitScript(() =>
    Object.defineProperty(window, 'simulator', {
      set({ services }) {
        services.sqlite.onStatement = () => Promise.reject(new Error('database or disk is full'));
      },
    }),
  );
  await page.goto('/');
  await page.getByText('Couldn’t open your log').waitFor();
  await captureScreen(page, 'startup-failed');
});
