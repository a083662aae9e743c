import { UNCATEGORISED, type Category } from '../../domain/model/category';
import { findCategoryByName } from '../../domain/model/categoryRules';
import type { Point } from '../../domain/model/point';
import { remapCategoryIds } from '../../domain/model/pointEdits';
import type { IdGenerator } from '../../platform/IdGenerator';
import type { LibraryStore } from '../../store/library/libraryStore';
import type { LibraryContent } from './libraryChanges';
import { encodePoint } from './pointRecord';

/**
 * Returns the records to add to `library`, which holds the stored records, so that it also holds
 * everything in `unsaved`. Categories match by name, and a stored one keeps its settings.
 */
export function planMerge(
  unsaved: LibraryContent,
  library: LibraryStore,
  ids: IdGenerator,
): LibraryContent {
  const storedCategories = library.getState().categories;
  const categories: Category[] = [];
  const mergedIdByCategoryId = new Map<string, string>();

  for (const category of unsaved.categories) {
    const storedCategory = findCategoryByName(storedCategories, category.name);
    if (storedCategory) {
      mergedIdByCategoryId.set(category.id, storedCategory.id);
      // The constant stands for an Uncategorised that has never been edited.
      if (storedCategory === UNCATEGORISED && category !== UNCATEGORISED) {
        categories.push({ ...category, id: UNCATEGORISED.id });
      }
    } else {
      const isIdTaken = storedCategories.some(({ id }) => id === category.id);
      const id = isIdTaken ? ids.createId() : category.id;
      mergedIdByCategoryId.set(category.id, id);
      categories.push({ ...category, id });
    }
  }

  const points: Point[] = [];
  for (const unsavedPoint of unsaved.points) {
    const point = remapCategoryIds(unsavedPoint, mergedIdByCategoryId);
    // An id is in both after the user imported a backup of the stored library.
    const storedPoint = library.getPoint(point.id);
    if (storedPoint && haveSameContent(storedPoint, point)) continue;
    const id = storedPoint ? ids.createId() : point.id;
    points.push({ ...point, id, sequence: library.reserveSequences(1) });
  }
  return { points, categories };
}

function haveSameContent(first: Point, second: Point): boolean {
  const secondRecord = encodePoint({ ...second, sequence: first.sequence });
  return JSON.stringify(encodePoint(first)) === JSON.stringify(secondRecord);
}
