import { expect } from '@playwright/test';
import { openPreviewUrl, test } from './preview';

test.use({ viewport: { width: 1100, height: 900 } });

test('a new user imports the sample list, drives, and is alerted on the radar', async ({
  page,
}) => {
  await openPreviewUrl(page, '/');
  const steps = [
    'Next',
    'Continue',
    'Import a file',
    'Choose a file',
    'Sample cameras.csv',
    'Import 450 points',
    'Open radar',
    'Start the drive',
  ];
  for (const name of steps) await page.getByRole('button', { name }).click();

  await expect(page.getByTestId('alert-banner')).toContainText('A13 Delft-Zuid');
  const soundCount = await page.evaluate(() => window.roadcue.standIns.soundPlayer.requests.length);
  expect(soundCount).toBe(1);
});
