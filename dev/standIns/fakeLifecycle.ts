import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import { createEmitter } from '../../src/store/emitter';

export interface FakeLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
  isScreenKeptAwake(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  let isInForeground = true;
  let keepAwakeCount = 0;
  const emitter = createEmitter<boolean>();
  return {
    isInForeground: () => isInForeground,
    subscribe: emitter.subscribe,
    hideSplashScreen: () => undefined,
    setColorScheme: () => undefined,
    keepScreenAwake() {
      keepAwakeCount++;
      return () => keepAwakeCount--;
    },
    isScreenKeptAwake: () => keepAwakeCount > 0,
    setInForeground(value) {
      isInForeground = value;
      emitter.emit(value);
    },
  };
}
