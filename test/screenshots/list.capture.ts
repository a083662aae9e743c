import type { Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

const DELFT = { lat: 52.0116, lon: 4.3571 };

async function addSamplePoints(page: Page): Promise<void> {
  await page.evaluate(({ lat, lon }) => {
    const { services, addCategory, addPoints, generateCameras } = window.roadcue;
    const cameras = addCategory(services, 'Speed cameras').id;
    const lights = addCategory(services, 'Red lights', { icon: 'traffic-light' }).id;
    const nearbyPoints = [
      { name: 'A13 Delft-Noord', categoryId: cameras, speedLimitKmh: 100 },
      { name: 'Kruithuisweg', categoryId: lights },
      { name: 'N470 Zuidweg', categoryId: cameras, speedLimitKmh: 80 },
      { name: 'Marked at 08:12' },
      { name: 'Prinses Beatrixlaan, junction with the Westlandseweg', categoryId: lights },
      { name: 'Ленинградское шоссе', categoryId: cameras, speedLimitKmh: 60, enabled: false },
      { name: '首都高速道路', categoryId: cameras, speedLimitKmh: 50 },
    ];
    addPoints(services, [
      ...generateCameras(25_686).map((camera) => ({ ...camera, categoryId: cameras })),
      ...nearbyPoints.map((point, index) => ({ ...point, lat: lat + 0.002 * (index + 1), lon })),
    ]);
  }, DELFT);
}

async function search(page: Page, query: string): Promise<void> {
  await page.getByLabel('Search points').fill(query);
  await waitForList(page);
}

async function waitForList(page: Page): Promise<void> {
  await page.getByLabel('Updating the list').waitFor({ state: 'detached' });
}

test('list', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await openTab(page, 'List');
  await captureScreen(page, 'list-01-empty');

  await addSamplePoints(page);
  await page.evaluate(() => window.roadcue.services.library.setStatus('loading'));
  await captureScreen(page, 'list-02-loading');
  await page.evaluate(() => window.roadcue.services.library.setStatus('ready'));

  await pressButton(page, 'Near me');
  await captureScreen(page, 'list-03-no-fix');
  await pressButton(page, 'Clear search');
  await page.evaluate((fix) => window.roadcue.standIns.location.offerFix(fix), DELFT);
  await captureScreen(page, 'list-04-first-fix');
  await pressButton(page, 'Sort from here');
  await waitForList(page);
  await captureScreen(page, 'list-05-all');

  await search(page, 'lat > 45 and lon < 10');
  await captureScreen(page, 'list-06-result');
  await pressButton(page, 'More');
  await pressButton(page, 'Keep only these');
  await captureScreen(page, 'list-06-result-keep');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Alert only these');
  await captureScreen(page, 'list-07-alert-only');
  await pressButton(page, 'Alert all');
  await search(page, 'lat > 45 and lon <');
  await captureScreen(page, 'list-08-missing-value');
  await search(page, 'lat > 45 and speed < 10');
  await captureScreen(page, 'list-09-unknown-word');
  await pressButton(page, 'Search help');
  await captureScreen(page, 'list-10-help');
  await pressButton(page, 'Close');
  await search(page, 'Atlantis');
  await captureScreen(page, 'list-11-no-match');

  await search(page, '');
  await page.getByRole('button', { name: /^A13 Delft/ }).click({ delay: 900 });
  await page.getByRole('checkbox', { name: /^Kruithuisweg/ }).click();
  await captureScreen(page, 'list-12-selection');
  await pressButton(page, 'Set category');
  await captureScreen(page, 'list-13-set-category');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'list-14-delete');
  await pressButton(page, 'Delete 2 points');
  await captureScreen(page, 'list-15-deleted');
  await pressButton(page, 'More');
  await captureScreen(page, 'list-16-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Sort');
  await captureScreen(page, 'list-17-sort');
});
