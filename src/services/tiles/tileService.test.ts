import {
  flushPromises,
  startServices,
  type TestStandIns,
} from '../../../test/helpers/startServices';
import { listVisibleTiles } from '../../domain/map/tiles';
import type { Viewport } from '../../domain/map/viewport';
import { MAX_CONCURRENT_REQUEST_COUNT } from './tileLoader';
import { RETRY_INTERVAL_MS, type TileService } from './tileService';

const DELFT = { lat: 52, lon: 4.36, zoom: 14, width: 390, height: 844 };
const LYON = { ...DELFT, lat: 45.76, lon: 4.84 };

let standIns: TestStandIns;
let tiles: TileService;

beforeEach(async () => {
  const context = await startServices();
  ({ standIns } = context);
  ({ tiles } = context.services);
  standIns.map.tileSource.drawTile = () => new Uint8Array(10);
});

async function showViewport(viewport: Viewport): Promise<void> {
  tiles.showViewport(viewport, [viewport.zoom]);
  await flushPromises();
}

async function advanceClock(durationMs: number): Promise<void> {
  standIns.clock.advance(durationMs);
  await flushPromises();
}

function listStatuses(): string[] {
  return Array.from(new Set(tiles.getState().tiles.map(({ status }) => status)));
}

function listImageLevels(): (number | undefined)[] {
  return Array.from(new Set(tiles.getState().tiles.map(({ image }) => image?.z)));
}

describe('requests', () => {
  test('are for the visible tiles only', async () => {
    await showViewport(DELFT);
    expect(standIns.map.tileSource.requestedTiles).toEqual(listVisibleTiles(DELFT, 14));
  });

  test('are not repeated for fresh cached tiles', async () => {
    await showViewport(DELFT);
    await showViewport(LYON);
    standIns.map.tileSource.requestedTiles.length = 0;
    await showViewport(DELFT);
    expect(standIns.map.tileSource.requestedTiles).toEqual([]);
  });

  test('run a few at a time', async () => {
    standIns.map.tileSource.delayMs = 1000;
    await showViewport(DELFT);
    expect(standIns.map.tileSource.requestedTiles).toHaveLength(MAX_CONCURRENT_REQUEST_COUNT);
  });

  test('are never sent for a waiting tile that has left the view', async () => {
    const { tileSource } = standIns.map;
    tileSource.delayMs = 1000;
    await showViewport(DELFT);
    tileSource.delayMs = 0;
    await showViewport(LYON);
    const laterRequests = tileSource.requestedTiles.slice(MAX_CONCURRENT_REQUEST_COUNT);
    expect(laterRequests).toEqual(listVisibleTiles(LYON, 14));
  });

  test('stop while the service is paused', async () => {
    standIns.map.tileSource.isFailing = true;
    await showViewport(DELFT);
    tiles.pause();
    standIns.map.tileSource.requestedTiles.length = 0;
    standIns.network.setOnline(true);
    await advanceClock(RETRY_INTERVAL_MS);
    expect(standIns.map.tileSource.requestedTiles).toEqual([]);
  });

  test('that a pause cancelled resume with the same viewport', async () => {
    tiles.showViewport(DELFT, [14]);
    tiles.pause();
    await showViewport(DELFT);
    expect(listStatuses()).toEqual(['current']);
  });
});

describe('offline', () => {
  test('enlarges cached tiles of a lower zoom', async () => {
    await showViewport(DELFT);
    standIns.network.setOnline(false);
    await showViewport({ ...DELFT, zoom: 16 });
    expect(listImageLevels()).toEqual([14]);
  });

  test('has no images for an area that was never shown', async () => {
    await showViewport(DELFT);
    standIns.network.setOnline(false);
    await showViewport(LYON);
    expect(listImageLevels()).toEqual([undefined]);
  });

  test('loads the missing tiles on reconnection', async () => {
    standIns.network.setOnline(false);
    await showViewport(DELFT);
    standIns.network.setOnline(true);
    await flushPromises();
    expect(listStatuses()).toEqual(['current']);
  });
});

test('retries failed tiles on a timer', async () => {
  standIns.map.tileSource.isFailing = true;
  await showViewport(DELFT);
  standIns.map.tileSource.isFailing = false;
  await advanceClock(RETRY_INTERVAL_MS);
  expect(listStatuses()).toEqual(['current']);
});

test('keeps the previous tiles as a backdrop until the new ones have loaded', async () => {
  await showViewport(DELFT);
  tiles.showViewport({ ...DELFT, zoom: 13 }, [13]);
  expect(tiles.getState().backdropTiles.map(({ id }) => id)).toEqual(listVisibleTiles(DELFT, 14));
  await flushPromises();
  expect(tiles.getState().backdropTiles).toEqual([]);
});

test('shows tiles when the cache cannot be written', async () => {
  standIns.databases.setDiskFull(true);
  await showViewport(DELFT);
  expect(listImageLevels()).toEqual([14]);
});

test('reports the size of the cache', async () => {
  await showViewport(DELFT);
  expect(await tiles.getCacheSizeBytes()).toBe(10 * listVisibleTiles(DELFT, 14).length);
});

test('shows no tile offline after the cache was cleared', async () => {
  await showViewport(DELFT);
  await tiles.clearCache();
  standIns.network.setOnline(false);
  await showViewport(DELFT);
  expect(listImageLevels()).toEqual([undefined]);
});
