import type { Coordinates } from '../geo/coordinates';
import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import { getListCategoryId, getListPoint } from '../model/pointEdits';
import { countFreeSlots, type LibrarySnapshot } from './importPlan';
import { getPositionKey } from './positionKey';

const MIN_FILE_SHARE = 0.5;
/** Stricter than a majority: Replace would delete a second list that shares the category. */
const MIN_CATEGORY_SHARE = 2 / 3;

export interface EarlierImport {
  readonly categoryId: string;
  /** True when the file can replace the category's points; false when it can only add to them. */
  readonly isUpdate: boolean;
}

interface CategoryOverlap {
  readonly categoryId: string;
  readonly sharedPositionKeys: Set<number>;
  importedCount: number;
  sharedImportedCount: number;
}

/** Finds the category that the file's list was imported into, by the positions it had then. */
export function* findEarlierImport(
  filePoints: readonly Coordinates[],
  library: LibrarySnapshot,
): Job<EarlierImport | undefined> {
  if (library.points.length === 0) return undefined;
  const fileKeys = new Set<number>();
  const indexJob = forEachBatch(filePoints, (batch) => {
    for (const point of batch) fileKeys.add(getPositionKey(point));
  });
  yield* scaleProgress(indexJob, 0, 0.4);
  const overlaps = yield* scaleProgress(measureOverlaps(library, fileKeys), 0.4, 1);

  const update = overlaps.find(
    (overlap) =>
      overlap.sharedPositionKeys.size > fileKeys.size * MIN_FILE_SHARE && isCoveredByFile(overlap),
  );
  if (update) return { categoryId: update.categoryId, isUpdate: true };

  // A category that the tier limit truncated holds at most as many points as the limit allows.
  const countImportable = ({ importedCount }: CategoryOverlap): number =>
    Math.min(fileKeys.size, countFreeSlots(library) + importedCount);
  const part = overlaps.find(
    (overlap) =>
      overlap.sharedPositionKeys.size > countImportable(overlap) * MIN_FILE_SHARE ||
      isCoveredByFile(overlap),
  );
  if (!part) return undefined;
  // Replace with a truncated file could exchange the user's area for another.
  const isUpdate = isCoveredByFile(part) && countImportable(part) === fileKeys.size;
  return { categoryId: part.categoryId, isUpdate };
}

function isCoveredByFile({ importedCount, sharedImportedCount }: CategoryOverlap): boolean {
  return importedCount > 0 && sharedImportedCount >= importedCount * MIN_CATEGORY_SHARE;
}

/** Returns the categories that have points, those that share most positions first. */
function* measureOverlaps(
  library: LibrarySnapshot,
  fileKeys: ReadonlySet<number>,
): Job<CategoryOverlap[]> {
  const overlapById = new Map<string, CategoryOverlap>();
  yield* forEachBatch(library.points, (batch) => {
    for (const point of batch) {
      const categoryId = getListCategoryId(point, library.categories);
      let overlap = overlapById.get(categoryId);
      if (!overlap) {
        const sharedPositionKeys = new Set<number>();
        overlap = { categoryId, sharedPositionKeys, importedCount: 0, sharedImportedCount: 0 };
        overlapById.set(categoryId, overlap);
      }
      const key = getPositionKey(getListPoint(point));
      const isShared = fileKeys.has(key);
      if (isShared) overlap.sharedPositionKeys.add(key);
      if (point.source === 'manual') continue;
      overlap.importedCount++;
      if (isShared) overlap.sharedImportedCount++;
    }
  });
  return Array.from(overlapById.values()).sort(
    (first, second) => second.sharedPositionKeys.size - first.sharedPositionKeys.size,
  );
}
