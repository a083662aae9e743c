import { openPreview, openTab, test } from '../browser/preview';
import { captureScreen } from './captureScreen';

test('Settings and its pages', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-top');
  await page.getByRole('switch', { name: 'Tone when too fast' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-alerts');
  await page.getByText('Roadcue 1.0.0').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'settings-bottom');
  await page.getByRole('button', { name: 'Privacy' }).click();
  await captureScreen(page, 'settings-privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Licences and credits' }).click();
  await captureScreen(page, 'settings-licences');
  await page.getByRole('button', { name: 'zustand' }).click();
  await captureScreen(page, 'settings-licence-text');
});
