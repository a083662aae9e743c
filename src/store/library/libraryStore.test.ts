import * as fc from 'fast-check';
import { createTestPoint } from '../../../test/helpers/createTestPoint';
import { UNCATEGORISED } from '../../domain/model/category';
import { createPointChangeSet, NO_CHANGES, type ChangeSet } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import { createLibraryStore, type LibraryStore } from './libraryStore';

const CAMERAS = { ...UNCATEGORISED, id: 'cameras', name: 'Cameras' };

function createLibrary(points: readonly Point[] = [], pointLimit = 100): LibraryStore {
  const library = createLibraryStore(() => pointLimit);
  library.load(points, [CAMERAS]);
  return library;
}

const createAddition = (...after: Point[]): ChangeSet =>
  createPointChangeSet('add', { before: [], after });
const createDeletion = (...before: Point[]): ChangeSet =>
  createPointChangeSet('delete', { before, after: [] });
const createUpdate = (point: Point, fields: Partial<Point>): ChangeSet =>
  createPointChangeSet('edit', { before: [point], after: [{ ...point, ...fields }] });

const [first, second, third] = [
  createTestPoint({}, 0),
  createTestPoint({}, 1),
  createTestPoint({}, 5000),
];

test('undoing a delete restores the insertion order', () => {
  const library = createLibrary([first, second, third]);
  library.apply(createDeletion(first, second));

  library.undo();

  expect(library.getPoints()).toEqual([first, second, third]);
});

test('a moved point is found at its new position only', () => {
  const library = createLibrary([first]);

  library.apply(createUpdate(first, { lat: 48 }));

  expect(library.getGrid().findWithinRadius(first, 100)).toEqual([]);
  expect(library.getGrid().findWithinRadius({ lat: 48, lon: 4 }, 100)).toHaveLength(1);
});

test('a new change clears the redo stack', () => {
  const library = createLibrary();
  library.apply(createAddition(first));
  library.undo();

  library.apply(createAddition(second));

  expect(library.redo()).toBeUndefined();
});

test('listeners receive an undo as the inverse change set', () => {
  const library = createLibrary();
  library.apply(createAddition(first));
  const listener = jest.fn();
  library.subscribeToChanges(listener);

  library.undo();

  expect(listener.mock.calls).toEqual([[{ ...createDeletion(first), label: 'add' }]]);
});

test('a reserved sequence follows the highest loaded one', () => {
  expect(createLibrary([third, first]).reserveSequences(10)).toBe(5001);
});

describe('the point limit', () => {
  test('refuses an addition past it', () => {
    expect(createLibrary([first], 1).apply(createAddition(second))).toBe('overLimit');
  });

  test('lets a library that is over it be edited', () => {
    expect(createLibrary([first, second], 1).apply(createUpdate(first, { name: 'New' }))).toBe(
      'applied',
    );
  });
});

test('a change is refused while the library is loading', () => {
  const library = createLibrary();
  library.reset('loading');

  expect(library.apply(createAddition(first))).toBe('loading');
});

describe('a conflict', () => {
  const inCameras = createTestPoint({ categoryId: CAMERAS.id }, 2);
  const deleteCategory = (category = CAMERAS): ChangeSet => ({
    label: 'delete',
    points: NO_CHANGES,
    categories: { before: [category], after: [] },
  });

  test.each([
    ['an outdated record', createDeletion({ ...first })],
    ['a taken id', createAddition(createTestPoint({ id: first.id }, 9))],
    ['a taken sequence', createAddition(createTestPoint({ id: 'other' }, first.sequence))],
    ['an unknown category', createAddition(createTestPoint({ categoryId: 'unknown' }, 9))],
    ['deleting a category that has points', deleteCategory()],
    ['deleting Uncategorised', deleteCategory(UNCATEGORISED)],
  ])('is reported, and changes nothing, for %s', (_, changeSet) => {
    const library = createLibrary([first, inCameras]);
    const stateBefore = library.getState();

    expect(library.apply(changeSet)).toBe('conflict');
    expect(library.getState()).toBe(stateBefore);
  });
});

test('the indexes agree with a plain list after changes of any size, and after their undo', async () => {
  const change = fc.record({
    deletedPercentage: fc.constantFrom(0, 3, 50, 100),
    updatedPercentage: fc.constantFrom(0, 3, 50, 100),
    addedCount: fc.nat(60),
  });

  function expectContent(library: LibraryStore, expected: readonly Point[]): void {
    const gridPoints = library.getGrid().findInBounds({ s: -90, w: -180, n: 90, e: 180 });
    expect(library.getPoints()).toEqual(expected);
    expect(gridPoints.sort((a, b) => a.sequence - b.sequence)).toEqual(expected);
    expect(expected.map(({ id }) => library.getPoint(id))).toEqual(expected);
    expect(library.getState().pointCount).toBe(expected.length);
    expect(library.getCategoryPointCount(CAMERAS.id)).toBe(
      expected.filter(({ categoryId }) => categoryId === CAMERAS.id).length,
    );
  }

  await fc.assert(
    fc.property(fc.array(change, { maxLength: 6 }), (changes) => {
      const library = createLibrary([], 1000);
      const history: (readonly Point[])[] = [];
      let points: readonly Point[] = [];
      for (const { deletedPercentage, updatedPercentage, addedCount } of changes) {
        const deleted = points.filter((_, index) => (index * 37) % 100 < deletedPercentage);
        const kept = points.filter((point) => !deleted.includes(point));
        const outdated = kept.filter((_, index) => (index * 41) % 100 < updatedPercentage);
        const after = [
          ...outdated.map((point) => ({ ...point, lat: point.lat - 1, categoryId: CAMERAS.id })),
          ...Array.from({ length: addedCount }, () =>
            createTestPoint({}, library.reserveSequences(100)),
          ),
        ];
        library.apply(createPointChangeSet('edit', { before: [...outdated, ...deleted], after }));
        history.unshift(points);
        points = [...kept.filter((point) => !outdated.includes(point)), ...after];
        points = [...points].sort((a, b) => a.sequence - b.sequence);
        expectContent(library, points);
      }
      for (const earlierPoints of history) {
        library.undo();
        expectContent(library, earlierPoints);
      }
    }),
  );
});
