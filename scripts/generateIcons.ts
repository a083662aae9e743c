import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from './chromium';
import {
  BACKGROUND,
  clipToRoundedSquare,
  createSvg,
  MARK,
  RINGS,
  scaleAroundCenter,
  SILHOUETTE,
} from './icons/iconArtwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

/** Android shows the middle 72 of 108 dp of an adaptive icon, and may mask that to a circle. */
const ADAPTIVE_SCALE = 0.6;
/** The Android splash screen masks its image to a circle, which must contain the corners. */
const SPLASH_SCALE = 0.75;

const ICON = BACKGROUND + RINGS + MARK;

const IMAGES = [
  { name: 'icon', sizePx: 1024, artwork: ICON },
  {
    name: 'adaptive-background',
    sizePx: 432,
    artwork: BACKGROUND + scaleAroundCenter(RINGS, ADAPTIVE_SCALE),
  },
  { name: 'adaptive-foreground', sizePx: 432, artwork: scaleAroundCenter(MARK, ADAPTIVE_SCALE) },
  {
    name: 'adaptive-monochrome',
    sizePx: 432,
    artwork: scaleAroundCenter(SILHOUETTE, ADAPTIVE_SCALE),
  },
  { name: 'notification-icon', sizePx: 96, artwork: scaleAroundCenter(SILHOUETTE, 1.15) },
  {
    name: 'splash-icon',
    sizePx: 768,
    artwork: scaleAroundCenter(clipToRoundedSquare(ICON), SPLASH_SCALE),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, artwork } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<body style="margin: 0; display: grid">${createSvg(artwork)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
