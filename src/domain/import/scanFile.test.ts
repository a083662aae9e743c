import type { ParsedPoint, PointBatchHandler, ReadResult } from '../formats/types';
import { completeJob, forEachBatch, type Job } from '../jobs/job';
import { filterScan, isScanComplete, scanFile, type FileScan, type ScanOptions } from './scanFile';

/** Point `index` is at longitude `index / 10`. */
const POINTS: ParsedPoint[] = Array.from({ length: 1000 }, (_, index) => ({
  lat: 0,
  lon: index / 10,
  name: String(index),
  source: 'txt',
}));
const REGION = { s: -1, w: 90, n: 1, e: 90.25 };

function* readPoints(onPoints: PointBatchHandler): Job<ReadResult> {
  yield* forEachBatch(POINTS, onPoints, 7);
  const counts = { pointCount: POINTS.length, skippedCount: 0 };
  return { ...counts, format: 'txt', skippedRows: [], hasUnitlessLimits: false };
}

function scanPoints(options?: ScanOptions): FileScan {
  return completeJob(scanFile(readPoints, options));
}

test('keeps every point of a file within the maximum', () => {
  expect(scanPoints().points).toEqual(POINTS);
  expect(isScanComplete(scanPoints())).toBe(true);
});

test('counts the points past the maximum without keeping them', () => {
  expect(scanPoints({ maxPointCount: 10 })).toMatchObject({
    points: POINTS.slice(0, 10),
    pointCount: 1000,
  });
});

test('keeps the nearest points wherever they are in the file', () => {
  const { points } = scanPoints({ maxPointCount: 5, origin: { lat: 0, lon: 70 } });

  expect(points).toEqual(POINTS.slice(698, 703));
});

test('previews the first 20 points even when they are not kept', () => {
  const { firstPoints } = scanPoints({ maxPointCount: 5, origin: { lat: 0, lon: 70 } });

  expect(firstPoints).toEqual(POINTS.slice(0, 20));
});

test('applies the region before the maximum', () => {
  expect(scanPoints({ maxPointCount: 5, region: REGION }).points).toEqual(POINTS.slice(900, 903));
});

test('filtering a complete scan equals scanning with the region', () => {
  expect(completeJob(filterScan(scanPoints(), REGION))).toEqual(scanPoints({ region: REGION }));
});
