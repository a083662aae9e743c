import type { Bounds } from '../domain/geo/bounds';
import type { TileId } from '../domain/map/tiles';

export interface TileRequest {
  readonly tile: TileId;
  /** The validator of the cached copy, if there is one. */
  readonly etag?: string;
  readonly signal: AbortSignal;
}

export interface TileResponse {
  /** A PNG or JPEG image. Absent when the copy that the request's `etag` names is still current. */
  readonly bytes?: Uint8Array;
  readonly etag?: string;
  /** How long the image may be shown without a new request. */
  readonly maxAgeMs: number;
}

/** A provider of Web Mercator raster tiles. Each method rejects on any failure. */
export interface TileSource {
  /** Shown with tiles whose own attribution could not be fetched. */
  readonly defaultAttribution: string;
  fetchTile(request: TileRequest): Promise<TileResponse>;
  fetchAttribution(bounds: Bounds, zoom: number, signal: AbortSignal): Promise<string>;
}
