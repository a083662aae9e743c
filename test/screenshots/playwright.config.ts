import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const SMALL_PHONE = { width: 320, height: 568 };

/** Each project captures every state into `screenshots/<project>/`; `docs` writes `docs/images`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small-light', use: { colorScheme: 'light', viewport: SMALL_PHONE } },
    { name: 'small-dark', use: { colorScheme: 'dark', viewport: SMALL_PHONE } },
    { name: 'large-text', use: { colorScheme: 'light' }, metadata: { fontScale: 2 } },
    { name: 'docs', testMatch: 'docs.images.ts', use: { deviceScaleFactor: 1.5 } },
  ],
});
