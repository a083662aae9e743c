import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createGoogleTileSource } from '../../../services/tiles/google/googleTileSource';
import type { Clock } from '../../Clock';
import type { MapPlatform } from '../../MapPlatform';
import type { NativeMapSurface } from '../../MapSurface';
import type { TileSource } from '../../TileSource';

const TILES_API_URL = 'https://tile.googleapis.com';
/** The API requires a region, which a device's locale may lack. */
const FALLBACK_REGION = 'GB';

/** `extra.maps` of the app config. A value that was not set may arrive as an empty object. */
interface MapsConfig {
  readonly hasAndroidKey?: unknown;
  readonly hasIosKey?: unknown;
  readonly tilesApiKey?: unknown;
  readonly androidCertSha1?: unknown;
}

export function createNativeMapPlatform(clock: Clock): MapPlatform {
  const config = (Constants.expoConfig?.extra?.maps ?? {}) as MapsConfig;
  const hasSdkKey = Platform.OS === 'android' ? config.hasAndroidKey : config.hasIosKey;
  return {
    tileSource: createTileSource(config, clock),
    loadNativeSurface: hasSdkKey === true ? loadGoogleSurface : undefined,
  };
}

async function loadGoogleSurface(): Promise<NativeMapSurface> {
  return (await import('./GoogleSurface')).GoogleSurface;
}

function createTileSource(
  { tilesApiKey, androidCertSha1 }: MapsConfig,
  clock: Clock,
): TileSource | undefined {
  if (typeof tilesApiKey !== 'string' || tilesApiKey === '') return undefined;
  const [locale] = getLocales();
  return createGoogleTileSource({
    baseUrl: TILES_API_URL,
    apiKey: tilesApiKey,
    headers: createIdentityHeaders(typeof androidCertSha1 === 'string' ? androidCertSha1 : ''),
    language: locale.languageTag,
    region: locale.regionCode ?? FALLBACK_REGION,
    fetch,
    clock,
  });
}

/** The headers by which Google matches a request to a key that is restricted to this app. */
function createIdentityHeaders(androidCertSha1: string): Record<string, string> {
  const { android, ios } = Constants.expoConfig ?? {};
  if (Platform.OS === 'ios') return { 'X-Ios-Bundle-Identifier': ios?.bundleIdentifier ?? '' };
  return {
    'X-Android-Package': android?.package ?? '',
    'X-Android-Cert': androidCertSha1.replace(/:/g, ''),
  };
}
