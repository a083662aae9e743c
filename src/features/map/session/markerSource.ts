import { SpatialGrid } from '../../../domain/geo/SpatialGrid';
import { CellIndex } from '../../../domain/map/CellIndex';
import { NO_MARKERS, selectMarkers, type Markers } from '../../../domain/map/markers';
import type { Viewport } from '../../../domain/map/viewport';
import type { Point } from '../../../domain/model/point';
import type { LibraryStore } from '../../../store/library/libraryStore';

export interface MarkerQuery {
  readonly viewport: Viewport;
  /** Restricts the markers to these points; the whole library by default. */
  readonly filteredPoints?: readonly Point[];
  /** A point that is drawn separately. */
  readonly excludedPointId?: string;
}

/** Returns the previous object when the markers are the same, so that a small pan renders none. */
export type MarkerSource = (query: MarkerQuery) => Markers;

export function createMarkerSource(library: LibraryStore): MarkerSource {
  /** `version` is the library's revision, or the filtered points. */
  let indexed: { readonly version: unknown; readonly index: CellIndex } | undefined;
  let markers = NO_MARKERS;

  function createIndex(filteredPoints?: readonly Point[]): CellIndex {
    if (!filteredPoints) return new CellIndex(library.getGrid());
    const grid = new SpatialGrid<Point>();
    grid.add(filteredPoints);
    return new CellIndex(grid);
  }

  return ({ viewport, filteredPoints, excludedPointId }) => {
    const { status, revision } = library.getState();
    // Each loaded page changes the revision; indexing all points for each would be quadratic.
    if (status === 'loading') return NO_MARKERS;

    const version = filteredPoints ?? revision;
    const previousIndex = indexed?.index;
    if (indexed?.version !== version) indexed = { version, index: createIndex(filteredPoints) };

    const { points, clusters } = selectMarkers(indexed.index, viewport);
    const nextMarkers = { points: points.filter(({ id }) => id !== excludedPointId), clusters };
    if (indexed.index !== previousIndex || !areEqual(markers, nextMarkers)) markers = nextMarkers;
    return markers;
  };
}

function areEqual(first: Markers, second: Markers): boolean {
  return (
    first.points.length === second.points.length &&
    first.clusters.length === second.clusters.length &&
    first.points.every((point, index) => point === second.points[index]) &&
    first.clusters.every(({ key, count }, index) => {
      const other = second.clusters[index];
      return other?.key === key && other.count === count;
    })
  );
}
