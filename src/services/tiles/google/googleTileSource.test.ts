import { createSimulatedClock, type SimulatedClock } from '../../../../dev/standIns/simulatedClock';
import {
  createErrorResponder,
  SESSION_DURATION_MS,
  startTileServer,
  TILE_BYTES,
  TILE_MAX_AGE_MS,
  type TileServer,
} from '../../../../test/helpers/tileServer';
import type { TileResponse } from '../../../platform/TileSource';

let clock: SimulatedClock;
let server: TileServer;

beforeEach(async () => {
  clock = createSimulatedClock();
  server = await startTileServer(clock);
});
afterEach(() => server.close());

function fetchTile(etag?: string, signal = new AbortController().signal): Promise<TileResponse> {
  return server.source.fetchTile({ tile: { z: 14, x: 8390, y: 5410 }, etag, signal });
}

function listEndpoints(): string[] {
  return server.requests.map(({ endpoint }) => endpoint);
}

describe('a successful request', () => {
  test('returns the image with its validator and lifetime', async () => {
    expect(await fetchTile()).toEqual({
      bytes: TILE_BYTES,
      etag: '"v1"',
      maxAgeMs: TILE_MAX_AGE_MS,
    });
  });

  test('creates a roadmap session for the locale', async () => {
    await fetchTile();
    const [request] = server.requests;
    expect(request?.method).toBe('POST');
    expect(JSON.parse(request?.body ?? '')).toMatchObject({
      mapType: 'roadmap',
      language: 'nl-NL',
      region: 'NL',
    });
  });

  test('names the tile, the session, the key and the app', async () => {
    await fetchTile();
    expect(server.requests[1]).toMatchObject({
      url: { pathname: '/v1/2dtiles/14/8390/5410', search: '?session=token-1&key=test-key' },
      headers: { 'x-android-package': 'app.roadcue' },
    });
  });

  test('returns no bytes for a copy that is still current', async () => {
    expect(await fetchTile('"v1"')).toMatchObject({ bytes: undefined, maxAgeMs: TILE_MAX_AGE_MS });
  });

  test('returns the attribution of a viewport', async () => {
    const bounds = { s: 51, w: 4, n: 52, e: 5 };
    const attribution = await server.source.fetchAttribution(
      bounds,
      9,
      new AbortController().signal,
    );
    expect(attribution).toBe('Google Maps · Map data ©2027 Google');
    expect(server.requests[1]?.url.search).toContain('zoom=9&north=52&south=51&east=5&west=4');
  });
});

describe('the session', () => {
  test('is shared by concurrent requests', async () => {
    await Promise.all([fetchTile(), fetchTile(), fetchTile()]);
    expect(listEndpoints()).toEqual(['session', 'tile', 'tile', 'tile']);
  });

  test('survives the cancellation of the request that started it', async () => {
    const controller = new AbortController();
    const results = Promise.allSettled([fetchTile(undefined, controller.signal), fetchTile()]);
    controller.abort();
    expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('is renewed before its expiry', async () => {
    await fetchTile();
    clock.advance(SESSION_DURATION_MS - 1000);
    await fetchTile();
    expect(listEndpoints()).toEqual(['session', 'tile', 'session', 'tile']);
  });

  test('is renewed when the server reports it expired', async () => {
    await fetchTile();
    server.expireSessions();
    expect((await fetchTile()).bytes).toEqual(TILE_BYTES);
  });

  test('is renewed only once for one request', async () => {
    server.responders.tile = createErrorResponder(403, 'expired');
    await expect(fetchTile()).rejects.toMatchObject({ kind: 'expired' });
    expect(listEndpoints()).toEqual(['session', 'tile', 'session', 'tile']);
  });

  test('is requested again after a request for it has timed out', async () => {
    server.responders.session = () => clock.advance(5000);
    await expect(fetchTile()).rejects.toThrow('timed out');
    server.responders.session = undefined;
    expect((await fetchTile()).bytes).toEqual(TILE_BYTES);
  });

  test('is rejected when the response has no token', async () => {
    server.responders.session = (response) => response.end('{}');
    await expect(fetchTile()).rejects.toMatchObject({ kind: 'failed' });
  });
});

describe('backoff', () => {
  test('sends nothing for a minute after the key was refused', async () => {
    server.responders.session = createErrorResponder(403, 'forbidden');
    await expect(fetchTile()).rejects.toMatchObject({ kind: 'refused' });
    clock.advance(59_999);
    await expect(fetchTile()).rejects.toThrow('paused');
    expect(server.requests).toHaveLength(1);
  });

  test.each(['quotaExceeded', 'rateLimitExceeded'])(
    'doubles the pause after each %s',
    async (reason) => {
      server.responders.tile = createErrorResponder(403, reason);
      const requestTimesS: number[] = [];
      for (let timeS = 0; timeS < 16; timeS++) {
        const previousCount = server.requests.length;
        await expect(fetchTile()).rejects.toMatchObject({ kind: 'throttled' });
        if (server.requests.length > previousCount) requestTimesS.push(timeS);
        clock.advance(1000);
      }
      expect(requestTimesS).toEqual([0, 1, 3, 7, 15]);
    },
  );

  test('starts at the shortest pause again after a success', async () => {
    for (let round = 0; round < 2; round++) {
      server.responders.tile = (response) => response.writeHead(429).end('Too many requests');
      await expect(fetchTile()).rejects.toMatchObject({ kind: 'throttled' });
      server.responders.tile = undefined;
      clock.advance(1000);
      expect((await fetchTile()).bytes).toEqual(TILE_BYTES);
    }
  });
});
