import { act, screen } from '@testing-library/react-native';
import { addCategory, addPoints } from '../../dev/sampleData/addPoints';
import { importFile } from '../helpers/importFile';
import { getNames, readWholeFile } from '../helpers/pointFiles';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { readContent } from '../helpers/restartServices';
import type { TestContext } from '../helpers/startServices';

function getSharedFile({ standIns }: TestContext): { name: string; text: string } {
  const [file] = standIns.files.sharedFiles;
  return { name: file?.name ?? '', text: file?.textChunks.join('') ?? '' };
}

async function openExportScreen(): Promise<void> {
  await openTab('Settings');
  await pressControl(/^Export/);
}

async function renderLibrary(): Promise<TestContext> {
  return renderApp({
    tier: 'full',
    prepare({ services }) {
      const categoryId = addCategory(services, 'Łódź', { radiusM: 900, mode: 'distance' }).id;
      addPoints(services, [
        { name: 'A1 <north> 🚦', lat: 51.7, categoryId, speedLimitKmh: 70, directionDeg: 10 },
        { name: 'Marked', lat: 40, source: 'manual', note: 'Mine', enabled: false },
      ]);
    },
  });
}

test('a native file restores the categories and points on another phone', async () => {
  const source = await renderLibrary();
  await openExportScreen();
  await pressControl('Export 2 points');
  const { name, text } = getSharedFile(source);
  await screen.unmount();

  const target = await renderApp();
  await pressControl('Import');
  await importFile(target, name, text);

  expect(readContent(target)).toEqual(readContent(source));
});

test('one category goes to a KML file of its name', async () => {
  const context = await renderLibrary();
  await openExportScreen();

  await pressControl('One category', 'radio');
  await pressControl('Łódź', 'radio');
  await pressControl('KML', 'radio');
  await pressControl('Export 1 point');

  const { name, text } = getSharedFile(context);
  expect(name).toBe('Łódź 2027-01-11.kml');
  expect(getNames(readWholeFile(name, text))).toEqual(['A1 <north> 🚦']);
});

test('the search result holds only the matching points', async () => {
  const context = await renderLibrary();
  await act(() => context.services.search.setQuery('lat < 45'));
  await openExportScreen();

  await pressControl('Search result', 'radio');
  await pressControl('Export 1 point');

  const { name, text } = getSharedFile(context);
  expect(getNames(readWholeFile(name, text))).toEqual(['Marked']);
});

test('a second tap while the share sheet is open does nothing', async () => {
  const { standIns } = await renderLibrary();
  const shareFile = jest.spyOn(standIns.files, 'shareFile');
  shareFile.mockReturnValue(new Promise(() => undefined));
  await openExportScreen();

  await pressControl('Export 2 points');
  await pressControl('Export 2 points');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('a failure to share is shown', async () => {
  const { standIns } = await renderLibrary();
  jest.spyOn(standIns.files, 'shareFile').mockRejectedValue(new Error('No space left'));
  await openExportScreen();

  await pressControl('Export 2 points');

  expect(screen.getByText('The file could not be shared')).toBeOnTheScreen();
});
