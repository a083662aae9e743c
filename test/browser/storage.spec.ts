import { expect } from '@playwright/test';
import { openPreview, openTab, reloadPreview, test } from './preview';

test('points from the free tier survive a purchase and a reload', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(() => {
    const { services, addPoints } = window.roadcue;
    addPoints(services, [{ name: 'A13 Delft-Noord' }]);
  });
  await page.getByRole('button', { name: 'Upgrade' }).click();
  await page.getByRole('button', { name: 'Buy for €7.99' }).click();
  await expect(page.getByText('1 in use')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await reloadPreview(page);
  await openTab(page, 'List');

  await expect(page.getByText('A13 Delft-Noord')).toBeVisible();
});
