import type { LibraryStore } from '../../store/library/libraryStore';
import type { DatabaseFile } from './databaseFile';
import {
  decodePointPage,
  readCategories,
  readPointPage,
  type ScanDirection,
} from './libraryTables';
import { isCorruptionError } from './storageErrors';

/**
 * Adds the stored records to `library`, one page at a time and without a timer. From a corrupt file
 * it adds what it can read. It rejects on any other failure.
 */
export async function loadLibrary(
  file: Pick<DatabaseFile, 'read'>,
  library: LibraryStore,
): Promise<'intact' | 'corrupt'> {
  const unreadRange = { lowerBound: -1, upperBound: Number.MAX_SAFE_INTEGER };

  // All points of a category share its id string, and one whose category is lost is uncategorised.
  const resolveCategoryId = (id: string): string => library.getCategory(id).id;

  async function loadCategories(): Promise<void> {
    library.load([], await file.read(readCategories));
  }

  async function loadPoints(direction: ScanDirection): Promise<void> {
    for (;;) {
      const page = await file.read((database) => readPointPage(database, unreadRange, direction));
      if (!page) return;
      library.load(decodePointPage(page, resolveCategoryId));
      if (direction === 'ascending') unreadRange.lowerBound = page.lastSequence;
      else unreadRange.upperBound = page.firstSequence;
    }
  }

  const areCategoriesCorrupt = await detectCorruption(loadCategories());
  const arePointsCorrupt = await detectCorruption(loadPoints('ascending'));
  // The rows beyond the corruption are reached from the other end.
  if (arePointsCorrupt) await detectCorruption(loadPoints('descending'));
  return areCategoriesCorrupt || arePointsCorrupt ? 'corrupt' : 'intact';
}

async function detectCorruption(operation: Promise<void>): Promise<boolean> {
  try {
    await operation;
    return false;
  } catch (error) {
    if (isCorruptionError(error)) return true;
    throw error;
  }
}
