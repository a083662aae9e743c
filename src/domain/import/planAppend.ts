import type { ParsedPoint } from '../formats/types';
import { filterInBatches, scaleProgress, type Job } from '../jobs/job';
import type { Category } from '../model/category';
import { NO_CHANGES } from '../model/changeSet';
import { getListCategoryId } from '../model/pointEdits';
import { countFreeSlots, NO_COUNTS, type ImportPlan, type PlanContext } from './importPlan';
import { omitKnownPoints } from './omitKnownPoints';
import { truncatePoints } from './truncatePoints';

/** Adds the points that are not in `category` and were not moved out of it, up to the tier limit. */
export function* planAppend(
  filePoints: readonly ParsedPoint[],
  category: Category,
  { library, origin }: PlanContext,
): Job<ImportPlan> {
  const categoryJob = filterInBatches(
    library.points,
    (point) =>
      point.categoryId === category.id ||
      getListCategoryId(point, library.categories) === category.id,
  );
  const categoryPoints = yield* scaleProgress(categoryJob, 0, 0.1);
  const missingPoints = yield* scaleProgress(omitKnownPoints(filePoints, categoryPoints), 0.1, 0.7);
  const truncateJob = truncatePoints(missingPoints, countFreeSlots(library), origin);
  const newPoints = yield* scaleProgress(truncateJob, 0.7, 1);
  return {
    mode: 'append',
    targetCategory: category,
    newPoints,
    restoredPoints: [],
    updates: [],
    deletedPoints: [],
    categories: NO_CHANGES,
    counts: {
      ...NO_COUNTS,
      added: newPoints.length,
      unchanged: filePoints.length - missingPoints.length,
      overLimit: missingPoints.length - newPoints.length,
    },
  };
}
