import {
  createTestStandIns,
  startServices,
  type TestStandIns,
} from '../../../test/helpers/startServices';
import {
  createErrorResponder,
  startTileServer,
  TILE_BYTES,
  TILE_MAX_AGE_MS,
  type Responder,
  type TileServer,
} from '../../../test/helpers/tileServer';
import type { TileService, TileState, VisibleTile } from './tileService';

const ONE_TILE = { lat: 52, lon: 4, zoom: 14, width: 1, height: 1 };
const OTHER_VIEWPORT = { ...ONE_TILE, lat: 10 };

let standIns: TestStandIns;
let server: TileServer;
let tiles: TileService;

beforeEach(async () => {
  standIns = createTestStandIns();
  server = await startTileServer(standIns.clock);
  const adapters = { map: { tileSource: server.source } };
  ({ tiles } = (await startServices({ standIns, adapters })).services);
});
afterEach(async () => {
  tiles.pause();
  await server.close();
});

function waitForState(predicate: (state: TileState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    tiles.subscribe((state) => {
      if (predicate(state)) resolve();
    });
  });
}

async function loadTile(): Promise<VisibleTile | undefined> {
  tiles.showViewport(OTHER_VIEWPORT, []);
  tiles.showViewport(ONE_TILE, [14]);
  await waitForState((state) => state.tiles.every(({ status }) => status !== 'loading'));
  return tiles.getState().tiles[0];
}

const FAILURES: [string, Responder][] = [
  ['no response in 5 s', () => standIns.clock.advance(5000)],
  ['a refused key', createErrorResponder(403, 'forbidden')],
  ['an exhausted quota', createErrorResponder(429, 'quotaExceeded')],
  ['a server error', (response) => response.writeHead(500).end()],
  [
    'a body that is no image',
    (response) => response.writeHead(200, { 'Content-Type': 'image/png' }).end('<h1>Log in</h1>'),
  ],
  ['a connection lost before the response', (response) => response.destroy()],
  [
    'a connection lost within the image',
    (response) => {
      response.writeHead(200, { 'Content-Length': TILE_BYTES.length });
      response.write(TILE_BYTES.slice(0, 20), () => response.destroy());
    },
  ],
];

describe.each(FAILURES)('after %s', (_name, responder) => {
  test('serves the expired cached tile', async () => {
    await loadTile();
    standIns.clock.advance(TILE_MAX_AGE_MS);
    server.responders.tile = responder;
    expect(await loadTile()).toMatchObject({ status: 'failed', image: { bytes: TILE_BYTES } });
  });

  test('has no image and caches nothing when the cache is empty', async () => {
    server.responders.tile = responder;
    expect((await loadTile())?.image).toBeUndefined();
    expect(await tiles.getCacheSizeBytes()).toBe(0);
  });
});

test('accepts a tile that takes just under 5 s', async () => {
  server.responders.tile = (response) => {
    standIns.clock.advance(4999);
    response.end(TILE_BYTES);
  };
  expect(await loadTile()).toMatchObject({ status: 'current' });
});

test('revalidates an expired tile, and then serves it without a request', async () => {
  await loadTile();
  standIns.clock.advance(TILE_MAX_AGE_MS);
  await loadTile();
  expect(await loadTile()).toMatchObject({ status: 'current', image: { bytes: TILE_BYTES } });
  const tileRequests = server.requests.filter(({ endpoint }) => endpoint === 'tile');
  expect(tileRequests.map(({ headers }) => headers['if-none-match'])).toEqual([undefined, '"v1"']);
});

test('closes the connection of a tile that leaves the view', async () => {
  const isClosed = new Promise<boolean>((resolve) => {
    server.responders.tile = (response) => {
      response.on('close', () => resolve(!response.writableEnded));
      tiles.showViewport(OTHER_VIEWPORT, []);
    };
  });
  tiles.showViewport(ONE_TILE, [14]);
  expect(await isClosed).toBe(true);
});

test('sends only session, tile and attribution requests', async () => {
  await loadTile();
  standIns.clock.advance(500);
  await waitForState(({ attribution }) => attribution === 'Google Maps · Map data ©2027 Google');
  expect(server.requests.map(({ endpoint }) => endpoint)).toEqual([
    'session',
    'tile',
    'attribution',
  ]);
});
