import type { Page } from '@playwright/test';

/** Presses the last match, which is the one in a sheet or dialog when one is open. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}
