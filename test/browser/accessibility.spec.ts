import { expect, type Page } from '@playwright/test';
import { addSampleLibrary, holdDriveAt } from '../screenshots/sampleLibrary';
import { findAccessibilityFaults } from './accessibilityFaults';
import { openPreview, openTab, test } from './preview';

async function expectNoFaults(page: Page, screenName: string): Promise<void> {
  await expect.poll(() => findAccessibilityFaults(page), screenName).toEqual([]);
}

test.use({ viewport: { width: 320, height: 568 } });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens are accessible on a small phone in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openPreview(page);
    await addSampleLibrary(page, 450);
    await holdDriveAt(page, 5);

    for (const [tabName, text] of [
      ['Home', 'Points are not saved'],
      ['Radar', 'Watching the road'],
      ['List', 'Near me'],
      ['Map', 'Hold the map to add a point'],
      ['Settings', 'Free version'],
    ] as const) {
      await openTab(page, tabName);
      await page.getByText(text).first().waitFor();
      await expectNoFaults(page, tabName);
    }
    for (const screenName of ['Import', 'Export', 'Categories', 'Upgrade']) {
      await page.getByRole('button', { name: screenName }).click();
      await page.getByRole('heading', { name: screenName, exact: true }).waitFor();
      await expectNoFaults(page, screenName);
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    }
  });
}

test('each kind of fault is reported', async ({ page }) => {
  await page.setContent(`
    <button style="width: 48px; height: 48px"></button>
    <div tabindex="0" aria-label="Plain" style="height: 48px"></div>
    <button aria-label="Mark here" style="width: 48px; height: 48px"></button>
    <div style="overflow: hidden; height: 8px"><div dir="auto">Cut</div></div>
    <div dir="auto" style="color: #999">Faint</div>`);

  expect(await findAccessibilityFaults(page)).toEqual([
    'a control of 48 px has no name',
    '"Plain" has no role',
    '"Mark here" is 48 px, under 64 px',
    '"Cut" is clipped',
    '"Faint" has a contrast of 2.85',
  ]);
});
