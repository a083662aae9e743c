import { addPoints } from '../../../dev/sampleData/addPoints';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { createTestStandIns, flushPromises } from '../../../test/helpers/startServices';
import { createCoreServices, type CoreServices } from '../coreServices';
import { createPointList, type PointList } from './pointList';
import { createPointSearch, type PointSearch } from './pointSearch';

let core: CoreServices;
let search: PointSearch;
let list: PointList;

beforeEach(() => {
  core = createCoreServices(createTestStandIns());
  search = createPointSearch(core);
  list = createPointList(core, search);
  addPoints(core, [
    { name: 'Middle', lat: 52 },
    { name: 'South', lat: 51 },
    { name: 'Far north', lat: 54 },
  ]);
});

function setFix(lat: number): void {
  core.drive.setState({ fix: { lat, lon: 4, at: 0 } });
}

async function getNames(): Promise<string[] | undefined> {
  await flushPromises();
  return list.getState().content?.points.map(({ name }) => name);
}

test('without a fix the distance order is the insertion order', async () => {
  list.activate();
  expect(await getNames()).toEqual(['Middle', 'South', 'Far north']);
});

test('with a fix the nearest point comes first', async () => {
  setFix(51);
  list.activate();
  expect(await getNames()).toEqual(['South', 'Middle', 'Far north']);
});

test('the name order applies to the result of a search', async () => {
  list.activate();
  core.settings.setState({ listSortOrder: 'name' });
  search.setQuery('lat > 51');
  expect(await getNames()).toEqual(['Far north', 'Middle']);
});

test('a fix leaves the state untouched', async () => {
  setFix(51);
  list.activate();
  await flushPromises();
  const state = list.getState();
  setFix(54);
  await flushPromises();
  expect(list.getState()).toBe(state);
});

test('activating again sorts from the current fix', async () => {
  setFix(51);
  list.activate()();
  setFix(54);
  list.activate();
  expect(await getNames()).toEqual(['Far north', 'Middle', 'South']);
});

test('an inactive list reads no points', () => {
  list.activate()();
  const getPoints = jest.spyOn(core.library, 'getPoints');
  addPoints(core, [{ name: 'Added' }]);
  expect(getPoints).not.toHaveBeenCalled();
});

test('a remembered query never shows the unfiltered library first', async () => {
  core.settings.setState({ lastQuery: 'south' });
  const rowCounts: (number | undefined)[] = [];
  list.subscribe(({ content }) => rowCounts.push(content?.points.length));
  list.activate();
  await flushPromises();
  expect(rowCounts).toEqual([1]);
});

test('a sort that was interrupted between slices restarts on activation', async () => {
  addPoints(core, generateCameras(400));
  core.settings.setState({ listSortOrder: 'name' });
  let time = 0;
  jest.spyOn(core.adapters.clock, 'now').mockImplementation(() => (time += 100));
  const deactivate = list.activate();
  expect(list.getState().progress).toBeDefined();
  deactivate();
  list.activate();
  expect(await getNames()).toHaveLength(403);
});
