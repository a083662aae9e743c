import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { exportText, getPreview, importText, openText } from '../../../test/helpers/importText';
import { startServices, type TestContext } from '../../../test/helpers/startServices';
import { UNCATEGORISED, type Category } from '../../domain/model/category';

let source: TestContext;
let target: TestContext;
let cameras: Category;
let backupText: string;

beforeEach(async () => {
  source = await startServices();
  target = await startServices();
  cameras = addCategory(source.services, 'Cameras', { radiusM: 900 });
  addPoints(source.services, [
    { name: 'A13', categoryId: cameras.id, lat: 52.6, lon: -2, speedLimitKmh: 48.28 },
    { name: 'Marked', source: 'manual', lat: 53, lon: -2, enabled: false },
  ]);
  backupText = await exportText(source, 'native');
});

function listCategories({ services }: TestContext): string[] {
  return services.library.getState().categories.map(({ name, radiusM }) => `${name} ${radiusM}`);
}

function listPoints({ services: { library } }: TestContext): string[] {
  return library
    .getPoints()
    .map(({ name, categoryId }) => `${name} in ${library.getCategory(categoryId).name}`);
}

describe('Append', () => {
  test('restores the points unchanged, without converting their limits', async () => {
    await importText(target, 'backup.json', backupText);

    expect(target.services.library.getPoints()).toEqual(source.services.library.getPoints());
  });

  test('adds nothing the second time', async () => {
    await importText(target, 'backup.json', backupText);

    await openText(target, 'backup.json', backupText);

    expect(getPreview(target).plan).toMatchObject({
      counts: { added: 0, unchanged: 2 },
      categories: { after: [] },
    });
  });

  test('uses an existing category of the same name, with its own settings', async () => {
    addCategory(target.services, 'CAMERAS', { radiusM: 200 });

    await importText(target, 'backup.json', backupText);

    expect(listCategories(target)).toEqual(['CAMERAS 200', 'Uncategorised 500']);
    expect(listPoints(target)).toContain('A13 in CAMERAS');
  });

  test('does not overwrite a category that was renamed after the export', async () => {
    source.services.categoryEditor.update(cameras, { name: 'Radars' });
    source.services.pointEditor.delete(source.services.library.getPoints());

    await importText(source, 'backup.json', backupText);

    expect(listCategories(source)).toEqual(['Cameras 900', 'Radars 900', 'Uncategorised 500']);
    expect(listPoints(source)).toContain('A13 in Cameras');
  });
});

describe('Replace', () => {
  test('exchanges the whole library', async () => {
    const categoryId = addCategory(target.services, 'Old').id;
    addPoints(target.services, [{ categoryId }, { source: 'manual' }]);

    await importText(target, 'backup.json', backupText, { mode: 'replace' });

    expect(listCategories(target)).toEqual(listCategories(source));
    expect(listPoints(target)).toEqual(listPoints(source));
  });

  test('counts only the points that the file lacks as removed', async () => {
    addPoints(source.services, [{ name: 'Later' }]);

    await openText(source, 'backup.json', backupText, { mode: 'replace' });

    expect(getPreview(source).plan.counts).toMatchObject({ added: 0, updated: 2, removed: 1 });
  });

  test('keeps one Uncategorised when the file gives it another id', async () => {
    const text = backupText.replaceAll(`"${UNCATEGORISED.id}"`, '"other"');

    await importText(target, 'backup.json', text, { mode: 'replace' });

    expect(listCategories(target)).toEqual(listCategories(source));
    expect(target.services.library.getCategoryPointCount(UNCATEGORISED.id)).toBe(1);
  });
});
