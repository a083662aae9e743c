import { SAMPLE_DRIVE } from '../../dev/sampleData/sampleDrive';
import { openPreview, openTab, pressButton } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';
import { addSampleLibrary, holdDriveAt, releaseDrive } from './sampleLibrary';

const LONG_NAME = 'Автомагистраль М10 «Россия», съезд на 環状七号線 у торгового центра';
const LONG_QUERY = Array.from({ length: 30 }, (_, index) => `name ~ A${index}`).join(' or ');

test('first run, then Home and Radar without permission', async ({ page }) => {
  await openPreview(page, { isFirstRun: true });
  await captureScreen(page, 'onboarding-alerts');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-location');
  await page.evaluate(() => (window.roadcue.standIns.permissions.promptAnswer = 'denied'));
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-import');
  await pressButton(page, 'Later');
  await captureScreen(page, 'home-location-denied');
  await openTab(page, 'Radar');
  await captureScreen(page, 'radar-location-denied');
  await page.evaluate(() => window.roadcue.standIns.permissions.setStatus({ location: 'granted' }));
  await captureScreen(page, 'radar-empty');
  await openTab(page, 'Home');
  await addSampleLibrary(page, 450);
  await captureScreen(page, 'home-free');
  await page.getByRole('switch', { name: 'Background' }).click();
  await captureScreen(page, 'background-setup');
});

test('Home and Radar on a drive', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await addSampleLibrary(page, 25_693);
  await holdDriveAt(page, 0);
  await page.getByRole('switch', { name: 'Background' }).click();
  await captureScreen(page, 'background-ready');
  await pressButton(page, 'Start background alerts');
  await captureScreen(page, 'home-full');
  await openTab(page, 'Radar');
  await holdDriveAt(page, 5);
  await captureScreen(page, 'radar-clear');
  await holdDriveAt(page, 15, 94);
  await captureScreen(page, 'radar-alert');
  await pressButton(page, 'Windscreen mode');
  await captureScreen(page, 'radar-windscreen');
  await pressButton(page, 'Back to radar');
  await holdDriveAt(page, 18, 118);
  await page.getByRole('switch', { name: 'Mute' }).click();
  await page.evaluate(() => window.roadcue.services.alertScope.restrictToQuery('name ~ A13'));
  await captureScreen(page, 'radar-over-limit');
  await openTab(page, 'Home');
  await pressButton(page, 'Mark here');
  await page.getByTestId('snackbar').waitFor();
  await captureScreen(page, 'home-alert');
  await openTab(page, 'Radar');
  await releaseDrive(page);
  await page.getByRole('heading', { name: 'No GPS signal' }).waitFor();
  await captureScreen(page, 'radar-no-signal');
});

test('Home and Radar while the points load', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await page.evaluate(() => window.roadcue.services.library.setStatus('loading'));
  await captureScreen(page, 'home-loading');
  await openTab(page, 'Radar');
  await captureScreen(page, 'radar-loading');
});

test('long texts, several alerts and imperial units', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await addSampleLibrary(page, 450);
  await page.evaluate((query) => {
    const { settings, alertScope } = window.roadcue.services;
    settings.setState({ units: 'imperial' });
    alertScope.restrictToQuery(query);
  }, LONG_QUERY);
  await holdDriveAt(page, 5);
  await captureScreen(page, 'home-long-query');
  await openTab(page, 'Radar');
  await captureScreen(page, 'radar-long-query');

  await page.evaluate(
    ({ position, name }) => {
      const { services, addPoints } = window.roadcue;
      const camera = { lat: position?.lat, lon: position?.lon, name, speedLimitKmh: 113 };
      services.alertScope.clear();
      addPoints(services, [camera, camera]);
    },
    { position: SAMPLE_DRIVE[24], name: LONG_NAME },
  );
  await holdDriveAt(page, 15);
  await page.getByText('+2 more').waitFor();
  await captureScreen(page, 'radar-several-alerts');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-several-alerts');
});
