import { expect, type Page } from '@playwright/test';
import { computeDestination, type Coordinates } from '../../src/domain/geo/coordinates';
import type { PointContent } from '../../src/domain/model/point';
import { pressButton } from './preview';

const SPEED_MPS = 25;

/** Chooses a list of `cameras` on the open Import screen. */
export async function previewList(
  page: Page,
  fileName: string,
  cameras: readonly PointContent[],
): Promise<void> {
  const text = cameras.map(({ lon, lat, name }) => `${lon}|${lat}|${name}`).join('\n');
  await page.evaluate((file) => window.roadcue.standIns.files.setNextPick(file.name, file.text), {
    name: fileName,
    text,
  });
  await pressButton(page, 'Choose a file');
}

/** Offers a northbound fix `distanceM` south of `target` until the app has taken it. */
export async function approachPosition(
  page: Page,
  target: Coordinates,
  distanceM: number,
): Promise<void> {
  const position = computeDestination(target, 180, distanceM);
  await page.waitForFunction(
    (fix) => {
      const { standIns, services } = window.roadcue;
      standIns.location.offerFix(fix);
      return services.drive.getState().fix?.lat === fix.lat;
    },
    { ...position, speedMps: SPEED_MPS, headingDeg: 0, accuracyM: 5 },
    { polling: 250 },
  );
}

export async function searchPoints(page: Page, query: string, countText: string): Promise<void> {
  await page.getByLabel('Search points').fill(query);
  await expect(page.getByText(`${countText} match`, { exact: true })).toBeVisible();
}

export async function setInForeground(page: Page, isInForeground: boolean): Promise<void> {
  await page.evaluate(
    (value) => window.roadcue.standIns.lifecycle.setInForeground(value),
    isInForeground,
  );
}

export function readLatitudes(page: Page, name: string): Promise<number[]> {
  return page.evaluate(
    (pointName) =>
      window.roadcue.services.library
        .getPoints()
        .filter((point) => point.name === pointName)
        .map(({ lat }) => lat),
    name,
  );
}
