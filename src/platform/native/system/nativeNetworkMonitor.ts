import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../../../store/emitter';
import type { NetworkMonitor } from '../../NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected ?? true;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
