import type { ParsedPoint, PointBatchHandler, ReadResult } from '../formats/types';
import { isInBounds, type Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import { filterInBatches, scaleProgress, type Job } from '../jobs/job';
import { POINT_LIMIT_BY_TIER } from '../model/tier';
import { truncatePoints } from './truncatePoints';

const PREVIEW_POINT_COUNT = 20;
/** Truncating only at this multiple of the maximum keeps the total work linear. */
const BUFFER_GROWTH_FACTOR = 1.5;

/** What an import can use of a file. */
export interface FileScan {
  readonly result: ReadResult;
  /** The first `PREVIEW_POINT_COUNT` points in the region. */
  readonly firstPoints: readonly ParsedPoint[];
  /** In file order. When the file holds more than any tier does: the nearest, or the first. */
  readonly points: readonly ParsedPoint[];
  /** The number of points in the region, including those that were truncated from `points`. */
  readonly pointCount: number;
}

export interface ScanOptions {
  readonly region?: Bounds;
  readonly origin?: Coordinates;
  /** The largest tier limit by default, so that an upgrade needs no second scan. */
  readonly maxPointCount?: number;
}

/** Runs a reader and collects its points in memory that does not grow with the file. */
export function* scanFile(
  readPoints: (onPoints: PointBatchHandler) => Job<ReadResult>,
  { region, origin, maxPointCount = POINT_LIMIT_BY_TIER.full }: ScanOptions = {},
): Job<FileScan> {
  const firstPoints: ParsedPoint[] = [];
  let points: ParsedPoint[] = [];
  let pointCount = 0;
  const readJob = readPoints((batch) => {
    for (const point of batch) {
      if (region && !isInBounds(point, region)) continue;
      if (pointCount < PREVIEW_POINT_COUNT) firstPoints.push(point);
      points.push(point);
      pointCount++;
    }
  });

  function* truncateBuffer(progress: number): Job<void> {
    const job = truncatePoints(points, maxPointCount, origin);
    points = (yield* scaleProgress(job, progress, progress)).slice();
  }

  for (;;) {
    const step = readJob.next();
    if (step.done) {
      yield* truncateBuffer(1);
      return { result: step.value, firstPoints, points, pointCount };
    }
    if (points.length > maxPointCount * BUFFER_GROWTH_FACTOR) yield* truncateBuffer(step.value);
    yield step.value;
  }
}

/** False when the scan dropped points, so that another region or origin needs a new scan. */
export function isScanComplete({ points, pointCount }: FileScan): boolean {
  return points.length === pointCount;
}

/** Restricts a complete scan to `region` without reading the file again. */
export function* filterScan(scan: FileScan, region: Bounds): Job<FileScan> {
  const points = yield* filterInBatches(scan.points, (point) => isInBounds(point, region));
  const firstPoints = points.slice(0, PREVIEW_POINT_COUNT);
  return { result: scan.result, firstPoints, points, pointCount: points.length };
}
