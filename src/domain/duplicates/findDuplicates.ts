import { forEachBatch, type Job } from '../jobs/job';
import type { Point } from '../model/point';
import { createKeptPointIndex } from './keptPointIndex';

export const TOLERANCE_RANGE_M = { min: 0, max: 100 } as const;
export const DEFAULT_TOLERANCE_M = 10;

/** Absorbs rounding, such as the 1e-9 m that haversine gives between longitudes 180 and -180. */
export const DISTANCE_EPSILON_M = 1e-6;
const BATCH_SIZE = 500;

export interface DuplicateGroup {
  readonly kept: Point;
  /** At least one, in insertion order. */
  readonly duplicates: readonly Point[];
}

/**
 * Walks `points`, which must be in insertion order. A point within `toleranceM` (inclusive) of a
 * kept point is a duplicate of the nearest such point; any other point is kept, so groups do not
 * chain. The groups are ordered by their first duplicate.
 */
export function* findDuplicates(
  points: readonly Point[],
  toleranceM: number,
): Job<DuplicateGroup[]> {
  const keptPoints = createKeptPointIndex(points.length, toleranceM + DISTANCE_EPSILON_M);
  const groupsByKeptPoint = new Map<Point, { kept: Point; duplicates: Point[] }>();

  function classifyPoints(batch: readonly Point[]): void {
    for (const point of batch) {
      const kept = keptPoints.findNearestOrAdd(point);
      if (!kept) continue;
      const group = groupsByKeptPoint.get(kept);
      if (group) group.duplicates.push(point);
      else groupsByKeptPoint.set(kept, { kept, duplicates: [point] });
    }
  }

  yield* forEachBatch(points, classifyPoints, BATCH_SIZE);
  return Array.from(groupsByKeptPoint.values());
}

export function countDuplicates(groups: readonly DuplicateGroup[]): number {
  return groups.reduce((count, group) => count + group.duplicates.length, 0);
}
