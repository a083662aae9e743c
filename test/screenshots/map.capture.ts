import type { Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../browser/preview';
import { clickMarker, waitForTiles } from '../browser/mapPage';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

async function captureMap(page: Page, name: string): Promise<void> {
  await waitForTiles(page);
  await captureScreen(page, `map-${name}`);
}

/** Runs in the page. */
function addTownPoints(): void {
  const { services, standIns, addCategory, addPoints } = window.roadcue;
  const camera = addCategory(services, 'Speed cameras', { color: '#EF4444', icon: 'camera' }).id;
  const light = addCategory(services, 'Red lights', { color: '#F59E0B', icon: 'traffic-light' }).id;
  const longName =
    'Автомагистраль М10 «Россия», съезд на 環状七号線 у торгового центра, правая полоса';
  addPoints(services, [
    { name: 'A13 Delft-Noord', lat: 52.0258, lon: 4.3607, categoryId: camera, speedLimitKmh: 100 },
    { name: 'N470 Zuidweg', lat: 52.0215, lon: 4.3475, categoryId: camera, speedLimitKmh: 80 },
    { name: 'Kruithuisweg', lat: 52.0232, lon: 4.3698, categoryId: light },
    { name: 'Old gantry', lat: 52.0112, lon: 4.3502, categoryId: camera, enabled: false },
    { name: 'Marked at 08:12', lat: 52.0135, lon: 4.3641 },
    ...[longName, 'Second', 'Third'].map((name) => ({ name, lat: 52.0268, lon: 4.3515 })),
    ...Array.from({ length: 12 }, (_value, index) => ({
      lat: 52.0312 + index * 0.0001,
      lon: 4.3688 + (index % 3) * 0.0002,
      categoryId: light,
    })),
  ]);
  standIns.location.offerFix({
    lat: 52.019,
    lon: 4.359,
    headingDeg: 20,
    speedMps: 2,
    accuracyM: 5,
  });
}

/** A trial click fails when another element covers the button. */
async function expectZoomInUncovered(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Zoom in' }).click({ trial: true });
}

test('map in a town', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Map');
  await captureMap(page, 'empty');

  await page.evaluate(addTownPoints);
  await page.getByRole('img', { name: 'My position' }).waitFor();
  await captureMap(page, 'following');

  await clickMarker(page, '3 points');
  await captureMap(page, 'same-position');
  await pressButton(page, 'Close');
  await pressButton(page, 'Follow my position');

  await page.evaluate(() => {
    const { library, pointEditor, search } = window.roadcue.services;
    const [point] = library.getPoints();
    if (point) pointEditor.move(point, { lat: 52.02578, lon: 4.36073 });
    search.setQuery('lat > 45 and lon < 10');
  });
  await page.getByRole('switch', { name: 'Show filtered' }).click();
  await clickMarker(page, /^A13 Delft-Noord/);
  await captureMap(page, 'sheet');

  await pressButton(page, 'Delete');
  await captureMap(page, 'deleted');
});

test('map of many points', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await page.waitForFunction(() => {
    const { library } = window.roadcue.services;
    return library.getPointLimit() > 500 && library.getState().status === 'ready';
  });
  await page.evaluate(() => {
    const { services, addPoints, generateCameras } = window.roadcue;
    addPoints(services, generateCameras(25_693));
  });
  await openTab(page, 'Map');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await captureMap(page, 'clusters');

  await page.evaluate(() => window.roadcue.standIns.network.setOnline(false));
  await page.evaluate(() => window.roadcue.services.tiles.clearCache());
  await pressButton(page, 'Show all points');
  await captureMap(page, 'offline');

  await page.evaluate(() => {
    const { map, network } = window.roadcue.standIns;
    map.tileSource.isFailing = true;
    network.setOnline(true);
  });
  await pressButton(page, 'Follow my position');
  await captureMap(page, 'unavailable');
  await expectZoomInUncovered(page);

  await page.evaluate(() => {
    const { map, permissions } = window.roadcue.standIns;
    map.tileSource.isFailing = false;
    permissions.setStatus({ location: 'denied' });
  });
  await pressButton(page, 'Try again');
  await page.getByRole('button', { name: 'Try again' }).waitFor({ state: 'detached' });
  await captureMap(page, 'location-denied');
  await expectZoomInUncovered(page);

  await pressButton(page, 'Not now');
  await page.evaluate(() => window.roadcue.services.library.setStatus('loading'));
  await captureMap(page, 'loading');
});
