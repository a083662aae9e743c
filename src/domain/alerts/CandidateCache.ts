import { computeCircleBounds, isInBounds } from '../geo/bounds';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { SpatialIndex } from '../geo/SpatialGrid';
import type { Point } from '../model/point';

/** How far the vehicle can move, or the reach grow, before the grid is searched again. */
const PADDING_M = 400;

export interface IndexedLibrary {
  getGrid(): SpatialIndex<Point>;
  getState(): { readonly revision: number };
}

/** A city's grid cell holds thousands of points, so consecutive fixes share one padded search. */
export class CandidateCache {
  private center: Coordinates = { lat: 0, lon: 0 };
  private radiusM = 0;
  private revision: number | undefined;
  private points: Point[] = [];

  constructor(private readonly library: IndexedLibrary) {}

  /** Every point within `reachM` of `position`, and some just beyond it. */
  findCandidates(position: Coordinates, reachM: number): Point[] {
    const { revision } = this.library.getState();
    const isCovered = computeDistanceM(this.center, position) + reachM <= this.radiusM;
    if (!isCovered || revision !== this.revision) {
      this.center = position;
      this.radiusM = reachM + PADDING_M;
      this.revision = revision;
      this.points = this.library
        .getGrid()
        .findInBounds(computeCircleBounds(position, this.radiusM));
    }
    const bounds = computeCircleBounds(position, reachM);
    return this.points.filter((point) => isInBounds(point, bounds));
  }
}
