import type { Page } from '@playwright/test';
import { SAMPLE_DRIVE } from '../../dev/sampleData/sampleDrive';

/** Adds the sample cameras in three categories. */
export async function addSampleLibrary(page: Page, cameraCount: number): Promise<void> {
  await page.evaluate((count) => {
    const { services, addCategory, addPoints, createSampleCameras } = window.roadcue;
    const speedCameras = addCategory(services, 'Speed cameras');
    const redLights = addCategory(services, 'Red lights', { icon: 'traffic-light' });
    const sectionControl = addCategory(services, 'Section control', { icon: 'cctv' });
    const categoryByLimit = new Map([
      [50, redLights],
      [70, sectionControl],
    ]);
    const points = createSampleCameras(count).map((camera) => ({
      ...camera,
      categoryId: (categoryByLimit.get(camera.speedLimitKmh ?? 0) ?? speedCameras).id,
    }));
    addPoints(services, points);
  }, cameraCount);
}

/** Holds the car at one second of the sample drive, at driving speed, until the next call. */
export async function holdDriveAt(page: Page, timeS: number, speedKmh?: number): Promise<void> {
  const sampleFix = SAMPLE_DRIVE[timeS];
  if (!sampleFix) throw new Error(`timeS=${timeS} is after the end of the sample drive`);
  const fix = {
    ...sampleFix,
    speedMps: speedKmh === undefined ? sampleFix.speedMps : speedKmh / 3.6,
  };
  await releaseDrive(page);
  await page.evaluate((heldFix) => {
    const timer = setInterval(() => window.roadcue.standIns.location.offerFix(heldFix), 200);
    document.body.dataset.driveTimer = String(timer);
  }, fix);
  await page.waitForFunction(({ lat, speedMps }) => {
    const currentFix = window.roadcue.services.drive.getState().fix;
    return currentFix?.lat === lat && currentFix.speedMps === speedMps;
  }, fix);
}

/** Stops the fixes of `holdDriveAt`. */
export async function releaseDrive(page: Page): Promise<void> {
  await page.evaluate(() => clearInterval(Number(document.body.dataset.driveTimer)));
}
