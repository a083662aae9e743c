import { getWorldSize, projectLatitude, projectLongitude, type Viewport } from './viewport';

/** A square of the Web Mercator quadtree. At level `z`, `x` and `y` run from 0 to 2^z - 1. */
export interface TileId {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

/** An encoded PNG or JPEG image of the tile that it names. */
export interface TileImage extends TileId {
  readonly bytes: Uint8Array;
  /** Epoch milliseconds. */
  readonly fetchedAt: number;
}

export function getTileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

/** The tile `levelCount` levels up that contains `tile`. */
export function getAncestorTile({ z, x, y }: TileId, levelCount: number): TileId {
  return { z: z - levelCount, x: x >> levelCount, y: y >> levelCount };
}

/** The part of `ancestor` that `tile` covers, as fractions of the ancestor's side. */
export function locateInAncestor(
  tile: TileId,
  ancestor: TileId,
): { readonly left: number; readonly top: number; readonly size: number } {
  const size = 2 ** (ancestor.z - tile.z);
  return { left: tile.x * size - ancestor.x, top: tile.y * size - ancestor.y, size };
}

/** The tiles of level `z` that overlap `viewport`, row by row. Columns wrap at the antimeridian. */
export function listVisibleTiles(viewport: Viewport, z: number): TileId[] {
  const tileCount = 2 ** z;
  const tileSize = getWorldSize(viewport.zoom) / tileCount;
  const centerX = projectLongitude(viewport.lon) * tileCount;
  const centerY = projectLatitude(viewport.lat) * tileCount;
  const halfWidth = viewport.width / 2 / tileSize;
  const halfHeight = viewport.height / 2 / tileSize;

  const firstColumn = Math.floor(centerX - halfWidth);
  const endColumn = Math.min(Math.ceil(centerX + halfWidth), firstColumn + tileCount);
  const endRow = Math.min(Math.ceil(centerY + halfHeight), tileCount);
  const tiles: TileId[] = [];
  for (let y = Math.max(0, Math.floor(centerY - halfHeight)); y < endRow; y++) {
    for (let column = firstColumn; column < endColumn; column++) {
      tiles.push({ z, x: ((column % tileCount) + tileCount) % tileCount, y });
    }
  }
  return tiles;
}
