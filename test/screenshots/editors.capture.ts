import type { Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

async function openFromSettings(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function setLibraryStatus(page: Page, status: 'loading' | 'ready'): Promise<void> {
  await page.evaluate((value) => window.roadcue.services.library.setStatus(value), status);
}

async function addSampleLibrary(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { services, addCategory, addPoints, generateCameras } = window.roadcue;
    const cameras = addCategory(services, 'Speed cameras').id;
    const lights = addCategory(services, 'Red lights', { icon: 'traffic-light', radiusM: 250 }).id;
    const schools = addCategory(services, 'Школьные зоны и пешеходные переходы Подмосковья', {
      icon: 'school',
      enabled: false,
    }).id;
    addCategory(services, 'Fuel', { icon: 'gas-station', mode: 'distance', mute: true });
    const delft = { lat: 52.02578, lon: 4.36073, categoryId: cameras };
    addPoints(services, [
      {
        ...delft,
        name: 'A13 Delft-Noord',
        speedLimitKmh: 100,
        directionDeg: 150,
        extra: 'NL|2019',
      },
      { ...delft, name: 'A13 Delft', lat: 52.02582, directionDeg: 330, categoryId: lights },
      {
        ...delft,
        name: '東名高速道路 上り 横浜町田インターチェンジ手前 固定式',
        categoryId: schools,
      },
      ...Array.from({ length: 9 }, () => ({ name: 'Unnamed point' })),
      ...generateCameras(19_581).map((camera) => ({ ...camera, categoryId: cameras })),
    ]);
  });
}

test('categories', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await openFromSettings(page, /^Categories/);
  await captureScreen(page, 'editors-categories-01-empty');
  await addSampleLibrary(page);
  await captureScreen(page, 'editors-categories-02-list');
  await pressButton(page, /^Speed cameras/);
  await captureScreen(page, 'editors-categories-03-editor');
  await page.getByRole('switch', { name: 'Spoken alerts' }).click();
  await page.getByRole('button', { name: 'Delete category' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editors-categories-04-editor-end');
  await pressButton(page, 'Colour and icon');
  await captureScreen(page, 'editors-categories-05-appearance');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete category');
  await captureScreen(page, 'editors-categories-06-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Sound,/);
  await captureScreen(page, 'editors-categories-07-sound');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Distance' }).click();
  await page.getByRole('slider', { name: 'Earlier at speed' }).click();
  await captureScreen(page, 'editors-categories-08-distance');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    const { services, addCategory } = window.roadcue;
    for (let index = 1; index <= 195; index++) addCategory(services, `Region ${index}`);
  });
  await captureScreen(page, 'editors-categories-09-many');
  await setLibraryStatus(page, 'loading');
  await captureScreen(page, 'editors-categories-10-loading');
});

test('duplicates and point', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await openFromSettings(page, /^Duplicates/);
  await captureScreen(page, 'editors-duplicates-1-empty');
  await setLibraryStatus(page, 'loading');
  await captureScreen(page, 'editors-duplicates-2-loading');
  await setLibraryStatus(page, 'ready');
  await addSampleLibrary(page);
  await page.getByRole('button', { name: 'Keep first of each' }).waitFor();
  await captureScreen(page, 'editors-duplicates-3-groups');

  await pressButton(page, /^A13 Delft-Noord/);
  await captureScreen(page, 'editors-point-1-form');
  await page.getByText('More from the file').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editors-point-2-form-end');
  await page.getByLabel('Latitude').fill('95');
  await page.getByLabel('Speed limit (km/h)').fill('5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editors-point-3-errors');
  await pressButton(page, 'Back');
  await captureScreen(page, 'editors-point-4-discard');
  await pressButton(page, 'Keep editing');
  await page.evaluate(() => {
    const { library, pointEditor } = window.roadcue.services;
    pointEditor.delete(library.getPoints().slice(0, 1));
  });
  await captureScreen(page, 'editors-point-5-missing');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Keep first of each');
  await page.getByText('No duplicates found').waitFor();
  await captureScreen(page, 'editors-duplicates-4-none');
});

test('regions', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await addSampleLibrary(page);
  await openTab(page, 'List');
  await pressButton(page, /Region/);
  await page.getByRole('button', { name: /^France,/ }).waitFor();
  await captureScreen(page, 'editors-regions-1-countries');
  await page.getByLabel('Country or region').fill('holl');
  await page.evaluate(() => window.roadcue.standIns.network.setOnline(false));
  await captureScreen(page, 'editors-regions-2-offline');
  await page.evaluate(() => window.roadcue.standIns.network.setOnline(true));
  await page.getByLabel('Country or region').fill('Atlantis');
  await captureScreen(page, 'editors-regions-3-no-match');
});
