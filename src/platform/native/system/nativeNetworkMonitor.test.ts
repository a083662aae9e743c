import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../NetworkMonitor';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const library = jest.mocked(NetInfo);
let network: NetworkMonitor;

beforeEach(() => {
  jest.clearAllMocks();
  network = createNativeNetworkMonitor();
});

/** Without the probe, iOS always reports the internet as unreachable. */
function emitState(isConnected: boolean | null): void {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  library.addEventListener.mock.lastCall?.[0](state);
}

test('switches the connectivity probe off', () => {
  expect(library.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('is online before the first event', () => {
  expect(network.isOnline()).toBe(true);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('with isConnected=%s, isOnline is %s', (isConnected, expected) => {
  emitState(isConnected);
  expect(network.isOnline()).toBe(expected);
});

test('reports only changes', () => {
  const changes: boolean[] = [];
  network.subscribe((isOnline) => changes.push(isOnline));
  for (const isConnected of [true, false, false, true]) emitState(isConnected);
  expect(changes).toEqual([false, true]);
});
