import { UNCATEGORISED, type Category } from '../../domain/model/category';
import { matchCategories } from '../../domain/model/categoryRules';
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
  const { newCategories, newIdById } = matchCategories(
    unsaved.categories,
    library.getState().categories,
    ids.createId,
  );

  const points: Point[] = [];
  for (const unsavedPoint of unsaved.points) {
    const point = remapCategoryIds(unsavedPoint, newIdById);
    // An id is in both after the user imported a backup of the stored library.
    const storedPoint = library.getPoint(point.id);
    if (storedPoint && haveSameContent(storedPoint, point)) continue;
    const id = storedPoint ? ids.createId() : point.id;
    points.push({ ...point, id, sequence: library.reserveSequences(1) });
  }
  return { points, categories: [...newCategories, ...listEditedUncategorised(unsaved, library)] };
}

/** The unsaved Uncategorised when only that one was edited. The constant is the unedited record. */
function listEditedUncategorised(unsaved: LibraryContent, library: LibraryStore): Category[] {
  if (library.getCategory(UNCATEGORISED.id) !== UNCATEGORISED) return [];
  return unsaved.categories.filter(
    (category) => category.id === UNCATEGORISED.id && category !== UNCATEGORISED,
  );
}

function haveSameContent(first: Point, second: Point): boolean {
  const secondRecord = encodePoint({ ...second, sequence: first.sequence });
  return JSON.stringify(encodePoint(first)) === JSON.stringify(secondRecord);
}
