import type { ParsedPoint } from '../formats/types';
import { filterInBatches, forEachBatch, scaleProgress, type Job } from '../jobs/job';
import type { Point } from '../model/point';
import { getListPoint } from '../model/pointEdits';
import { getPositionKey } from './positionKey';

/** Drops the file's points with the position and name, edited or imported, of a known point. */
export function* omitKnownPoints(
  filePoints: readonly ParsedPoint[],
  knownPoints: readonly Point[],
): Job<readonly ParsedPoint[]> {
  if (knownPoints.length === 0) return filePoints;
  const positionKeysByName = new Map<string, Set<number>>();
  function indexPoint(point: Point): void {
    const positionKeys = positionKeysByName.get(point.name) ?? new Set();
    positionKeysByName.set(point.name, positionKeys.add(getPositionKey(point)));
  }
  const indexJob = forEachBatch(knownPoints, (batch) => {
    for (const point of batch) {
      indexPoint(point);
      if (point.listValues) indexPoint(getListPoint(point));
    }
  });
  yield* scaleProgress(indexJob, 0, 0.5);
  const filterJob = filterInBatches(
    filePoints,
    (point) => !positionKeysByName.get(point.name)?.has(getPositionKey(point)),
  );
  return yield* scaleProgress(filterJob, 0.5, 1);
}
