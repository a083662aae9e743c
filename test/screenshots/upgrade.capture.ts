import type { Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

async function addCameras(page: Page, pointCount: number): Promise<void> {
  await page.evaluate(async (count) => {
    const { services, addPoints, generateCameras } = window.roadcue;
    await services.storage.waitUntilIdle();
    addPoints(services, generateCameras(count));
    await services.storage.waitUntilIdle();
  }, pointCount);
}

async function dismissSnackbar(page: Page): Promise<void> {
  await page.evaluate(() => window.roadcue.services.snackbar.dismiss());
}

test('upgrade', async ({ page }) => {
  await openPreview(page);
  await addCameras(page, 412);
  await captureScreen(page, 'upgrade-home-unsaved');

  await pressButton(page, 'Upgrade');
  await captureScreen(page, 'upgrade-offer');
  for (const outcome of ['cancelled', 'pending', 'unavailable'] as const) {
    await page.evaluate((value) => {
      window.roadcue.standIns.billing.purchaseOutcome = value;
    }, outcome);
    await pressButton(page, /^Buy/);
    await captureScreen(page, `upgrade-outcome-${outcome}`);
  }

  await page.evaluate(() => {
    window.roadcue.standIns.billing.isReachable = false;
    window.roadcue.standIns.network.setOnline(false);
  });
  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'upgrade-offline');

  await dismissSnackbar(page);
  await page.evaluate(() => {
    const { billing, network } = window.roadcue.standIns;
    Object.assign(billing, { isReachable: true, purchaseOutcome: 'purchased' });
    network.setOnline(true);
  });
  await pressButton(page, /^Buy/);
  await captureScreen(page, 'upgrade-purchased');
});

test('storage problems', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await addCameras(page, 3267);
  await page.evaluate(() => window.roadcue.standIns.databases.setDiskFull(true));
  await openTab(page, 'Settings');
  await addCameras(page, 1);
  await captureScreen(page, 'upgrade-storage-write-failed-snackbar');
  await dismissSnackbar(page);
  await openTab(page, 'Home');
  await captureScreen(page, 'upgrade-storage-write-failed');

  await page.evaluate(() => {
    window.roadcue.standIns.databases.setDiskFull(false);
    window.roadcue.standIns.databases.damage('library.db');
  });
  await pressButton(page, 'Try again');
  await dismissSnackbar(page);
  await captureScreen(page, 'upgrade-storage-damaged');

  await page.evaluate(async () => {
    const { services, standIns } = window.roadcue;
    services.settings.setState({ tier: 'free' });
    standIns.databases.setInterceptor((fileName) => {
      if (fileName === 'library.db') throw new Error('disk I/O error');
    });
    await services.entitlement.restore();
    services.snackbar.dismiss();
  });
  await captureScreen(page, 'upgrade-storage-read-failed');

  await page.evaluate(async () => {
    const { databases } = window.roadcue.standIns;
    databases.setInterceptor(undefined);
    await (await databases.open('library.db', 'documents')).execute('PRAGMA user_version = 999');
  });
  await pressButton(page, 'Try again');
  await dismissSnackbar(page);
  await captureScreen(page, 'upgrade-storage-newer-version');
});
