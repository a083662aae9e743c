import { expect } from '@playwright/test';
import { openPreview, openTab, test } from './preview';

test('Keep first of each reduces 100,000 points at one position to one', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await page.evaluate(() => {
    const { services, addPoints } = window.roadcue;
    addPoints(
      services,
      Array.from({ length: 100_000 }, () => ({ name: 'Camera' })),
    );
  });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Duplicates' }).click();
  await expect(page.getByText('99,999 duplicates in 1 group')).toBeVisible();

  await page.getByRole('button', { name: 'Keep first of each' }).click();

  await expect(page.getByText(/^Checked 1 point:/)).toBeVisible();
});

test('dragging a slider across many steps makes one undo entry', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Categories/ }).click();
  await page.getByRole('button', { name: /^Uncategorised/ }).click();
  const slider = page.getByRole('slider', { name: 'Radius', exact: true });

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(389, (await slider.boundingBox())?.y ?? 0, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('5.0 km at 130 km/h')).toBeVisible();
  await page.getByRole('button', { name: 'Undo category edit' }).click();
  await expect(page.getByText('500 m at 130 km/h')).toBeVisible();
});
