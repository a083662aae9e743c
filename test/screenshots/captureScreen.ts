import { expect, test, type Page } from '@playwright/test';
import { findAccessibilityFaults } from '../browser/accessibilityFaults';
import type { PhoneMetadata } from './phoneTest';

const SETTLE_DELAY_MS = 350;

/** Saves the current screen as `screenshots/<project>/<name>.png` and checks its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { project } = test.info();
  const { fontScale } = project.metadata as PhoneMetadata;
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (fontScale) {
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  expect.soft(await findAccessibilityFaults(page), name).toEqual([]);
}

/**
 * Runs in the page. A browser has no system font scale, so this scales each text element as a
 * phone does, honouring the `allowFontScaling` and `maxFontSizeMultiplier` props of its component.
 */
function applyFontScale(fontScale: number): void {
  interface Fiber {
    return: Fiber;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
    type: unknown;
  }
  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-scaled])');
  for (const element of elements) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    let fiber = (Reflect.get(element, fiberKey) as Fiber).return;
    while (
      !/^Text(Input)?$/.test((fiber.type as { displayName?: string } | null)?.displayName ?? '')
    ) {
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = fiber.memoizedProps;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = '';
  }
}
