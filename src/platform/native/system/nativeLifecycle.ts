import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Platform } from 'react-native';
import { ignoreError } from '../../../services/ignoreError';
import { createEmitter } from '../../../store/emitter';
import type { AppLifecycle } from '../../AppLifecycle';

const KEEP_AWAKE_TAG = 'driving-screen';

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
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
    keepScreenAwake() {
      if (keepAwakeCount++ === 0) {
        // Android cannot release the tag of a destroyed activity, and while it holds a tag it sets
        // no flag on the next activity's window.
        releaseKeepAwakeTag();
        activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError);
      }
      return () => {
        if (--keepAwakeCount === 0) releaseKeepAwakeTag();
      };
    },
  };
}

function releaseKeepAwakeTag(): void {
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreError);
}
