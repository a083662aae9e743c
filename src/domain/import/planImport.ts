import type { NativeLibrary } from '../formats/types';
import { isInBounds, type Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import { filterInBatches, mapInBatches, scaleProgress, type Job } from '../jobs/job';
import type { Category } from '../model/category';
import { findCategoryByName } from '../model/categoryRules';
import { adjustPoint, type PointAdjustments } from './adjustPoint';
import { findEarlierImport, type EarlierImport } from './findEarlierImport';
import type { ImportMode, ImportPlan, LibrarySnapshot } from './importPlan';
import { planAppend } from './planAppend';
import { planNativeImport } from './planNativeImport';
import { planReplace } from './planReplace';
import type { FileScan } from './scanFile';
import { suggestCategoryName } from './suggestCategoryName';

export interface PlanRequest {
  readonly fileName: string;
  /** Already restricted to `region`. */
  readonly scan: FileScan;
  readonly library: LibrarySnapshot;
  readonly adjustments: PointAdjustments;
  readonly region?: Bounds;
  readonly origin?: Coordinates;
  /** The user's choice: an existing category, or one to create. */
  readonly categoryName?: string;
  /** The user's choice. */
  readonly mode?: ImportMode;
}

export interface RecordFactory {
  createId(): string;
  buildCategory(name: string): Category;
}

export interface PlanResult {
  readonly plan: ImportPlan;
  /** Present when the target category already holds the list, or a part of it. */
  readonly earlierImport?: EarlierImport;
}

/** Works out what importing a file would change, with defaults for what the user left open. */
export function planImport(request: PlanRequest, factory: RecordFactory): Job<PlanResult> {
  const nativeLibrary = request.scan.result.library;
  return nativeLibrary
    ? planNativeFile(nativeLibrary, request, factory)
    : planList(request, factory);
}

function* planList(request: PlanRequest, factory: RecordFactory): Job<PlanResult> {
  const { fileName, scan, library, adjustments, origin, categoryName } = request;
  const adjustJob = mapInBatches(scan.points, (point) => adjustPoint(point, adjustments));
  const points = yield* scaleProgress(adjustJob, 0, 0.1);
  const match = yield* scaleProgress(findEarlierImport(points, library), 0.1, 0.4);

  const existingCategory =
    categoryName === undefined
      ? library.categories.find(({ id }) => id === match?.categoryId)
      : findCategoryByName(library.categories, categoryName);
  const category =
    existingCategory ??
    factory.buildCategory(categoryName ?? suggestCategoryName(fileName, library.categories));
  const earlierImport = match?.categoryId === category.id ? match : undefined;
  const mode = request.mode ?? (earlierImport?.isUpdate ? 'replace' : 'append');

  const planPoints = mode === 'append' ? planAppend : planReplace;
  const plan = yield* scaleProgress(planPoints(points, category, { library, origin }), 0.4, 1);
  const overLimit = plan.counts.overLimit + scan.pointCount - scan.points.length;
  return {
    earlierImport,
    plan: {
      ...plan,
      counts: { ...plan.counts, overLimit },
      categories: { before: [], after: existingCategory ? [] : [category] },
    },
  };
}

function* planNativeFile(
  file: NativeLibrary,
  { library, region, origin, mode = 'append' }: PlanRequest,
  { createId }: RecordFactory,
): Job<PlanResult> {
  const regionJob = filterInBatches(file.points, (point) => !region || isInBounds(point, region));
  const points = yield* scaleProgress(regionJob, 0, 0.1);
  const planJob = planNativeImport({ ...file, points }, mode, { library, origin }, createId);
  return { plan: yield* scaleProgress(planJob, 0.1, 1) };
}
