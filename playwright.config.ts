import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 8097);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env as Record<string, string | undefined>;
  const candidates = PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export const previewServer = {
  command: `npm run dev -- --port ${PORT}`,
  cwd: __dirname,
  port: PORT,
  reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  timeout: 120_000,
};

export default defineConfig({
  testDir: path.join(__dirname, 'e2e/journeys'),
  outputDir: path.join(__dirname, 'test-results'),
  // The first test also waits for Metro to bundle the preview.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
      ],
    },
  },
  webServer: previewServer,
});
