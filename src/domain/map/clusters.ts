import type { Coordinates } from '../geo/coordinates';
import type { Point } from '../model/point';
import { getWorldSize, projectLatitude, projectLongitude } from './viewport';

/** Points that are drawn as one marker. */
export interface Cluster extends Coordinates {
  /** Stays the same while the map pans. */
  readonly key: string;
  readonly count: number;
  readonly getPoints: () => readonly Point[];
}

interface Group {
  readonly x: number;
  readonly y: number;
  readonly anchor: Cluster;
  readonly members: Cluster[];
}

/**
 * Merges each cluster into an earlier one that is less than `minDistance` pixels away at `zoom`.
 * A merged cluster keeps the key and position of its first member, so no two results overlap.
 */
export function mergeOverlappingClusters(
  clusters: readonly Cluster[],
  zoom: number,
  minDistance: number,
): Cluster[] {
  const scale = getWorldSize(zoom) / minDistance;
  const groups: Group[] = [];
  const groupsByRow = new Map<number, Group[]>();
  for (const cluster of clusters) {
    const x = projectLongitude(cluster.lon) * scale;
    const y = projectLatitude(cluster.lat) * scale;
    const row = Math.floor(y);
    const isNear = (group: Group): boolean => Math.hypot(group.x - x, group.y - y) < 1;
    const nearGroup =
      groupsByRow.get(row)?.find(isNear) ??
      groupsByRow.get(row - 1)?.find(isNear) ??
      groupsByRow.get(row + 1)?.find(isNear);
    if (nearGroup) {
      nearGroup.members.push(cluster);
    } else {
      const group = { x, y, anchor: cluster, members: [cluster] };
      groups.push(group);
      groupsByRow.set(row, [...(groupsByRow.get(row) ?? []), group]);
    }
  }
  return groups.map(({ anchor, members }) => ({
    key: anchor.key,
    lat: anchor.lat,
    lon: anchor.lon,
    count: members.reduce((sum, member) => sum + member.count, 0),
    getPoints: () => members.flatMap((member) => member.getPoints()),
  }));
}

/** "7", "950", "1.2k", "26k": at most four characters, to fit a bubble. */
export function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  const thousands = count / 1000;
  return `${thousands < 9.95 ? thousands.toFixed(1) : Math.round(thousands)}k`;
}
