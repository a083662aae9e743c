import type { Page } from '@playwright/test';
import { ALL_GRANTED } from '../../dev/standIns/fakePermissions';
import type { PermissionStatus } from '../../src/domain/model/permissions';
import { openPreview, openTab } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';
import { addSampleLibrary, holdDriveAt } from './sampleLibrary';

const LOCATION_BLOCKERS = {
  undetermined: { location: 'undetermined' },
  approximate: { isPrecise: false },
  'services-off': { areLocationServicesEnabled: false },
} as const;
const BACKGROUND_BLOCKERS = {
  'always-denied': { backgroundLocation: 'denied' },
  'notifications-undetermined': { notifications: 'undetermined' },
  'notifications-denied': { notifications: 'denied' },
} as const;

async function grantAllExcept(page: Page, changes: Partial<PermissionStatus>): Promise<void> {
  const status = { ...ALL_GRANTED, ...changes };
  await page.evaluate((value) => window.roadcue.standIns.permissions.setStatus(value), status);
}

test('each permission blocker', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Radar');
  for (const [name, changes] of Object.entries(LOCATION_BLOCKERS)) {
    await grantAllExcept(page, changes);
    await captureScreen(page, `radar-location-${name}`);
  }
  await openTab(page, 'Home');
  await page.getByRole('switch', { name: 'Background' }).click();
  for (const [name, changes] of Object.entries(BACKGROUND_BLOCKERS)) {
    await grantAllExcept(page, changes);
    await captureScreen(page, `background-${name}`);
  }
});

test('a permission withdrawn in background mode', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await addSampleLibrary(page, 450);
  await holdDriveAt(page, 5);
  await page.evaluate(() => window.roadcue.services.driving.startBackgroundMode());
  await grantAllExcept(page, { backgroundLocation: 'denied' });
  await page.getByText('Background alerts are off').waitFor();
  await captureScreen(page, 'home-background-stopped');
  await openTab(page, 'Radar');
  await captureScreen(page, 'radar-background-stopped');
});
