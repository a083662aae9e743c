import type { Page } from '@playwright/test';
import { generateCameras } from '../../dev/sampleData/generateCameras';
import { openPreview, pressButton } from '../browser/preview';
import { captureScreen } from './captureScreen';
import { test } from './phoneTest';

const FRENCH_ROWS = generateCameras(12_000)
  .filter(({ name }) => /Paris|Orléans|Lyon/.test(name))
  .map(({ lon, lat, name, speedLimitKmh }) => {
    const limit = speedLimitKmh === undefined ? '' : ` @${speedLimitKmh}`;
    return `${lon},${lat},"${name}${limit}"`;
  });
const FRENCH_LIST = [...FRENCH_ROWS, '2.35,95,"Too far north"', '', 'x,48.1,"Typo"'].join('\n');
const NEXT_FRENCH_LIST = [...FRENCH_ROWS.slice(14), '2.2,48.8,"N118 Meudon @70"'].join('\n');
const IGO_LIST = [
  'X,Y,TYPE,SPEED,DirType,Direction',
  '-2.04503,52.62682,1,30,1,90',
  '-1.26125,53.54243,1,50,2,10',
].join('\n');
const LONG_NAME =
  'Камеры контроля скорости — 東京都の速度違反取締カメラ一覧 (январь 2027, полный).csv';

async function openFile(page: Page, name: string, text: string): Promise<void> {
  await page.evaluate((file) => window.roadcue.standIns.files.openWithApp(file.name, file.text), {
    name,
    text,
  });
}

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `import-${name}`);
}

/** Holds every sliced job at its first pause, so that its progress bar stays on show. */
async function pauseJobs(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.roadcue.standIns.clock.yieldToEventLoop = () => new Promise(() => undefined);
  });
}

test('import on the full tier', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await openFile(page, 'radars-france.csv', FRENCH_LIST);
  await captureWhenShown(page, 'points ready', 'preview');
  await pressButton(page, /see why/);
  await captureWhenShown(page, 'latitude out of range', 'skipped');
  await pressButton(page, 'Close');
  await pressButton(page, /^Columns/);
  await captureWhenShown(page, 'Use these columns', 'columns');
  await pressButton(page, /^Name/);
  await captureWhenShown(page, 'Name column', 'column-choice');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, /^Import [\d,]+ points/);
  await captureWhenShown(page, /^Imported/, 'summary');

  await openFile(page, 'radars-france-february.csv', NEXT_FRENCH_LIST);
  await captureWhenShown(page, /is an update/, 'update');
  await pressButton(page, /^Import [\d,]+ points/);
  await captureWhenShown(page, /^Imported/, 'update-summary');

  await openFile(page, 'speedcam.txt', IGO_LIST);
  await pressButton(page, 'More options');
  await page.getByRole('radio', { name: 'Replace' }).scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'Reverse directions', 'more-options');

  await pauseJobs(page);
  await openFile(page, 'world.csv', `${FRENCH_ROWS.join('\n')}\n`.repeat(40));
  await captureWhenShown(page, 'Reading the file…', 'reading');
});

test('import on the free tier', async ({ page }) => {
  await openPreview(page);
  await openFile(page, 'cameras.gpx', '<gpx><wpt lat="52" lon="4"><name>Cut off');
  await captureWhenShown(page, 'Nothing was imported', 'malformed');
  await openFile(page, 'route.gpx', '<gpx><rte><rtept lat="52" lon="4"/></rte></gpx>');
  await captureWhenShown(page, 'No points found', 'no-points');
  await openFile(page, LONG_NAME, FRENCH_LIST);
  await captureWhenShown(page, /^Room for/, 'limit');
  await pressButton(page, 'Import 500 points');
  await captureWhenShown(page, /^Imported/, 'limit-summary');
  await pressButton(page, 'Undo import');
  await page.evaluate(() => window.roadcue.services.snackbar.dismiss());
  await captureWhenShown(page, 'Bring your own list', 'start');

  await openFile(page, 'radars-france.csv', FRENCH_LIST);
  await pressButton(page, 'Choose region');
  await page.getByRole('textbox').last().fill('Rhône');
  await pressButton(page, /^Rhône/);
  await captureWhenShown(page, /^Only/, 'region');
  await page.evaluate(() => window.roadcue.services.library.setStatus('loading'));
  await captureWhenShown(page, 'Loading your points…', 'waiting');
});

test('export, and import of its file', async ({ page }) => {
  await openPreview(page, { tier: 'full' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Export/);
  await captureWhenShown(page, 'Nothing to export yet', 'export-empty');

  await page.evaluate(() => {
    const { services, addCategory, addPoints, generateCameras: generate } = window.roadcue;
    const categoryId = addCategory(services, 'Speed cameras').id;
    addPoints(
      services,
      generate(25_693).map((camera) => ({ ...camera, categoryId })),
    );
    services.search.setQuery('lat > 45 and lon < 10');
  });
  await captureWhenShown(page, 'Search result', 'export');
  await pressButton(page, /^Export [\d,]+ points/);
  await page.waitForFunction(() => window.roadcue.standIns.files.sharedFiles.length > 0);

  await page.evaluate(() => {
    const { services, standIns, addPoints } = window.roadcue;
    addPoints(services, [{ name: 'Marked at 08:12', source: 'manual' }]);
    const [file] = standIns.files.sharedFiles;
    if (file) standIns.files.openWithApp(file.name, file.textChunks.join(''));
  });
  await page.getByRole('radio', { name: 'Replace' }).click();
  await captureWhenShown(page, /^Replaces all/, 'native');
  await pressButton(page, 'Back');

  await page.evaluate(() => {
    window.roadcue.standIns.files.shareFile = () => Promise.reject(new Error('Disk is full'));
  });
  await pressButton(page, /^Export [\d,]+ points/);
  await captureWhenShown(page, 'The file could not be shared', 'export-failed');
  await pauseJobs(page);
  await pressButton(page, /^Export [\d,]+ points/);
  await captureWhenShown(page, 'Writing the file…', 'export-writing');
});
