import type { ParsedPoint } from '../formats/types';
import type { Coordinates } from '../geo/coordinates';
import type { Category } from '../model/category';
import type { RecordChanges } from '../model/changeSet';
import type { Point } from '../model/point';

export type ImportMode = 'append' | 'replace';

/** The library at the time of planning. */
export interface LibrarySnapshot {
  readonly points: readonly Point[];
  readonly categories: readonly Category[];
  readonly pointLimit: number;
}

export interface PlanContext {
  readonly library: LibrarySnapshot;
  /** The user's position. Past the tier limit, the points nearest to it are kept. */
  readonly origin?: Coordinates;
}

export interface ImportCounts {
  readonly added: number;
  /** Existing points that take the file's details. */
  readonly updated: number;
  /** Points of the file that the library already has. */
  readonly unchanged: number;
  readonly removed: number;
  /** Points of the file that the tier limit leaves out. */
  readonly overLimit: number;
}

export interface PointUpdate {
  readonly before: Point;
  readonly content: ParsedPoint;
}

/** What an import will do. It holds references only; `buildChangeSet` creates the records. */
export interface ImportPlan {
  readonly mode: ImportMode;
  readonly counts: ImportCounts;
  /** The category of `newPoints`. Absent for a native file, whose points name their own. */
  readonly targetCategory?: Category;
  /** Points that still need an identity. */
  readonly newPoints: readonly ParsedPoint[];
  /** Points of a native file, which keep their identity. */
  readonly restoredPoints: readonly Point[];
  readonly updates: readonly PointUpdate[];
  readonly deletedPoints: readonly Point[];
  readonly categories: RecordChanges<Category>;
}

export const NO_COUNTS: ImportCounts = {
  added: 0,
  updated: 0,
  unchanged: 0,
  removed: 0,
  overLimit: 0,
};

/** 0 for a library over its limit, as after a merge on upgrade. */
export function countFreeSlots({ points, pointLimit }: LibrarySnapshot): number {
  return Math.max(0, pointLimit - points.length);
}

/** The number that the Import button states. */
export function countImportedPoints({ mode, counts }: ImportPlan): number {
  return mode === 'append' ? counts.added : counts.added + counts.updated + counts.unchanged;
}

/** False for a plan without points, so that Replace never just empties a category. */
export function canRunPlan(plan: ImportPlan): boolean {
  const restoresOnlyCategories =
    !plan.targetCategory && plan.mode === 'append' && plan.categories.after.length > 0;
  return countImportedPoints(plan) > 0 || restoresOnlyCategories;
}
