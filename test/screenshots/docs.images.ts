// Writes docs/images, which the README and the manual show.
import type { Page } from '@playwright/test';
import { createSampleList } from '../../dev/sampleData/sampleDrive';
import { openPreview, openTab, pressButton, test } from '../browser/preview';
import { addSampleLibrary, holdDriveAt } from './sampleLibrary';

const SETTLE_DELAY_MS = 2500;

async function saveImage(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

test('the import preview', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await page.evaluate(
    (text) => window.roadcue.standIns.files.openWithApp('Speed cameras.csv', text),
    createSampleList(3267),
  );
  await page.getByRole('button', { name: 'Import 3,267 points' }).waitFor();
  await saveImage(page, 'import');
});

test('the main screens', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await addSampleLibrary(page, 25_693);
  await holdDriveAt(page, 0);
  await page.evaluate(() => window.roadcue.services.driving.startBackgroundMode());
  await saveImage(page, 'home');

  await openTab(page, 'Settings');
  await pressButton(page, 'Duplicates');
  await saveImage(page, 'duplicates');
  await pressButton(page, 'Back');
  await pressButton(page, /^Categories/);
  await pressButton(page, /^Speed cameras/);
  await saveImage(page, 'category');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'List');
  await page.getByLabel('Search points').fill('lat > 45 and lon < 10');
  await saveImage(page, 'list');

  await pressButton(page, /^A13 Delft-Zuid/);
  await pressButton(page, /^Show on map/);
  await saveImage(page, 'map');
  await pressButton(page, 'Close');

  await openTab(page, 'Radar');
  await holdDriveAt(page, 15, 94);
  await saveImage(page, 'radar');
});
