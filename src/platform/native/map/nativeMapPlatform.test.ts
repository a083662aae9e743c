import { Platform } from 'react-native';
import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { createNativeMapPlatform } from './nativeMapPlatform';

const clock = createSimulatedClock();
let mockMapsConfig: object | undefined;

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return {
        android: { package: 'app.roadcue' },
        ios: { bundleIdentifier: 'app.roadcue' },
        extra: { maps: mockMapsConfig },
      };
    },
  },
}));

afterEach(() => jest.restoreAllMocks());

test('has neither a native surface nor a tile source without keys', () => {
  mockMapsConfig = undefined;
  expect(createNativeMapPlatform(clock)).toEqual({});
});

test("has a native surface only with this platform's key", () => {
  mockMapsConfig = { hasAndroidKey: true, hasIosKey: false };
  expect(createNativeMapPlatform(clock).loadNativeSurface !== undefined).toBe(
    Platform.OS === 'android',
  );
});

test("identifies the app to the Map Tiles API with this platform's headers", async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  mockMapsConfig = { tilesApiKey: 'test-key', androidCertSha1: 'AB:CD:EF' };
  const request = { tile: { z: 2, x: 1, y: 1 }, signal: new AbortController().signal };

  await expect(createNativeMapPlatform(clock).tileSource?.fetchTile(request)).rejects.toThrow(
    'offline',
  );

  const [url, init] = fetchMock.mock.calls[0] ?? [];
  expect(url).toBe('https://tile.googleapis.com/v1/createSession?key=test-key');
  expect(init?.headers).toMatchObject(
    Platform.OS === 'android'
      ? { 'X-Android-Package': 'app.roadcue', 'X-Android-Cert': 'ABCDEF' }
      : { 'X-Ios-Bundle-Identifier': 'app.roadcue' },
  );
});
