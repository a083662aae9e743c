import { openPreview, openTab, pressButton } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

test('Settings and its pages', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-top');
  await page.getByRole('switch', { name: 'Tone when too fast' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-alerts');
  await page.getByText('Roadcue 1.0.0').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'settings-bottom');
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Licences and credits');
  await captureScreen(page, 'settings-licences');
  await pressButton(page, /^zustand/);
  await captureScreen(page, 'settings-licence-text');
});

test('the manual', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    const loadPdfView = (): Promise<never> =>
      Promise.reject(new Error('The viewer failed to load'));
    Object.assign(window.roadcue.services.adapters, { loadPdfView });
  });
  await pressButton(page, 'Manual');
  await captureScreen(page, 'settings-manual-failed');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    const loadPdfView = (): Promise<never> => new Promise(() => undefined);
    Object.assign(window.roadcue.services.adapters, { loadPdfView });
  });
  await pressButton(page, 'Manual');
  await captureScreen(page, 'settings-manual-loading');
});
