import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const NOTCHED_PHONE = { insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { insets: { top: 20, bottom: 0 } };

/** Each project captures every state into `screenshots/<project>/`; `docs` writes `docs/images`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  projects: [
    { name: 'light', use: { colorScheme: 'light' }, metadata: NOTCHED_PHONE },
    { name: 'dark', use: { colorScheme: 'dark' }, metadata: NOTCHED_PHONE },
    {
      name: 'small-light',
      use: { colorScheme: 'light', viewport: SMALL_VIEWPORT },
      metadata: SMALL_PHONE,
    },
    {
      name: 'small-dark',
      use: { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
      metadata: SMALL_PHONE,
    },
    {
      name: 'large-text',
      use: { colorScheme: 'light' },
      metadata: { ...NOTCHED_PHONE, fontScale: 2 },
    },
    { name: 'docs', testMatch: 'docs.images.ts', use: { deviceScaleFactor: 1.5 } },
  ],
});
