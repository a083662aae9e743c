import { expect, type Page } from '@playwright/test';
import {
  clickMarker,
  dragMouse,
  getCenter,
  getMarker,
  STEP_COUNT,
  waitForTiles,
  type ScreenPosition,
} from './mapPage';
import { openPreview, openTab, test } from './preview';

const CAMERA = { name: 'A13 Delft', lat: 52.02578, lon: 4.36073 };
const CAMERA_MARKER = 'A13 Delft, Uncategorised';
/** Longer than the surface's long press. */
const HOLD_DURATION_MS = 900;

async function openMap(page: Page, points = [CAMERA]): Promise<void> {
  await openPreview(page);
  await page.evaluate(
    (fields) => window.roadcue.addPoints(window.roadcue.services, fields),
    points,
  );
  await openTab(page, 'Map');
  await waitForTiles(page);
}

function readPoints(page: Page): Promise<(typeof CAMERA)[]> {
  return page.evaluate(() =>
    window.roadcue.services.library.getPoints().map(({ name, lat, lon }) => ({ name, lat, lon })),
  );
}

function readTileKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => window.roadcue.services.tiles.getState().tiles.map(({ key }) => key));
}

/** Moves one finger per path from its first position to its second. */
async function dragFingers(
  page: Page,
  paths: [ScreenPosition, ScreenPosition][],
  holdMs = 0,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number): (ScreenPosition & { id: number })[] =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Undo returns a dragged marker to its original coordinates', async ({ page }) => {
  await openMap(page);
  const marker = getMarker(page, CAMERA_MARKER);
  const start = await getCenter(marker);
  const end = { x: start.x + 60, y: start.y - 90 };

  await dragMouse(page, start, end);
  await expect.poll(() => readPoints(page)).not.toEqual([CAMERA]);
  await expect.poll(() => getCenter(marker)).toEqual(end);

  await page.getByRole('button', { name: 'Undo move' }).click();
  expect(await readPoints(page)).toEqual([CAMERA]);
  await expect.poll(() => getCenter(marker)).toEqual(start);
});

test('a long press adds a point under the pointer', async ({ page }) => {
  await openMap(page);
  await page.mouse.click(100, 300, { delay: HOLD_DURATION_MS });
  await expect(page.getByRole('heading', { name: 'New point' })).toBeVisible();
  expect(await getCenter(getMarker(page, /^New point/))).toEqual({ x: 100, y: 300 });
});

test('a click on a cluster zooms in until its points separate', async ({ page }) => {
  const neighbour = { name: 'Neighbour', lat: 52.03, lon: 4.36 };
  await openMap(page, [CAMERA, neighbour, { name: 'Lyon', lat: 45.76, lon: 4.84 }]);
  await clickMarker(page, '2 points');
  await expect(getMarker(page, CAMERA_MARKER)).toBeInViewport();
  await expect(getMarker(page, /^Neighbour/)).toBeInViewport();
});

test('a pan loads the new tiles and sends no request of its own', async ({ page }) => {
  await openMap(page);
  const initialKeys = await readTileKeys(page);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await dragMouse(page, { x: 100, y: 650 }, { x: 100, y: 200 });
  await expect.poll(() => readTileKeys(page)).not.toEqual(initialKeys);
  await waitForTiles(page);
  expect(requestUrls).toEqual([]);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe that starts on a marker pans and leaves the point alone', async ({ page }) => {
    await openMap(page);
    const initialKeys = await readTileKeys(page);
    const start = await getCenter(getMarker(page, CAMERA_MARKER));
    await dragFingers(page, [[start, { x: start.x, y: start.y + 300 }]]);
    await expect.poll(() => readTileKeys(page)).not.toEqual(initialKeys);
    expect(await readPoints(page)).toEqual([CAMERA]);
  });

  test('a hold picks a marker up and a drag moves its point', async ({ page }) => {
    await openMap(page);
    const start = await getCenter(getMarker(page, CAMERA_MARKER));
    await dragFingers(page, [[start, { x: start.x, y: start.y - 100 }]], HOLD_DURATION_MS);
    await expect.poll(async () => (await readPoints(page))[0]?.lat).toBeGreaterThan(CAMERA.lat);
  });

  test('a pinch zooms in', async ({ page }) => {
    await openMap(page);
    await dragFingers(page, [
      [
        { x: 120, y: 370 },
        { x: 120, y: 150 },
      ],
      [
        { x: 120, y: 470 },
        { x: 120, y: 690 },
      ],
    ]);
    await expect.poll(async () => (await readTileKeys(page))[0]).toMatch(/^1[67]\//);
  });
});
