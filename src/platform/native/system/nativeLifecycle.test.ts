import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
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

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('applies the theme %s to native views as %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  lifecycle.setColorScheme(theme);
  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

describe('keepScreenAwake', () => {
  // The behaviour of ExpoKeepAwakeManager.kt.
  const tags = new Set<string | undefined>();
  let activity: { isKeptAwake: boolean } | undefined;

  beforeEach(() => {
    tags.clear();
    activity = { isKeptAwake: false };
    jest.mocked(activateKeepAwakeAsync).mockImplementation((tag) => {
      if (activity && tags.size === 0) activity.isKeptAwake = true;
      tags.add(tag);
      return Promise.resolve();
    });
    jest.mocked(deactivateKeepAwake).mockImplementation((tag) => {
      if (!activity) return Promise.reject(new Error('The activity is no longer available'));
      if (tags.delete(tag) && tags.size === 0) activity.isKeptAwake = false;
      return Promise.resolve();
    });
  });

  test('ends with its only caller', () => {
    lifecycle.keepScreenAwake()();
    expect(activity?.isKeptAwake).toBe(false);
  });

  test('continues for the second of two callers', () => {
    const allowSleep = lifecycle.keepScreenAwake();
    lifecycle.keepScreenAwake();
    allowSleep();
    expect(activity?.isKeptAwake).toBe(true);
  });

  test('works in a new activity after the previous one was destroyed while kept awake', () => {
    const allowSleep = lifecycle.keepScreenAwake();
    activity = undefined;
    allowSleep();
    activity = { isKeptAwake: false };

    lifecycle.keepScreenAwake();

    expect(activity.isKeptAwake).toBe(true);
  });
});
