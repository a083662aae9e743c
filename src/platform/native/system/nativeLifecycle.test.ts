import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { installFakeAppState, type FakeAppState } from '../../../../test/helpers/fakeAppState';
import type { AppLifecycle } from '../../AppLifecycle';
import { createNativeLifecycle } from './nativeLifecycle';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(() => Promise.resolve(true)),
  hide: jest.fn(),
}));

let appState: FakeAppState;
let lifecycle: AppLifecycle;
let changes: boolean[];

beforeEach(() => {
  jest.clearAllMocks();
  appState = installFakeAppState();
  lifecycle = createNativeLifecycle();
  changes = [];
  lifecycle.subscribe((isInForeground) => changes.push(isInForeground));
});

test('holds the splash screen until it is told to hide it', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  lifecycle.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in the state %s, isInForeground is %s', (state, expected) => {
  appState.changeState(state);
  expect(lifecycle.isInForeground()).toBe(expected);
});

test('reports leaving and returning', () => {
  for (const state of ['inactive', 'background', 'active'] as const) appState.changeState(state);
  expect(changes).toEqual([false, true]);
});

test('reports the foreground when a system prompt closes', () => {
  appState.changeState('inactive');
  appState.changeState('active');
  expect(changes).toEqual([true]);
});

test('reports the foreground when the notification shade closes, on Android only', () => {
  appState.emitFocus();
  expect(changes).toEqual(Platform.OS === 'android' ? [true] : []);
});

test('keeps the screen awake for the second of two callers', () => {
  const allowSleep = lifecycle.keepScreenAwake();
  lifecycle.keepScreenAwake();
  allowSleep();
  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(secondCall).not.toEqual(firstCall);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
});
