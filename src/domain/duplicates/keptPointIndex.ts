import { computeDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import type { Point } from '../model/point';

/** Larger cells need fewer lookups per point, and hold more kept points to compare. */
const CELL_SIZE_IN_RADII = 16;
/** Keeps the cell coordinates within 31 bits. */
const MIN_RADIUS_M = 0.001;

export interface KeptPointIndex {
  /** Returns the nearest added point within the radius. When there is none, adds `point`. */
  readonly findNearestOrAdd: (point: Point) => Point | undefined;
}

/**
 * A spatial hash of cubes in Earth-centred x, y, z coordinates, which have no special case at the
 * poles or the antimeridian. Added points are more than `radiusM` apart, so a cube holds a bounded
 * number of them and a lookup takes constant time for any input.
 */
export function createKeptPointIndex(capacity: number, radiusM: number): KeptPointIndex {
  const { sin, cos } = Math;
  const cellSizeM = Math.max(radiusM, MIN_RADIUS_M) * CELL_SIZE_IN_RADII;
  const earthRadiusInCells = METERS_PER_DEGREE / RADIANS_PER_DEGREE / cellSizeM;
  // Makes every coordinate positive, so that `| 0` rounds down; on Hermes it beats `Math.floor`.
  const originOffset = earthRadiusInCells + 1;
  const radiusInCells = 1 / CELL_SIZE_IN_RADII;
  const radiusDeg = radiusM / METERS_PER_DEGREE;

  // Each bucket is a linked list of entry numbers. Entry n is `points[n - 1]`; 0 ends the list.
  // A hash collision only adds candidates, which the distance check rejects.
  const bucketMask = 4 * 2 ** Math.ceil(Math.log2(capacity + 1)) - 1;
  const firstEntries = new Int32Array(bucketMask + 1);
  const nextEntries = new Int32Array(capacity + 1);
  const points: Point[] = [];

  /** Returns the nearest of `nearest` and the points in the list that starts at `firstEntry`. */
  function findNearestInList(point: Point, firstEntry: number, nearest?: Point): Point | undefined {
    let nearestDistanceM = nearest ? computeDistanceM(point, nearest) : radiusM;
    let result = nearest;
    for (let entry = firstEntry; entry !== 0; entry = nextEntries[entry] ?? 0) {
      const candidate = points[entry - 1];
      if (!candidate || Math.abs(candidate.lat - point.lat) > radiusDeg) continue;
      const distanceM = computeDistanceM(point, candidate);
      if (distanceM > nearestDistanceM) continue;
      if (result && distanceM === nearestDistanceM && result.sequence < candidate.sequence)
        continue;
      result = candidate;
      nearestDistanceM = distanceM;
    }
    return result;
  }

  function findNearestOrAdd(point: Point): Point | undefined {
    const latRad = point.lat * RADIANS_PER_DEGREE;
    const lonRad = point.lon * RADIANS_PER_DEGREE;
    const axisDistance = earthRadiusInCells * cos(latRad);
    const x = originOffset + axisDistance * cos(lonRad);
    const y = originOffset + axisDistance * sin(lonRad);
    const z = originOffset + earthRadiusInCells * sin(latRad);

    let nearest: Point | undefined;
    for (let cellX = (x - radiusInCells) | 0; cellX <= x + radiusInCells; cellX++) {
      for (let cellY = (y - radiusInCells) | 0; cellY <= y + radiusInCells; cellY++) {
        for (let cellZ = (z - radiusInCells) | 0; cellZ <= z + radiusInCells; cellZ++) {
          const firstEntry = firstEntries[hashCell(cellX, cellY, cellZ) & bucketMask];
          if (firstEntry) nearest = findNearestInList(point, firstEntry, nearest);
        }
      }
    }
    if (nearest) return nearest;

    const bucket = hashCell(x | 0, y | 0, z | 0) & bucketMask;
    const newEntry = points.push(point);
    nextEntries[newEntry] = firstEntries[bucket] ?? 0;
    firstEntries[bucket] = newEntry;
    return undefined;
  }

  return { findNearestOrAdd };
}

/** The prime factors spread neighbouring cells over the buckets. */
function hashCell(cellX: number, cellY: number, cellZ: number): number {
  return cellX * 7919 + cellY * 104_729 + cellZ;
}
