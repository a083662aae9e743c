import type { Locator, Page } from '@playwright/test';
import { DRIVING_TARGET_SIZE, MIN_TARGET_SIZE } from '../../src/theme/metrics';
import { computeContrast, MIN_CONTRAST, type Rgba } from '../helpers/contrast';

const DRIVING_CONTROL_SELECTOR =
  '[data-testid="driving-controls"] *, [aria-label="Mark here"], [aria-label="Back to radar"]';
const NOT_HIDDEN = ':not([aria-hidden="true"], [aria-hidden="true"] *)';
const CONTROL_SELECTOR = `:is([tabindex="0"], button, input, textarea, [role="slider"])${NOT_HIDDEN}`;
/** React Native for Web sets `dir` on each outermost `Text`. */
const TEXT_SELECTOR = `[dir="auto"]:not(input, textarea)${NOT_HIDDEN}`;
/** Markers pan out of the map by design. */
const FIXED_TEXT_SELECTOR = `${TEXT_SELECTOR}:not([data-testid="skia-map"] *)`;
const ENABLED_TEXT_SELECTOR = `${TEXT_SELECTOR}:not([aria-disabled="true"] *)`;

/** Describes each unnamed or small control, and each clipped or faint text, on the screen. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const locate = (selector: string): Locator => page.locator(selector).filter({ visible: true });
  const controls = await locate(CONTROL_SELECTOR).evaluateAll(
    measureControls,
    DRIVING_CONTROL_SELECTOR,
  );
  const clippedTexts = await locate(FIXED_TEXT_SELECTOR).evaluateAll(findClippedTexts);
  const textColors = await locate(ENABLED_TEXT_SELECTOR).evaluateAll(readTextColors);
  return [
    ...controls.flatMap(findControlFaults),
    ...clippedTexts.map((text) => `"${text}" is clipped`),
    ...textColors.flatMap(findContrastFaults),
  ];
}

interface Control {
  readonly name: string;
  readonly hasRole: boolean;
  readonly isForDriving: boolean;
  readonly size: number;
}

function findControlFaults({ name, hasRole, isForDriving, size }: Control): string[] {
  const minSize = isForDriving ? DRIVING_TARGET_SIZE : MIN_TARGET_SIZE;
  if (name === '') return [`a control of ${size} px has no name`];
  if (!hasRole) return [`"${name}" has no role`];
  return size < minSize ? [`"${name}" is ${size} px, under ${minSize} px`] : [];
}

interface TextColors {
  readonly text: string;
  readonly color: Rgba;
  /** The backgrounds of the element and its ancestors, innermost first. */
  readonly backgrounds: readonly Rgba[];
}

function findContrastFaults({ text, color, backgrounds }: TextColors): string[] {
  const contrast = computeContrast(color, backgrounds);
  return contrast < MIN_CONTRAST ? [`"${text}" has a contrast of ${contrast.toFixed(2)}`] : [];
}

/** Runs in the page. */
function measureControls(elements: HTMLElement[], drivingSelector: string): Control[] {
  return elements.map((element) => ({
    name: element.ariaLabel ?? element.innerText,
    hasRole: element.matches('[role], button, input, textarea'),
    isForDriving: element.matches(drivingSelector),
    size: Math.min(element.offsetWidth, element.offsetHeight),
  }));
}

/** Runs in the page. Text is clipped when it leaves the screen or a box, up to a scrolling one. */
function findClippedTexts(elements: HTMLElement[]): string[] {
  const tolerance = 2;
  function isClipped(element: HTMLElement): boolean {
    const rect = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      const isSurface = overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (!isSurface) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (rect.left < left - tolerance || rect.right > right + tolerance) return true;
      if (overflowY === 'auto') return false;
      if (rect.top < top - tolerance || rect.bottom > bottom + tolerance) return true;
    }
    return false;
  }
  return elements.filter(isClipped).map((element) => element.innerText);
}

/** Runs in the page. A gradient counts as its first stop; colors.test.ts checks every stop. */
function readTextColors(elements: HTMLElement[]): TextColors[] {
  function parseColor(css: string): Rgba {
    const channels = /rgba?\((.*?)\)/.exec(css)?.[1]?.split(',').map(Number) ?? [];
    const [red = 0, green = 0, blue = 0, alpha = 1] = channels;
    return [red, green, blue, alpha];
  }
  return elements.map((element) => {
    const backgrounds: Rgba[] = [];
    let opacity = 1;
    for (let box: HTMLElement | null = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const isGradient = style.backgroundImage.includes('gradient');
      backgrounds.push(parseColor(isGradient ? style.backgroundImage : style.backgroundColor));
      opacity *= Number(style.opacity);
    }
    const [red, green, blue, alpha] = parseColor(getComputedStyle(element).color);
    return { text: element.innerText, color: [red, green, blue, alpha * opacity], backgrounds };
  });
}
