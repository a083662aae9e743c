import type { TileId, TileImage } from '../../domain/map/tiles';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { TileSource } from '../../platform/TileSource';
import { ignoreError } from '../ignoreError';
import { runWithTimeout } from './runWithTimeout';
import type { CachedTile, TileCache } from './tileCache';

export const MAX_CONCURRENT_REQUEST_COUNT = 6;

export interface TileLoad {
  readonly tile: TileId;
  readonly signal: AbortSignal;
  /** Called with the cached image, and again with a newer one from the source. */
  readonly onImage: (image: TileImage) => void;
}

/** Resolves true when the tile's image is current, and false when it could not be fetched. */
export type TileLoader = (load: TileLoad) => Promise<boolean>;

/** A cache that cannot be read or written counts as empty: the map works without it. */
export function createTileLoader(
  { clock, map, network }: PlatformAdapters,
  cache: TileCache,
): TileLoader {
  const waitingRequests: (() => void)[] = [];
  let activeRequestCount = 0;

  async function runWhenSlotIsFree<TResult>(request: () => Promise<TResult>): Promise<TResult> {
    if (activeRequestCount < MAX_CONCURRENT_REQUEST_COUNT) activeRequestCount++;
    else await new Promise<void>((resolve) => waitingRequests.push(resolve));
    try {
      return await request();
    } finally {
      // The slot passes straight to the next request, so the count changes only without one.
      const startNextRequest = waitingRequests.shift();
      if (startNextRequest) startNextRequest();
      else activeRequestCount--;
    }
  }

  async function fetchTile(
    source: TileSource,
    { tile, signal }: TileLoad,
    expiredTile?: CachedTile,
  ): Promise<CachedTile | undefined> {
    const etag = expiredTile?.etag ?? undefined;
    const response = await runWhenSlotIsFree(() =>
      runWithTimeout(clock, (signal) => source.fetchTile({ tile, etag, signal }), signal),
    );
    const bytes = response.bytes ?? expiredTile?.bytes;
    if (!bytes) return undefined;
    const fetchedAt = clock.now();
    const expiresAt = fetchedAt + response.maxAgeMs;
    return { ...tile, bytes, fetchedAt, expiresAt, etag: response.etag ?? etag ?? null };
  }

  return async (load) => {
    const nearestTile = await cache.findNearest(load.tile).catch(() => undefined);
    if (nearestTile) load.onImage(nearestTile);
    const cachedTile = nearestTile?.z === load.tile.z ? nearestTile : undefined;
    if (cachedTile && clock.now() < cachedTile.expiresAt) return true;
    if (!map.tileSource || !network.isOnline()) return false;

    const fetchedTile = await fetchTile(map.tileSource, load, cachedTile).catch(() => undefined);
    if (!fetchedTile) return false;
    if (fetchedTile.bytes !== cachedTile?.bytes) load.onImage(fetchedTile);
    await cache.put(fetchedTile).catch(ignoreError);
    return true;
  };
}
