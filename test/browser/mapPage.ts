import type { Locator, Page } from '@playwright/test';

/** The number of move events in one drag. */
export const STEP_COUNT = 8;

export interface ScreenPosition {
  readonly x: number;
  readonly y: number;
}

export function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('skia-map').getByRole('button', { name, exact: true });
}

export async function getCenter(locator: Locator): Promise<ScreenPosition> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element has no bounding box');
  return { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
}

export async function dragMouse(
  page: Page,
  from: ScreenPosition,
  to: ScreenPosition,
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: STEP_COUNT });
  await page.mouse.up();
}

/** Waits until the marker has stopped moving, then clicks where it is. */
export async function clickMarker(page: Page, name: string | RegExp): Promise<void> {
  await waitForTiles(page);
  const { x, y } = await getCenter(getMarker(page, name));
  await page.mouse.click(x, y);
}

/** Resolves when every visible tile has loaded or failed, and the result has been drawn. */
export async function waitForTiles(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const { tiles } = window.roadcue.services.tiles.getState();
    return tiles.length > 0 && tiles.every(({ status }) => status !== 'loading');
  });
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
}
