import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import { createEmitter } from '../../../store/emitter';
import type { AppLifecycle } from '../../AppLifecycle';
import { ignoreError } from '../ignoreError';

/** Call before the first render: it keeps the splash screen until `hideSplashScreen`. */
export function createNativeLifecycle(): AppLifecycle {
  const changes = createEmitter<boolean>();
  let keepAwakeCount = 0;

  SplashScreen.preventAutoHideAsync().catch(ignoreError);

  // iOS is `inactive` behind a system prompt, where the app is still visible.
  AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') changes.emit(state === 'active');
  });
  // Android's notification shade, which holds the location switch, changes only the focus.
  if (Platform.OS === 'android') {
    AppState.addEventListener('focus', () => {
      if (AppState.currentState === 'active') changes.emit(true);
    });
  }

  return {
    isInForeground: () => AppState.currentState !== 'background',
    subscribe: changes.subscribe,
    hideSplashScreen: () => SplashScreen.hide(),
    keepScreenAwake() {
      // The screen stays on while any tag is active. Android rejects both calls without an activity.
      const tag = `screen-${++keepAwakeCount}`;
      activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => {
        deactivateKeepAwake(tag).catch(ignoreError);
      };
    },
  };
}
