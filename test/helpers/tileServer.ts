import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { encodePng } from '../../dev/standIns/map/encodePng';
import type { Clock } from '../../src/platform/Clock';
import type { TileSource } from '../../src/platform/TileSource';
import { createGoogleTileSource } from '../../src/services/tiles/google/googleTileSource';

export const TILE_BYTES = encodePng(1, () => 0xffffff);
export const TILE_MAX_AGE_MS = 3_600_000;
export const SESSION_DURATION_MS = 14 * 24 * 3_600_000;
const TILE_ETAG = '"v1"';

export type Endpoint = 'session' | 'tile' | 'attribution' | 'unknown';
export type Responder = (response: ServerResponse) => void;

export interface RecordedRequest {
  readonly endpoint: Endpoint;
  readonly method?: string;
  readonly url: URL;
  readonly headers: IncomingHttpHeaders;
  readonly body: string;
}

/** A loopback server that answers as the Map Tiles API is documented to, and a client of it. */
export interface TileServer {
  readonly source: TileSource;
  readonly requests: RecordedRequest[];
  /** Replaces the normal answer of an endpoint. */
  readonly responders: Partial<Record<Endpoint, Responder>>;
  expireSessions(): void;
  close(): Promise<void>;
}

export function createErrorResponder(code: number, reason: string): Responder {
  return (response) => sendJson(response, code, { error: { code, errors: [{ reason }] } });
}

export async function startTileServer(clock: Clock): Promise<TileServer> {
  const requests: RecordedRequest[] = [];
  const responders: TileServer['responders'] = {};
  const validTokens = new Set<string | null>();
  let sessionCount = 0;

  function sendAnswer({ endpoint, url, headers }: RecordedRequest, response: ServerResponse): void {
    if (endpoint === 'session') {
      const session = `token-${++sessionCount}`;
      validTokens.add(session);
      const expiry = String((clock.now() + SESSION_DURATION_MS) / 1000);
      sendJson(response, 200, { session, expiry, tileWidth: 512, imageFormat: 'png' });
    } else if (endpoint === 'unknown') {
      createErrorResponder(404, 'notFound')(response);
    } else if (!validTokens.has(url.searchParams.get('session'))) {
      createErrorResponder(403, 'expired')(response);
    } else if (endpoint === 'attribution') {
      sendJson(response, 200, { copyright: 'Map data ©2027 Google', maxZoomRects: [] });
    } else {
      const isModified = headers['if-none-match'] !== TILE_ETAG;
      response.writeHead(isModified ? 200 : 304, {
        'Content-Type': 'image/png',
        'Cache-Control': `private, max-age=${TILE_MAX_AGE_MS / 1000}, must-revalidate`,
        ETag: TILE_ETAG,
      });
      response.end(isModified ? TILE_BYTES : undefined);
    }
  }

  const server = createServer((message, response) => {
    void text(message).then((body) => {
      const url = new URL(message.url ?? '', 'http://127.0.0.1');
      const { method, headers } = message;
      const request = { endpoint: getEndpoint(url.pathname), method, url, headers, body };
      requests.push(request);
      const responder = responders[request.endpoint];
      if (responder) responder(response);
      else sendAnswer(request, response);
    });
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    requests,
    responders,
    source: createGoogleTileSource({
      baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      apiKey: 'test-key',
      headers: { 'X-Android-Package': 'app.roadcue' },
      language: 'nl-NL',
      region: 'NL',
      fetch,
      clock,
    }),
    expireSessions: () => validTokens.clear(),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}

function getEndpoint(path: string): Endpoint {
  if (path === '/v1/createSession') return 'session';
  if (path === '/tile/v1/viewport') return 'attribution';
  return /^\/v1\/2dtiles\/\d+\/\d+\/\d+$/.test(path) ? 'tile' : 'unknown';
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
