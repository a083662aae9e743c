import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { getNames, readWholeFile, type WholeFile } from '../../../test/helpers/pointFiles';
import { startServices } from '../../../test/helpers/startServices';
import type { Category } from '../../domain/model/category';
import type { Point } from '../../domain/model/point';
import type { Services } from '../createServices';
import { createExportFile, type ExportFormat, type ExportScope } from './createExportFile';

let services: Services;
let cameras: Category;
let points: Point[];

beforeEach(async () => {
  ({ services } = await startServices());
  cameras = addCategory(services, 'Cameras');
  addCategory(services, 'Empty');
  points = addPoints(services, [
    { name: 'A13 <&> 🚦', categoryId: cameras.id },
    { name: 'Marked' },
  ]);
});

async function exportAndRead(format: ExportFormat, scope: ExportScope): Promise<WholeFile> {
  const file = await createExportFile(services, format, scope);
  return readWholeFile(file?.name ?? '', file?.textChunks.join('') ?? '');
}

function getCategoryNames({ library }: WholeFile): string[] | undefined {
  return library?.categories.map(({ name }) => name);
}

test.each(['kml', 'native'] as const)('a %s export of all points reads back', async (format) => {
  expect(getNames(await exportAndRead(format, { kind: 'all' }))).toEqual(['A13 <&> 🚦', 'Marked']);
});

test('an export of all points includes the empty categories', async () => {
  const file = await exportAndRead('native', { kind: 'all' });

  expect(getCategoryNames(file)).toEqual(['Cameras', 'Empty', 'Uncategorised']);
});

test('an export of a category holds nothing else', async () => {
  const file = await exportAndRead('native', { kind: 'category', category: cameras });

  expect([getNames(file), getCategoryNames(file)]).toEqual([['A13 <&> 🚦'], ['Cameras']]);
});

test('an export of a search result holds only the categories of its points', async () => {
  const file = await exportAndRead('native', { kind: 'result', points: points.slice(1) });

  expect([getNames(file), getCategoryNames(file)]).toEqual([['Marked'], ['Uncategorised']]);
});

test('an aborted export gives no file', async () => {
  const options = { signal: { aborted: true } };

  expect(await createExportFile(services, 'kml', { kind: 'all' }, options)).toBeUndefined();
});
