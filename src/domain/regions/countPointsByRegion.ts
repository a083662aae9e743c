import type { Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import type { Region } from './region';

/** Longitudes -180 to 180, both included. */
const COLUMN_COUNT = 361;

/** Points by whole degrees. The library's grid is too fine for boxes of a country's size. */
type DegreeCells = ReadonlyMap<number, readonly Coordinates[]>;

/** Counts the points inside each region's box. */
export function* countPointsByRegion(
  points: readonly Coordinates[],
  regions: readonly Region[],
): Job<ReadonlyMap<Region, number>> {
  const cells = new Map<number, Coordinates[]>();
  const counts = new Map<Region, number>();

  function addPoints(batch: readonly Coordinates[]): void {
    for (const point of batch) {
      const key = getCellKey(Math.floor(point.lat), Math.floor(point.lon));
      const cell = cells.get(key);
      if (cell) cell.push(point);
      else cells.set(key, [point]);
    }
  }

  function countRegions(batch: readonly Region[]): void {
    for (const region of batch) counts.set(region, countInBounds(cells, region));
  }

  yield* scaleProgress(forEachBatch(points, addPoints), 0, 0.2);
  // One region per step, because the edge cells of a single region can hold every point.
  yield* scaleProgress(forEachBatch(regions, countRegions, 1), 0.2, 1);
  return counts;
}

function countInBounds(cells: DegreeCells, bounds: Bounds): number {
  const { s, w, n, e } = bounds;
  if (w > e) {
    return countInBounds(cells, { s, w, n, e: 180 }) + countInBounds(cells, { s, w: -180, n, e });
  }

  let count = 0;
  for (let lat = Math.floor(s); lat <= n; lat++) {
    for (let lon = Math.floor(w); lon <= e; lon++) {
      const cell = cells.get(getCellKey(lat, lon));
      if (!cell) continue;
      const isCellInside = lat >= s && lat + 1 <= n && lon >= w && lon + 1 <= e;
      count += isCellInside ? cell.length : countCellPoints(cell, bounds);
    }
  }
  return count;
}

/** Requires `w <= e`. The comparison is inline, because it runs for millions of points. */
function countCellPoints(cell: readonly Coordinates[], { s, w, n, e }: Bounds): number {
  let count = 0;
  for (const { lat, lon } of cell) {
    if (lat >= s && lat <= n && lon >= w && lon <= e) count++;
  }
  return count;
}

function getCellKey(wholeLat: number, wholeLon: number): number {
  return wholeLat * COLUMN_COUNT + wholeLon;
}
