import type { Clock } from '../../../platform/Clock';
import type { TileSource } from '../../../platform/TileSource';
import { runWithTimeout } from '../runWithTimeout';
import { ApiError, readApiError } from './apiError';
import { createBackoff } from './backoff';

/** The side of the images that the session asks for, in physical pixels. */
export const GOOGLE_TILE_PIXEL_SIZE = 512;
const SESSION_RENEWAL_MARGIN_MS = 60_000;
const THROTTLED_DELAY_MS = 1000;
const REFUSED_DELAY_MS = 60_000;
const NOT_MODIFIED = 304;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export interface GoogleTileOptions {
  readonly baseUrl: string;
  readonly apiKey: string;
  /** Sent with each request; an app-restricted key needs the app's identity in them. */
  readonly headers: Readonly<Record<string, string>>;
  /** An IETF language tag and a two-letter region code, which select labels and borders. */
  readonly language: string;
  readonly region: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  readonly clock: Clock;
}

interface Session {
  readonly token: string;
  readonly expiresAt: number;
}

interface ApiRequest {
  readonly path: string;
  readonly query?: Readonly<Record<string, string | number>>;
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: string;
  readonly signal: AbortSignal;
}

/** A client of the Google Map Tiles API. It sends nothing until the first call. */
export function createGoogleTileSource(options: GoogleTileOptions): TileSource {
  const { baseUrl, apiKey, language, region, fetch, clock } = options;
  const backoff = createBackoff(clock);
  let session: Session | undefined;
  let pendingSession: Promise<Session> | undefined;

  async function sendRequest({
    path,
    query,
    headers,
    body,
    signal,
  }: ApiRequest): Promise<Response> {
    if (backoff.isPaused()) throw new ApiError('throttled', 'requests are paused by the backoff');
    const queryString = Object.entries({ ...query, key: apiKey })
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    const response = await fetch(`${baseUrl}${path}?${queryString}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { ...options.headers, ...headers },
      body,
      signal,
    });
    if (response.ok || response.status === NOT_MODIFIED) return response;

    const error = await readApiError(response);
    if (error.kind === 'throttled') backoff.pause(THROTTLED_DELAY_MS);
    if (error.kind === 'refused') backoff.pause(REFUSED_DELAY_MS);
    throw error;
  }

  async function createSession(signal: AbortSignal): Promise<Session> {
    const response = await sendRequest({
      path: '/v1/createSession',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        mapType: 'roadmap',
        language,
        region,
        scale: 'scaleFactor2x',
        highDpi: true,
      }),
      signal,
    });
    const fields = (await response.json()) as { session?: unknown; expiry?: unknown };
    const expiresAt = Number(fields.expiry) * 1000;
    if (typeof fields.session !== 'string' || Number.isNaN(expiresAt)) {
      throw new ApiError('failed', 'the response lacks session or expiry');
    }
    return { token: fields.session, expiresAt };
  }

  /** Concurrent callers share one request, which the cancellation of one of them does not end. */
  async function getSession(): Promise<Session> {
    if (session && clock.now() < session.expiresAt - SESSION_RENEWAL_MARGIN_MS) return session;
    pendingSession ??= runWithTimeout(clock, createSession).finally(() => {
      pendingSession = undefined;
    });
    session = await pendingSession;
    return session;
  }

  async function sendWithSession(request: ApiRequest, canRenew = true): Promise<Response> {
    const { token } = await getSession();
    try {
      return await sendRequest({ ...request, query: { ...request.query, session: token } });
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'expired' && canRenew)) throw error;
      if (session?.token === token) session = undefined;
      return sendWithSession(request, false);
    }
  }

  return {
    defaultAttribution: 'Google Maps · Map data © Google',

    async fetchTile({ tile: { z, x, y }, etag, signal }) {
      const headers = etag === undefined ? undefined : { 'If-None-Match': etag };
      const response = await sendWithSession({
        path: `/v1/2dtiles/${z}/${x}/${y}`,
        headers,
        signal,
      });
      backoff.reset();
      const maxAgeS = /\bmax-age=(\d+)/.exec(response.headers.get('Cache-Control') ?? '')?.[1];
      return {
        bytes: response.status === NOT_MODIFIED ? undefined : await readImage(response),
        etag: response.headers.get('ETag') ?? undefined,
        maxAgeMs: Number(maxAgeS ?? 0) * 1000,
      };
    },

    async fetchAttribution({ s, w, n, e }, zoom, signal) {
      const query = { zoom, north: n, south: s, east: e, west: w };
      const response = await sendWithSession({ path: '/tile/v1/viewport', query, signal });
      const { copyright } = (await response.json()) as { copyright?: unknown };
      if (typeof copyright !== 'string')
        throw new ApiError('failed', 'the response lacks copyright');
      return `Google Maps · ${copyright}`;
    },
  };
}

/** Checks the bytes and not the Content-Type, so that no error page is ever taken for a tile. */
async function readImage(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const isImage = [PNG_SIGNATURE, JPEG_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (!isImage) throw new ApiError('failed', `the body is no image, byteCount=${bytes.length}`);
  return bytes;
}
