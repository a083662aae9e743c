import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APP_ID = 'app.roadcue';
const COLORS = { lightPage: '#FAF8F5', darkPage: '#0B1220', accent: '#2563EB' };
const NOTIFICATION_ICON = './assets/images/notification-icon.png';
const SPLASH_ICON = './assets/images/splash-icon.png';

/** Point files that iOS does not know, by uniform type identifier. */
const IMPORTED_IOS_TYPES = [
  { id: 'com.topografix.gpx', extension: 'gpx', conformsTo: 'public.xml' },
  { id: 'com.google.earth.kml', extension: 'kml', conformsTo: 'public.xml' },
  { id: 'com.google.earth.kmz', extension: 'kmz', conformsTo: 'public.data' },
  { id: `${APP_ID}.ov2`, extension: 'ov2', conformsTo: 'public.data' },
  { id: `${APP_ID}.rupi`, extension: 'rupi', conformsTo: 'public.data' },
  { id: `${APP_ID}.asc`, extension: 'asc', conformsTo: 'public.plain-text' },
];
const SYSTEM_IOS_TYPES = [
  'public.plain-text',
  'public.comma-separated-values-text',
  'public.json',
  'public.zip-archive',
];

/** Android matches by MIME type, because a `content:` URI need not contain the file name. */
const ANDROID_MIME_TYPES = [
  'text/plain',
  'text/csv',
  'text/comma-separated-values',
  'text/xml',
  'application/xml',
  'application/gpx+xml',
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/json',
  'application/zip',
  // .asc is also the extension of PGP text.
  'application/pgp-signature',
  'application/pgp-keys',
  // .ov2 and .rupi have no registered type.
  'application/octet-stream',
];

/** Requested by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const BACKGROUND_LOCATION_TEXT =
  'Roadcue uses your location to warn you about points ahead while the screen is locked or another app is open, only when you switch Background on.';

/** Returns undefined for an empty value too, which a copy of `.env.example` has. */
function readEnvironmentVariable(name: string): string | undefined {
  const value: unknown = process.env[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

const androidMapsKey = readEnvironmentVariable('GOOGLE_MAPS_ANDROID_API_KEY');
const iosMapsKey = readEnvironmentVariable('GOOGLE_MAPS_IOS_API_KEY');
const tilesApiKey = readEnvironmentVariable('GOOGLE_MAP_TILES_API_KEY');
const androidCertSha1 = readEnvironmentVariable('GOOGLE_MAPS_ANDROID_CERT_SHA1');

const config: ExpoConfig = {
  name: 'Roadcue',
  slug: 'roadcue',
  // Creates the Android intent filter through which the dev server opens a development build.
  scheme: 'roadcue',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // "Open with" then hands over a copy, which stays readable until the import deletes it.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Point list',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...SYSTEM_IOS_TYPES, ...IMPORTED_IOS_TYPES.map(({ id }) => id)],
        },
      ],
      UTImportedTypeDeclarations: IMPORTED_IOS_TYPES.map(({ id, extension, conformsTo }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: `${extension.toUpperCase()} point list`,
        UTTypeConformsTo: [conformsTo],
        UTTypeTagSpecification: { 'public.filename-extension': [extension] },
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-background.png',
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content' }, ...ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
  },
  plugins: [
    // Android 7 runs background location without a service, and so without a notification.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_ICON,
        imageWidth: 176,
        backgroundColor: COLORS.lightPage,
        dark: { image: SPLASH_ICON, backgroundColor: COLORS.darkPage },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roadcue uses your location to warn you about points ahead and to show them on the radar.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        locationFullAccuracyPermission:
          'Roadcue needs your precise location to warn you at the right moment.',
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: COLORS.accent, enableRemoteNotifications: false },
    ],
    // On Android the location service keeps audio playing, so no media service is declared.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
    './plugins/withoutBackgroundFetch',
  ],
  extra: {
    maps: {
      hasAndroidKey: androidMapsKey !== undefined,
      hasIosKey: iosMapsKey !== undefined,
      ...(tilesApiKey && { tilesApiKey }),
      ...(androidCertSha1 && { androidCertSha1 }),
    },
  },
};

export default config;
