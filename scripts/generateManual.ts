// Prints docs/manual/manual.html to assets/manual.pdf, which the app bundles.
import { chromium } from '@playwright/test';
import { pathToFileURL } from 'node:url';
import { getChromiumOptions } from './chromium';

const SOURCE_FILE = 'docs/manual/manual.html';
const OUTPUT_FILE = 'assets/manual.pdf';

async function generateManual(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    await page.goto(pathToFileURL(SOURCE_FILE).href);
    const overflowingTitles = await page.evaluate(() =>
      Array.from(document.querySelectorAll('section'))
        .filter((section) => section.scrollHeight > section.clientHeight)
        .map((section) => section.querySelector('h1, h2')?.textContent),
    );
    if (overflowingTitles.length > 0) {
      throw new Error(`These sections do not fit on their page: ${overflowingTitles.join(', ')}`);
    }
    await page.pdf({
      path: OUTPUT_FILE,
      preferCSSPageSize: true,
      printBackground: true,
      tagged: true,
      outline: true,
    });
    console.log(`Wrote ${OUTPUT_FILE}`);
  } finally {
    await browser.close();
  }
}

void generateManual();
