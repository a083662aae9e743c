import type { Point } from '../model/point';
import type { Cell, CellIndex } from './CellIndex';
import { mergeOverlappingClusters, type Cluster } from './clusters';
import { getTileKey, listVisibleTiles } from './tiles';
import type { Viewport } from './viewport';

export const MAX_MARKER_COUNT = 300;
/** Markers this far outside the viewport are included, so that a pan reveals them already drawn. */
const VIEWPORT_MARGIN = 64;
/** A cell is a tile of two levels down: 45 to 90 pixels wide. */
const CELL_LEVEL_OFFSET = 2;
const MIN_BUBBLE_DISTANCE = 72;
export const MIN_PIN_DISTANCE = 44;

/** What a map surface draws. Both lists together hold at most `MAX_MARKER_COUNT` entries. */
export interface Markers {
  /** In insertion order. They may overlap: each surface clusters them further. */
  readonly points: readonly Point[];
  readonly clusters: readonly Cluster[];
}

export const NO_MARKERS: Markers = { points: [], clusters: [] };

/** Clusters change at each half level, and not in every frame of a pinch. */
export function getClusterZoom(zoom: number): number {
  return Math.floor(zoom * 2) / 2;
}

/** The visible points, or their counts by screen cell when there are too many to mount. */
export function selectMarkers(index: CellIndex, viewport: Viewport): Markers {
  const cells = findVisibleCells(index, viewport);
  if (cells.reduce((sum, cell) => sum + cell.count, 0) <= MAX_MARKER_COUNT) {
    return {
      points: sortBySequence(cells.flatMap((cell) => cell.pointGroups.flat())),
      clusters: [],
    };
  }
  const clusters = cells.map(createCellCluster).sort((first, second) => second.count - first.count);
  const zoom = getClusterZoom(viewport.zoom);
  return separatePoints(mergeOverlappingClusters(clusters, zoom, MIN_BUBBLE_DISTANCE));
}

/** Replaces the points whose pins would overlap at `zoom` with clusters. */
export function clusterOverlappingPoints(markers: Markers, zoom: number): Markers {
  const pointClusters = markers.points.map((point) => ({
    key: point.id,
    lat: point.lat,
    lon: point.lon,
    count: 1,
    getPoints: () => [point],
  }));
  const merged = mergeOverlappingClusters(pointClusters, zoom, MIN_PIN_DISTANCE);
  return separatePoints([...markers.clusters, ...merged]);
}

export function sortBySequence(points: readonly Point[]): Point[] {
  return [...points].sort((first, second) => first.sequence - second.sequence);
}

function findVisibleCells(index: CellIndex, viewport: Viewport): Cell[] {
  const area = {
    ...viewport,
    width: viewport.width + 2 * VIEWPORT_MARGIN,
    height: viewport.height + 2 * VIEWPORT_MARGIN,
  };
  let level = Math.round(viewport.zoom) + CELL_LEVEL_OFFSET;
  let cellIds = listVisibleTiles(area, level);
  // A tablet shows more cells than there may be markers, and gets larger ones.
  while (cellIds.length > MAX_MARKER_COUNT) cellIds = listVisibleTiles(area, --level);
  return cellIds.map((id) => index.getCell(id)).filter((cell) => cell !== undefined);
}

function createCellCluster(cell: Cell): Cluster {
  return {
    key: getTileKey(cell),
    lat: cell.latSum / cell.count,
    lon: cell.lonSum / cell.count,
    count: cell.count,
    getPoints: () => cell.pointGroups.flat(),
  };
}

/** Turns each cluster of one point into that point. */
function separatePoints(clusters: readonly Cluster[]): Markers {
  const singlePoints = clusters.flatMap(({ count, getPoints }) => (count === 1 ? getPoints() : []));
  return {
    points: sortBySequence(singlePoints),
    clusters: clusters.filter(({ count }) => count > 1),
  };
}
