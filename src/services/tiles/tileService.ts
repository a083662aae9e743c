import { createStore } from 'zustand/vanilla';
import { getTileKey, listVisibleTiles, type TileId, type TileImage } from '../../domain/map/tiles';
import type { Viewport } from '../../domain/map/viewport';
import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { CoreServices } from '../coreServices';
import { createAttributionLoader } from './attributionLoader';
import { createTileCache } from './tileCache';
import { createTileLoader } from './tileLoader';

export const RETRY_INTERVAL_MS = 15_000;

export interface VisibleTile {
  readonly id: TileId;
  readonly key: string;
  /** `failed` stays during a retry, so that the banner does not blink. */
  readonly status: 'loading' | 'current' | 'failed';
  /** The tile's own image, which may have expired, or an ancestor's to enlarge. */
  readonly image?: TileImage;
}

export interface TileState {
  /** An entry keeps its identity until its status or image changes. */
  readonly tiles: readonly VisibleTile[];
  /** The tiles of the previous view, to draw underneath while a new tile has no image yet. */
  readonly backdropTiles: readonly VisibleTile[];
  readonly attribution?: string;
}

export interface TileService extends ReadonlyStore<TileState> {
  /** Loads the tiles of `levels` that overlap `viewport`, and cancels all other requests. */
  showViewport(viewport: Viewport, levels: readonly number[]): void;
  /** Cancels every request and timer until the next `showViewport`. */
  pause(): void;
  /** Requests the failed tiles again. This also happens on a timer and on reconnection. */
  retry(): void;
  getCacheSizeBytes(): Promise<number>;
  clearCache(): Promise<void>;
}

export function createTileService({ adapters }: CoreServices): TileService {
  const { setState, ...store } = createStore<TileState>(() => ({
    tiles: [],
    backdropTiles: [],
    attribution: adapters.map.tileSource?.defaultAttribution,
  }));
  const cache = createTileCache(adapters.databases);
  const loadTile = createTileLoader(adapters, cache);
  const attribution = createAttributionLoader(adapters, (text) => setState({ attribution: text }));
  const loadsByKey = new Map<string, AbortController>();
  let unsubscribeFromNetwork: (() => void) | undefined;
  let cancelRetryTimer: (() => void) | undefined;

  function publishTiles(
    tiles: readonly VisibleTile[],
    backdropTiles: readonly VisibleTile[],
  ): void {
    const hasGap = tiles.some(({ status, image }) => status === 'loading' && !image);
    setState({ tiles, backdropTiles: hasGap ? backdropTiles : [] });
  }

  async function startLoad({ id, key }: VisibleTile): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const updateTile = (changes: Partial<VisibleTile>): void => {
      if (signal.aborted) return;
      const { tiles, backdropTiles } = store.getState();
      const nextTiles = tiles.map((tile) => (tile.key === key ? { ...tile, ...changes } : tile));
      publishTiles(nextTiles, backdropTiles);
    };

    loadsByKey.set(key, controller);
    const isCurrent = await loadTile({
      tile: id,
      signal,
      onImage(image) {
        const shownImage = store.getState().tiles.find((tile) => tile.key === key)?.image;
        const isShown = shownImage?.z === image.z && shownImage.fetchedAt === image.fetchedAt;
        if (!isShown) updateTile({ image });
      },
    });
    if (signal.aborted) return;
    loadsByKey.delete(key);
    updateTile({ status: isCurrent ? 'current' : 'failed' });
    if (!isCurrent) cancelRetryTimer ??= adapters.clock.startTimer(retry, RETRY_INTERVAL_MS);
  }

  function startLoads(tiles: readonly VisibleTile[]): void {
    for (const tile of tiles) {
      if (tile.status !== 'current' && !loadsByKey.has(tile.key)) void startLoad(tile);
    }
  }

  function cancelLoads(keptKeys: ReadonlySet<string>): void {
    for (const [key, controller] of loadsByKey) {
      if (keptKeys.has(key)) continue;
      controller.abort();
      loadsByKey.delete(key);
    }
  }

  function stopRetryTimer(): void {
    cancelRetryTimer?.();
    cancelRetryTimer = undefined;
  }

  function retry(): void {
    stopRetryTimer();
    startLoads(store.getState().tiles);
  }

  function pause(): void {
    cancelLoads(new Set());
    stopRetryTimer();
    attribution.cancel();
    unsubscribeFromNetwork?.();
    unsubscribeFromNetwork = undefined;
  }

  function showViewport(viewport: Viewport, levels: readonly number[]): void {
    const previous = store.getState();
    const previousTilesByKey = new Map(previous.tiles.map((tile) => [tile.key, tile]));
    const tiles = levels
      .flatMap((level) => listVisibleTiles(viewport, level))
      .map((id): VisibleTile => {
        const key = getTileKey(id);
        return previousTilesByKey.get(key) ?? { id, key, status: 'loading' };
      });
    const newTiles = tiles.filter(({ key }) => !previousTilesByKey.has(key));
    const isResuming = !unsubscribeFromNetwork;
    if (!isResuming && newTiles.length === 0 && tiles.length === previous.tiles.length) return;

    const keys = new Set(tiles.map(({ key }) => key));
    const shownTiles = previous.backdropTiles.length > 0 ? previous.backdropTiles : previous.tiles;
    cancelLoads(keys);
    publishTiles(
      tiles,
      shownTiles.filter(({ key, image }) => image && !keys.has(key)),
    );
    unsubscribeFromNetwork ??= adapters.network.subscribe((isOnline) => {
      if (isOnline) retry();
    });
    startLoads(isResuming ? tiles : newTiles);
    attribution.request(viewport);
  }

  return {
    ...store,
    showViewport,
    pause,
    retry,
    getCacheSizeBytes: cache.getSizeBytes,
    async clearCache() {
      pause();
      publishTiles([], []);
      await cache.clear();
    },
  };
}
