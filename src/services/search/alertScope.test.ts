import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { createTestStandIns, flushPromises } from '../../../test/helpers/startServices';
import type { Point } from '../../domain/model/point';
import { createCoreServices, type CoreServices } from '../coreServices';
import { createAlertScope, type AlertScope } from './alertScope';

const POSITION = { lat: 52, lon: 4 };
const CLEARED_NOTICE = 'so all points alert again';

let core: CoreServices;
let scope: AlertScope;
let advanceTime: (durationMs: number) => void;
let categoryId: string;
let cameras: Point[];

beforeEach(() => {
  const standIns = createTestStandIns();
  advanceTime = standIns.clock.advance;
  core = createCoreServices(standIns);
  scope = createAlertScope(core);
  scope.start();
  categoryId = addCategory(core, 'Cameras').id;
  cameras = addPoints(core, [{ name: 'North', lat: 53, categoryId }]);
  addPoints(core, [{ name: 'South', lat: 52 }]);
});

function getAlertingNames(position = POSITION): string[] {
  const points = core.library.getPoints();
  return points.filter((point) => scope.includesPoint(point, position)).map(({ name }) => name);
}

function renameCategory(name: string): void {
  core.categoryEditor.update(core.library.getCategory(categoryId), { name });
}

function restoreRestriction(alertQuery: string): void {
  core.settings.setState({ alertScope: 'query', alertQuery, alertQuerySetAt: 0 });
}

test('every point alerts without a restriction', () => {
  expect(getAlertingNames()).toEqual(['North', 'South']);
});

test('only the matching points alert under a restriction', () => {
  scope.restrictToQuery('lat > 52.5');
  expect(getAlertingNames()).toEqual(['North']);
});

test('clear lets every point alert again', () => {
  scope.restrictToQuery('lat > 52.5');
  scope.clear();
  expect(getAlertingNames()).toEqual(['North', 'South']);
});

test('a later search does not change what alerts', () => {
  scope.restrictToQuery('north');
  core.settings.setState({ lastQuery: 'south' });
  expect(getAlertingNames()).toEqual(['North']);
});

test('the restriction applies to points imported later', () => {
  scope.restrictToQuery('north');
  addPoints(core, [{ name: 'North 2' }, { name: 'South 2' }]);
  expect(getAlertingNames()).toEqual(['North', 'North 2']);
});

test('a point marked afterwards alerts, and one marked before does not', () => {
  addPoints(core, [{ name: 'Marked before', source: 'manual' }]);
  advanceTime(1000);
  scope.restrictToQuery('north');
  addPoints(core, [{ name: 'Marked afterwards', source: 'manual' }]);
  expect(getAlertingNames()).toEqual(['North', 'Marked afterwards']);
});

test('dist(gps) follows the position', () => {
  scope.restrictToQuery('dist(gps) < 1000');
  expect(getAlertingNames({ lat: 52, lon: 4 })).toEqual(['South']);
  expect(getAlertingNames({ lat: 53, lon: 4 })).toEqual(['North']);
});

test.each(['category = Cameras', 'category ~ cam'])('%s survives a rename', (query) => {
  scope.restrictToQuery(query);
  renameCategory('Radars');
  expect(getAlertingNames()).toEqual(['North']);
});

test('undoing a rename restores the name in the query', () => {
  scope.restrictToQuery('category = "Cameras"');
  renameCategory('Radars');
  core.changes.undo();
  expect(core.settings.getState().alertQuery).toBe('category = "Cameras"');
  expect(getAlertingNames()).toEqual(['North']);
});

test('deleting the last match clears the restriction with a notice that keeps Undo', () => {
  scope.restrictToQuery('north');
  core.pointEditor.delete(cameras);
  expect(core.settings.getState().alertScope).toBe('all');
  expect(core.snackbar.getState().message?.text).toContain(CLEARED_NOTICE);
  expect(core.snackbar.getState().message?.undoEntry).toBeDefined();
});

test('a restriction that only its distance term leaves empty stays', () => {
  scope.restrictToQuery('dist(gps) < 0');
  expect(core.settings.getState().alertScope).toBe('query');
});

test('a restriction with a distance term is cleared when its other terms match nothing', () => {
  scope.restrictToQuery('dist(gps) < 1000 and name ~ north');
  core.pointEditor.delete(cameras);
  expect(core.settings.getState().alertScope).toBe('all');
});

test('a restart with an empty library clears the restriction with a notice', () => {
  core = createCoreServices(createTestStandIns());
  restoreRestriction('north');
  createAlertScope(core).start();
  expect(core.settings.getState().alertScope).toBe('all');
  expect(core.snackbar.getState().message?.text).toContain(CLEARED_NOTICE);
});

test('a restriction is validated only after the library has loaded', () => {
  const points = core.library.getPoints();
  core.library.reset('loading');
  restoreRestriction('north');
  core.library.load(points);
  core.library.setStatus('ready');
  expect(getAlertingNames()).toEqual(['North']);
});

test('an invalid stored query lets every point alert', () => {
  restoreRestriction('lat >');
  expect(getAlertingNames()).toEqual(['North', 'South']);
});

test('every point alerts until the duplicates of a dup query are known', async () => {
  addPoints(core, [{ name: 'South copy', lat: 52 }]);
  scope.restrictToQuery('not dup(10)');
  expect(getAlertingNames()).toEqual(['North', 'South', 'South copy']);
  await flushPromises();
  expect(getAlertingNames()).toEqual(['North', 'South']);
});

test('deleting the last duplicate clears a dup restriction and keeps Undo', async () => {
  const copies = addPoints(core, [{ name: 'South copy', lat: 52 }]);
  scope.restrictToQuery('dup(10)');
  core.pointEditor.delete(copies);
  await flushPromises();
  expect(core.snackbar.getState().message?.text).toMatch(/^Deleted 1 point.*alert again$/);
  expect(core.snackbar.getState().message?.undoEntry).toBeDefined();
});
