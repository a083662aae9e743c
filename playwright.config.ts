import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/chromium';

/** Not 8081, where the Metro server of another project may be running. */
const PREVIEW_PORT = 8099;
const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    cwd: __dirname,
    url: `${baseURL}/status`,
    env: { BROWSER: 'none' },
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
