import type { NetworkMonitor } from '../../src/platform/NetworkMonitor';
import { createEmitter } from '../../src/store/emitter';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  let isOnline = true;
  const emitter = createEmitter<boolean>();
  return {
    isOnline: () => isOnline,
    subscribe: emitter.subscribe,
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
