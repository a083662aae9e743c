import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInputFile } from '../../dev/standIns/fakeFiles';
import type { Point } from '../../src/domain/model/point';
import { confirmImport, importFile, previewFile } from '../helpers/importFile';
import { createListText } from '../helpers/importText';
import { pressControl, renderApp } from '../helpers/renderApp';
import { createTestStandIns, flushPromises, type TestContext } from '../helpers/startServices';

const WAYPOINTS = Array.from(
  { length: 600 },
  (_, index) => `<wpt lat="${45 + index / 1000}" lon="5"><name>Camera ${index}</name></wpt>`,
);
const GPX_WITH_600_WAYPOINTS = `<gpx version="1.1">${WAYPOINTS.join('')}</gpx>`;

function readFixture(name: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/import-cases', name));
}

function getPoints({ services }: TestContext): readonly Point[] {
  return services.library.getPoints();
}

async function renderImportScreen(): Promise<TestContext> {
  const context = await renderApp();
  await pressControl('Import');
  return context;
}

async function openWithApp({ standIns }: TestContext, name: string, text: string): Promise<void> {
  await act(async () => {
    standIns.files.openWithApp(name, text);
    await flushPromises();
  });
}

test('acceptance check 2: the three-row pipe file gives 3 points', async () => {
  const context = await renderImportScreen();

  await importFile(context, 'three_rows.txt', readFixture('three_rows.txt'));
  await pressControl('Show list');

  for (const name of ['Broome St camera', 'Fifth Ave camera', 'Park Drive camera']) {
    expect(await screen.findByText(name)).toBeOnTheScreen();
  }
  expect(getPoints(context)).toHaveLength(3);
  expect(getPoints(context)[0]).toMatchObject({ lat: 40.72301, lon: -74.00063 });
});

test('acceptance check 3: a row at latitude 95 is skipped with its reason', async () => {
  const context = await renderImportScreen();

  await previewFile(context, 'latitude_95.txt', readFixture('latitude_95.txt'));
  await pressControl('1 skipped · see why');

  expect(screen.getByText('1 row skipped')).toBeOnTheScreen();
  expect(screen.getByText('latitude out of range')).toBeOnTheScreen();
  expect(screen.getByText('Row 2')).toBeOnTheScreen();
  await pressControl('Close');
  await confirmImport();
  expect(getPoints(context)).toMatchObject([{ name: 'Ring road' }]);
});

test('acceptance check 4: the free tier keeps 500 of 600 waypoints, with a warning', async () => {
  const context = await renderImportScreen();

  await previewFile(context, 'cameras.gpx', GPX_WITH_600_WAYPOINTS);
  expect(screen.getByText('Room for 500 of 600 points')).toBeOnTheScreen();
  await pressControl('Import 500 points');

  expect(screen.getByText('100 points did not fit')).toBeOnTheScreen();
  expect(getPoints(context)).toHaveLength(500);
});

describe('the preview', () => {
  test('takes the whole file after Restore in the limit warning', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'cameras.gpx', GPX_WITH_600_WAYPOINTS);
    jest.spyOn(context.standIns.billing, 'restore').mockResolvedValue('full');

    await pressControl('Restore');
    await pressControl('Import 600 points');

    expect(getPoints(context)).toHaveLength(600);
  });

  test('swaps latitude and longitude', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'radars.txt', '48.86|2.35|Paris');

    await pressControl('Swap lat/lon');

    expect(screen.getByText('Mostly in France')).toBeOnTheScreen();
    expect(screen.getByText('48.86000, 2.35000')).toBeOnTheScreen();
  });

  test('takes the name from a chosen column', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'radars.txt', '2.35|48.86|fixed|Quai de Bercy');

    await pressControl(/^Columns/);
    await pressControl(/^Name/);
    await pressControl('Column 4', 'radio');
    await pressControl('Use these columns');
    await confirmImport();

    expect(getPoints(context)).toMatchObject([{ name: 'Quai de Bercy' }]);
  });

  test('reads the names in a chosen encoding', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'radary.txt', Buffer.from('19.46|51.76|\xa3\xf3d\x9f', 'latin1'));

    await pressControl('More options');
    await pressControl(/^Encoding/);
    await pressControl('Central European (Windows-1250)', 'radio');

    expect(screen.getByText('Łódź')).toBeOnTheScreen();
  });

  test('overrides the mph preset and reverses the directions', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'uk.txt', 'X,Y,TYPE,SPEED,DirType,Direction\n-2,52.6,1,50,1,90');

    await pressControl('Speed limits, mph');
    await pressControl('km/h', 'radio');
    await pressControl('More options');
    await pressControl('Reverse directions', 'switch');
    await confirmImport();

    expect(getPoints(context)).toMatchObject([{ speedLimitKmh: 50, directionDeg: 270 }]);
  });

  test('imports into a category that the user names', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'list.txt', createListText(1));

    await pressControl('New category, List');
    await pressControl('New category');
    await fireEvent.changeText(screen.getByLabelText('Category name'), 'Red lights');
    await pressControl('Create');
    await confirmImport();

    const categoryId = getPoints(context)[0]?.categoryId ?? '';
    expect(context.services.library.getCategory(categoryId).name).toBe('Red lights');
  });

  test('shows next month’s file as an update, with what it removes', async () => {
    const context = await renderImportScreen();
    await importFile(context, 'january.txt', createListText(10));

    await previewFile(context, 'february.txt', createListText(11, 2));

    expect(screen.getByText('3 added · 2 removed · 8 unchanged')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Replace' })).toBeChecked();
  });

  test('is forgotten when the user leaves the screen', async () => {
    const context = await renderImportScreen();
    await previewFile(context, 'list.txt', createListText(1));

    await pressControl('Back');
    await pressControl('Import');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

test('a file with a misleading extension fails, then reads in a chosen format', async () => {
  const context = await renderImportScreen();
  await previewFile(context, 'cameras.ov2', createListText(2));
  expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();

  await pressControl(/^Format/);
  await pressControl('Text (TXT, CSV, ASC)', 'radio');

  expect(screen.getByRole('button', { name: 'Import 2 points' })).toBeEnabled();
});

test('Show map on the summary fits the imported points, wherever the driver is', async () => {
  const context = await renderImportScreen();
  await act(() => context.services.drive.setState({ fix: { lat: 52, lon: 4, at: 0 } }));
  await importFile(context, 'cameras.txt', '-9.14|38.72|Lisbon');

  await pressControl('Show map');

  expect(await screen.findByRole('heading', { name: 'Lisbon' })).toBeOnTheScreen();
});

test('Show list on the summary clears a search that would hide the imported points', async () => {
  const context = await renderImportScreen();
  context.services.search.setQuery('lat > 50');
  await importFile(context, 'cameras.txt', '-9.14|38.72|Lisbon');

  await pressControl('Show list');

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

test('Undo on the summary removes the imported points', async () => {
  const context = await renderImportScreen();
  await importFile(context, 'list.txt', createListText(3));

  await pressControl('Undo import');

  expect(getPoints(context)).toEqual([]);
});

describe('Open with Roadcue', () => {
  test('opens one Import screen, with the newest file', async () => {
    const context = await renderApp();

    await openWithApp(context, 'first.txt', createListText(1));
    await openWithApp(context, 'second.txt', createListText(2));
    expect(screen.getByRole('button', { name: 'Import 2 points' })).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('imports the file that launched the first run, then returns to the setup', async () => {
    const standIns = createTestStandIns();
    jest.spyOn(standIns.files, 'subscribeToIncomingFiles').mockImplementation((listener) => {
      listener(createInputFile('list.txt', createListText(3)));
      return () => undefined;
    });
    const context = await renderApp({ standIns, isFirstRun: true });

    await confirmImport();
    await pressControl('Continue setup');

    expect(getPoints(context)).toHaveLength(3);
    expect(screen.queryByRole('heading', { name: 'Import' })).not.toBeOnTheScreen();
  });
});
