import { createSequentialIds } from '../../../dev/standIns/sequentialIds';
import { createTestPoint } from '../../../test/helpers/createTestPoint';
import { UNCATEGORISED, type Category } from '../../domain/model/category';
import type { Point } from '../../domain/model/point';
import { createLibraryStore } from '../../store/library/libraryStore';
import type { LibraryContent } from './libraryChanges';
import { planMerge } from './planMerge';

const STORED_CATEGORY: Category = { ...UNCATEGORISED, id: 'c1', name: 'Cameras', radiusM: 900 };
const STORED_POINT = createTestPoint({ id: 'p1', categoryId: 'c1' }, 7);

function mergeWithStored(points: Point[], categories = [STORED_CATEGORY]): LibraryContent {
  const library = createLibraryStore(() => Infinity);
  library.load([STORED_POINT], [STORED_CATEGORY]);
  return planMerge({ points, categories }, library, createSequentialIds());
}

test('numbers the unsaved points after the stored ones, in their order', () => {
  const { points } = mergeWithStored([
    { ...STORED_POINT, id: 'a', sequence: 0 },
    { ...STORED_POINT, id: 'b', sequence: 7 },
  ]);

  expect(points).toMatchObject([
    { id: 'a', sequence: 8 },
    { id: 'b', sequence: 9 },
  ]);
});

test('moves points to the stored category of the same name, ignoring case', () => {
  const additions = mergeWithStored(
    [{ ...STORED_POINT, id: 'a', categoryId: 'c2' }],
    [{ ...UNCATEGORISED, id: 'c2', name: 'CAMERAS' }],
  );

  expect(additions).toMatchObject({ points: [{ categoryId: 'c1' }], categories: [] });
});

test('gives a new id to a category that has the id of a stored one and another name', () => {
  const { points, categories } = mergeWithStored(
    [{ ...STORED_POINT, id: 'a' }],
    [{ ...STORED_CATEGORY, name: 'Renamed' }],
  );

  expect(categories).toMatchObject([{ name: 'Renamed', id: points[0]?.categoryId }]);
  expect(categories[0]?.id).not.toBe('c1');
});

test('keeps the settings of an Uncategorised that was edited only in memory', () => {
  const edited = { ...UNCATEGORISED, radiusM: 50 };

  expect(mergeWithStored([], [edited]).categories).toEqual([edited]);
});

test('does not repeat a point that is already stored', () => {
  expect(mergeWithStored([{ ...STORED_POINT, sequence: 0 }]).points).toEqual([]);
});

test('keeps both versions of a point that differs from the stored one', () => {
  const { points } = mergeWithStored([{ ...STORED_POINT, name: 'Edited' }]);

  expect(points).toMatchObject([{ name: 'Edited' }]);
  expect(points[0]?.id).not.toBe('p1');
});
