import { openPreview, test } from '../browser/preview';
import { captureScreen } from './captureScreen';

test('home', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'home-empty');
});
