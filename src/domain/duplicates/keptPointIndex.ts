import { computeDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import type { Point } from '../model/point';

/** Larger cells need fewer lookups per point, and hold more kept points to compare. */
const CELL_SIZE_IN_RADII = 16;
/** Keeps the cell coordinates far inside the precision of a double. */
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
  const { sin, cos, floor, imul } = Math;
  const cellSizeM = Math.max(radiusM, MIN_RADIUS_M) * CELL_SIZE_IN_RADII;
  const earthRadiusInCells = METERS_PER_DEGREE / RADIANS_PER_DEGREE / cellSizeM;
  const radiusInCells = 1 / CELL_SIZE_IN_RADII;
  const radiusDeg = radiusM / METERS_PER_DEGREE;

  // Each bucket is a linked list of entry numbers. Entry n is `points[n - 1]`; 0 ends the list.
  const hashBitCount = Math.ceil(Math.log2(capacity + 1)) + 2;
  const firstEntries = new Int32Array(2 ** hashBitCount);
  const nextEntries = new Int32Array(capacity + 1);
  const points: Point[] = [];

  /** Multiplicative hashing. A collision only adds candidates, which the distance check rejects. */
  function getBucket(cellX: number, cellY: number, cellZ: number): number {
    return imul(cellX * 7919 + cellY * 104_729 + cellZ, 0x9e3779b1) >>> (32 - hashBitCount);
  }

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
    const x = axisDistance * cos(lonRad);
    const y = axisDistance * sin(lonRad);
    const z = earthRadiusInCells * sin(latRad);

    let nearest: Point | undefined;
    for (let cellX = floor(x - radiusInCells); cellX <= x + radiusInCells; cellX++) {
      for (let cellY = floor(y - radiusInCells); cellY <= y + radiusInCells; cellY++) {
        for (let cellZ = floor(z - radiusInCells); cellZ <= z + radiusInCells; cellZ++) {
          const firstEntry = firstEntries[getBucket(cellX, cellY, cellZ)];
          if (firstEntry) nearest = findNearestInList(point, firstEntry, nearest);
        }
      }
    }
    if (nearest) return nearest;

    const bucket = getBucket(floor(x), floor(y), floor(z));
    const newEntry = points.push(point);
    nextEntries[newEntry] = firstEntries[bucket] ?? 0;
    firstEntries[bucket] = newEntry;
    return undefined;
  }

  return { findNearestOrAdd };
}
