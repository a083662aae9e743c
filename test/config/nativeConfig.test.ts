import { execFileSync } from 'node:child_process';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, IOSConfig } from 'expo/config-plugins';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
      ios: { infoPlist: IOSConfig.InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

const NO_KEYS = {
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  GOOGLE_MAPS_IOS_API_KEY: '',
  GOOGLE_MAP_TILES_API_KEY: '',
  GOOGLE_MAPS_ANDROID_CERT_SHA1: '',
};

/** Runs the config plugins as a native build does, without writing native projects. */
function introspectConfig(keys: typeof NO_KEYS): IntrospectedConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, ...keys, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output) as IntrospectedConfig;
}

const config = introspectConfig(NO_KEYS);
const { android, ios } = config._internal.modResults;

describe('Android manifest', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const intentFilters = application?.activity?.[0]?.['intent-filter'] ?? [];

  function listPermissions(isRemoved: boolean): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  function listIntentData(scheme: string): Record<string, string | undefined>[] {
    const filter = intentFilters.find(({ data }) =>
      data?.some(({ $ }) => $['android:scheme'] === scheme),
    );
    return filter?.data?.map(({ $ }) => $) ?? [];
  }

  test('requests only the permissions that the app uses', () => {
    expect(listPermissions(false)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  test.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'RECEIVE_BOOT_COMPLETED',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s, which a library manifest would merge in', (permission) => {
    expect(listPermissions(true)).toContain(permission);
  });

  test('declares no media playback service', () => {
    expect(application?.service).toBeUndefined();
  });

  test('allows the backup of the points database', () => {
    expect(application?.$['android:allowBackup']).toBe('true');
  });

  test.each(['text/csv', 'application/gpx+xml', 'application/octet-stream'])(
    'offers to open a %s file',
    (mimeType) => {
      expect(listIntentData('content')).toContainEqual({ 'android:mimeType': mimeType });
    },
  );

  test("accepts the dev server's link, which has no MIME type", () => {
    expect(listIntentData('roadcue')).toEqual([
      { 'android:scheme': 'roadcue' },
      { 'android:scheme': 'exp+roadcue' },
    ]);
  });

  test('requires Android 8, the first with a location service notification', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });
});

describe('Info.plist', () => {
  test('has only the audio and location background modes', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('has usage descriptions only for location and the development launcher', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test.each(['gpx', 'kml', 'kmz', 'ov2', 'rupi', 'asc'])('declares the .%s type', (extension) => {
    expect(ios.infoPlist.UTImportedTypeDeclarations).toContainEqual(
      expect.objectContaining({
        UTTypeTagSpecification: { 'public.filename-extension': [extension] },
      }),
    );
  });

  test('receives opened files as copies', () => {
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

test('the iOS entitlements allow time-sensitive notifications and no push', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

describe('map keys', () => {
  const configWithKeys = introspectConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAP_TILES_API_KEY: 'tiles-key',
    GOOGLE_MAPS_ANDROID_CERT_SHA1: 'AB12',
  });
  const { modResults } = configWithKeys._internal;

  test('empty values count as missing', () => {
    expect(config.extra?.maps).toEqual({ hasAndroidKey: false, hasIosKey: false });
  });

  test('the app can read which keys are set', () => {
    expect(configWithKeys.extra?.maps).toEqual({
      hasAndroidKey: true,
      hasIosKey: true,
      tilesApiKey: 'tiles-key',
      androidCertSha1: 'AB12',
    });
  });

  test('the Android key reaches the manifest', () => {
    expect(modResults.android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('the iOS key reaches Info.plist', () => {
    expect(modResults.ios.infoPlist.GMSApiKey).toBe('ios-key');
  });
});
