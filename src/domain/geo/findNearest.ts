import { computeDistanceM, type Coordinates } from './coordinates';
import type { SpatialIndex } from './SpatialGrid';

const FIRST_RADIUS_M = 300;
const RADIUS_GROWTH_FACTOR = 2;

export interface Neighbor<TItem> {
  readonly item: TItem;
  readonly distanceM: number;
}

export interface NearestQuery<TItem> {
  readonly maxDistanceM: number;
  readonly maxCount: number;
  readonly isEligible?: (item: TItem) => boolean;
}

/** Nearest first. The radius grows until it holds enough items, so a dense area never searches far. */
export function findNearest<TItem extends Coordinates>(
  grid: SpatialIndex<TItem>,
  center: Coordinates,
  { maxDistanceM, maxCount, isEligible = () => true }: NearestQuery<TItem>,
): Neighbor<TItem>[] {
  for (let radiusM = FIRST_RADIUS_M; ; radiusM *= RADIUS_GROWTH_FACTOR) {
    const items = grid.findWithinRadius(center, Math.min(radiusM, maxDistanceM)).filter(isEligible);
    if (items.length < maxCount && radiusM < maxDistanceM) continue;
    return items
      .map((item) => ({ item, distanceM: computeDistanceM(center, item) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, maxCount);
  }
}
