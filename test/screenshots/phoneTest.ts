import { test as previewTest } from '../browser/preview';

/** The `metadata` of a screenshot project. */
export interface PhoneMetadata {
  readonly insets?: { readonly top: number; readonly bottom: number };
  readonly fontScale?: number;
}

/** A test whose page reports the safe-area insets and the font scale of its project. */
export const test = previewTest.extend({
  page: async ({ page }, runTest, { project }) => {
    const { insets = {}, fontScale = 1 } = project.metadata as PhoneMetadata;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript((value) => sessionStorage.setItem('fontScale', value), `${fontScale}`);
    await runTest(page);
  },
});
