import { Platform } from 'react-native';
import { createNativeClock } from './nativeClock';

// The native timer keeps the real `setTimeout`, so that it runs while JavaScript timers are frozen.
const mockStartRealTimer = setTimeout;
jest.mock('../../../../modules/background-alerts', () => ({
  loadBackgroundTimerModule: () => ({
    delay: (durationMs: number) =>
      new Promise((resolve) => mockStartRealTimer(resolve, durationMs)),
  }),
}));

const clock = createNativeClock();

function waitForRealTimer(durationMs: number): Promise<void> {
  return new Promise((resolve) => mockStartRealTimer(resolve, durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a timer does not depend on setTimeout, on Android only', async () => {
  const callback = jest.fn();
  clock.startTimer(callback, 1);
  await waitForRealTimer(20);
  expect(callback).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a cancelled timer does not fire', async () => {
  const callback = jest.fn();
  clock.startTimer(callback, 1)();
  jest.runAllTimers();
  await waitForRealTimer(20);
  expect(callback).not.toHaveBeenCalled();
});

test('yielding does not depend on setTimeout', async () => {
  const requestIdleCallback = jest.fn((callback: () => void) => mockStartRealTimer(callback));
  Object.assign(globalThis, { requestIdleCallback });
  await clock.yieldToEventLoop();
  expect(requestIdleCallback).toHaveBeenCalledTimes(1);
});
