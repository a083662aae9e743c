import type { ParsedPoint } from '../formats/types';
import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import type { Category } from '../model/category';
import { NO_CHANGES } from '../model/changeSet';
import type { Point } from '../model/point';
import { getListCategoryId, getListPoint } from '../model/pointEdits';
import { countFreeSlots, type ImportPlan, type PlanContext, type PointUpdate } from './importPlan';
import { omitKnownPoints } from './omitKnownPoints';
import { getPositionKey } from './positionKey';
import { truncatePoints } from './truncatePoints';

/** Bounds the search among coincident points, so that it stays linear when all coincide. */
const MAX_COMPARED_CANDIDATE_COUNT = 16;

/**
 * Replaces the points that were imported into `category`, wherever the user has moved them since.
 * Points that the user made, or moved into it from another list, stay.
 */
export function* planReplace(
  filePoints: readonly ParsedPoint[],
  category: Category,
  { library, origin }: PlanContext,
): Job<ImportPlan> {
  const userPoints: Point[] = [];
  const importedPoints: Point[] = [];
  const partitionJob = forEachBatch(library.points, (batch) => {
    for (const point of batch) {
      const isFromList =
        point.source !== 'manual' && getListCategoryId(point, library.categories) === category.id;
      if (isFromList) importedPoints.push(point);
      else if (point.categoryId === category.id) userPoints.push(point);
    }
  });
  yield* scaleProgress(partitionJob, 0, 0.1);

  const listPoints = yield* scaleProgress(omitKnownPoints(filePoints, userPoints), 0.1, 0.2);
  const capacity = countFreeSlots(library) + importedPoints.length;
  const keptPoints = yield* scaleProgress(truncatePoints(listPoints, capacity, origin), 0.2, 0.4);
  const difference = yield* scaleProgress(comparePoints(importedPoints, keptPoints), 0.4, 1);

  const { newPoints, updates, deletedPoints } = difference;
  const overLimit = listPoints.length - keptPoints.length;
  return {
    ...difference,
    mode: 'replace',
    targetCategory: category,
    restoredPoints: [],
    categories: NO_CHANGES,
    counts: {
      added: newPoints.length,
      updated: updates.length,
      unchanged: filePoints.length - overLimit - newPoints.length - updates.length,
      removed: deletedPoints.length,
      overLimit,
    },
  };
}

/** Pairs each of the file's points with at most one existing point imported at that position. */
function* comparePoints(
  existingPoints: readonly Point[],
  filePoints: readonly ParsedPoint[],
): Job<Pick<ImportPlan, 'newPoints' | 'updates' | 'deletedPoints'>> {
  // Each stack has its earliest point on top.
  const unpairedByPosition = new Map<number, Point[]>();
  const indexJob = forEachBatch(existingPoints.slice().reverse(), (batch) => {
    for (const point of batch) {
      const key = getPositionKey(getListPoint(point));
      const stack = unpairedByPosition.get(key);
      if (stack) stack.push(point);
      else unpairedByPosition.set(key, [point]);
    }
  });
  yield* scaleProgress(indexJob, 0, 0.4);

  // Exact matches pair first, so that a new camera cannot take the identity of its neighbour.
  const otherPoints: ParsedPoint[] = [];
  const exactJob = forEachBatch(filePoints, (batch) => {
    for (const content of batch) {
      const stack = unpairedByPosition.get(getPositionKey(content));
      if (!stack || !removeExactMatch(stack, content)) otherPoints.push(content);
    }
  });
  yield* scaleProgress(exactJob, 0.4, 0.8);

  const newPoints: ParsedPoint[] = [];
  const updates: PointUpdate[] = [];
  const updateJob = forEachBatch(otherPoints, (batch) => {
    for (const content of batch) {
      const before = unpairedByPosition.get(getPositionKey(content))?.pop();
      if (before) updates.push({ before, content });
      else newPoints.push(content);
    }
  });
  yield* scaleProgress(updateJob, 0.8, 1);

  const deletedPoints: Point[] = [];
  unpairedByPosition.forEach((stack) => {
    for (const point of stack) deletedPoints.push(point);
  });
  return { newPoints, updates, deletedPoints };
}

function removeExactMatch(stack: Point[], content: ParsedPoint): boolean {
  const lastIndex = Math.max(0, stack.length - MAX_COMPARED_CANDIDATE_COUNT);
  for (let index = stack.length - 1; index >= lastIndex; index--) {
    const point = stack[index];
    if (point && hasSameDetails(getListPoint(point), content)) {
      stack.splice(index, 1);
      return true;
    }
  }
  return false;
}

/** An existing note is kept by Replace, so a note differs only when it would be filled in. */
function hasSameDetails(point: Point, content: ParsedPoint): boolean {
  return (
    point.name === content.name &&
    (point.note !== undefined || content.note === undefined) &&
    point.extra === content.extra &&
    point.speedLimitKmh === content.speedLimitKmh &&
    point.directionDeg === content.directionDeg &&
    (point.isBidirectional ?? false) === (content.isBidirectional ?? false)
  );
}
