import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { filterInBatches, mapInBatches, scaleProgress, type Job } from '../jobs/job';

/**
 * Keeps the `maxCount` points nearest to `origin`, or the first ones without an origin. The order
 * is preserved, and the earlier of two equally distant points wins. Takes linear time.
 */
export function* truncatePoints<TPoint extends Coordinates>(
  points: readonly TPoint[],
  maxCount: number,
  origin: Coordinates | undefined,
): Job<readonly TPoint[]> {
  if (points.length <= maxCount) return points;
  if (!origin || maxCount === 0) return points.slice(0, maxCount);

  const distanceJob = mapInBatches(points, (point) => computeDistanceM(origin, point));
  const distancesM = yield* scaleProgress(distanceJob, 0, 0.5);
  const cutoff = yield* scaleProgress(findCutoff(distancesM, maxCount), 0.5, 0.5);

  let index = 0;
  let remainingTieCount = cutoff.tieCount;
  const filterJob = filterInBatches(points, () => {
    const distanceM = distancesM[index++] ?? Infinity;
    return distanceM < cutoff.value || (distanceM === cutoff.value && remainingTieCount-- > 0);
  });
  return yield* scaleProgress(filterJob, 0.5, 1);
}

interface Cutoff {
  /** The largest kept value. */
  readonly value: number;
  /** How many values equal to `value` are kept. */
  readonly tieCount: number;
}

/** Quickselect. The pivot is random because lists sorted by position defeat any fixed choice. */
function* findCutoff(allValues: readonly number[], keptCount: number): Job<Cutoff> {
  let values = allValues;
  let neededCount = keptCount;
  for (;;) {
    const pivot = values[Math.floor(Math.random() * values.length)] ?? Infinity;
    const smallerValues = yield* filterInBatches(values, (value) => value < pivot);
    if (neededCount <= smallerValues.length) {
      values = smallerValues;
      continue;
    }
    const largerValues = yield* filterInBatches(values, (value) => value > pivot);
    const notLargerCount = values.length - largerValues.length;
    if (neededCount <= notLargerCount) {
      return { value: pivot, tieCount: neededCount - smallerValues.length };
    }
    values = largerValues;
    neededCount -= notLargerCount;
  }
}
