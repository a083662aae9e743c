import type { TileId } from '../../../src/domain/map/tiles';
import type { Clock } from '../../../src/platform/Clock';
import type { MapPlatform } from '../../../src/platform/MapPlatform';
import type { TileSource } from '../../../src/platform/TileSource';
import type { FakeNetwork } from '../fakeNetwork';
import { drawStreetTile } from './drawStreetTile';

const ATTRIBUTION = 'Generated map, not real streets';
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

export interface FakeTileSource extends TileSource {
  /** Every tile that was requested, in order. */
  readonly requestedTiles: TileId[];
  /** How long each tile takes to arrive. */
  delayMs: number;
  /** While true, every request fails, as with a refused key. */
  isFailing: boolean;
  /** Produces the bytes of a tile. The default draws a street map. */
  drawTile: (tile: TileId) => Uint8Array;
}

/** It has no native surface, so the app uses its Skia surface. */
export interface FakeMapPlatform extends MapPlatform {
  readonly tileSource: FakeTileSource;
}

export function createFakeMapPlatform(clock: Clock, network: FakeNetwork): FakeMapPlatform {
  function checkAvailability(): void {
    if (!network.isOnline()) throw new Error('Tile request failed: the network is offline');
    if (tileSource.isFailing) throw new Error('Tile request failed: isFailing=true');
  }

  const tileSource: FakeTileSource = {
    requestedTiles: [],
    delayMs: 0,
    isFailing: false,
    drawTile: drawStreetTile,
    defaultAttribution: ATTRIBUTION,

    async fetchTile({ tile, signal }) {
      tileSource.requestedTiles.push(tile);
      await clock.yieldToEventLoop();
      if (tileSource.delayMs > 0) {
        await new Promise<void>((resolve) => clock.startTimer(resolve, tileSource.delayMs));
      }
      if (signal.aborted) throw new Error('Tile request was aborted');
      checkAvailability();
      return { bytes: tileSource.drawTile(tile), maxAgeMs: MAX_AGE_MS };
    },

    async fetchAttribution() {
      await clock.yieldToEventLoop();
      checkAvailability();
      return ATTRIBUTION;
    },
  };
  return { tileSource };
}
