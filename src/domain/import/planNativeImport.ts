import type { NativeLibrary } from '../formats/types';
import { filterInBatches, forEachBatch, mapInBatches, scaleProgress, type Job } from '../jobs/job';
import { UNCATEGORISED } from '../model/category';
import { findCategoryByName, matchCategories } from '../model/categoryRules';
import type { Point } from '../model/point';
import { remapCategoryIds } from '../model/pointEdits';
import {
  countFreeSlots,
  NO_COUNTS,
  type ImportMode,
  type ImportPlan,
  type PlanContext,
} from './importPlan';
import { truncatePoints } from './truncatePoints';

/** Append matches points by id and categories by name. Replace exchanges the whole library. */
export function* planNativeImport(
  file: NativeLibrary,
  mode: ImportMode,
  context: PlanContext,
  createId: () => string,
): Job<ImportPlan> {
  const knownIds = new Set<string>();
  const indexJob = forEachBatch(context.library.points, (batch) => {
    for (const { id } of batch) knownIds.add(id);
  });
  yield* scaleProgress(indexJob, 0, 0.3);
  const planJob =
    mode === 'append'
      ? planNativeAppend(file, context, knownIds, createId)
      : planNativeReplace(file, context, knownIds);
  return yield* scaleProgress(planJob, 0.3, 1);
}

function* planNativeAppend(
  file: NativeLibrary,
  { library, origin }: PlanContext,
  knownIds: ReadonlySet<string>,
  createId: () => string,
): Job<ImportPlan> {
  const { newCategories, newIdById } = matchCategories(
    file.categories,
    library.categories,
    createId,
  );

  const missingJob = filterInBatches(file.points, ({ id }) => !knownIds.has(id));
  const missingPoints = yield* scaleProgress(missingJob, 0, 0.3);
  const truncateJob = truncatePoints(missingPoints, countFreeSlots(library), origin);
  const keptPoints = yield* scaleProgress(truncateJob, 0.3, 0.7);
  return {
    mode: 'append',
    newPoints: [],
    restoredPoints: yield* scaleProgress(remapPoints(keptPoints, newIdById), 0.7, 1),
    updates: [],
    deletedPoints: [],
    categories: { before: [], after: newCategories },
    counts: {
      ...NO_COUNTS,
      added: keptPoints.length,
      unchanged: file.points.length - missingPoints.length,
      overLimit: missingPoints.length - keptPoints.length,
    },
  };
}

function* planNativeReplace(
  file: NativeLibrary,
  { library, origin }: PlanContext,
  knownIds: ReadonlySet<string>,
): Job<ImportPlan> {
  const capacity = countFreeSlots(library) + library.points.length;
  const keptPoints = yield* scaleProgress(truncatePoints(file.points, capacity, origin), 0, 0.5);
  const knownJob = filterInBatches(keptPoints, ({ id }) => knownIds.has(id));
  const knownCount = (yield* scaleProgress(knownJob, 0.5, 0.8)).length;

  // Uncategorised always exists: the file's replaces it, whatever id the file gives it.
  const fileUncategorised = findCategoryByName(file.categories, UNCATEGORISED.name);
  const categories = file.categories.map((category) =>
    category === fileUncategorised
      ? { ...category, id: UNCATEGORISED.id, name: UNCATEGORISED.name }
      : category,
  );
  const newIdById = new Map(fileUncategorised && [[fileUncategorised.id, UNCATEGORISED.id]]);
  const remapJob = remapPoints(keptPoints, newIdById);
  const restoredPoints = yield* scaleProgress(remapJob, 0.8, 1);
  const replacedCategories = library.categories.filter(
    ({ id }) => fileUncategorised !== undefined || id !== UNCATEGORISED.id,
  );
  return {
    mode: 'replace',
    newPoints: [],
    restoredPoints,
    updates: [],
    deletedPoints: library.points,
    categories: { before: replacedCategories, after: categories },
    counts: {
      added: restoredPoints.length - knownCount,
      updated: knownCount,
      unchanged: 0,
      removed: library.points.length - knownCount,
      overLimit: file.points.length - restoredPoints.length,
    },
  };
}

function remapPoints(
  points: readonly Point[],
  newIdById: ReadonlyMap<string, string>,
): Job<Point[]> {
  return mapInBatches(points, (point) => remapCategoryIds(point, newIdById));
}
