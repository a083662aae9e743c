import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { createTestStandIns, flushPromises } from '../../../test/helpers/startServices';
import { createCoreServices, type CoreServices } from '../coreServices';
import { createPointSearch, type PointSearch } from './pointSearch';

let core: CoreServices;
let search: PointSearch;

beforeEach(() => {
  core = createCoreServices(createTestStandIns());
  search = createPointSearch(core);
  addPoints(core, [
    { name: 'North', lat: 53 },
    { name: 'South', lat: 44 },
  ]);
});

async function getResultNames(): Promise<string[] | undefined> {
  await flushPromises();
  return search.getState().result?.points.map(({ name }) => name);
}

function typeQuery(text: string): void {
  for (let length = 1; length <= text.length; length++) search.setQuery(text.slice(0, length));
}

test('the remembered query runs only once its result is retained', async () => {
  core.settings.setState({ lastQuery: 'north' });
  expect(await getResultNames()).toBeUndefined();
  search.retainResult();
  expect(await getResultNames()).toEqual(['North']);
});

test('a released result reads no points, and catches up when it is retained again', async () => {
  search.setQuery('north');
  search.retainResult()();
  const getPoints = jest.spyOn(core.library, 'getPoints');
  addPoints(core, [{ name: 'North 2' }]);
  expect(getPoints).not.toHaveBeenCalled();
  search.retainResult();
  expect(await getResultNames()).toEqual(['North', 'North 2']);
});

describe('while the result is retained', () => {
  beforeEach(() => {
    search.retainResult();
  });

  test('a valid query is remembered', () => {
    search.setQuery('lat > 45');
    expect(core.settings.getState().lastQuery).toBe('lat > 45');
  });

  test('an empty query has no result', async () => {
    search.setQuery('north');
    search.setQuery('');
    expect(await getResultNames()).toBeUndefined();
  });

  test('the last of several quick queries gives the result', async () => {
    search.setQuery('north');
    search.setQuery('south');
    expect(await getResultNames()).toEqual(['South']);
  });

  test('the result follows the library', async () => {
    search.setQuery('lat > 45');
    addPoints(core, [{ name: 'Added', lat: 46 }]);
    expect(await getResultNames()).toEqual(['North', 'Added']);
  });

  test('an invalid query keeps the result', async () => {
    search.setQuery('lat > 45');
    search.setQuery('lat > 45 and');
    expect(search.getState().error?.position).toBe(13);
    expect(await getResultNames()).toEqual(['North']);
  });

  test('typing an unfinished expression leaves no name search behind', async () => {
    typeQuery('lat >');
    expect(await getResultNames()).toBeUndefined();
  });

  test('a stray parenthesis keeps the name search before it', async () => {
    typeQuery('north (');
    expect(await getResultNames()).toEqual(['North']);
  });

  test('a distance query fails without a fix, and runs when the first one arrives', async () => {
    search.setQuery('dist(gps) < 1000');
    expect(search.getState().error?.message).toBe('No GPS fix');
    core.drive.setState({ fix: { lat: 44, lon: 4, at: 1 } });
    expect(await getResultNames()).toEqual(['South']);
  });

  test('a later fix does not change the result of a distance query', async () => {
    core.drive.setState({ fix: { lat: 44, lon: 4, at: 1 } });
    search.setQuery('dist(gps) < 1000');
    core.drive.setState({ fix: { lat: 53, lon: 4, at: 2 } });
    expect(await getResultNames()).toEqual(['South']);
  });

  test('a search waits for the library to load', async () => {
    core.library.setStatus('loading');
    search.setQuery('north');
    expect(await getResultNames()).toBeUndefined();
    core.library.setStatus('ready');
    expect(await getResultNames()).toEqual(['North']);
  });

  test('the query follows a category rename', async () => {
    const category = addCategory(core, 'Cameras');
    addPoints(core, [{ name: 'Gantry', categoryId: category.id }]);
    search.setQuery('category = Cameras');
    core.categoryEditor.update(category, { name: 'Radars' });
    expect(await getResultNames()).toEqual(['Gantry']);
  });
});
