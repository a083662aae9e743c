import { uuid } from 'expo';
import { Platform } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';
import type { Clock } from '../Clock';
import type { PlatformAdapters } from '../PlatformAdapters';
import { createPlaceholderAdSlot } from './ads/placeholderAdSlot';
import { createAudioOutput } from './audio/audioOutput';
import { createNativeSoundPlayer } from './audio/nativeSoundPlayer';
import { createNativeSpeech } from './audio/nativeSpeech';
import { createNativeBilling } from './billing/nativeBilling';
import { createNativeFileAccess } from './files/nativeFileAccess';
import { createAndroidBackgroundService } from './location/androidBackgroundService';
import { createAndroidLocationSource } from './location/androidLocationSource';
import { createIosLocation } from './location/iosLocation';
import { createNativeMapPlatform } from './map/nativeMapPlatform';
import { createNativeDatabases } from './storage/nativeDatabases';
import { createNativeClock } from './system/nativeClock';
import { getNativeDeviceInfo } from './system/nativeDeviceInfo';
import { createNativeLifecycle } from './system/nativeLifecycle';
import { createNativeNetworkMonitor } from './system/nativeNetworkMonitor';
import { createNativeNotifier } from './system/nativeNotifier';
import { nativePermissions } from './system/nativePermissions';
import { createNativeVibrator } from './system/nativeVibrator';

/**
 * Call once, while the entry module is evaluated: it holds the splash screen, defines the
 * background task, and stops background location that an earlier process left registered.
 */
export function createNativeAdapters(): PlatformAdapters {
  const clock = createNativeClock();
  const lifecycle = createNativeLifecycle();
  const audioOutput = createAudioOutput(clock);
  return {
    ...createLocationAdapters(clock, lifecycle),
    clock,
    lifecycle,
    adSlot: createPlaceholderAdSlot(),
    billing: createNativeBilling(),
    databases: createNativeDatabases(),
    device: getNativeDeviceInfo(),
    files: createNativeFileAccess(),
    ids: { createId: () => uuid.v4() },
    loadPdfView: async () => (await import('./system/NativePdfView')).NativePdfView,
    map: createNativeMapPlatform(clock),
    network: createNativeNetworkMonitor(),
    notifier: createNativeNotifier(),
    permissions: nativePermissions,
    soundPlayer: createNativeSoundPlayer(audioOutput),
    speech: createNativeSpeech(audioOutput),
    vibrator: createNativeVibrator(lifecycle),
  };
}

function createLocationAdapters(
  clock: Clock,
  lifecycle: AppLifecycle,
): Pick<PlatformAdapters, 'location' | 'backgroundService'> {
  if (Platform.OS === 'ios') return createIosLocation(clock, lifecycle);
  return {
    location: createAndroidLocationSource(clock, lifecycle),
    backgroundService: createAndroidBackgroundService(clock),
  };
}
