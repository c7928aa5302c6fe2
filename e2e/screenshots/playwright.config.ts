import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const FRAMED = { viewport: { width: 900, height: 900 } };

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  fullyParallel: true,
  workers: 2,
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: [
    { name: 'light', use: FRAMED, metadata: { appearance: 'light' } },
    { name: 'dark', use: FRAMED, metadata: { appearance: 'dark' } },
    { name: 'night', use: FRAMED, metadata: { appearance: 'night' }, grep: /@main/ },
    { name: 'contrast', use: FRAMED, metadata: { appearance: 'highContrast' }, grep: /@main/ },
    {
      name: 'small',
      use: { viewport: { width: 320, height: 568 } },
      metadata: { appearance: 'light' },
    },
  ],
});
