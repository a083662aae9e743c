import type { NativeMapSurface } from './MapSurface';
import type { TileSource } from './TileSource';

export interface MapPlatform {
  /** Absent in a build without a tile key: the map then shows cached tiles or grey. */
  readonly tileSource?: TileSource;
  /** Absent in a build without a Maps SDK key, where mounting the native map would crash. */
  readonly loadNativeSurface?: () => Promise<NativeMapSurface>;
}
