import { test as baseTest, expect, type Page } from '@playwright/test';
import type {} from '../../dev/browser/previewApi';

const BUNDLE_TIMEOUT_MS = 240_000;
/** Warnings about the test browser itself: its software renderer and its reduced-motion setting. */
const ENVIRONMENT_HINT = /GL Driver Message|WebGL|Reduced motion setting is enabled/;

/** A test that fails when the page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'warning' || message.type() === 'error';
      if (isProblem && !ENVIRONMENT_HINT.test(message.text())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

interface PreviewOptions {
  readonly isFirstRun?: boolean;
  readonly tier?: 'free' | 'full';
}

/** Opens the preview without its control panel and without a position. */
export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<void> {
  const { isFirstRun = false, tier = 'free' } = options;
  await openPreviewUrl(page, `/?bare&tier=${tier}${isFirstRun ? '' : '&skipOnboarding'}`);
}

export async function openPreviewUrl(page: Page, url: string): Promise<void> {
  // Fast Refresh would reload the page when a file is saved during the test.
  await page.routeWebSocket(/.*/, () => undefined);
  await page.goto(url);
  await page.getByRole('button').first().waitFor({ timeout: BUNDLE_TIMEOUT_MS });
}

/** Acts as a restart: waits for the writes in progress, and then reloads the page. */
export async function reloadPreview(page: Page): Promise<void> {
  await page.evaluate(() => window.roadcue.services.storage.waitUntilIdle());
  await page.reload();
  await page.getByRole('button').first().waitFor({ timeout: BUNDLE_TIMEOUT_MS });
}

/** Presses the topmost button with this name: a sheet or dialog follows its screen in the DOM. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
