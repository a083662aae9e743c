import { expect } from '@playwright/test';
import type { Coordinates } from '../../src/domain/geo/coordinates';
import type { PointContent } from '../../src/domain/model/point';
import {
  approachPosition,
  previewList,
  readLatitudes,
  searchPoints,
  setInForeground,
} from './journeySteps';
import { dragMouse, getCenter, getMarker, waitForTiles } from './mapPage';
import { openPreviewUrl, openTab, pressButton, reloadPreview, test } from './preview';

/** A row of cameras eastwards from `start`, about 700 m apart. */
function createCameras(name: string, count: number, start: Coordinates): PointContent[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `${name} ${index}`,
    lat: start.lat,
    lon: start.lon + index / 100,
  }));
}

const DELFT = { name: 'Delft', lat: 52, lon: 4.36 };
const RIJSWIJK = { name: 'Rijswijk', lat: 52.005, lon: 4.36 };
const MISPLACED = { name: 'Misplaced', lat: 52.5, lon: 5 };
const DROPPED = { name: 'Dropped', lat: 52.6, lon: 5 };
const ADDED = { name: 'Added', lat: 52.7, lon: 5 };
const DUPLICATE = { ...DELFT, name: 'Delft again' };
/** 700 Spanish cameras, which come first and fill the free tier, and 103 Dutch ones. */
const LASTING_CAMERAS = [
  ...createCameras('Madrid', 700, { lat: 40.4, lon: -7 }),
  ...createCameras('Red light', 100, { lat: 52.2, lon: 5 }),
  DELFT,
  RIJSWIJK,
  MISPLACED,
];

test('a driver imports, curates and drives a list, and then imports its update', async ({
  page,
}) => {
  await test.step('the first run leads to Import', async () => {
    await openPreviewUrl(page, '/?bare');
    for (const name of ['Next', 'Continue', 'Import a file']) await pressButton(page, name);
  });

  await test.step('the free tier keeps the nearest 500 points', async () => {
    await approachPosition(page, DELFT, 900);
    await previewList(page, 'january.txt', [...LASTING_CAMERAS, DROPPED, DUPLICATE]);
    await pressButton(page, 'Import 500 points');
    await expect(page.getByText('305 points did not fit')).toBeVisible();
    expect(await readLatitudes(page, DELFT.name)).toEqual([DELFT.lat]);
  });

  await test.step('an upgrade offers the rest of the file', async () => {
    for (const name of ['Upgrade', /^Buy/, 'Done', 'Import 305 points', 'Show list']) {
      await pressButton(page, name);
    }
    await expect(page.getByText('805/100,000')).toBeVisible();
  });

  await test.step('the list is cut to one country', async () => {
    for (const name of ['Region', /^Netherlands/]) await pressButton(page, name);
    await expect(page.getByText('105 of 805 match')).toBeVisible();
    for (const name of ['More', 'Keep only these', 'Delete 700 other points']) {
      await pressButton(page, name);
    }
    await expect(page.getByText('105/100,000')).toBeVisible();
  });

  await test.step('the duplicate is removed', async () => {
    for (const name of ['More', 'Find duplicates', 'Keep first of each', 'Done']) {
      await pressButton(page, name);
    }
    await expect(page.getByText('104/100,000')).toBeVisible();
  });

  await test.step('the red lights get their own category', async () => {
    await searchPoints(page, 'red light', '100 of 104');
    for (const name of ['Select', 'Select all', 'Set category', 'New category']) {
      await pressButton(page, name);
    }
    await page.getByLabel('Category name').fill('Red lights');
    await pressButton(page, 'Create');
    await expect(page.getByRole('button', { name: /^Red light 0, Red lights/ })).toBeVisible();
  });

  const correctedLatitudes = await test.step('a point is corrected on the map', async () => {
    await searchPoints(page, MISPLACED.name, '1 of 104');
    await pressButton(page, 'Show on map');
    await waitForTiles(page);
    const start = await getCenter(getMarker(page, /^Misplaced/));
    await dragMouse(page, start, { x: start.x, y: start.y - 60 });
    await expect(page.getByRole('button', { name: 'Undo move' })).toBeVisible();
    return readLatitudes(page, MISPLACED.name);
  });

  await test.step('the radar warns, and marks a point', async () => {
    await openTab(page, 'Radar');
    await approachPosition(page, DELFT, 400);
    await expect(page.getByTestId('alert-banner')).toContainText(DELFT.name);
    await pressButton(page, 'Mark here');
    await approachPosition(page, DELFT, 350);
    await page.waitForFunction(() => window.roadcue.services.library.getState().pointCount === 105);
  });

  await test.step('background mode warns with the screen locked', async () => {
    await page.getByRole('switch', { name: /^Background/ }).click();
    for (const name of ['Continue', 'Continue', 'Start background alerts']) {
      await pressButton(page, name);
    }
    await expect(page.getByRole('switch', { name: /^Background/ })).toBeChecked();
    await setInForeground(page, false);
    await approachPosition(page, RIJSWIJK, 100);
    const notification = await page.evaluate(() =>
      window.roadcue.standIns.notifier.visibleNotifications.get('alert'),
    );
    expect(JSON.stringify(notification)).toContain(RIJSWIJK.name);
    await setInForeground(page, true);
  });

  await test.step('the library survives a restart, and is exported', async () => {
    await reloadPreview(page);
    await openTab(page, 'Settings');
    for (const name of ['Export', 'Export 105 points']) await pressButton(page, name);
    await page.waitForFunction(() => window.roadcue.standIns.files.sharedFiles.length === 1);
    await pressButton(page, 'Back');
  });

  await test.step('the update doubles nothing and keeps the edits', async () => {
    await pressButton(page, 'Import');
    await previewList(page, 'february.txt', [...LASTING_CAMERAS, ADDED]);
    for (const name of ['Choose region', /^Netherlands/]) await pressButton(page, name);
    await expect(page.getByText('1 added · 1 removed · 103 unchanged')).toBeVisible();
    for (const name of ['Import 104 points', 'Show list']) await pressButton(page, name);
    await searchPoints(page, 'category = "Red lights"', '100 of 105');
    expect(await readLatitudes(page, MISPLACED.name)).toEqual(correctedLatitudes);
  });
});
