import { expect } from '@playwright/test';
import { openPreview, openTab, pressButton, test } from './preview';

const POINT_COUNT = 100_000;

test.beforeEach(async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await page.evaluate((pointCount) => {
    const { services, addPoints, generateCameras } = window.roadcue;
    addPoints(services, [
      ...generateCameras(pointCount - 1),
      { name: 'Aalsmeer', lat: 60, lon: 20 },
    ]);
  }, POINT_COUNT);
  await openTab(page, 'List');
  await expect(page.getByText('100,000/100,000')).toBeVisible();
});

test('typing filters 100,000 points and loses no keystroke', async ({ page }) => {
  const queryBar = page.getByLabel('Search points');
  await queryBar.pressSequentially('lat > 59 and name ~ aals');
  await expect(queryBar).toHaveValue('lat > 59 and name ~ aals');
  await expect(page.getByText('1 of 100,000 match')).toBeVisible();
});

test('100,000 points sort by name', async ({ page }) => {
  await pressButton(page, 'Sort');
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect(page.getByRole('button', { name: /^Aalsmeer/ })).toBeInViewport();
});

test('100,000 points sort by distance', async ({ page }) => {
  await page.evaluate(() => window.roadcue.standIns.location.offerFix({ lat: 60, lon: 20 }));
  await pressButton(page, 'Sort from here');
  await expect(page.getByRole('button', { name: /^Aalsmeer/ })).toBeInViewport();
});

test('Undo restores 100,000 deleted points', async ({ page }) => {
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete 100,000 points');
  await expect(page.getByText('0/100,000', { exact: true })).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByText('100,000/100,000')).toBeVisible();
  await expect(page.getByTestId('point-row').first()).toBeVisible();
});

test('scrolling reaches the last row of a long result', async ({ page }) => {
  await page.evaluate(() =>
    window.roadcue.services.search.setQuery('name ~ "Lyon ring" or lat = 60'),
  );
  await expect(page.getByText(/^1,\d{3} of 100,000 match$/)).toBeVisible();
  await page.getByTestId('point-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByRole('button', { name: /^Aalsmeer/ })).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
