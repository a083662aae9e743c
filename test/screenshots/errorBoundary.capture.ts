import { openPreview } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

test('a render error', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(() => {
    // React logs the expected error, which would fail the test and open the development overlay.
    console.error = () => undefined;
    window.roadcue.services.drive.setState({ gpsStatus: undefined });
  });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'error-boundary');
});
